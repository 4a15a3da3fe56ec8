import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

import { addItem, openTestStore } from "../support/store";

let directory;

function runCommand(databaseName, ...commandArguments) {
    const nodeArguments = ["--import", "tsx", "dev/cli/main.ts", "--database", join(directory, databaseName)];
    return promisify(execFile)(process.execPath, [...nodeArguments, ...commandArguments], { timeout: 50_000 });
}

beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), "tagleaf-sync-"));
    const store = await openTestStore({ path: join(directory, "sender.db") });
    await addItem(store, "note", "tag");
    await store.close();
});

afterEach(() => rmSync(directory, { recursive: true }));

test("two processes sync over loopback TCP, print their summaries and exit", async () => {
    const receiver = runCommand("receiver.db", "sync-receive");
    const [code] = await once(createInterface(receiver.child.stdout), "line");

    const sender = await runCommand("sender.db", "sync-send", code);

    expect(JSON.parse(sender.stdout)).toMatchObject({ sentCount: 1, peerCounts: { addedCount: 1 } });
    expect(JSON.parse((await receiver).stdout.split("\n")[1])).toMatchObject({ addedCount: 1, sentCount: 0 });
});

test("a failure prints the user's message and exits with 1", async () => {
    await expect(runCommand("sender.db", "sync-send", "not a code")).rejects.toMatchObject({
        code: 1,
        stderr: "Code not valid, show a new code\n",
    });
});
