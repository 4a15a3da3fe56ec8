import { buildNewDraft } from "@/models/draft";
import { deleteStoredDraft, eraseDraftsOfItems, readStoredDrafts, writeStoredDraft } from "@/storage/drafts";

import { createRandomKey, lockItem } from "../lock/keys";
import { addItem, openTestStore } from "../support/store";
import { createDatabaseFiles } from "./database-files";

const files = createDatabaseFiles();

let store;
beforeEach(async () => (store = await openTestStore({ path: files.path })));

function storeDraft(id, changes, itemId = null) {
    const storedDraft = { id, itemId, conflictId: null, draft: { ...buildNewDraft(null), ...changes } };
    return store.write((transaction) => writeStoredDraft(transaction, storedDraft));
}

const listDraftTexts = async () => (await store.read(readStoredDrafts)).map(({ draft }) => draft.text);

describe("with the store open", () => {
    afterEach(() => store.close());

    test("storing a draft again replaces it and keeps the order", async () => {
        await storeDraft("a", { text: "first" });
        await storeDraft("b", { text: "second" });
        await storeDraft("a", { text: "first, changed" });
        expect(await listDraftTexts()).toEqual(["first, changed", "second"]);
    });

    test("deleting a draft leaves the others", async () => {
        await storeDraft("a", { text: "first" });
        await storeDraft("b", { text: "second" });
        await store.write((transaction) => deleteStoredDraft(transaction, "a"));
        expect(await listDraftTexts()).toEqual(["second"]);
    });

    test("a draft with Lock on is refused", async () => {
        await expect(storeDraft("a", { text: "hunter2", isLocked: true })).rejects.toThrow("must not be stored");
    });

    test("locking a note leaves the drafts of other notes", async () => {
        await storeDraft("a", { text: "unrelated" });
        await lockItem(store, await addItem(store, "PIN", "bank"), createRandomKey());
        expect(await listDraftTexts()).toEqual(["unrelated"]);
    });
});

test("locking a note erases its draft from the files", async () => {
    const item = await addItem(store, "PIN", "bank");
    await storeDraft("a", { text: "PIN 73194628" }, item.id);
    expect(files.readAll()).toContain("73194628");

    await lockItem(store, item, createRandomKey());
    await store.close();

    expect(files.readAll()).not.toContain("73194628");
});

test("a draft is erased from the files even when its note held no text to erase", async () => {
    await storeDraft("a", { text: "PIN 73194628" }, "deleted-item");

    await store.write((transaction) => eraseDraftsOfItems(transaction, ["deleted-item"]));
    await store.runPendingErasure();

    expect(files.readAll()).not.toContain("73194628");
    await store.close();
});
