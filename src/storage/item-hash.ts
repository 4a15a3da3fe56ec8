import type { Item } from "@/models/item";
import type { TagState } from "@/models/item-changes";
import { serializeEdit, serializeTagState } from "@/models/item-serialization";
import type { Crypto } from "@/services/crypto";

/** In hexadecimal digits. A half is only ever compared between two versions of one item. */
export const HASH_HALF_LENGTH = 10;

function computeHalf(text: string, crypto: Crypto): string {
    return crypto.computeSha256(text).slice(0, HASH_HALF_LENGTH);
}

/** Returns the item hash `hash` after a tag change to `state`. It needs no other field of the item. */
export function updateItemHash(hash: string, state: TagState, crypto: Crypto): string {
    return hash.slice(0, HASH_HALF_LENGTH) + computeHalf(serializeTagState(state), crypto);
}

/** Computes the hash by which a sync finds the items that differ. It covers every field. */
export function computeItemHash(item: Item, crypto: Crypto): string {
    return computeHalf(serializeEdit(item), crypto) + computeHalf(serializeTagState(item), crypto);
}
