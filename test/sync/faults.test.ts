import { buildDeletion, reviseItem } from "@/models/item-changes";
import { readSetting } from "@/storage/settings";

import {
    applyToWrite,
    corruptByte,
    createFakeNetwork,
    delayWrite,
    dropAfterBytes,
    splitWrite,
} from "../support/fake-network";
import { storeItems } from "../support/store";
import { readAllDeletedEntries, readAllItems, startReceiver, startSender, syncStores } from "../support/sync";
import { advanceUntilSettled, buildTestItem, openStorePair, installFakeTimeouts } from "./support";

/** The frames of a sync between the stores of `openDivergedStores`, in order. */
const FRAMES = [
    "the sender's hello",
    "the receiver's hello",
    "the manifest",
    "the request",
    "the receiver's first items",
    "the receiver's last items",
    "the sender's first items",
    "the sender's last items",
    "the receiver's summary",
    "the sender's summary",
];
const SENDER_LAST_ITEMS = FRAMES.indexOf("the sender's last items");
const RECEIVER_SUMMARY = FRAMES.indexOf("the receiver's summary");

installFakeTimeouts();

/** Each store has changes for the other, with one long note so that its items take two frames. */
async function openDivergedStores() {
    const { clock, first, second } = await openStorePair();
    for (const [name, store] of Object.entries({ first, second })) {
        const longItem = buildTestItem(`long-${name}`, name + "x".repeat(70_000));
        await storeItems(store, [longItem, buildTestItem("edited"), buildTestItem("deleted")]);
    }
    clock.advance(1000);
    // A fixed revision id makes the stores of two runs comparable.
    const context = { now: clock.getNow(), crypto: { createUuid: () => "revision" } };
    await storeItems(first, [reviseItem(buildTestItem("edited"), buildTestItem("edited", "new text"), context)]);
    await storeItems(second, [buildDeletion(buildTestItem("deleted"), context)]);
    return { sender: first, receiver: second };
}

async function readSnapshot(store) {
    return {
        items: await readAllItems(store),
        deletedItems: (await readAllDeletedEntries(store)).map((entry) => entry.item),
        lastSyncAt: await store.read((reader) => readSetting(reader, "lastSyncAt")),
    };
}

async function readSnapshots({ sender, receiver }) {
    return { sender: await readSnapshot(sender), receiver: await readSnapshot(receiver) };
}

/** Syncs through `fault`, asserts that each device is fully merged or unchanged, and returns the final states. */
async function runFaultySync(fault) {
    const stores = await openDivergedStores();
    const unchanged = await readSnapshots(stores);
    const network = createFakeNetwork({ fault });
    const states = await syncStores(stores.sender, stores.receiver, network);
    const actual = await readSnapshots(stores);

    const intactStores = await openDivergedStores();
    await syncStores(intactStores.sender, intactStores.receiver);
    const merged = await readSnapshots(intactStores);
    for (const role of ["sender", "receiver"]) {
        expect(actual[role]).toEqual((states[role].status === "done" ? merged : unchanged)[role]);
    }

    await syncStores(stores.sender, stores.receiver);
    expect(await readSnapshots(stores)).toEqual(merged);
    await jest.advanceTimersByTimeAsync(60_000);
    expect([network.openSockets.size, jest.getTimerCount()]).toEqual([0, 0]);
    return { ...states, network };
}

const syncWithFault = (fault) => advanceUntilSettled(runFaultySync(fault));

/** A device merges only when every frame before its commit arrived intact. */
function getExpectedStatuses(firstLostIndex) {
    return {
        receiver: { status: firstLostIndex > SENDER_LAST_ITEMS ? "done" : "failed" },
        sender: { status: firstLostIndex > RECEIVER_SUMMARY ? "done" : "failed" },
    };
}

test("an intact sync has the listed frames", async () => {
    const { network, ...states } = await syncWithFault(undefined);

    expect(network.writes).toHaveLength(FRAMES.length);
    expect(states).toMatchObject(getExpectedStatuses(FRAMES.length));
});

test.each([1, 7, 1500])("a stream split every %i bytes syncs", async (chunkLength) => {
    expect(await syncWithFault(splitWrite(chunkLength))).toMatchObject(getExpectedStatuses(FRAMES.length));
});

test("a slow link syncs", async () => {
    expect(await syncWithFault(delayWrite(2000))).toMatchObject(getExpectedStatuses(FRAMES.length));
});

