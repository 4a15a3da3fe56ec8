import { encodeCipher } from "@/models/cipher-layout";
import { buildItem, formatTimestamp } from "@/models/item";
import { buildDeletion, changeTags, reviseItem } from "@/models/item-changes";

import { START_TIME } from "../support/store";

let revisionCount = 0;

/** Each revision id is greater than the one before. */
const crypto = { createUuid: () => String(revisionCount++).padStart(10, "0") };

export const ORIGINAL = buildItem(
    "id",
    { text: "original", tags: ["work", "todo"], cipher: null },
    formatTimestamp(START_TIME),
);

export const createContext = (offsetMs) => ({ now: START_TIME + offsetMs, crypto });

/** Returns `item` after an edit, `offsetMs` after the start time. */
export const editVersion = (item, changes, offsetMs) =>
    reviseItem(item, { ...item, ...changes }, createContext(offsetMs));

export const deleteVersion = (item, offsetMs) => buildDeletion(item, createContext(offsetMs));

/** Returns `item` after a tag change to the space-separated `tags`. */
export const retagVersion = (item, tags, offsetMs) => changeTags(item, tags.split(" "), START_TIME + offsetMs);

/** Returns a well-formed cipher that no password opens. A greater `saltByte` gives a greater string. */
export function buildCipher(keyCreatedAt, saltByte = 0) {
    const header = { iterationCount: 200_000, salt: new Uint8Array(16).fill(saltByte), keyCreatedAt };
    return encodeCipher({ header, iv: new Uint8Array(12), ciphertext: new Uint8Array(20) });
}

export const lockVersion = (item, offsetMs) => editVersion(item, { text: "", cipher: buildCipher(1, 1) }, offsetMs);
