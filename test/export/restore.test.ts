import { buildEntryItem } from "@/export/export-entry";
import { buildExportFile } from "@/export/export-file";
import { planRestore, writeRestore } from "@/export/restore";
import { formatTimestamp } from "@/models/item";
import { eraseDeletedEntries } from "@/storage/history";
import { countConflicts, countDeletedEntries, listEarlierVersions } from "@/storage/history-queries";
import { createItem, deleteItems, editItem } from "@/storage/item-actions";
import { setItemDone, setItemTag } from "@/storage/item-tag-actions";
import { writeItems } from "@/storage/write-items";

import { formatExportText } from "../../dev/node/export-text";
import { buildCipher } from "../backup/arbitraries";
import { parseExportEntries } from "../support/parse-export";
import { readOutputFile } from "../support/read-output";
import { addItem, createTestClock, listItems, openTestStore } from "../support/store";
import { readAllConflicts } from "../support/sync";

const LOCKED_CONTENT = { text: "", cipher: buildCipher(1) };

let store;
let otherStore;

beforeEach(async () => {
    const clock = createTestClock();
    [store, otherStore] = [await openTestStore({ clock }), await openTestStore({ clock })];
});
afterEach(() => Promise.all([store.close(), otherStore.close()]));

const storeItem = (target, item) => target.write((transaction) => writeItems(transaction, [item]));
const exportText = (source = store) => readOutputFile(buildExportFile(source));
const readOnlyItem = async () => (await listItems(store))[0];
const addMillisecond = (timestamp) => formatTimestamp(Date.parse(timestamp) + 1);

async function addSharedItem(text, tags) {
    const item = await addItem(store, text, tags);
    await storeItem(otherStore, item);
    return item;
}

/** Restores the export `text` into `store`, and returns the counts that are not 0. */
function restoreText(text, { takesOlder = false } = {}) {
    return store.write(async (transaction) => {
        const plan = await planRestore(transaction, parseExportEntries(text), { ...transaction, takesOlder });
        await writeRestore(transaction, plan);
        const counts = { ...plan.counts, unknownCount: plan.unknownEntries.length };
        return Object.fromEntries(Object.entries(counts).filter(([, count]) => count !== 0));
    });
}

async function listEarlierTexts(id) {
    const entries = await store.read((reader) => listEarlierVersions(reader, id));
    return entries.map((entry) => entry.item.text);
}

test("entries with an unknown id or none are left to the caller", async () => {
    expect(await restoreText("# a\nfirst\n<!-- id=x -->\n---\n# a\nsecond")).toEqual({ unknownCount: 2 });
});

test("a store's own export changes nothing", async () => {
    await setItemTag(store, (await addItem(store, "body", "a")).id, "b", true);
    expect(await restoreText(await exportText())).toEqual({ unchangedCount: 1 });
});

describe("another device's export", () => {
    test("replaces the version that it was made from", async () => {
        const { id } = await addSharedItem("old", "a");
        const editedItem = await editItem(otherStore, id, { text: "new" });
        expect(await restoreText(await exportText(otherStore))).toEqual({ updatedCount: 1 });
        expect(await readOnlyItem()).toEqual(editedItem);
    });

    test("makes a conflict of an edit that it never saw", async () => {
        const { id } = await addSharedItem("old", "a");
        await editItem(store, id, { text: "here" });
        store.clock.advance(1000);
        await editItem(otherStore, id, { text: "there" });
        expect(await restoreText(await exportText(otherStore))).toEqual({ updatedCount: 1, conflictCount: 1 });
        expect(await store.read(countConflicts)).toMatchObject({ itemCount: 1 });
    });

    test("is no hand edit when its own edit has the same time", async () => {
        const item = await addItem(store, "old", "a");
        await storeItem(store, { ...item, text: "here", revisions: ["a", ...item.revisions] });
        const text = formatExportText([{ ...item, text: "there", revisions: ["b", ...item.revisions] }]);
        expect(await restoreText(text)).toEqual({ updatedCount: 1, conflictCount: 1 });
    });

    test("adds its tag change to this device's", async () => {
        const item = await addSharedItem("body", "a");
        await setItemTag(store, item.id, "first", true);
        await setItemTag(otherStore, item.id, "second", true);
        await restoreText(await exportText(otherStore));
        const { tags, updatedAt } = await readOnlyItem();
        expect([tags.sort(), updatedAt]).toEqual([["a", "first", "second"], item.updatedAt]);
    });

    test("marks a note done without undoing this device's lock", async () => {
        const { id } = await addSharedItem("secret", "due:2027-01");
        await editItem(store, id, LOCKED_CONTENT);
        await setItemDone(otherStore, id, true);
        await restoreText(await exportText(otherStore));
        expect(await readOnlyItem()).toMatchObject({ locked: true, doneAt: expect.any(String) });
    });

    test("counts a lock that it removes", async () => {
        const item = await createItem(store, { ...LOCKED_CONTENT, tags: ["a"] });
        await storeItem(otherStore, item);
        await editItem(otherStore, item.id, { text: "open", cipher: null });
        expect(await restoreText(await exportText(otherStore))).toEqual({ updatedCount: 1, unlockedCount: 1 });
    });

    test("keeps the creation time when the file omits it", async () => {
        const { id, createdAt } = await addItem(store, "old", "a");
        await restoreText(`# a\nnew\n<!-- id=${id} updated=2028-01-01T00:00Z -->`);
        expect(await readOnlyItem()).toMatchObject({ text: "new", createdAt });
    });

    test("brings the cipher of its password change", async () => {
        const item = await createItem(store, { ...LOCKED_CONTENT, tags: ["a"] });
        await restoreText(formatExportText([{ ...item, cipher: buildCipher(2) }]));
        expect(await readOnlyItem()).toEqual({ ...item, cipher: buildCipher(2) });
    });
});

