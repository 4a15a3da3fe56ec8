import { copyFileSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { readBackupStatus } from "@/backup/backup-status";

import { openNodeDatabase } from "../../desktop/host/database";
import { createDatabaseFiles } from "../storage/database-files";
import { getNonZeroCounts, importContent } from "../support/import";
import { openTestStore } from "../support/store";

const FIXTURE_DIRECTORY = join(__dirname, "../fixtures/1.0.0");

const files = createDatabaseFiles();

/** Runs `task` on the database of version 1.0.0, which first gets `settings`. */
async function withMigratedStore(settings, task) {
    copyFileSync(join(FIXTURE_DIRECTORY, "tagleaf.db"), files.path);
    const database = openNodeDatabase(files.path);
    for (const [name, value] of Object.entries(settings)) {
        await database.run("INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)", [name, String(value)]);
    }
    await database.close();
    const store = await openTestStore({ path: files.path });
    return task(store).finally(() => store.close());
}

const readMigratedStatus = (settings) => withMigratedStore(settings, (store) => store.read(readBackupStatus));

test("an export of version 1.0.0 is no copy, because a canceled share was recorded too", async () => {
    expect(await readMigratedStatus({ lastExportAt: Date.parse("2027-01-11T00:00Z") })).toMatchObject({
        changedCount: 4,
        oldestChangedAt: Date.parse("2027-01-10T09:41:00Z"),
        lastCopy: null,
    });
});

test("a sync of version 1.0.0 is a copy of the notes from before it", async () => {
    const copiedAt = Date.parse("2027-01-10T09:41:03.500Z");
    expect(await readMigratedStatus({ lastSyncAt: copiedAt })).toMatchObject({
        changedCount: 2,
        lastCopy: { kind: "sync", copiedAt },
    });
});

test("the export of version 1.0.0 changes nothing in its migrated database", async () => {
    const text = readFileSync(join(FIXTURE_DIRECTORY, "export.txt"));
    const result = await withMigratedStore({}, (store) => importContent(store, text));
    expect(getNonZeroCounts(result)).toEqual({ unchangedCount: 4 });
});