describe.each(FRAMES.map((name, index) => [name, index]))("%s", (_, index) => {
    test.each([0, 3, 8, 30, 60])("cut after %i bytes", async (byteCount) => {
        const states = await syncWithFault(applyToWrite(index, dropAfterBytes(byteCount)));

        expect(states).toMatchObject(getExpectedStatuses(index));
    });

    test.each([
        ["magic number", 0],
        ["length, to beyond the limit", 4],
        ["length, by 256", 6],
        ["length, by 1", 7],
        ["sessionId", 8],
        ["IV", 24],
        ["ciphertext", 36],
        ["authentication tag", -1],
    ])("corrupted in the %s", async (_, offset) => {
        expect(await syncWithFault(applyToWrite(index, corruptByte(offset)))).toMatchObject(getExpectedStatuses(index));
    });

    test("omitted", async () => {
        expect(await syncWithFault(applyToWrite(index, () => undefined))).toMatchObject(getExpectedStatuses(index));
    });

    test("replayed", async () => {
        const replayWrite = (write, link) => [write, write].forEach(({ bytes }) => link.deliver(bytes));

        const { network, ...states } = await syncWithFault(applyToWrite(index, replayWrite));

        // The copy takes the place of the next frame in its direction. The last two frames have none after them.
        const nextIndexes = [2, 3, 6, 4, 5, 8, 7, 9, FRAMES.length, FRAMES.length];
        expect(states).toMatchObject(getExpectedStatuses(nextIndexes[index]));
    });
});

test.each([3, 4, 6])("frame %i swapped with the next one changes nothing", async (index) => {
    let heldBytes;
    const swapWrites = (write, link) => {
        if (write.index === index) {
            heldBytes = write.bytes;
            return;
        }
        link.deliver(write.bytes);
        if (write.index === index + 1) {
            link.deliver(heldBytes);
        }
    };

    expect(await syncWithFault(swapWrites)).toMatchObject({
        sender: { reason: "invalid-data" },
        receiver: { reason: "invalid-data" },
    });
});

test("a cut during the transfer is reported as a lost connection on both devices", async () => {
    expect(await syncWithFault(applyToWrite(SENDER_LAST_ITEMS, dropAfterBytes(0)))).toMatchObject({
        sender: { reason: "connection-lost" },
        receiver: { reason: "connection-lost" },
    });
});

test("a cut between the two commits leaves the receiver's summary unconfirmed", async () => {
    const { receiver } = await syncWithFault(applyToWrite(RECEIVER_SUMMARY, dropAfterBytes(0)));

    expect(receiver.summary).toMatchObject({ addedCount: 1, updatedCount: 1, peerCounts: null });
});

test("a transfer fails after 30 s without a frame", async () => {
    const { sender, receiver } = await advanceUntilSettled(openDivergedStores());
    const network = createFakeNetwork({ fault: (write, link) => write.index < 2 && link.deliver(write.bytes) });
    const receiverSession = startReceiver(receiver, network);
    const sessions = [receiverSession, startSender(sender, network, await receiverSession.code)];
    const getLastStates = () => sessions.map((session) => session.states.at(-1));

    await jest.advanceTimersByTimeAsync(29_900);
    expect(getLastStates()).toMatchObject([{ status: "transferring" }, { status: "transferring" }]);
    await jest.advanceTimersByTimeAsync(200);
    expect(getLastStates()).toMatchObject([{ reason: "connection-lost" }, { reason: "connection-lost" }]);
});

describe.each(["sender", "receiver"])("the %s's merge", (role) => {
    /** Syncs with `afterTask` running inside the merge transaction, after its writes. */
    async function syncWithMergeHook(afterTask) {
        const stores = await openDivergedStores();
        const unchanged = await readSnapshot(stores[role]);
        const { write } = stores[role];
        stores[role].write = (task) => write((transaction) => task(transaction).finally(afterTask));
        const states = await syncStores(stores.sender, stores.receiver);
        return { states, unchanged, actual: await readSnapshot(stores[role]) };
    }

    test("may last longer than the idle timeout", async () => {
        const waitForMinutes = () => new Promise((resolve) => setTimeout(resolve, 6 * 60_000));

        const { states } = await advanceUntilSettled(syncWithMergeHook(waitForMinutes));

        expect(states.sender.summary.peerCounts).toMatchObject({ addedCount: 1 });
        expect(states.receiver.summary.peerCounts).toMatchObject({ addedCount: 1 });
    });

    test("is rolled back when the disk is full, and both devices say so", async () => {
        const failWrite = () => Promise.reject(new Error("database or disk is full"));

        const { states, unchanged, actual } = await advanceUntilSettled(syncWithMergeHook(failWrite));

        expect(actual).toEqual(unchanged);
        expect(states[role]).toMatchObject({ reason: "storage-failed", message: expect.stringMatching(/of storage/) });
        expect(states).toMatchObject(
            role === "receiver"
                ? { sender: { reason: "peer-failed" } }
                : { receiver: { summary: { peerCounts: null } } },
        );
    });
});
