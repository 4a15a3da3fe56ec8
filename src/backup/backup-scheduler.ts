import { yieldToEventLoop } from "@/models/batches";
import type { AppLifecycle, AppVisibility } from "@/services/app-lifecycle";
import type { BackupDirectory, BackupLocation } from "@/services/backup-directory";
import { readSetting, writeSetting } from "@/storage/settings";
import type { Store } from "@/storage/store";

import { isBackupCurrent, writeBackup } from "./write-backup";

/** It is kept in memory only: a full disk could not store a failure, and the next start checks again. */
export interface BackupActivity {
    isWriting: boolean;
    /** Why the latest attempt failed. Null after a success, and while automatic backup is off. */
    failure: { error: unknown } | null;
}

/** Runs automatic backups, one at a time. A failure becomes part of the activity and rejects nothing. */
export interface BackupScheduler {
    /** Backs up after changes, when the store is idle or the app leaves or returns. Returns the stop function. */
    start(): () => void;
    /** Writes a backup unless the directory has a current one, or automatic backup is off. */
    backUpIfNeeded(): Promise<void>;
    /** Turns automatic backup on in `location`, or off with null. No copy is deleted. */
    setLocation(location: BackupLocation | null): Promise<void>;
    getActivity(): BackupActivity;
    /** Returns the unsubscribe function. */
    subscribe(listener: () => void): () => void;
}

/** Creates the scheduler of `store`. It does nothing on its own until `start` is called. */
export function createBackupScheduler(
    store: Store,
    directory: BackupDirectory,
    appLifecycle: AppLifecycle,
): BackupScheduler {
    const listeners = new Set<() => void>();
    let activity: BackupActivity = { isWriting: false, failure: null };
    let queueTail = Promise.resolve();
    let isCheckDue = true;
    let isInBackground = false;
    let endYield: (() => void) | undefined;

    function setActivity(next: BackupActivity): void {
        if (next.isWriting !== activity.isWriting || next.failure !== activity.failure) {
            activity = next;
            listeners.forEach((listener) => listener());
        }
    }

    /** Android stops timers in the background, so there a backup must not wait for one. */
    function yieldControl(): Promise<void> {
        if (isInBackground) {
            return Promise.resolve();
        }
        return new Promise((resolve) => {
            endYield = resolve;
            void yieldToEventLoop().then(resolve);
        });
    }

    async function runBackup(): Promise<void> {
        const location = await store.read((reader) => readSetting(reader, "backupLocation"));
        if (location === null || store.isDamaged()) {
            return;
        }
        const target = { directory, location, yieldControl };
        const endBackgroundTask = directory.beginBackgroundTask?.();
        try {
            if (!(await isBackupCurrent(store, target))) {
                setActivity({ ...activity, isWriting: true });
                await writeBackup(store, target);
            }
        } finally {
            endBackgroundTask?.();
        }
    }

    function backUpIfNeeded(): Promise<void> {
        isCheckDue = false;
        queueTail = queueTail.then(runBackup).then(
            () => setActivity({ isWriting: false, failure: null }),
            (error: unknown) => setActivity({ isWriting: false, failure: { error } }),
        );
        return queueTail;
    }

    /** A check reads the store, which makes it idle again. Without the flag, that would repeat forever. */
    function checkIfDue(): void {
        if (isCheckDue) {
            void backUpIfNeeded();
        }
    }

    function handleVisibility(visibility: AppVisibility): void {
        isInBackground = visibility === "background";
        if (isInBackground) {
            endYield?.();
        }
        // While the app was away, the directory may have gone or come back.
        void backUpIfNeeded();
    }

    return {
        start() {
            const unsubscribeFunctions = [
                store.subscribe((event) => {
                    isCheckDue ||= event.type === "committed";
                }),
                store.subscribeToIdle(checkIfDue),
                appLifecycle.subscribe(handleVisibility),
            ];
            return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        },
        backUpIfNeeded,
        async setLocation(location) {
            await store.write((transaction) => writeSetting(transaction, "backupLocation", location));
            await backUpIfNeeded();
        },
        getActivity: () => activity,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
