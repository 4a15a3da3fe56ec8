import { changePassword, setPassword } from "@/lock/password";
import { encryptText } from "@/lock/cipher";
import { unlockCipher } from "@/lock/unlock";
import { readPendingChanges } from "@/storage/change-log";
import { createItem, deleteItems, editItem, restoreEntries } from "@/storage/item-actions";
import { setItemDone } from "@/storage/item-tag-actions";
import { readSetting } from "@/storage/settings";

import { applyToWrite, createFakeNetwork } from "../support/fake-network";
import { addItem, listItems, storeItems } from "../support/store";
import {
    readAllConflicts,
    readAllDeletedEntries,
    readAllItems,
    readEarlierVersions,
    syncStores,
} from "../support/sync";
import { buildTestItem, lockItem, NO_CHANGES, openStorePair } from "./support";

const listTexts = async (store) => (await listItems(store)).map((item) => item.text);

describe.each(["sender", "receiver"])("when the first device is the %s", (firstRole) => {
    let clock, first, second, item;

    /** Returns the summary of each device. */
    async function syncDevices() {
        const { sender, receiver } = await (firstRole === "sender"
            ? syncStores(first, second)
            : syncStores(second, first));
        expect([sender.status, receiver.status]).toEqual(["done", "done"]);
        expect(await readAllItems(first)).toEqual(await readAllItems(second));
        const [firstState, secondState] = firstRole === "sender" ? [sender, receiver] : [receiver, sender];
        return { firstSummary: firstState.summary, secondSummary: secondState.summary };
    }

    beforeEach(async () => {
        ({ clock, first, second } = await openStorePair());
        item = await addItem(first, "original", "shared");
        await storeItems(second, [item]);
    });

    test("each device receives the other's new notes", async () => {
        await addItem(first, "from first", "a");
        await addItem(second, "from second", "b");
        await addItem(second, "also from second", "b");

        const { firstSummary } = await syncDevices();

        expect(await listTexts(first)).toEqual(["also from second", "from second", "from first", "original"]);
        expect(firstSummary).toEqual({
            ...NO_CHANGES,
            addedCount: 2,
            unchangedCount: 2,
            unlockedItemIds: [],
            sentCount: 1,
            isInSync: true,
            peerDigest: expect.any(String),
            peerCounts: { ...NO_CHANGES, addedCount: 1, unchangedCount: 3 },
        });
    });

    test("the later edit wins, and the other becomes a conflict", async () => {
        await editItem(second, item.id, { text: "earlier edit" });
        clock.advance(1000);
        await editItem(first, item.id, { text: "later edit" });

        const { secondSummary } = await syncDevices();

        expect(await listTexts(second)).toEqual(["later edit"]);
        expect(secondSummary).toMatchObject({ updatedCount: 1, conflictCount: 1, unchangedCount: 0 });
        expect(await readAllConflicts(second)).toMatchObject([{ item: { text: "earlier edit" } }]);
    });

    test("an edit that follows this device's version makes it an earlier version", async () => {
        await editItem(first, item.id, { text: "edited" });

        const { secondSummary } = await syncDevices();

        expect(secondSummary).toMatchObject({ ...NO_CHANGES, updatedCount: 1, replacedCount: 1 });
        expect(await readEarlierVersions(second, item.id)).toMatchObject([{ item }]);
    });

    test("edits in the same millisecond converge on one of them", async () => {
        await editItem(first, item.id, { text: "one" });
        await editItem(second, item.id, { text: "two" });

        const { firstSummary, secondSummary } = await syncDevices();

        expect(firstSummary.conflictCount + secondSummary.conflictCount).toBe(1);
    });

    test("a delete wins over an earlier edit, which becomes a conflict", async () => {
        await editItem(second, item.id, { text: "earlier edit" });
        clock.advance(1000);
        await deleteItems(first, [item.id]);

        const { secondSummary } = await syncDevices();

        expect(secondSummary).toMatchObject({ ...NO_CHANGES, deletedCount: 1, conflictCount: 1, unchangedCount: 0 });
        expect(await readAllConflicts(second)).toMatchObject([{ item: { text: "earlier edit" } }]);
    });

    test("a note restored after its deletion was synced returns on both devices", async () => {
        const entryIds = await deleteItems(first, [item.id]);
        await syncDevices();
        await restoreEntries(first, entryIds);

        await syncDevices();

        expect([await listTexts(second), await readAllDeletedEntries(second)]).toEqual([["original"], []]);
    });

    test("an edit wins over an earlier delete", async () => {
        await deleteItems(second, [item.id]);
        clock.advance(1000);
        await editItem(first, item.id, { text: "later edit" });

        const { secondSummary } = await syncDevices();

        expect(await listTexts(second)).toEqual(["later edit"]);
        expect(secondSummary).toMatchObject({ ...NO_CHANGES, addedCount: 1, replacedCount: 1 });
    });

    test("the tombstone of an unknown note is stored but not counted", async () => {
        await deleteItems(first, [(await addItem(first, "short-lived", "a")).id]);

        const { secondSummary } = await syncDevices();

        expect(secondSummary).toMatchObject({ ...NO_CHANGES, unchangedCount: 1 });
    });

    test("Mark done arrives without an earlier version", async () => {
        await setItemDone(first, item.id, true);

        expect((await syncDevices()).secondSummary).toMatchObject({ ...NO_CHANGES, updatedCount: 1 });
    });

    test("a note that becomes locked keeps no unlocked copy", async () => {
        await lockItem(first, item);

        const { secondSummary } = await syncDevices();

        expect(secondSummary).toMatchObject({ ...NO_CHANGES, updatedCount: 1, lockedCount: 1 });
        expect(await readAllDeletedEntries(second)).toEqual([]);
    });

    test("the summary lists a locked note that an unlocked version replaced", async () => {
        await lockItem(second, item);
        clock.advance(1000);
        await editItem(first, item.id, { text: "later edit" });

        expect((await syncDevices()).secondSummary.unlockedItemIds).toEqual([item.id]);
    });

    test("a password change reaches the other device", async () => {
        const key = await setPassword(first, "old password");
        await editItem(first, item.id, { cipher: await encryptText(first.crypto, key, "secret") });
        await syncDevices();
        await changePassword(first, "old password", "new password");

        const { secondSummary } = await syncDevices();

        const [{ cipher }] = await listItems(second);
        expect((await unlockCipher(second, cipher, "new password")).text).toBe("secret");
        expect(secondSummary).toMatchObject({ ...NO_CHANGES, updatedCount: 1 });
    });

    test("only the changed note of many travels, both ways", async () => {
        await storeItems(
            first,
            Array.from({ length: 2100 }, (_, index) => buildTestItem(`id-${index}`)),
        );
        await deleteItems(
            first,
            Array.from({ length: 1000 }, (_, index) => `id-${index}`),
        );
        await syncDevices();
        await editItem(first, item.id, { text: "changed" });

        const { firstSummary, secondSummary } = await syncDevices();

        expect([firstSummary.sentCount, secondSummary.sentCount]).toEqual([1, 1]);
        expect(secondSummary).toMatchObject({ updatedCount: 1, unchangedCount: 1100 });
    });

    test("notes at the length limit arrive intact, though together they exceed a frame", async () => {
        for (const character of '😀\u0001я"😀\u0001\u0001\u0001\u0001\u0001\u0001') {
            await createItem(first, { text: character.repeat(100_000), tags: ["long"], cipher: null });
        }

        expect((await syncDevices()).secondSummary.addedCount).toBe(11);
    });

    test("the sync counts as a copy on both devices", async () => {
        await editItem(first, item.id, { text: "edited" });

        await syncDevices();

        const pendingChanges = [await first.read(readPendingChanges), await second.read(readPendingChanges)];
        expect(pendingChanges).toMatchObject([{ changedCount: 0 }, { changedCount: 0 }]);
    });

    test("both devices store the time of the sync", async () => {
        await syncDevices();

        for (const store of [first, second]) {
            expect(await store.read((reader) => readSetting(reader, "lastSyncAt"))).toBe(clock.getNow());
        }
    });
});

