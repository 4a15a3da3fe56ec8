import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { createKeyDeriver, decryptCipher, encryptText } from "@/lock/cipher";
import { changePassword, setPassword } from "@/lock/password";
import { resolveConflict } from "@/storage/conflict-actions";
import { createItem, deleteItems, editItem, restoreEntries } from "@/storage/item-actions";
import { setItemDone, setItemTag } from "@/storage/item-tag-actions";
import { openStore } from "@/storage/store";
import { renameTag } from "@/storage/tag-actions";

import { openNodeDatabase } from "../../desktop/host/database";
import { nodeCrypto } from "../../dev/node/store";
import { createRandom, pickValue } from "../../dev/seeded-items";
import { applyToWrite, createFakeNetwork, dropAfterBytes } from "../support/fake-network";
import { importContent } from "../support/import";
import { createTestClock, listItems } from "../support/store";
import { readAllConflicts, readAllDeletedEntries, syncStores } from "../support/sync";
import { readExportText } from "./support";

const TAGS = ["a", "b", "Café", "CAFÉ", "__proto__", "due:2027-01", "due:2027-06"];
const CLOCK_OFFSETS_MS = [-55_000, 0, 55_000];
/** Without frame 0, the sender's hello, the receiver would keep waiting. */
const CUT_FRAME_INDEXES = [1, 2, 3, 4, 5, 6, 7];

/** Real AES-GCM, with seeded randomness and a key derivation that takes no time. */
function createSeededCrypto(random) {
    const createRandomBytes = (byteCount) => Uint8Array.from({ length: byteCount }, () => random() * 256);
    return {
        ...nodeCrypto,
        createRandomBytes,
        createUuid: () => Buffer.from(createRandomBytes(16)).toString("hex"),
        deriveKey: async (password, salt) => createHash("sha256").update(password).update(salt).digest(),
    };
}

/** Opens three devices with skewed clocks and different passwords, on database files in `directory`. */
export async function openSimulation(directory, seed) {
    const random = createRandom(seed);
    const crypto = createSeededCrypto(random);
    const clock = createTestClock();
    const simulation = {
        random,
        crypto,
        clock,
        devices: [],
        passwords: [],
        exportTexts: [],
        /** The id of the item that each text was typed in. */
        typedTexts: new Map(),
        /** The texts that a user saw and then replaced. */
        discardedTexts: new Set(),
        /** The texts that a user deleted, which Recently deleted must keep. */
        deletedTexts: new Set(),
    };
    for (const [index, offsetMs] of CLOCK_OFFSETS_MS.entries()) {
        const path = join(directory, `${index}.db`);
        const deviceClock = { getNow: () => clock.getNow() + offsetMs };
        const store = await openStore(openNodeDatabase(path), { crypto, clock: deviceClock });
        const password = createPassword(simulation);
        simulation.devices.push({ path, store, password, key: await setPassword(store, password) });
    }
    return simulation;
}

function createPassword({ passwords }) {
    passwords.unshift(`password ${passwords.length}`);
    return passwords[0];
}

/** Returns a new text that is one search token, and is part of no other text. */
function createText({ typedTexts }) {
    return `text${typedTexts.size}end`;
}

/** Returns the text of `item`, decrypted with any password of the simulation. */
export async function readText({ crypto, passwords }, item) {
    if (item.cipher === null) {
        return item.text;
    }
    for (const password of passwords) {
        const decrypted = await decryptCipher(crypto, createKeyDeriver(crypto, password), item.cipher);
        if (decrypted !== null) {
            return decrypted.text;
        }
    }
    throw new Error(`No password opens item ${item.id}.`);
}

/** Returns the database file and its log, after any pending erasure. */
export async function readStoredBytes({ store, path }) {
    await store.runPendingErasure();
    return Buffer.concat([readFileSync(path), readFileSync(`${path}-wal`)]);
}

/** Makes an action that applies `changeItem` to a random live item, if there is one. */
const withRandomItem = (changeItem) => async (simulation, device) => {
    const item = pickValue(simulation.random, await listItems(device.store));
    if (item !== undefined) {
        await changeItem(simulation, device, item);
    }
};

