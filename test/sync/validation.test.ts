import { encryptText } from "@/lock/cipher";
import { buildTombstone } from "@/models/item";
import { openChannel } from "@/sync/channel";
import { MAX_BODY_LENGTH } from "@/sync/frames";
import { createSessionSecrets, encodePairingCode } from "@/sync/pairing-code";

import { nodeCrypto } from "../../dev/node/store";
import { createFakeNetwork, FAKE_WIFI_ADDRESS } from "../support/fake-network";
import { openTestStore } from "../support/store";
import { readAllItems, startReceiver, startSender } from "../support/sync";
import { buildTestItem, connectAsSender, HELLO, NO_CHANGES, TEST_KEY } from "./support";

const VALID_ITEM = buildTestItem("valid");
const OTHER_ITEM = buildTestItem("other");
const TOMBSTONE = buildTombstone(OTHER_ITEM, OTHER_ITEM.updatedAt);
const TAG_CHANGE = { name: "test", isPresent: true, changedAt: VALID_ITEM.updatedAt };
const ZERO_COUNTS = { ...NO_CHANGES, unchangedCount: 0 };

const buildList = (type, values, totalCount = values.length) => ({ type, totalCount, values });

const buildManifest = (ids) =>
    buildList(
        "manifest",
        ids.map((id) => [id, "hash"]),
    );

/** Plays a sender that sends `messages` and then `rawBytes`. Returns the receiver's final state and its items. */
async function sendToReceiver(messages, rawBytes = new Uint8Array()) {
    const store = await openTestStore();
    const network = createFakeNetwork();
    const receiver = startReceiver(store, network);
    const { channel, connection } = await connectAsSender(network, await receiver.code);
    await channel.sendMessage(HELLO);
    await channel.receiveMessage("hello");
    for (const message of messages) {
        await channel.sendMessage(message);
    }
    await connection.write(rawBytes);
    const state = await receiver.finalState;
    channel.close();
    return { state, items: await readAllItems(store) };
}

/** Plays a receiver that requests `requestedIds` and sends `items`. Returns the sender's final state and its items. */
async function replyToSender(items, requestedIds = []) {
    const store = await openTestStore();
    const network = createFakeNetwork();
    const secrets = createSessionSecrets(nodeCrypto);
    const { host } = FAKE_WIFI_ADDRESS;
    let channel;
    const { port } = await network.listen(host, async (connection) => {
        channel = openChannel(connection, nodeCrypto, secrets, "receiver");
        await channel.receiveMessage("hello");
        const summary = { type: "summary", counts: ZERO_COUNTS, digest: "" };
        for (const message of [HELLO, buildList("request", requestedIds), buildList("items", items), summary]) {
            await channel.sendMessage(message);
        }
    });
    const state = await startSender(store, network, encodePairingCode({ ...secrets, host, port })).finalState;
    channel.close();
    return { state, items: await readAllItems(store) };
}

const REFUSAL = { state: expect.objectContaining({ reason: "invalid-data" }), items: [] };

