import { formatCount } from "@/models/text";

import type { SyncCounts, SyncFailureReason, SyncProgress, SyncSummary } from "./sync-state";

export const PHASE_LABELS: Record<SyncProgress["phase"], string> = {
    comparing: "Comparing notes…",
    sending: "Sending notes…",
    receiving: "Receiving notes…",
    saving: "Saving…",
    confirming: "Waiting for the other device…",
};

const FAILURE_TITLES: Partial<Record<SyncFailureReason, string>> = {
    "no-wifi": "Not on Wi-Fi",
    "invalid-code": "That code did not work",
    "foreign-address": "That code did not work",
    expired: "Code expired",
    "clocks-differ": "The clocks differ",
    "version-differs": "Update Tagleaf",
    "cannot-connect": "Could not connect",
    "connection-lost": "Connection lost",
};

export interface SyncCountRow {
    label: string;
    count: number;
}

/** The heading of a finished sync, and what the user still has to do. */
export interface SyncVerdict {
    isInSync: boolean;
    title: string;
    /** Why another sync is needed, or null. */
    message: string | null;
    /** What needs attention on the other device, one sentence each. */
    peerMessages: string[];
}

/** Returns the heading above a failure's message. */
export function getFailureTitle(reason: SyncFailureReason): string {
    return FAILURE_TITLES[reason] ?? "Sync did not finish";
}

/** Returns the rows of one device's table: the three that the summary always has, and the others unless 0. */
export function listSyncCounts(counts: SyncCounts): SyncCountRow[] {
    const optionalRows = [
        { label: "Deleted", count: counts.deletedCount },
        { label: "Now locked", count: counts.lockedCount },
        { label: "No longer locked", count: counts.unlockedCount },
        { label: "Changed on both devices", count: counts.conflictCount },
        { label: "Duplicates joined", count: counts.duplicateCount },
    ];
    return [
        { label: "Added", count: counts.addedCount },
        { label: "Updated", count: counts.updatedCount },
        { label: "Unchanged", count: counts.unchangedCount },
        ...optionalRows.filter((row) => row.count > 0),
    ];
}

function listPeerMessages({ conflictCount, unlockedCount }: SyncCounts): string[] {
    const messages: string[] = [];
    if (conflictCount > 0) {
        messages.push(`The other device has ${formatCount(conflictCount, "note")} to review, changed on both devices.`);
    }
    if (unlockedCount > 0) {
        messages.push(`This sync removed the lock of ${formatCount(unlockedCount, "note")} on the other device.`);
    }
    return messages;
}

/** Describes a finished sync. `isInSync` says whether this device's items still equal the other device's. */
export function describeSync({ peerCounts }: SyncSummary, isInSync: boolean): SyncVerdict {
    if (peerCounts === null) {
        const message = "The other device did not confirm. Sync once more to be sure.";
        return { isInSync: false, title: "This device is up to date", message, peerMessages: [] };
    }
    const peerMessages = listPeerMessages(peerCounts);
    if (!isInSync) {
        const message = "A note has changed since the devices compared theirs. Sync once more to send it.";
        return { isInSync, title: "One more sync needed", message, peerMessages };
    }
    return { isInSync, title: "Both devices are in sync", message: null, peerMessages };
}
