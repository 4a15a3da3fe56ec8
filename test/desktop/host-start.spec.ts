import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect } from "@playwright/test";

import { requestPage } from "./host-client";
import { test } from "./host-fixtures";
import { spawnHost } from "./host-process";

test("starting again gives the address of the running host", async ({ host, dataDirectory }) => {
    const run = spawnHost(["--data-directory", dataDirectory, "--no-open"]);
    expect(await run.exit).toBe(0);
    expect(run.output).toBe(`Tagleaf is already running at ${host.url}\n`);
});

test("two starts at once give one host", async ({ startHost }) => {
    const [first, second] = await Promise.all([startHost(), startHost()]);
    expect(second.url).toBe(first.url);
});

test("a port that is in use is named", async ({ host }, testInfo) => {
    const run = spawnHost(["--data-directory", testInfo.outputPath("other"), "--port", `${host.port}`, "--no-open"]);
    expect(await run.exit).toBe(1);
    expect(run.output).toContain(`Port ${host.port} is in use`);
});

test("the previous run's port is given up when it is in use", async ({ host, startHost }, testInfo) => {
    await host.stop();
    await startHost(testInfo.outputPath("other"), ["--port", `${host.port}`]);
    expect((await startHost()).port).not.toBe(host.port);
});

test("a relative data directory starts where npm was run", async ({ dataDirectory }) => {
    const run = spawnHost(["--data-directory", "notes", "--no-open"], { INIT_CWD: dataDirectory });
    await expect.poll(() => run.output, { timeout: 60_000 }).toContain("Your notes are in");
    run.child.kill();
    await run.exit;
    expect(existsSync(join(dataDirectory, "notes/host.json"))).toBe(true);
});

for (const [args, message] of [
    [["--port", "http"], '--port must be a number from 0 to 65535, but is "http".'],
    [["--sync-address", "wifi"], '--sync-address must be an IPv4 address of this computer, but is "wifi".'],
    [["--data-directory", ""], "--data-directory must not be empty."],
    [["--open"], "Unknown option '--open'"],
]) {
    test(`the options ${JSON.stringify(args)} are refused with the cause`, async () => {
        const run = spawnHost(args);
        expect(await run.exit).toBe(1);
        expect(run.output).toContain(message);
    });
}

test("the browser is opened on a single-use address that has no token", async ({ host, dataDirectory }, testInfo) => {
    test.skip(process.platform !== "linux", "Only xdg-open reads BROWSER.");
    const browserPath = testInfo.outputPath("browser");
    writeFileSync(browserPath, '#!/bin/sh\nprintf %s "$1" > "$0.tmp" && mv "$0.tmp" "$0.url"\n', { mode: 0o700 });
    await spawnHost(["--data-directory", dataDirectory], {
        BROWSER: browserPath,
        DISPLAY: "",
        WAYLAND_DISPLAY: "",
        XDG_CURRENT_DESKTOP: "X-Generic",
    }).exit;
    await expect.poll(() => existsSync(`${browserPath}.url`)).toBe(true);
    const openedUrl = readFileSync(`${browserPath}.url`, "utf8");
    expect(openedUrl).not.toContain(host.token);
    expect((await requestPage(openedUrl)).headers.location).toBe(host.url);
});