describe.each([
    [
        "the receiver",
        (items) =>
            sendToReceiver([
                buildManifest(["valid", "other"]),
                buildList("items", items),
                { type: "summary", counts: ZERO_COUNTS, digest: "" },
            ]),
    ],
    ["the sender", replyToSender],
])("%s", (_, transferItems) => {
    test.each([
        ["an item", OTHER_ITEM],
        ["a tombstone", TOMBSTONE],
        ["the tombstone of a locked item", { ...TOMBSTONE, locked: true }],
        ["an item with a tag change", { ...OTHER_ITEM, tagChanges: [TAG_CHANGE] }],
        ["an item from before 1970", { ...OTHER_ITEM, createdAt: "1969-07-20T20:17:00.000Z" }],
    ])("stores %s", async (_, item) => {
        expect((await transferItems([VALID_ITEM, item])).items).toEqual([item, VALID_ITEM]);
    });

    test.each([
        ["a repeated id", { id: VALID_ITEM.id }],
        ["an empty id", { id: "" }],
        ["a long id", { id: "a".repeat(65) }],
        ["a space in its id", { id: "a b" }],
        ["blank text", { text: " \n" }],
        ["text over the limit", { text: "x".repeat(100_001) }],
        ["a NUL character", { text: "a\0b" }],
        ["a carriage return", { text: "a\r\nb" }],
        ["a lone surrogate", { text: "a\uD800" }],
        ["a number as text", { text: 7 }],
        ["no tags", { tags: [] }],
        ["33 tags", { tags: Array.from({ length: 33 }, (_, index) => `tag${index}`) }],
        ["a long tag", { tags: ["x".repeat(65)] }],
        ["an empty tag", { tags: ["a", ""] }],
        ["a space in a tag", { tags: ["a b"] }],
        ["a tag with a leading #", { tags: ["#a"] }],
        ["two spellings of one tag", { tags: ["Café", "café"] }],
        ["a timestamp without milliseconds", { updatedAt: "2027-01-10T09:41:00Z" }],
        ["an impossible date", { createdAt: "2027-02-30T00:00:00.000Z" }],
        ["a timestamp after 2200", { updatedAt: "2200-01-01T00:00:00.001Z" }],
        ["an unreadable doneAt", { doneAt: "yesterday" }],
        ["a missing field", { doneAt: undefined }],
        ["a lock but no cipher", { locked: true }],
        ["a malformed cipher", { locked: true, text: "", cipher: "AAAA" }],
        ["a title but no lock", { title: "title" }],
        ["no revision", { revisions: [] }],
        ["a space in a revision", { revisions: ["a b"] }],
        ["51 revisions", { revisions: Array.from({ length: 51 }, (_, index) => `r${index}`) }],
        ["two tag changes of one key", { tagChanges: [TAG_CHANGE, { ...TAG_CHANGE, name: "TEST" }] }],
        ["tag changes out of order", { tagChanges: [TAG_CHANGE, { ...TAG_CHANGE, name: "a" }] }],
        ["a space in a tag change", { tagChanges: [{ ...TAG_CHANGE, name: "a b" }] }],
        ["an unreadable doneChangedAt", { doneChangedAt: "yesterday" }],
        ["a tombstone that has a tag change", { ...TOMBSTONE, tagChanges: [TAG_CHANGE] }],
        ["a tombstone that has text", { ...TOMBSTONE, text: "text" }],
        ["a tombstone that has tags", { ...TOMBSTONE, tags: ["a"] }],
        ["a deletedAt other than updatedAt", { ...TOMBSTONE, deletedAt: "2026-01-01T00:00:00.000Z" }],
    ])("stores nothing when one item has %s", async (_, changes) => {
        expect(await transferItems([VALID_ITEM, { ...OTHER_ITEM, ...changes }])).toEqual(REFUSAL);
    });

    test("stores nothing when a locked item has plaintext", async () => {
        const cipher = await encryptText(nodeCrypto, TEST_KEY, OTHER_ITEM.text);

        expect(await transferItems([VALID_ITEM, { ...OTHER_ITEM, locked: true, cipher }])).toEqual(REFUSAL);
    });
});

test.each([
    ["an item that it did not request", [buildManifest(["valid"]), buildList("items", [OTHER_ITEM])]],
    ["fewer items than it requested", [buildManifest(["valid", "other"]), buildList("items", [VALID_ITEM])]],
    ["more values than the list announces", [buildManifest(["valid"]), buildList("items", [VALID_ITEM], 0)]],
    ["a message out of order", [buildList("items", [VALID_ITEM])]],
    ["an unknown message", [{ type: "unknown" }]],
])("the receiver refuses %s", async (_, messages) => {
    expect(await sendToReceiver(messages)).toEqual(REFUSAL);
});

test("the receiver refuses an oversized frame at its prefix", async () => {
    const prefix = Buffer.from("TGLF\0\0\0\0");
    prefix.writeUint32BE(MAX_BODY_LENGTH + 1, 4);
    const messages = [buildManifest(["valid", "other"]), buildList("items", [VALID_ITEM], 2)];

    expect(await sendToReceiver(messages, prefix)).toEqual(REFUSAL);
});

test("the sender refuses a request for an unknown id", async () => {
    expect(await replyToSender([VALID_ITEM], ["unknown"])).toEqual(REFUSAL);
});
