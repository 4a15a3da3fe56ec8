import type { Item } from "@/models/item";
import type { TagState } from "@/models/item-changes";
import type { Crypto } from "@/services/crypto";

/** In hexadecimal digits. A half is only ever compared between two versions of one item. */
export const HASH_HALF_LENGTH = 10;

function computeHalf(fields: readonly unknown[], crypto: Crypto): string {
    return crypto.computeSha256(JSON.stringify(fields)).slice(0, HASH_HALF_LENGTH);
}

/** Computes the second half of `computeItemHash`, which a tag change replaces without reading the text. */
export function computeTagStateHash({ tags, tagChanges, doneAt, doneChangedAt }: TagState, crypto: Crypto): string {
    const changes = tagChanges.map(({ name, isPresent, changedAt }) => [name, isPresent, changedAt]);
    return computeHalf([tags, changes, doneAt, doneChangedAt], crypto);
}

/** Computes the hash by which a sync finds the items that differ. It covers every field. */
export function computeItemHash(item: Item, crypto: Crypto): string {
    const { id, title, text, cipher, locked, createdAt, updatedAt, deletedAt, revisions } = item;
    const editFields = [id, title, text, cipher, locked, createdAt, updatedAt, deletedAt, revisions];
    return computeHalf(editFields, crypto) + computeTagStateHash(item, crypto);
}
