import { readFileSync } from "node:fs";
import { join } from "node:path";

import { BACKUP_COMMANDS } from "../../dev/cli/backup-commands";
import { parseBackupTexts } from "../backup/backup-support";
import { createDatabaseFiles } from "../storage/database-files";
import { addItem, openTestStore } from "../support/store";

const files = createDatabaseFiles();

let store;

beforeEach(async () => {
    store = await openTestStore();
    await addItem(store, "https://example.com/", "a");
});
afterEach(() => store.close());

const runBackup = (directory) => BACKUP_COMMANDS.backup({ store, getArgument: () => directory });

async function runExport(format) {
    const write = jest.spyOn(process.stdout, "write").mockReturnValue(true);
    try {
        await BACKUP_COMMANDS.export({ store, findOption: () => format });
        return write.mock.calls.join("");
    } finally {
        write.mockRestore();
    }
}

test("backup names the file that it wrote, and counts its notes", async () => {
    const result = await runBackup(files.directory);
    expect(result).toEqual({ fileName: expect.any(String), itemCount: 1 });
    const content = readFileSync(join(files.directory, result.fileName), "utf8");
    expect(parseBackupTexts(content)).toEqual(["https://example.com/"]);
});

test("backup refuses a directory that does not exist", async () => {
    await expect(runBackup(join(files.directory, "absent"))).rejects.toMatchObject({
        code: "backup-directory-missing",
    });
});

test.each([
    [undefined, "<!-- tagleaf format=2 -->"],
    ["bookmarks", "<!DOCTYPE NETSCAPE-Bookmark-file-1>"],
])("export with the format %s starts with %s", async (format, expectedLine) => {
    expect((await runExport(format)).split("\n")[0]).toBe(expectedLine);
});

test("export refuses an unknown format", async () => {
    await expect(runExport("pdf")).rejects.toThrow('not "pdf"');
});