async function saveText({ crypto }, { store, key }, id, text, isLocked) {
    await editItem(store, id, { text, cipher: isLocked ? await encryptText(crypto, key, text) : null });
}

/** Locking a note that was restored from an older copy erases the deleted text, like any earlier version. */
function discardDeletedTexts({ typedTexts, deletedTexts, discardedTexts }, itemId, lockedText) {
    for (const text of deletedTexts) {
        if (typedTexts.get(text) === itemId && text !== lockedText) {
            discardedTexts.add(text);
        }
    }
}

function syncWithRandomPeer({ random, devices }, device, network) {
    const peers = devices.filter((peer) => peer !== device);
    return syncStores(device.store, pickValue(random, peers).store, network);
}

/** What the user does on one device. Only `edit`, `toggleLock` and `review` discard a text on purpose. */
export const ACTIONS = {
    async create(simulation, { store }) {
        const { id, text } = await createItem(store, { text: createText(simulation), tags: ["a"], cipher: null });
        simulation.typedTexts.set(text, id);
    },
    edit: withRandomItem(async (simulation, device, item) => {
        const text = createText(simulation);
        simulation.typedTexts.set(text, item.id);
        simulation.discardedTexts.add(await readText(simulation, item));
        await saveText(simulation, device, item.id, text, item.locked);
    }),
    toggleLock: withRandomItem(async (simulation, device, item) => {
        const text = await readText(simulation, item);
        if (!item.locked) {
            discardDeletedTexts(simulation, item.id, text);
        }
        await saveText(simulation, device, item.id, text, !item.locked);
    }),
    editTags: withRandomItem(({ random }, { store }, item) =>
        editItem(store, item.id, { tags: [pickValue(random, TAGS)] }),
    ),
    changeTag: withRandomItem(({ random }, { store }, item) =>
        setItemTag(store, item.id, pickValue(random, TAGS), random() < 0.5, "fallback"),
    ),
    renameTag: ({ random }, { store }) => renameTag(store, pickValue(random, TAGS), pickValue(random, TAGS)),
    toggleDone: withRandomItem((_, { store }, item) => setItemDone(store, item.id, item.doneAt === null)),
    delete: withRandomItem(async (simulation, { store }, item) => {
        simulation.deletedTexts.add(await readText(simulation, item));
        await deleteItems(store, [item.id]);
    }),
    async restore({ random }, { store }) {
        const entry = pickValue(random, await readAllDeletedEntries(store));
        await restoreEntries(store, entry === undefined ? [] : [entry.entryId]);
    },
    async review(simulation, { store }) {
        const conflict = pickValue(simulation.random, await readAllConflicts(store));
        if (conflict !== undefined) {
            const choosesOther = simulation.random() < 0.5;
            simulation.discardedTexts.add(
                await readText(simulation, choosesOther ? conflict.currentItem : conflict.item),
            );
            await resolveConflict(store, conflict.entryId, choosesOther ? { content: conflict.item } : {});
        }
    },
    async changePassword(simulation, device) {
        const password = createPassword(simulation);
        device.key = (await changePassword(device.store, device.password, password)).key;
        device.password = password;
    },
    async export({ exportTexts }, { store }) {
        if ((await listItems(store)).length > 0) {
            exportTexts.push(await readExportText(store));
        }
    },
    async import({ random, exportTexts }, { store }) {
        if (exportTexts.length > 0) {
            await importContent(store, pickValue(random, exportTexts));
        }
    },
    async sync(simulation, device) {
        const states = await syncWithRandomPeer(simulation, device, createFakeNetwork());
        expect(states).toMatchObject({ sender: { status: "done" }, receiver: { status: "done" } });
    },
    interruptedSync(simulation, device) {
        const fault = applyToWrite(pickValue(simulation.random, CUT_FRAME_INDEXES), dropAfterBytes(0));
        return syncWithRandomPeer(simulation, device, createFakeNetwork({ fault }));
    },
};