describe("a file that was edited by hand", () => {
    test.each([
        ["text", "body", "edited", { text: "edited" }],
        ["tags", "# a", "# b", { tags: ["b"] }],
        ["spelling of a tag", "# a", "# A", { tags: ["A"] }],
    ])("wins with its %s, as an edit 1 ms later", async (_, original, replacement, changes) => {
        const item = await addItem(store, "body", "a");
        await restoreText((await exportText()).replace(original, replacement));
        const revisions = [expect.any(String), ...item.revisions];
        expect(await readOnlyItem()).toEqual({
            ...item,
            ...changes,
            updatedAt: addMillisecond(item.updatedAt),
            revisions,
        });
    });

    test("wins with its title", async () => {
        await createItem(store, { ...LOCKED_CONTENT, title: "Router", tags: ["a"] });
        await restoreText((await exportText()).replace("Router", "Modem"));
        expect(await readOnlyItem()).toMatchObject({ title: "Modem" });
    });

    test("wins when its metadata has only the id", async () => {
        const { id, createdAt } = await addItem(store, "old", "a");
        await editItem(store, id, { text: "new" });
        expect(await restoreText(`# a\ntyped\n<!-- id=${id} -->`)).toEqual({ updatedCount: 1 });
        expect(await readOnlyItem()).toMatchObject({ text: "typed", createdAt });
    });

    test("changes nothing the second time", async () => {
        await addItem(store, "body", "a");
        const text = (await exportText()).replace("body", "edited");
        await restoreText(text);
        expect(await restoreText(text)).toEqual({ unchangedCount: 1 });
    });

    test("removes a tag that a tag change had added", async () => {
        await setItemTag(store, (await addItem(store, "body", "a")).id, "b", true);
        await restoreText((await exportText()).replace("# a b", "# a"));
        expect(await readOnlyItem()).toMatchObject({ tags: ["a"] });
    });

    test("keeps a tag change that was made after the export", async () => {
        const { id } = await addItem(store, "body", "a");
        const text = (await exportText()).replace("body", "edited");
        await setItemTag(store, id, "pinned", true);
        await restoreText(text);
        expect(await readOnlyItem()).toMatchObject({ text: "edited", tags: ["a", "pinned"] });
    });

    test("reopens a reminder when it changes the due tag", async () => {
        await setItemDone(store, (await addItem(store, "body", "due:2027-01")).id, true);
        await restoreText((await exportText()).replace("due:2027-01", "due:2027-06"));
        expect(await readOnlyItem()).toMatchObject({ tags: ["due:2027-06"], doneAt: null });
    });

    test("keeps the cipher of a later password change", async () => {
        const item = await createItem(store, { ...LOCKED_CONTENT, tags: ["a"] });
        const text = (await exportText()).replace("# a", "# b");
        await storeItem(store, { ...item, cipher: buildCipher(2) });
        await restoreText(text);
        expect(await readOnlyItem()).toMatchObject({ cipher: buildCipher(2), tags: ["b"] });
    });
});

describe("a newer file of format 1", () => {
    const formatReminder = (fields) => `# due:2027-01\nbody\n<!-- id=x created=2026-01-01T08:00Z ${fields} -->\n`;
    const DONE_IN_MARCH = "updated=2026-03-01T08:00Z done=2026-03-01T08:00Z";

    test.each([
        ["Mark done", "updated=2026-02-01T08:00Z", "2026-03-01T08:00:00.000Z", DONE_IN_MARCH],
        ["Reopen", DONE_IN_MARCH, null, "updated=2026-04-01T08:00Z"],
    ])("brings its %s over a migrated reminder", async (_, storedFields, expectedDoneAt, fileFields) => {
        const [entry] = parseExportEntries(formatReminder(storedFields));
        const item = buildEntryItem(entry, () => "unused", "unused");
        await storeItem(store, { ...item, doneChangedAt: item.updatedAt });
        await restoreText(formatReminder(fileFields));
        expect(await readOnlyItem()).toMatchObject({ doneAt: expectedDoneAt });
    });
});

