import type { UseQueryResult } from "@tanstack/react-query";

import { useLockState } from "@/context/lock-context";
import { useRunLongTask } from "@/context/progress-context";
import { useCoreServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { useDateFormatter } from "@/context/today-context";
import { getVisibleText } from "@/lock/lock-session";
import type { Confirm } from "@/models/confirmation";
import { describeTimeLeft, type HistoryEntry } from "@/models/history";
import type { Item } from "@/models/item";
import { formatCount } from "@/models/text";
import { describeVersion, markDifferences, markNothing, type MarkedVersion } from "@/models/version-diff";
import { eraseDeletedEntries, eraseEntry } from "@/storage/history";
import { countEarlierVersions, listEarlierVersions, readHistoryEntry } from "@/storage/history-queries";
import { restoreEarlierVersion, restoreEntries } from "@/storage/item-actions";
import { readItem } from "@/storage/item-queries";

import { useRevealVersion } from "./use-reveal-version";
import { useStoreQuery } from "./use-store-query";

const ERASE_WARNING = "This cannot be undone.";

/** An earlier version as a list shows it. */
export interface VersionSummary extends HistoryEntry {
    /** What sets it apart from the version that replaced it. */
    description: string;
}

/** An entry of Recently deleted, or an earlier version with the item in use. */
export interface OpenedEntry extends HistoryEntry {
    /** Null for an entry of Recently deleted. */
    currentItem: Item | null;
}

/** Each action shows its result in a toast, and resolves to false when the user cancels. */
export interface HistoryActions {
    /** Restores a deleted item, or makes an earlier version the item's content. */
    restoreEntry(entry: OpenedEntry): Promise<boolean>;
    eraseEntry(entry: OpenedEntry): Promise<boolean>;
    emptyRecentlyDeleted(entryCount: number): Promise<boolean>;
}

/** Counts the earlier versions of an item. */
export function useEarlierVersionCount(itemId: string): number {
    return useStoreQuery(["earlier-version-count", itemId], (reader) => countEarlierVersions(reader, itemId)).data ?? 0;
}

/** Reads the earlier versions of an item, the newest first. */
export function useEarlierVersions(itemId: string): UseQueryResult<VersionSummary[]> {
    return useStoreQuery(["earlier-versions", itemId], async (reader) => {
        const currentItem = await readItem(reader, itemId);
        const entries = await listEarlierVersions(reader, itemId);
        return entries.map((entry, index) => {
            const newerItem = entries[index - 1]?.item ?? currentItem ?? entry.item;
            return { ...entry, description: describeVersion(entry.item, newerItem) };
        });
    });
}

/** Reads one deleted item or earlier version. The data is null once it is restored, erased or expired. */
export function useHistoryEntry(kind: "deleted" | "earlier", entryId: number): UseQueryResult<OpenedEntry | null> {
    return useStoreQuery(["history-entry", kind, entryId], async (reader) => {
        const entry = await readHistoryEntry(reader, kind, entryId);
        return entry && { ...entry, currentItem: kind === "earlier" ? await readItem(reader, entry.item.id) : null };
    });
}

/** Returns an entry's content, marked against the item in use if that is readable. Null while it is masked. */
export function useMarkedEntry({ item, currentItem }: OpenedEntry): MarkedVersion | null {
    const lockState = useLockState();
    const text = getVisibleText(lockState, item);
    const currentText = currentItem && getVisibleText(lockState, currentItem);
    if (text === null) {
        return null;
    }
    if (currentItem === null || currentText === null) {
        return markNothing({ ...item, text });
    }
    return markDifferences({ ...item, text }, { ...currentItem, text: currentText })[0];
}

/** Returns a function that says how long an entry is still kept. */
export function useDescribeTimeLeft(): (entry: HistoryEntry) => string {
    const { clock } = useCoreServices();
    const dates = useDateFormatter();
    // The formatter is replaced each day, which refreshes the texts of a list that stays open.
    return (entry) => describeTimeLeft(entry, Math.max(clock.getNow(), dates.getDayStart(dates.today)));
}

/** Returns the actions on Recently deleted and earlier versions. `confirm` asks the user a question. */
export function useHistoryActions(confirm: Confirm): HistoryActions {
    const store = useStore();
    const showToast = useShowToast();
    const runLongTask = useRunLongTask();
    const revealVersion = useRevealVersion();

    async function restoreVersion({ entryId, item }: HistoryEntry, currentItem: Item): Promise<boolean> {
        const text = await revealVersion(item, currentItem);
        if (text === null) {
            return false;
        }
        await restoreEarlierVersion(store, entryId, text);
        const staysUnlocked = item.locked && !currentItem.locked;
        showToast({ message: staysUnlocked ? "Version restored. The note stays unlocked." : "Version restored" });
        return true;
    }

    return {
        async restoreEntry(entry) {
            if (entry.currentItem !== null) {
                return restoreVersion(entry, entry.currentItem);
            }
            await restoreEntries(store, [entry.entryId]);
            showToast({ message: "Note restored" });
            return true;
        },
        async eraseEntry({ entryId, currentItem }) {
            const noun = currentItem === null ? "note" : "version";
            const title = `Delete this ${noun} forever?`;
            const isConfirmed = await confirm({
                title,
                message: ERASE_WARNING,
                confirmLabel: `Delete ${noun} forever`,
            });
            if (isConfirmed) {
                await store.write((transaction) => eraseEntry(transaction, entryId));
            }
            return isConfirmed;
        },
        async emptyRecentlyDeleted(entryCount) {
            const title = `Delete ${formatCount(entryCount, "note")} forever?`;
            const isConfirmed = await confirm({ title, message: ERASE_WARNING, confirmLabel: "Delete all forever" });
            if (isConfirmed) {
                await runLongTask("Deleting…", () => store.write(eraseDeletedEntries));
            }
            return isConfirmed;
        },
    };
}
