import { getKeyCreatedAt } from "./cipher-layout";
import type { Item } from "./item";
import { compareStrings } from "./text";

const CONTENT_HASH_LENGTH = 16;

/** The fields that decide a merge, in order of precedence. */
export interface ItemVersion {
    updatedAt: string;
    isDeleted: boolean;
    /** Carries a password change, which leaves `updatedAt` unchanged. 0 for an unlocked item. */
    keyCreatedAt: number;
    /** The last tie-break. Empty for a tombstone. */
    contentHash: string;
}

/** Computes the version of `item`. */
export function computeItemVersion(item: Item, hasher: { computeSha256(text: string): string }): ItemVersion {
    if (item.deletedAt !== null) {
        return { updatedAt: item.updatedAt, isDeleted: true, keyCreatedAt: 0, contentHash: "" };
    }
    const content = `${item.tags.join(" ")}\n${item.doneAt ?? ""}\n${item.cipher ?? ""}\n${item.text}`;
    return {
        updatedAt: item.updatedAt,
        isDeleted: false,
        keyCreatedAt: getKeyCreatedAt(item.cipher),
        contentHash: hasher.computeSha256(content).slice(0, CONTENT_HASH_LENGTH),
    };
}

/** Returns a positive number when `first` wins the merge, a negative one when `second` does, and 0 when equal. */
export function compareItemVersions(first: ItemVersion, second: ItemVersion): number {
    return (
        compareStrings(first.updatedAt, second.updatedAt) ||
        Number(first.isDeleted) - Number(second.isDeleted) ||
        first.keyCreatedAt - second.keyCreatedAt ||
        compareStrings(first.contentHash, second.contentHash)
    );
}
