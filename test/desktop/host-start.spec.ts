import { existsSync } from "node:fs";
import { join } from "node:path";

import { expect } from "@playwright/test";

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
