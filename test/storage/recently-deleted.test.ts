import { buildTombstone, formatTimestamp, getSuccessorTimestamp } from "@/models/item";
import { deleteItems, editItem, restoreEntries } from "@/storage/item-actions";
import { countDeletedEntries, eraseAllEntries, eraseEntry, eraseExpiredEntries } from "@/storage/recently-deleted";

import { buildLockedItem, createRandomKey, lockItem } from "../lock/keys";
import { addItem, listItems, openTestStore } from "../support/store";
import { addManyItems, listAllEntries, listAllTags, mergeVersions, searchTexts } from "./queries";

const RETENTION_MS = 30 * 24 * 3_600_000;

let store;
let item;
beforeEach(async () => {
    store = await openTestStore();
    item = await addItem(store, "original", "a");
});
afterEach(() => store.close());

const buildNextVersion = (previous, changes) => ({
    ...previous,
    updatedAt: getSuccessorTimestamp(previous),
    ...changes,
});

describe("keeps", () => {
    test("a deleted note, outside search and the tag list", async () => {
        const [entryId] = await deleteItems(store, [item.id]);
        const expiresAt = store.clock.getNow() + RETENTION_MS;
        expect(await listAllEntries(store)).toEqual([{ entryId, reason: "deleted", expiresAt, item }]);
        expect([await searchTexts(store, "original"), await listAllTags(store)]).toEqual([[], []]);
    });

    test("a note that a merge deletes", async () => {
        await mergeVersions(store, buildTombstone(item, getSuccessorTimestamp(item)));
        expect(await listAllEntries(store)).toMatchObject([{ reason: "deleted", item }]);
    });

    test("the text that a merge replaces", async () => {
        await mergeVersions(store, buildNextVersion(item, { text: "theirs" }));
        expect(await listAllEntries(store)).toMatchObject([{ reason: "replaced", item }]);
    });

    test("the cipher that a merge replaces with another text", async () => {
        const key = createRandomKey();
        const locked = await lockItem(store, item, key);
        await mergeVersions(store, buildNextVersion(await buildLockedItem(locked, key, "modified")));
        expect(await listAllEntries(store)).toMatchObject([{ reason: "replaced", item: locked }]);
    });
});

describe("keeps nothing", () => {
    afterEach(async () => expect(await listAllEntries(store)).toEqual([]));

    test("of a local edit", () => editItem(store, item.id, { text: "mine" }));

    test("when a merge changes only tags", () => mergeVersions(store, buildNextVersion(item, { tags: ["b"] })));

    test("when a merge changes only the key", async () => {
        const locked = await lockItem(store, item, createRandomKey(1));
        await mergeVersions(store, await buildLockedItem(locked, createRandomKey(2), item.text));
    });

    test("unlocked of a note that a merge locks", async () => {
        await mergeVersions(store, buildNextVersion(await buildLockedItem(item, createRandomKey())));
    });

    test("unlocked of a replaced note that is then locked", async () => {
        await mergeVersions(store, buildNextVersion(item, { text: "theirs" }));
        await lockItem(store, item, createRandomKey());
    });

    test("unlocked of a deleted note that comes back locked", async () => {
        await deleteItems(store, [item.id]);
        await mergeVersions(store, await buildLockedItem(item, createRandomKey()));
    });
});

describe("restore", () => {
    test("brings a note back as an edit that beats its tombstone", async () => {
        const entryIds = await deleteItems(store, [item.id]);
        await restoreEntries(store, entryIds);
        expect(await listItems(store)).toEqual([{ ...item, updatedAt: formatTimestamp(store.clock.getNow() + 1) }]);
        expect(await store.read(countDeletedEntries)).toBe(0);
    });

    test("creates a separate note when the id is live", async () => {
        await mergeVersions(store, buildNextVersion(item, { text: "theirs" }));
        const [restored] = await restoreEntries(store, [(await listAllEntries(store))[0].entryId]);
        expect(restored.id).not.toBe(item.id);
        expect(await searchTexts(store, "a")).toEqual(["original", "theirs"]);
    });

    test("brings back two versions of one note as two notes", async () => {
        await mergeVersions(store, buildNextVersion(item, { text: "theirs" }));
        await deleteItems(store, [item.id]);
        const entryIds = (await listAllEntries(store)).map((entry) => entry.entryId);
        await restoreEntries(store, entryIds);
        expect((await searchTexts(store, "a")).sort()).toEqual(["original", "theirs"]);
    });

    test("undoes a bulk delete in the former order, and only once", async () => {
        await addManyItems(store, 1200, (index) => [`note ${index}`, "a"]);
        const texts = await searchTexts(store, "a");
        const ids = (await listItems(store)).map(({ id }) => id);
        const entryIds = await deleteItems(store, ids);
        expect(await listAllEntries(store)).toHaveLength(1201);
        await restoreEntries(store, entryIds);
        await restoreEntries(store, entryIds);
        expect(await searchTexts(store, "a")).toEqual(texts);
    });
});

test("an entry expires after exactly 30 days", async () => {
    await deleteItems(store, [item.id]);
    store.clock.advance(RETENTION_MS - 1);
    await store.write(eraseExpiredEntries);
    expect(await store.read(countDeletedEntries)).toBe(1);
    store.clock.advance(1);
    await store.write(eraseExpiredEntries);
    expect(await store.read(countDeletedEntries)).toBe(0);
});

test("Delete forever removes one entry, and Empty removes the rest", async () => {
    const other = await addItem(store, "other", "a");
    const [entryId] = await deleteItems(store, [item.id, other.id]);
    await store.write((transaction) => eraseEntry(transaction, entryId));
    expect(await listAllEntries(store)).toMatchObject([{ item: other }]);
    await store.write(eraseAllEntries);
    expect(await listAllEntries(store)).toEqual([]);
});
