import { buildTombstone, hasDerivedRevision, type Item } from "./item";
import { normalizeTagKey } from "./tags";

/** Constant, so that both devices of a sync build the same tombstone. */
const TWIN_REVISION = "twin";

/**
 * Returns the key that twins share: unedited, unlocked items with the same text and tags, such as one bookmark
 * imported on two devices. Returns null for an item that cannot be a twin.
 */
export function getTwinKey(item: Item): string | null {
    if (item.deletedAt !== null || item.locked || !hasDerivedRevision(item)) {
        return null;
    }
    const tagKeys = item.tags.map(normalizeTagKey).sort();
    return `${tagKeys.join(" ")}\n${item.doneAt !== null}\n${item.text}`;
}

/** Builds the tombstone of the twin that goes. It keeps `updatedAt`, so an edit on a third device still wins. */
export function buildTwinTombstone(twin: Item): Item {
    return buildTombstone({ ...twin, revisions: [TWIN_REVISION, ...twin.revisions.slice(0, 1)] }, twin.updatedAt);
}

/** Returns whether `item` was built by `buildTwinTombstone`. */
export function isTwinTombstone(item: Item): boolean {
    return item.revisions[0] === TWIN_REVISION;
}
