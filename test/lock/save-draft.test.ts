import { lockItem } from "@/lock/lock-item";
import { createLockSession, getVisibleText } from "@/lock/lock-session";
import { setPassword } from "@/lock/password";
import { saveDraft } from "@/lock/save-draft";
import { buildItemDraft, buildNewDraft } from "@/models/draft";
import { insertHistoryEntries } from "@/storage/history";
import { listConflictIds } from "@/storage/history-queries";
import { editItem } from "@/storage/item-actions";

import { addItem, openTestStore } from "../support/store";
import { addLockedItem, listOpenedTexts } from "./keys";

const NEW_ITEM = { itemId: null, conflictId: null, fallbackTag: null };
const SECRET_DRAFT = { ...buildNewDraft("wifi"), title: "Router", text: "hunter2", isLocked: true };

let store;
let session;
let key;
beforeEach(async () => {
    store = await openTestStore();
    session = createLockSession();
    key = await setPassword(store, "password");
});
afterEach(() => store.close());

async function addRevealedItem(text) {
    const item = await addLockedItem(store, text, key);
    session.addSecrets(0, { revealed: { cipher: item.cipher, text, key } });
    return item;
}

const saveEdit = (item, draft, lockKey) => saveDraft(store, session, draft, { ...NEW_ITEM, itemId: item.id }, lockKey);

test("a locked draft is stored as a cipher with a visible title", async () => {
    const item = await saveDraft(store, session, SECRET_DRAFT, NEW_ITEM, key);
    expect(item).toMatchObject({ title: "Router", text: "", locked: true });
    expect(await listOpenedTexts(store, "password")).toEqual(["hunter2"]);
});

test("locking a note does not reveal it", async () => {
    const item = await saveEdit(await addItem(store, "hunter2", "wifi"), SECRET_DRAFT, key);
    expect(getVisibleText(session.getState(), item)).toBeNull();
});

test("an edited locked note stays revealed", async () => {
    const item = await saveEdit(await addRevealedItem("old"), SECRET_DRAFT, key);
    expect(getVisibleText(session.getState(), item)).toBe("hunter2");
});

test("saving a locked note with no change writes nothing", async () => {
    const item = await addRevealedItem("hunter2");
    expect(await saveEdit(item, buildItemDraft(item, "hunter2"), key)).toEqual(item);
});

test("a locked combination ends the conflict and encrypts the unlocked versions", async () => {
    const item = await addItem(store, "first", "wifi");
    await store.write((transaction) => insertHistoryEntries(transaction, "conflict", [{ ...item, text: "second" }]));
    const [conflictId] = await store.read(listConflictIds);

    await saveDraft(store, session, SECRET_DRAFT, { ...NEW_ITEM, itemId: item.id, conflictId }, key);

    expect(await store.read(listConflictIds)).toEqual([]);
    expect(await listOpenedTexts(store, "password")).toEqual(["first", "hunter2", "second"]);
});

describe("lockItem", () => {
    test("takes no title from the text", async () => {
        const item = await lockItem(store, await addItem(store, "Router\nhunter2", "wifi"), key, "");
        expect(item.title).toBe("");
    });

    test("with the first line as the title is undone by removing the lock", async () => {
        const item = await lockItem(store, await addItem(store, "Router\nhunter2", "wifi"), key, "Router");
        const [text] = await listOpenedTexts(store, "password");
        expect((await editItem(store, item.id, { text, cipher: null })).text).toBe("Router\nhunter2");
    });

    test.each([
        ["another title", "Router\nhunter2", "Home"],
        ["a title that is the whole text", "Router\n", "Router"],
    ])("with %s keeps every line", async (_name, text, title) => {
        await lockItem(store, await addItem(store, text, "wifi"), key, title);
        expect(await listOpenedTexts(store, "password")).toEqual([text]);
    });
});
