import { RETENTION_MS } from "@/models/history";
import { formatTimestamp } from "@/models/item";
import { eraseDeletedEntries, eraseEntry, eraseExpiredEntries, markDeletionsSynced } from "@/storage/history";
import { hasExpiredEntries } from "@/storage/history-queries";
import { resolveConflict } from "@/storage/conflict-actions";
import { deleteItems, editItem, restoreEarlierVersion, restoreEntries } from "@/storage/item-actions";
import { mergeIncomingItems } from "@/storage/merge-items";

import { createRandomKey, lockItem } from "../lock/keys";
import { deleteVersion, editVersion, lockVersion } from "../models/versions";
import { addItem, listItems, openTestStore } from "../support/store";
import { readAllConflicts, readAllDeletedEntries, readEarlierVersions } from "../support/sync";
import { addManyItems, listAllTags, searchTexts } from "./queries";

const LATER_MS = 60_000;

let store, item;
beforeEach(async () => {
    store = await openTestStore();
    item = await addItem(store, "original", "a");
});
afterEach(() => store.close());

const mergeVersion = (version) => store.write((transaction) => mergeIncomingItems(transaction, [version]));
const listVersionTexts = async () => (await readEarlierVersions(store, item.id)).map((entry) => entry.item.text);
const listDeletedTexts = async () => (await readAllDeletedEntries(store)).map((entry) => entry.item.text);

describe("Recently deleted", () => {
    test("keeps a deleted note as it was", async () => {
        const [entryId] = await deleteItems(store, [item.id]);
        expect(await readAllDeletedEntries(store)).toMatchObject([{ entryId, replacedAt: store.clock.getNow(), item }]);
    });

    test("is outside search and the tag list", async () => {
        await deleteItems(store, [item.id]);
        expect([await searchTexts(store, "original"), await listAllTags(store)]).toEqual([[], []]);
    });

    test("keeps a note that a merge deletes", async () => {
        await mergeVersion(deleteVersion(item, LATER_MS));
        expect(await listDeletedTexts()).toEqual(["original"]);
    });

    test("passes a note that a merge brings back to its earlier versions", async () => {
        await deleteItems(store, [item.id]);
        await mergeVersion(editVersion(item, { text: "theirs" }, LATER_MS));
        expect([await listDeletedTexts(), await listVersionTexts()]).toEqual([[], ["original"]]);
    });

    test("turns a deleted edit into a conflict when a lock that never saw it brings the note back", async () => {
        await editItem(store, item.id, { text: "mine" });
        await deleteItems(store, [item.id]);
        await mergeVersion(lockVersion(item, LATER_MS));
        expect(await readAllConflicts(store)).toMatchObject([{ item: { text: "mine" } }]);
    });

    test.each([
        ["comes back locked", () => lockVersion(item, LATER_MS)],
        ["was locked and deleted on another device", () => deleteVersion(lockVersion(item, LATER_MS), LATER_MS)],
    ])("keeps no plaintext of a deleted note that %s", async (_, buildVersion) => {
        await deleteItems(store, [item.id]);
        await mergeVersion(buildVersion());
        expect([await listDeletedTexts(), await listVersionTexts(), await readAllConflicts(store)]).toEqual([
            [],
            [],
            [],
        ]);
    });

    test("Delete forever removes one note", async () => {
        const other = await addItem(store, "other", "a");
        const [entryId] = await deleteItems(store, [item.id, other.id]);
        await store.write((transaction) => eraseEntry(transaction, entryId));
        expect(await listDeletedTexts()).toEqual(["other"]);
    });

    test.each([
        ["Delete forever", eraseEntry],
        ["Empty", eraseDeletedEntries],
    ])("%s takes the note's earlier versions with it", async (_, erase) => {
        await editItem(store, item.id, { text: "edited" });
        const [entryId] = await deleteItems(store, [item.id]);
        await store.write((transaction) => erase(transaction, entryId));
        expect([await listDeletedTexts(), await listVersionTexts()]).toEqual([[], []]);
    });

    test("Empty leaves the earlier versions of live notes", async () => {
        await editItem(store, item.id, { text: "edited" });
        await store.write(eraseDeletedEntries);
        expect(await listVersionTexts()).toEqual(["original"]);
    });
});

