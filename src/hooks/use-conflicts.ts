import { useState } from "react";

import { useLockState } from "@/context/lock-context";
import { useRunLongTask } from "@/context/progress-context";
import { useStore } from "@/context/store-context";
import { encryptText, type LockKey } from "@/lock/cipher";
import { getVisibleText } from "@/lock/lock-session";
import type { Confirm } from "@/models/confirmation";
import { buildDismissalQuestion, countConflict } from "@/models/conflict-text";
import type { Conflict, ConflictCounts } from "@/models/history";
import type { Item } from "@/models/item";
import { markDifferences, markNothing, type MarkedVersion } from "@/models/version-diff";
import { dismissConflicts, resolveConflict, type Resolution } from "@/storage/conflict-actions";
import { countConflicts, listConflictIds, readConflicts } from "@/storage/history-queries";

import { useLockPrompts } from "./use-lock-prompts";
import { useRevealVersion } from "./use-reveal-version";
import { useStoreQuery } from "./use-store-query";

const NAMED_CONFLICT_COUNT = 3;
const NO_CONFLICTS: ConflictCounts = { itemCount: 0, unlockedCopyCount: 0, lostLockCount: 0 };

/** The conflicts, one at a time. */
export interface ConflictQueue {
    /** Undefined while loading, and null when none is left. */
    conflict: Conflict | null | undefined;
    error: Error | null;
    /** "1 of 2", counting those that were reviewed since the view opened. */
    positionLabel: string;
    remainingCount: number;
    /** Whether a review changed a note, so that the other device needs another sync. */
    needsSync: boolean;
    /** Call it when a resolution of `conflict` changes its note, or before the editor opens to combine it. */
    expectChange(conflict: Conflict): void;
    skipConflict(): void;
    /** "Keep all in use". Asks first. */
    dismissAll(): Promise<void>;
    retry(): void;
}

/** The review of one conflict. Its view must be keyed by the conflict's `entryId`. */
export interface ConflictReview {
    /** Null while masked. `current` is null when the item is deleted. */
    versions: { current: MarkedVersion | null; other: MarkedVersion } | null;
    /** Whether either side is locked. */
    hasLock: boolean;
    locksResult: boolean;
    setLocksResult(locksResult: boolean): void;
    reveal(): Promise<void>;
    /** While the versions are masked, it asks first. */
    keepCurrent(): Promise<void>;
    chooseOther(): Promise<void>;
}

/** Counts the items that have a conflict. */
export function useConflictCounts(): ConflictCounts {
    return useStoreQuery(["conflict-counts"], countConflicts).data ?? NO_CONFLICTS;
}

/** Reads the oldest few conflicts, each with the version that can name it: never the plaintext of a locked note. */
export function useConflictItems(): { entryId: number; item: Item }[] {
    const { data = [] } = useStoreQuery(["named-conflicts"], async (reader) =>
        readConflicts(reader, (await listConflictIds(reader)).slice(0, NAMED_CONFLICT_COUNT)),
    );
    return data.flatMap(({ entryId, currentItem, item }) => {
        if (currentItem.deletedAt === null) {
            return { entryId, item: item.locked && !currentItem.locked ? item : currentItem };
        }
        return currentItem.locked && !item.locked ? [] : { entryId, item };
    });
}

/** Steps through the conflicts, oldest first, from `firstEntryId`. `confirm` asks the user a question. */
export function useConflictQueue(confirm: Confirm, firstEntryId = 0): ConflictQueue {
    const store = useStore();
    const runLongTask = useRunLongTask();
    const [minEntryId, setMinEntryId] = useState(firstEntryId);
    const [totalCount, setTotalCount] = useState(0);
    const [changingIds, setChangingIds] = useState<number[]>([]);
    const { data, error, refetch } = useStoreQuery(["conflict-queue", minEntryId], async (reader) => {
        const entryIds = await listConflictIds(reader);
        // After the last conflict come those that were skipped.
        const nextIndex = entryIds.findIndex((entryId) => entryId >= minEntryId);
        const index = nextIndex === -1 ? 0 : nextIndex;
        const [conflict = null] = await readConflicts(reader, entryIds.slice(index, index + 1));
        return { entryIds, index, conflict };
    });
    const { entryIds = [], index = 0, conflict } = data ?? {};
    if (entryIds.length > totalCount) {
        setTotalCount(entryIds.length);
    }

    return {
        conflict,
        error,
        positionLabel: `${totalCount - entryIds.length + index + 1} of ${totalCount}`,
        remainingCount: entryIds.length,
        needsSync: changingIds.some((entryId) => !entryIds.includes(entryId)),
        expectChange: ({ entryId }) => setChangingIds((ids) => [...ids, entryId]),
        skipConflict: () => setMinEntryId(entryIds[index + 1] ?? 0),
        retry: () => void refetch(),
        async dismissAll() {
            if (await confirm(buildDismissalQuestion(await store.read(countConflicts)))) {
                await runLongTask("Saving…", (onProgress) => dismissConflicts(store, entryIds, onProgress));
            }
        },
    };
}

