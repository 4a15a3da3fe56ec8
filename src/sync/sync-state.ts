/** What a sync did to one device. */
export interface SyncCounts {
    /** Notes that were absent or deleted on the device. */
    addedCount: number;
    updatedCount: number;
    /** Live notes that the merge did not touch. */
    unchangedCount: number;
    deletedCount: number;
    /** Replaced versions that are now under Earlier versions. */
    replacedCount: number;
    /** Updated notes that became locked. */
    lockedCount: number;
    /** Updated notes whose lock was removed. */
    unlockedCount: number;
    /** Notes whose former version is now a conflict. */
    conflictCount: number;
    /** Pairs of twins that became one note. */
    duplicateCount: number;
}

/** The result on this device, with what is known of the other one. */
export interface SyncSummary extends SyncCounts {
    unlockedItemIds: string[];
    /** Items and tombstones that this device sent. */
    sentCount: number;
    /** Whether both devices held the same items when the session ended. */
    isInSync: boolean;
    /** Null when the other device did not confirm its merge. Another sync completes it. */
    peerCounts: SyncCounts | null;
    /** The other device's `readStoreDigest` after its merge. Null with `peerCounts`. */
    peerDigest: string | null;
}

export interface SyncProgress {
    /** `confirming` waits for the other device's merge. */
    phase: "comparing" | "sending" | "receiving" | "saving" | "confirming";
    completedCount: number;
    /** 0 when the phase has nothing to count. */
    totalCount: number;
}

export const FAILURE_MESSAGES = {
    "no-wifi": "Connect both devices to the same Wi-Fi",
    "invalid-code": "Code not valid, show a new code",
    "foreign-address": "This code points outside your Wi-Fi, so nothing was sent. Scan the code on your other device.",
    expired: "This code has expired. Show a new code.",
    "clocks-differ":
        "The two devices’ clocks are more than 2 minutes apart, so an older edit could replace a newer one. " +
        "Set the date and time automatically on both, then try again.",
    "version-differs": "The two devices have different versions of Tagleaf. Update the app on both, then try again.",
    "cannot-listen": "This device could not open a connection on its Wi-Fi. Reconnect to Wi-Fi and try again.",
    "cannot-connect":
        "Could not reach the other device. Its code may have expired or been used: check that it still shows one. " +
        "Other causes are a guest network, a VPN, or the Local Network permission being off on an iPhone.",
    "connection-lost": "The connection was lost. Nothing changed on this device. Show a new code and try again.",
    "invalid-data": "Some data arrived damaged. Nothing changed on this device. Show a new code and try again.",
    "storage-failed": "Nothing changed on this device.",
    "peer-failed": "The other device could not finish, and shows why. Nothing changed on this device.",
} as const;

export type SyncFailureReason = keyof typeof FAILURE_MESSAGES;

/** The state of one session. `done` means that this device merged, and `failed` that it is unchanged. */
export type SyncState =
    | { status: "waiting"; code: string; /** In ms, on the store's clock. */ expiresAt: number }
    | { status: "connecting" }
    | { status: "transferring"; progress: SyncProgress }
    | { status: "done"; summary: SyncSummary }
    | { status: "failed"; reason: SyncFailureReason; message: string };

export type SyncStateListener = (state: SyncState) => void;