describe("Restore", () => {
    test("puts a note back exactly as it was", async () => {
        await restoreEntries(store, await deleteItems(store, [item.id]));
        expect([await listItems(store), await listDeletedTexts(), await listVersionTexts()]).toEqual([[item], [], []]);
    });

    test("is an edit once a sync has sent the deletion", async () => {
        const entryIds = await deleteItems(store, [item.id]);
        await store.write(markDeletionsSynced);
        await restoreEntries(store, entryIds);
        const updatedAt = formatTimestamp(store.clock.getNow() + 1);
        expect(await listItems(store)).toMatchObject([{ text: "original", updatedAt }]);
    });

    test("is an edit when another device deleted the note", async () => {
        const tombstone = deleteVersion(item, LATER_MS);
        await mergeVersion(tombstone);
        const [restored] = await restoreEntries(store, [(await readAllDeletedEntries(store))[0].entryId]);
        expect(restored.revisions.slice(1)).toEqual(tombstone.revisions);
    });

    test("of one of two deleted copies makes the other an earlier version", async () => {
        await editItem(store, item.id, { text: "mine" });
        await mergeVersion(editVersion(item, { text: "theirs" }, LATER_MS));
        const entryIds = await deleteItems(store, [item.id]);
        await resolveConflict(store, (await readAllConflicts(store))[0].entryId);
        await store.write(markDeletionsSynced);
        await restoreEntries(store, entryIds);
        expect([await listVersionTexts(), await readAllConflicts(store)]).toEqual([["mine", "original"], []]);
    });

    test("undoes a bulk delete in the former order", async () => {
        await addManyItems(store, 1200, (index) => [`note ${index}`, "a"]);
        const items = await listItems(store);
        await restoreEntries(
            store,
            await deleteItems(
                store,
                items.map(({ id }) => id),
            ),
        );
        expect(await listItems(store)).toEqual(items);
    });

    test("says so when the note was deleted forever", async () => {
        const entryIds = await deleteItems(store, [item.id]);
        await store.write(eraseDeletedEntries);
        await expect(restoreEntries(store, entryIds)).rejects.toThrow("This note is no longer in Recently deleted");
    });
});

describe("Earlier versions", () => {
    test("keep the newest 20", async () => {
        for (let index = 1; index <= 22; index++) {
            await editItem(store, item.id, { text: String(index) });
        }
        expect(await listVersionTexts()).toEqual(Array.from({ length: 20 }, (_, index) => String(21 - index)));
    });

    test("keep nothing of a ticked checkbox", async () => {
        await editItem(store, item.id, { text: "ticked" }, { keepsVersion: false });
        expect(await listVersionTexts()).toEqual([]);
    });

    test("keep what a merge replaces", async () => {
        await mergeVersion(editVersion(item, { text: "theirs" }, LATER_MS));
        expect(await listVersionTexts()).toEqual(["original"]);
    });

    test("keep no plaintext once the note is locked here", async () => {
        await lockItem(store, await editItem(store, item.id, { text: "edited" }), createRandomKey());
        expect(await listVersionTexts()).toEqual([]);
    });

    test("keep no plaintext once a merge locks the note", async () => {
        await mergeVersion(lockVersion(await editItem(store, item.id, { text: "edited" }), LATER_MS));
        expect(await listVersionTexts()).toEqual([]);
    });

    test("restoring one is an edit that keeps the replaced text", async () => {
        const edited = await editItem(store, item.id, { text: "edited", tags: ["b"] });
        const [{ entryId }] = await readEarlierVersions(store, item.id);
        const restored = await restoreEarlierVersion(store, entryId, "original");
        expect(restored).toMatchObject({
            text: "original",
            tags: ["a"],
            revisions: [expect.any(String), ...edited.revisions],
        });
        expect(await listVersionTexts()).toEqual(["edited"]);
    });

    test("restoring a locked one keeps a locked note locked", async () => {
        const locked = await lockItem(store, item, createRandomKey());
        await lockItem(store, { ...item, text: "edited" }, createRandomKey());
        const [{ entryId }] = await readEarlierVersions(store, item.id);
        expect(await restoreEarlierVersion(store, entryId, "original")).toMatchObject({
            text: "",
            cipher: locked.cipher,
        });
    });

    test("restoring a locked one does not erase the text of an unlocked note", async () => {
        await lockItem(store, item, createRandomKey());
        await editItem(store, item.id, { text: "unlocked", cipher: null });
        const [{ entryId }] = await readEarlierVersions(store, item.id);
        await restoreEarlierVersion(store, entryId, "original");
        expect(await listVersionTexts()).toEqual(["unlocked"]);
    });
});

describe("expiry", () => {
    beforeEach(async () => {
        await editItem(store, item.id, { text: "mine" });
        await mergeVersion(editVersion(item, { text: "theirs" }, LATER_MS));
        await deleteItems(store, [item.id]);
    });

    async function countEntriesAfter(durationMs) {
        store.clock.advance(durationMs);
        const hasExpired = await store.read((reader) => hasExpiredEntries(reader, store.clock.getNow()));
        await store.write(eraseExpiredEntries);
        const lists = [await listDeletedTexts(), await listVersionTexts(), await readAllConflicts(store)];
        const [deleted, earlier, conflict] = lists.map((list) => list.length);
        return { hasExpired, deleted, earlier, conflict };
    }

    test("takes nothing before 30 days", async () => {
        expect(await countEntriesAfter(RETENTION_MS - 1)).toEqual({
            hasExpired: false,
            deleted: 1,
            earlier: 1,
            conflict: 1,
        });
    });

    test("takes all but conflicts at 30 days", async () => {
        expect(await countEntriesAfter(RETENTION_MS)).toEqual({
            hasExpired: true,
            deleted: 0,
            earlier: 0,
            conflict: 1,
        });
    });
});