function markVersions(
    { currentItem, item }: Conflict,
    currentText: string,
    otherText: string,
): ConflictReview["versions"] {
    if (currentItem.deletedAt !== null) {
        return { current: null, other: markNothing({ ...item, text: otherText }) };
    }
    const [current, other] = markDifferences({ ...currentItem, text: currentText }, { ...item, text: otherText });
    return { current, other };
}

/** Compares and resolves `conflict`. Calls `onChanged` when the resolution changed the note. */
export function useConflictReview(conflict: Conflict, confirm: Confirm, onChanged: () => void): ConflictReview {
    const { entryId, currentItem, item: otherItem } = conflict;
    const store = useStore();
    const lockState = useLockState();
    const revealVersion = useRevealVersion();
    const { requestKey } = useLockPrompts();
    const hasLock = currentItem.locked || otherItem.locked;
    const [locksResult, setLocksResult] = useState(hasLock);

    const currentText = getVisibleText(lockState, currentItem);
    const otherText = getVisibleText(lockState, otherItem);
    // The tombstone of a locked note has no cipher, so this device's password stands in for its own.
    const lockedCipher = currentItem.cipher ?? otherItem.cipher;
    const key =
        lockedCipher === null ? lockState.deviceKey : (lockState.revealedCiphers.get(lockedCipher)?.key ?? null);
    const isMasked = currentText === null || otherText === null || (hasLock && key === null);

    async function buildLockedResolution(chosen: Item, lockKey: LockKey): Promise<Resolution> {
        const encryptWithKey = (text: string): Promise<string> => encryptText(store.crypto, lockKey, text);
        if (chosen.deletedAt !== null) {
            return { encryptText: encryptWithKey };
        }
        const title = chosen.locked ? chosen.title : currentItem.title || otherItem.title;
        const cipher = chosen.cipher ?? (await encryptWithKey(chosen.text));
        return { content: { title, text: "", tags: chosen.tags, cipher }, encryptText: encryptWithKey };
    }

    async function chooseVersion(chosen: Item, text: string): Promise<void> {
        const unlockedResolution = chosen.deletedAt === null ? { content: { ...chosen, text, cipher: null } } : {};
        // A locked tombstone stays locked, so the other edit can reach Recently deleted only as a cipher.
        const isLocked = locksResult || (chosen.deletedAt !== null && chosen.locked);
        const resolution = isLocked && key !== null ? await buildLockedResolution(chosen, key) : unlockedResolution;
        if (await resolveConflict(store, entryId, resolution)) {
            onChanged();
        }
    }

    return {
        versions: isMasked ? null : markVersions(conflict, currentText, otherText),
        hasLock,
        locksResult,
        setLocksResult,
        async reveal() {
            if (lockedCipher === null) {
                await requestKey("save");
            } else if ((await revealVersion(currentItem, otherItem)) !== null) {
                await revealVersion(otherItem, currentItem);
            }
        },
        async keepCurrent() {
            if (!isMasked) {
                await chooseVersion(currentItem, currentText);
            } else if (await confirm(buildDismissalQuestion(countConflict(conflict)))) {
                await dismissConflicts(store, [entryId]);
            }
        },
        async chooseOther() {
            if (!isMasked) {
                await chooseVersion(otherItem, otherText);
            }
        },
    };
}
