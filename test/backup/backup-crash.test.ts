import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { readBackupStatus } from "@/backup/backup-status";

import { addItem, openTestStore } from "../support/store";
import { parseBackupTexts } from "./backup-support";
import { backUpToDisk } from "./backup-until-killed";

const PREVIOUS_COPY = ["first"];
const NEW_COPY = ["second", "first"];

let root;
let databasePath;
let directoryPath;

async function withStore(task) {
    const store = await openTestStore({ path: databasePath });
    return task(store).finally(() => store.close());
}

function readCopies(names) {
    return names.sort().map((name) => parseBackupTexts(readFileSync(join(directoryPath, name), "utf8")));
}

beforeEach(async () => {
    root = mkdtempSync(join(tmpdir(), "tagleaf-backup-"));
    [databasePath, directoryPath] = [join(root, "notes.db"), join(root, "backups")];
    mkdirSync(directoryPath);
    await withStore((store) => addItem(store, "first", "a"));
    await backUpToDisk(databasePath, directoryPath);
    await withStore((store) => addItem(store, "second", "a"));
});
afterEach(() => rmSync(root, { recursive: true }));

test.each([
    ["createFile", 1, [PREVIOUS_COPY]],
    ["appendText", 1, [PREVIOUS_COPY]],
    ["appendText", 3, [PREVIOUS_COPY]],
    ["flushFile", 1, [PREVIOUS_COPY]],
    ["readRange", 1, [PREVIOUS_COPY]],
    ["renameFile", 1, [PREVIOUS_COPY]],
    ["deleteFile", 1, [PREVIOUS_COPY, NEW_COPY]],
    ["record", 1, [NEW_COPY]],
])(
    "a process killed before %s (call %i) leaves whole copies, and the next backup cleans up",
    async (step, callNumber, expectedCopies) => {
        const script = join(__dirname, "backup-until-killed.ts");
        const childArguments = ["--import", "tsx", script, databasePath, directoryPath, step, String(callNumber)];
        expect(spawnSync(process.execPath, childArguments).signal).toBe("SIGKILL");

        const finalNames = readdirSync(directoryPath).filter((name) => name.endsWith(".txt"));
        expect(readCopies(finalNames)).toEqual(expectedCopies);
        expect(await withStore((store) => store.read(readBackupStatus))).toMatchObject({ changedCount: 1 });

        await backUpToDisk(databasePath, directoryPath);
        expect(readCopies(readdirSync(directoryPath))).toEqual([NEW_COPY]);
    },
);
