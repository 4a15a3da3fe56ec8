import type { Item } from "./item";
import type { TagState } from "./item-changes";

/** Serializes the fields that a tag change leaves alone. Stored hashes depend on this form. */
export function serializeEdit(item: Item): string {
    const { id, title, text, cipher, locked, createdAt, updatedAt, deletedAt, revisions } = item;
    return JSON.stringify([id, title, text, cipher, locked, createdAt, updatedAt, deletedAt, revisions]);
}

/** Serializes every field that `serializeEdit` omits. Stored hashes depend on this form. */
export function serializeTagState({ tags, tagChanges, doneAt, doneChangedAt }: TagState): string {
    const changes = tagChanges.map(({ name, isPresent, changedAt }) => [name, isPresent, changedAt]);
    return JSON.stringify([tags, changes, doneAt, doneChangedAt]);
}
