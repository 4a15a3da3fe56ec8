import { existsSync, readFileSync } from "node:fs";

import { waitFor } from "@testing-library/react-native";

import { writeBackup } from "@/backup/write-backup";
import { openStore } from "@/storage/store";

import { createNodeServices } from "../../dev/node/store";
import { writeSchema1Database } from "../../dev/schema-1-database";
import { generateItems } from "../../dev/seeded-items";
import { createRandomKey, lockItem } from "../lock/keys";
import { overwritePage, zeroFirstPage } from "../storage/damaged-pages";
import { createDatabaseFiles } from "../storage/database-files";
import { setAppState, startApp } from "../support/app";
import { addItem, START_TIME } from "../support/store";
import { createTestDevice } from "../support/test-device";

const files = createDatabaseFiles();

/** Returns a device whose database is the file at `files.path`. */
async function createFileDevice() {
    const device = await createTestDevice();
    const { openDatabase, databaseFiles } = createNodeServices(files.path);
    Object.assign(device.services, { openDatabase, databaseFiles });
    return device;
}

/** Returns a device whose file holds the note "Curry", and whatever `arrange(store, device)` adds. */
async function createDeviceWithNote(arrange = undefined) {
    const device = await createFileDevice();
    const store = await openStore(await device.services.openDatabase(), device.services);
    await addItem(store, "Curry", "recipe");
    await arrange?.(store, device);
    await store.close();
    return device;
}

test("a large migration shows its progress, and then the notes", async () => {
    const device = await createFileDevice();
    const database = await device.services.openDatabase();
    await writeSchema1Database(database, device.services, generateItems({ itemCount: 600, seed: 1, now: START_TIME }));
    let resumeMigration;
    const resumption = new Promise((resolve) => (resumeMigration = resolve));
    const run = (sql, parameters) => resumption.then(() => database.run(sql, parameters));
    device.services.openDatabase = async () => ({ ...database, run });

    const app = await startApp(device);
    await app.expectText("0 of 600");
    resumeMigration();

    await app.expectText("Recent");
});

test("a database that cannot be opened is repaired at start-up", async () => {
    const device = await createDeviceWithNote();
    overwritePage(files.path, 1);
    const app = await startApp(device);

    await app.press("Repair");
    await app.expectText("No note was lost");
    await app.press("Done");

    await app.expectRows(["Curry"]);
});

test("a draft whose save meets the damage is saved after the repair", async () => {
    const device = await createDeviceWithNote();
    zeroFirstPage(files.path, "items_by_id");
    const app = await startApp(device);
    await app.press(/^New( note)?$/);
    await app.typeText("Text", "Soup\nhttps://example.com/soup");
    await app.typeText("Tags", "recipe");
    await app.press("Save");

    await app.chooseAction("Repair");
    await waitFor(() => expect(existsSync(`${files.path}.damaged-1`)).toBe(true));
    await app.save();
    await app.press("Done");

    await app.expectRows(["Soup", "Curry"]);
});

test("a repair that loses notes offers the last backup", async () => {
    const device = await createDeviceWithNote(async (store, { services }) => {
        const location = await services.directoryPicker.pickLocation();
        await writeBackup(store, {
            directory: services.backupDirectory,
            location,
            yieldControl: async () => undefined,
        });
    });
    zeroFirstPage(files.path, "items");
    const app = await startApp(device);

    await app.chooseAction("Repair");
    await app.expectText("1 note could not be read");
    await app.press(/^Restore the last backup/);
    await app.press(/^(Import|Restore) 1 note/);

    await app.expectRows(["Curry"]);
});

test("the damaged file is deleted only when the user confirms", async () => {
    const device = await createDeviceWithNote();
    overwritePage(files.path, 1);
    const app = await startApp(device);
    await app.press("Repair");
    await app.press("Delete the damaged file");
    expect(existsSync(`${files.path}.damaged-1`)).toBe(true);

    await app.chooseAction("Delete the file");

    await app.expectText("Damaged file deleted");
    expect(existsSync(`${files.path}.damaged-1`)).toBe(false);
});

test("the checkpoint of a large import runs when the app goes to the background", async () => {
    const app = await startApp(await createFileDevice());
    const blocks = Array.from({ length: 8 }, (_, index) => `# a\nzqsavedzq ${index} ${"word ".repeat(18_000)}\n`);
    await app.pickFile("Import app file", blocks.join("---\n"));
    await app.press("Import 8 notes");
    expect(readFileSync(files.path, "latin1").includes("zqsavedzq")).toBe(false);

    await setAppState("background");

    await waitFor(() => expect(readFileSync(files.path, "latin1").includes("zqsavedzq")).toBe(true));
});

test("a pending erasure runs when the app goes to the background", async () => {
    const device = await createFileDevice();
    const database = await device.services.openDatabase();
    const store = await openStore(database, device.services);
    await lockItem(store, await addItem(store, "zqsecretzq", "wifi"), createRandomKey());
    device.services.openDatabase = async () => database;
    const app = await startApp(device);
    await app.expectText("Recent");
    expect(files.readAll()).toContain("zqsecretzq");

    await setAppState("background");

    await waitFor(() => expect(files.readAll()).not.toContain("zqsecretzq"));
});

test("a change of a setting does not read the list again", async () => {
    const device = await createTestDevice();
    await addItem(device.store, "Curry", "recipe");
    const app = await startApp(device);
    await app.expectRows(["Curry"]);
    await app.press(/^New( note)?$/);
    const query = jest.spyOn(device.database, "query");

    await app.press(/^(Prose|Autocorrect)/i, "switch");

    await waitFor(() => expect(query).toHaveBeenCalledWith(expect.any(String), ["isProseTypingOn"]));
    expect(query.mock.calls.filter(([sql]) => sql.includes("FROM items"))).toEqual([]);
});
