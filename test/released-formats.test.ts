import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { verifyPassword } from "@/lock/password";
import { unlockCipher } from "@/lock/unlock";
import { listDeletedEntries, listEarlierVersions } from "@/storage/history-queries";
import { readItemsById } from "@/storage/item-queries";
import { searchItems } from "@/storage/search";
import { readSetting } from "@/storage/settings";

import { importContent } from "./support/import";
import { listItems, openTestStore } from "./support/store";

const PASSWORD = "fixture password";

const atSecond = (second) => `2027-01-10T09:41:0${second}.000Z`;

const EXPECTED_ITEMS = [
    {
        id: "0af0374f-b3a6-46be-98d9-f5179ffbb0ba",
        text: "",
        tags: ["wifi", "home"],
        locked: true,
        createdAt: atSecond(4),
        updatedAt: atSecond(4),
        doneAt: null,
    },
    {
        id: "493c56bd-3267-46a2-a78c-f4cb701976c4",
        text: "  ---\n---\nlocked: no\n\\\\server\\share\n",
        tags: ["Ёлка", "東京"],
        createdAt: atSecond(3),
        updatedAt: atSecond(3),
        doneAt: null,
    },
    {
        id: "68b9106e-d134-41bb-8e48-b528a40b96a6",
        text: "Book the boiler service",
        tags: ["home", "due:2026-11"],
        createdAt: atSecond(1),
        updatedAt: atSecond(2),
        doneAt: atSecond(2),
    },
    {
        id: "b196812f-4060-430d-a464-f85ffdaa32e6",
        text: "Weeknight curry\nhttps://cooking.example.com/curry",
        tags: ["recipe", "Café", "due:2027-01"],
        createdAt: atSecond(0),
        updatedAt: atSecond(0),
        doneAt: null,
    },
];

let directory;
let store;

async function openDatabaseFixture(fixtureName) {
    const path = join(directory, "tagleaf.db");
    copyFileSync(join(__dirname, "fixtures", fixtureName, "tagleaf.db"), path);
    store = await openTestStore({ path });
}

async function importExportFixture(fixtureName) {
    store = await openTestStore();
    await importContent(store, readFileSync(join(__dirname, "fixtures", fixtureName, "export.txt"), "utf8"));
}

beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "tagleaf-fixture-"));
});

afterEach(async () => {
    await store.close();
    rmSync(directory, { recursive: true });
});

describe.each([
    ["database", openDatabaseFixture],
    ["export file", importExportFixture],
])("the %s of 1.0.0", (_name, openFixture) => {
    beforeEach(() => openFixture("1.0.0"));

    test("holds every note", async () => {
        expect(await listItems(store)).toMatchObject(EXPECTED_ITEMS);
    });

    test("has a locked note that opens with its password", async () => {
        const [{ cipher }] = await listItems(store);

        expect((await unlockCipher(store, cipher, PASSWORD)).text).toBe("s3cret ключ ");
    });

    test.each([
        ["CAFÉ", "tags", 3],
        ["boil", "text", 2],
    ])("answers the search %s", async (query, mode, itemIndex) => {
        const page = await store.read((reader) => searchItems(reader, { query, project: null }));

        expect(page).toMatchObject({ mode, values: [EXPECTED_ITEMS[itemIndex]] });
    });
});

describe("the device's own data in the database of 1.0.0", () => {
    beforeEach(() => openDatabaseFixture("1.0.0"));

    test("includes the project", async () => {
        expect(await store.read((reader) => readSetting(reader, "activeProject"))).toBe("home");
    });

    test("includes the lock password", async () => {
        expect((await verifyPassword(store, PASSWORD)).header.iterationCount).toBe(200_000);
    });

    test("includes a deleted note with its tombstone", async () => {
        const { values } = await store.read((reader) => listDeletedEntries(reader, null));
        const tombstones = await store.read((reader) => readItemsById(reader, [values[0].item.id]));

        expect(values).toMatchObject([{ item: { text: "Deleted note", tags: ["old"] } }]);
        expect([...tombstones.values()]).toMatchObject([{ deletedAt: atSecond(6) }]);
    });
});

describe.each([
    ["database", openDatabaseFixture],
    ["export file", importExportFixture],
])("the %s of format 2", (_name, openFixture) => {
    beforeEach(() => openFixture("format-2"));

    const findItem = async (itemIndex) =>
        (await listItems(store)).find(({ id }) => id === EXPECTED_ITEMS[itemIndex].id);

    test("holds every note", async () => {
        expect(await listItems(store)).toHaveLength(EXPECTED_ITEMS.length);
    });

    test("has a locked note that is found by its title", async () => {
        const page = await store.read((reader) => searchItems(reader, { query: "router", project: null }));

        expect(page.values).toMatchObject([{ title: "Home router", locked: true }]);
    });

    test("has the revisions of an edited note", async () => {
        expect((await findItem(3)).revisions).toEqual(["d9201c9d2c", "t-mypnxjhc"]);
    });

    test("has the tag changes and the done state of a note", async () => {
        expect(await findItem(2)).toMatchObject({
            tagChanges: [{ name: "pinned", isPresent: true, changedAt: "2027-01-11T08:00:00.000Z" }],
            doneChangedAt: atSecond(2),
        });
    });
});

describe("the database of format 2", () => {
    beforeEach(() => openDatabaseFixture("format-2"));

    test("includes an earlier version", async () => {
        const entries = await store.read((reader) => listEarlierVersions(reader, EXPECTED_ITEMS[3].id));

        expect(entries).toMatchObject([{ item: { text: EXPECTED_ITEMS[3].text } }]);
    });

    test("has the same tables and indexes as a new one once it is open", async () => {
        const readSchema = (reader) => reader.query("SELECT name, sql FROM sqlite_schema ORDER BY name");
        const newStore = await openTestStore();

        expect(await store.read(readSchema)).toEqual(await newStore.read(readSchema));
    });
});