test("two empty devices sync", async () => {
    const { first, second } = await openStorePair();

    const { sender } = await syncStores(first, second);

    expect(sender.summary).toMatchObject({ ...NO_CHANGES, unchangedCount: 0, sentCount: 0 });
});

describe("a change made during the transfer", () => {
    const RECEIVER_REQUEST_INDEX = 3;
    const SENDER_ITEMS_INDEX = 5;
    let clock, first, second, item;

    beforeEach(async () => {
        ({ clock, first, second } = await openStorePair());
        item = await addItem(first, "original", "shared");
        await storeItems(second, [item]);
        await editItem(first, item.id, { text: "sent" });
    });

    /** Syncs, and runs `change` before the write at `writeIndex` arrives. */
    function syncWithChange(writeIndex, change) {
        const fault = applyToWrite(writeIndex, async (write, link) => {
            clock.advance(1000);
            await change();
            link.deliver(write.bytes);
        });
        return syncStores(first, second, createFakeNetwork({ fault }));
    }

    const syncWithEdit = () =>
        syncWithChange(SENDER_ITEMS_INDEX, () => editItem(second, item.id, { text: "meanwhile" }));

    test("is not overwritten", async () => {
        await syncWithEdit();

        expect(await listTexts(second)).toEqual(["meanwhile"]);
    });

    test("keeps both summaries from saying that the devices are in sync", async () => {
        const { sender, receiver } = await syncWithEdit();

        expect([sender.summary.isInSync, receiver.summary.isInSync]).toEqual([false, false]);
    });

    test("still needs a backup", async () => {
        await syncWithEdit();

        expect(await second.read(readPendingChanges)).toMatchObject({ changedCount: 1 });
    });

    test("that deletes a note which then travels is restored as an edit", async () => {
        let entryIds;
        await syncWithChange(RECEIVER_REQUEST_INDEX, async () => (entryIds = await deleteItems(first, [item.id])));
        await restoreEntries(first, entryIds);

        await syncStores(first, second);

        expect(await listTexts(second)).toEqual(["sent"]);
    });
});

test("the bytes on the wire hold no text, tag or id", async () => {
    const { first, second } = await openStorePair();
    const items = [await addItem(first, "first text", "first-tag"), await addItem(second, "second text", "second-tag")];
    const network = createFakeNetwork();

    const { receiver } = await syncStores(first, second, network);

    const wireBytes = Buffer.concat(network.writes.map((write) => write.bytes));
    const secrets = items.flatMap((item) => [item.id, item.text, ...item.tags]);
    expect(receiver.summary).toMatchObject({ addedCount: 1, sentCount: 1 });
    expect(secrets.filter((secret) => wireBytes.includes(secret))).toEqual([]);
});
