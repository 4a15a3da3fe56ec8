import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { expect } from "@playwright/test";

import { isPortOpen, openTab, requestPage } from "./host-client";
import { test } from "./host-fixtures";

const FOREIGN_HEADERS = [
    { Origin: "https://example.com" },
    { Origin: "null" },
    { Origin: "http://127.0.0.1:1" },
    { Host: "rebound.example.com" },
];

test("the printed address serves the page, which cannot be framed or cached", async ({ host }) => {
    expect(await requestPage(host.url)).toMatchObject({
        status: 200,
        body: expect.stringContaining("<title>Tagleaf</title>"),
        headers: { "content-security-policy": "frame-ancestors 'none'", "cache-control": "no-store" },
    });
});

test("a request with no token or a wrong one is refused", async ({ host }) => {
    for (const path of ["/", "/?token=", `/?token=${"A".repeat(43)}`, "/ticket", "/?ticket=", "//", "/%"]) {
        expect((await requestPage(`http://127.0.0.1:${host.port}${path}`)).status, path).toBe(403);
    }
    await expect(openTab({ port: host.port, token: "" })).rejects.toThrow("403");
});

test("a foreign Origin or Host is refused, even with the token", async ({ host }) => {
    for (const headers of FOREIGN_HEADERS) {
        expect((await requestPage(host.url, headers)).status, JSON.stringify(headers)).toBe(403);
        await expect(openTab(host, headers)).rejects.toThrow("403");
    }
});

test("the host listens on 127.0.0.1 alone", async ({ host }) => {
    expect(await isPortOpen(host.port)).toBe(true);
    expect(await isPortOpen(host.port, "127.0.0.2")).toBe(false);
});

test("a ticket leads to the address once", async ({ host }) => {
    const ticketUrl = (await requestPage(`http://127.0.0.1:${host.port}/ticket?token=${host.token}`)).body;
    expect((await requestPage(ticketUrl)).headers.location).toBe(host.url);
    expect((await requestPage(ticketUrl)).status).toBe(403);
});

test("the token of an earlier run is refused", async ({ host, startHost }) => {
    await host.stop();
    expect((await startHost()).port).toBe(host.port);
    expect((await requestPage(host.url)).status).toBe(403);
});

test("only the user can read the data directory and its files", async ({ host, dataDirectory }) => {
    const { rpc } = await openTab(host);
    await rpc.openDatabase();
    await rpc.execute("PRAGMA journal_mode = WAL; CREATE TABLE notes (text)");
    await rpc.writePreference("theme", "dark");
    const names = readdirSync(dataDirectory);
    expect(names).toContain("tagleaf.db-wal");
    for (const name of [".", ...names]) {
        expect(statSync(join(dataDirectory, name)).mode & 0o077, name).toBe(0);
    }
});
