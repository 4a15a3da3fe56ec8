import { encryptText } from "@/lock/cipher";
import { verifyPassword } from "@/lock/password";
import { buildItem, formatTimestamp, type Item, type ItemContent } from "@/models/item";
import { buildDeletion, reviseItem, type EditContext } from "@/models/item-changes";
import { mergeIncomingItems } from "@/storage/merge-items";
import type { Store } from "@/storage/store";

import { SAMPLE_PASSWORD } from "./sample-items";

const HOUR_MS = 60 * 60 * 1000;
const DOOR_CODES = "Door codes\nFront door 1111";
const ROUTER = "Address: 192.168.1.1\nUsername: admin";
const CAKE = "Plum cake\n\nHeat the oven to 180 degrees.\n\n- 500 g plums\n- 200 g flour\n- 3 eggs";
const PACKING_LIST = [
    "Packing for Lisbon",
    ...[
        "Passport",
        "Boarding passes",
        "Charger",
        "Adapter",
        "Headphones",
        "Sun cream",
        "Hat",
        "Sandals",
        "Rain jacket",
    ],
    ...["Swimsuit", "Towel", "Toothbrush", "Medicine", "Guidebook", "Camera", "Spare battery", "Water bottle"],
].join("\n");

/** Adds earlier versions and four conflicts to the sample notes: two edits, a lock, a deletion and a long note. */
export async function writeSampleHistory(store: Store): Promise<void> {
    const key = await verifyPassword(store, SAMPLE_PASSWORD);
    const createContext = (ageHours: number): EditContext => ({
        now: store.clock.getNow() - ageHours * HOUR_MS,
        crypto: store.crypto,
    });
    const createOriginal = (text: string, tag: string): Item =>
        buildItem(
            store.crypto.createUuid(),
            { text, tags: [tag], cipher: null },
            formatTimestamp(createContext(300).now),
        );
    const editVersion = (item: Item, changes: Partial<ItemContent>, ageHours: number): Item =>
        reviseItem(item, { ...item, ...changes }, createContext(ageHours));

    const codes = createOriginal(DOOR_CODES, "home");
    const router = createOriginal(`Home router\n${ROUTER}`, "wifi");
    const plumber = createOriginal("Plumber\nAna, +44 20 7946 0456", "home");
    const packing = createOriginal(PACKING_LIST, "travel");
    const cake = createOriginal(CAKE, "recipe");
    const sweeterCake = editVersion(cake, { text: `${CAKE}\n- 150 g sugar\n- Cinnamon` }, 120);
    const taggedCake = editVersion(sweeterCake, { tags: ["recipe", "baking"] }, 20);
    const routerCipher = await encryptText(store.crypto, key, `${ROUTER}\nPassword: tern-42-Quay`);

    // In each conflict the first version is this device's, and the second is the other device's.
    const versions = [
        editVersion(codes, { text: `${DOOR_CODES}\nGarage 9999`, tags: ["home", "car"] }, 16),
        editVersion(codes, { text: `${DOOR_CODES}\nBike shed 2468` }, 0),
        editVersion(router, { text: `${router.text}\nGuest network: Tagleaf-Guests` }, 30),
        editVersion(router, { title: "Home router", text: "", cipher: routerCipher }, 3),
        editVersion(plumber, { text: `${plumber.text}\nComes on Thursday at 9` }, 40),
        buildDeletion(plumber, createContext(5)),
        editVersion(
            packing,
            { text: `${PACKING_LIST}\nKeys to the flat, which Marta leaves with the baker on the corner` },
            50,
        ),
        editVersion(packing, { text: `${PACKING_LIST}\nTram pass` }, 6),
        cake,
        sweeterCake,
        taggedCake,
        editVersion(taggedCake, { text: taggedCake.text.replace("150 g sugar", "100 g brown sugar") }, 0.5),
    ];
    for (const version of versions) {
        await store.write((transaction) => mergeIncomingItems(transaction, [version]));
    }
}