describe("an older copy", () => {
    const CHANGES = [
        ["an edit", (id) => editItem(store, id, { text: "mistake" })],
        ["a tag change", (id) => setItemTag(store, id, "b", true)],
        ["Mark done", (id) => setItemDone(store, id, true)],
    ];

    async function exportThenChange(changeItem) {
        const { id } = await addItem(store, "body", "due:2027-01");
        const text = await exportText();
        await changeItem(id);
        store.clock.advance(1000);
        return text;
    }

    test.each(CHANGES)("does not undo %s by default", async (_, changeItem) => {
        const text = await exportThenChange(changeItem);
        const changedItem = await readOnlyItem();
        expect(await restoreText(text)).toEqual({ olderCount: 1 });
        expect(await readOnlyItem()).toEqual(changedItem);
    });

    test.each(CHANGES)("undoes %s on request, as an edit made now", async (_, changeItem) => {
        expect(await restoreText(await exportThenChange(changeItem), { takesOlder: true })).toEqual({
            updatedCount: 1,
        });
        const updatedAt = formatTimestamp(store.clock.getNow());
        expect(await readOnlyItem()).toMatchObject({ text: "body", tags: ["due:2027-01"], doneAt: null, updatedAt });
    });

    test("that is taken leaves the replaced text as an earlier version", async () => {
        await restoreText(await exportThenChange((id) => editItem(store, id, { text: "mistake" })), {
            takesOlder: true,
        });
        expect(await listEarlierTexts((await readOnlyItem()).id)).toContain("mistake");
    });

    test("that is taken counts the lock that it removes", async () => {
        const text = await exportThenChange((id) => editItem(store, id, LOCKED_CONTENT));
        expect(await restoreText(text, { takesOlder: true })).toEqual({ updatedCount: 1, unlockedCount: 1 });
    });

    test("that is taken and locked leaves the unlocked text as a conflict", async () => {
        const { id } = await createItem(store, { ...LOCKED_CONTENT, tags: ["a"] });
        const text = await exportText();
        await editItem(store, id, { text: "typed later", cipher: null });
        await restoreText(text, { takesOlder: true });
        expect(await readAllConflicts(store)).toMatchObject([{ item: { text: "typed later" } }]);
    });

    test("that is taken brings its own cipher when the text has changed since", async () => {
        const { id } = await createItem(store, { ...LOCKED_CONTENT, tags: ["a"] });
        const text = await exportText();
        await editItem(store, id, { cipher: buildCipher(2, 7) });
        await restoreText(text, { takesOlder: true });
        expect(await readOnlyItem()).toMatchObject(LOCKED_CONTENT);
    });

    test("never undoes a password change alone", async () => {
        const item = await createItem(store, { ...LOCKED_CONTENT, tags: ["a"] });
        const text = await exportText();
        await storeItem(store, { ...item, cipher: buildCipher(2) });
        expect(await restoreText(text, { takesOlder: true })).toEqual({ unchangedCount: 1 });
    });
});

describe("a note that is deleted here", () => {
    async function exportThenDelete(changeItem = async (id) => undefined) {
        const { id } = await addItem(store, "old", "a");
        const text = await exportText();
        await changeItem(id);
        store.clock.advance(1000);
        await deleteItems(store, [id]);
        return text;
    }

    test("comes back 1 ms after its tombstone", async () => {
        const text = await exportThenDelete();
        const updatedAt = formatTimestamp(store.clock.getNow() + 1);
        store.clock.advance(60_000);
        expect(await restoreText(text)).toEqual({ restoredCount: 1 });
        expect(await readOnlyItem()).toMatchObject({ text: "old", updatedAt });
    });

    test("comes back in its order among notes that were deleted with it", async () => {
        const items = [await addItem(store, "first", "a"), await addItem(store, "second", "a")];
        const text = await exportText();
        await deleteItems(
            store,
            items.map((item) => item.id),
        );
        await restoreText(text);
        expect(await listItems(store)).toMatchObject([{ text: "second" }, { text: "first" }]);
    });

    test("leaves Recently deleted", async () => {
        await restoreText(await exportThenDelete());
        expect(await store.read(countDeletedEntries)).toBe(0);
    });

    test("comes back 1 ms after a version in the file that is later than its tombstone", async () => {
        const text = (await exportThenDelete())
            .replace("old", "new")
            .replace(/updated=\S+/, "updated=2028-01-01T00:00Z");
        await restoreText(text);
        expect(await readOnlyItem()).toMatchObject({ text: "new", updatedAt: "2028-01-01T00:00:00.001Z" });
    });

    test("comes back from Recently deleted when that copy is newer", async () => {
        await restoreText(await exportThenDelete((id) => editItem(store, id, { text: "new" })), { takesOlder: true });
        expect(await readOnlyItem()).toMatchObject({ text: "new" });
    });

    test("comes back from the file when it was deleted forever", async () => {
        const text = await exportThenDelete((id) => editItem(store, id, { text: "new" }));
        await store.write(eraseDeletedEntries);
        await restoreText(text);
        expect(await readOnlyItem()).toMatchObject({ text: "old" });
    });
});
