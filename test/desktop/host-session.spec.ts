import { expect } from "@playwright/test";

import { TAKEN_OVER_CODE } from "../../desktop/protocol";
import { isPortOpen, openTab } from "./host-client";
import { test } from "./host-fixtures";

/** Commits one row, and leaves a second in an open transaction. */
async function beginUnfinishedWrite(host) {
    const tab = await openTab(host);
    await tab.rpc.openDatabase();
    await tab.rpc.execute("CREATE TABLE notes (text); INSERT INTO notes VALUES ('saved'); BEGIN IMMEDIATE");
    await tab.rpc.run("INSERT INTO notes VALUES (?)", ["unfinished"]);
    return tab;
}

async function readNotes(host) {
    const { rpc } = await openTab(host);
    await rpc.openDatabase();
    await rpc.execute("BEGIN IMMEDIATE");
    return rpc.query("SELECT text FROM notes");
}

test("a closed tab's open transaction is rolled back", async ({ host }) => {
    (await beginUnfinishedWrite(host)).socket.terminate();
    expect(await readNotes(host)).toEqual([{ text: "saved" }]);
});

test("a killed host keeps what was committed and nothing else", async ({ host, startHost }) => {
    await beginUnfinishedWrite(host);
    await host.stop("SIGKILL");
    expect(await readNotes(await startHost())).toEqual([{ text: "saved" }]);
});

test("a second tab takes the store, and the first is told", async ({ host }) => {
    const firstTab = await beginUnfinishedWrite(host);
    expect(await readNotes(host)).toEqual([{ text: "saved" }]);
    expect(await firstTab.closeCode).toBe(TAKEN_OVER_CODE);
});

test("an SQLite error reaches the page with its message and code", async ({ host }) => {
    const { rpc } = await openTab(host);
    await rpc.openDatabase();
    await expect(rpc.query("SELECT * FROM missing")).rejects.toMatchObject({
        message: "no such table: missing",
        code: "SQLITE_ERROR",
    });
});

test("a message that is not JSON leaves the host running", async ({ host }) => {
    const { socket, rpc } = await openTab(host);
    socket.send("{");
    expect(await rpc.readPreference("theme")).toBeNull();
});

test("a closed tab's sync port closes", async ({ host }) => {
    const { socket, rpc } = await openTab(host);
    const port = await rpc.listen("listener", "127.0.0.1");
    expect(await isPortOpen(port)).toBe(true);
    socket.terminate();
    await expect.poll(() => isPortOpen(port)).toBe(false);
});

test("the host listens for a sync only on its sync address", async ({ host }) => {
    const { rpc } = await openTab(host);
    await expect(rpc.listen("listener", "127.0.0.2")).rejects.toThrow("sync addresses");
});
