import { editItem } from "@/storage/item-actions";
import { setItemDone } from "@/storage/item-tag-actions";

import { applyToWrite, createFakeNetwork, dropAfterBytes } from "../support/fake-network";
import { listItems, openTestStore, storeItems } from "../support/store";
import { readAllDeletedEntries, readAllItems, syncStores } from "../support/sync";
import { buildTestItem, lockItem, openStorePair } from "./support";

let clock, first, second;

beforeEach(async () => {
    ({ clock, first, second } = await openStorePair());
    clock.advance(1000);
});

const storeTwins = (store, ...ids) =>
    storeItems(
        store,
        ids.map((id) => buildTestItem(id, "twin")),
    );
const listIds = async (store) => (await listItems(store)).map(({ id }) => id).sort();

/** Syncs, and returns the live ids, on which both devices must agree. */
async function syncAndListIds() {
    await syncStores(first, second);
    expect(await readAllItems(first)).toEqual(await readAllItems(second));
    return listIds(first);
}

test.each([
    ["a", "b"],
    ["b", "a"],
])("of twins %s and %s, the lower id stays", async (firstId, secondId) => {
    await storeTwins(first, firstId);
    await storeTwins(second, secondId);
    expect(await syncAndListIds()).toEqual(["a"]);
});

test("joined twins count as unchanged, and leave nothing in Recently deleted", async () => {
    await storeTwins(first, "b");
    await storeTwins(second, "a");
    const { sender, receiver } = await syncStores(first, second);
    const counts = { addedCount: 0, deletedCount: 0, unchangedCount: 1, duplicateCount: 1, isInSync: true };
    expect([sender.summary, receiver.summary, await readAllDeletedEntries(first)]).toMatchObject([counts, counts, []]);
});

test("each twin pairs with one other, in id order", async () => {
    await storeTwins(first, "e", "d", "a");
    await storeTwins(second, "c", "b");
    expect(await syncAndListIds()).toEqual(["a", "c", "e"]);
});

test("tag order and spelling do not matter", async () => {
    await storeItems(first, [{ ...buildTestItem("a", "twin"), tags: ["x", "Y"] }]);
    await storeItems(second, [{ ...buildTestItem("b", "twin"), tags: ["y", "x"] }]);
    expect(await syncAndListIds()).toEqual(["a"]);
});

test.each([
    ["has other tags", () => storeItems(second, [{ ...buildTestItem("b", "twin"), tags: ["other"] }])],
    ["has other text", () => storeItems(second, [buildTestItem("b", "other")])],
    ["is done", () => setItemDone(second, "b", true)],
    ["was edited", () => editItem(second, "b", { text: "other" }).then(() => editItem(second, "b", { text: "twin" }))],
    ["is known to both devices", () => storeTwins(first, "b").then(() => setItemDone(first, "b", true))],
])("both stay when one %s", async (_, changeTwin) => {
    await storeTwins(first, "a");
    await storeTwins(second, "b");
    await changeTwin();
    expect(await syncAndListIds()).toEqual(["a", "b"]);
});

test("two locked notes with the same tags both stay", async () => {
    await storeTwins(first, "a");
    const { cipher } = await lockItem(first, buildTestItem("a", "twin"));
    const buildLockedTwin = (id) => ({ ...buildTestItem(id, ""), locked: true, cipher });
    await storeItems(first, [buildLockedTwin("a")]);
    await storeItems(second, [buildLockedTwin("b")]);
    expect(await syncAndListIds()).toEqual(["a", "b"]);
});

test("a sync that was cut between the two commits leaves one twin after the next", async () => {
    await storeTwins(first, "a");
    await storeTwins(second, "b");
    const receiverSummaryIndex = 6;
    await syncStores(
        first,
        second,
        createFakeNetwork({ fault: applyToWrite(receiverSummaryIndex, dropAfterBytes(0)) }),
    );
    expect(await readAllItems(second)).not.toEqual(await readAllItems(first));
    expect(await syncAndListIds()).toEqual(["a"]);
});

test("a third device's edit of the removed twin survives", async () => {
    const third = await openTestStore({ clock });
    await storeTwins(first, "a");
    await storeTwins(second, "b");
    await storeTwins(third, "b");
    await editItem(third, "b", { text: "edited" });
    clock.advance(1000);
    await syncStores(first, second);
    await syncStores(second, third);
    expect(await listIds(second)).toEqual(["a", "b"]);
});
