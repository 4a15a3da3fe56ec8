import { useSyncExternalStore, useState } from "react";

import {
    describeExposingCopies,
    describeLocation,
    findBackupAlert,
    summarizeStatus,
    type BackupAlert,
    type StatusSummary,
} from "@/backup/backup-messages";
import type { BackupActivity } from "@/backup/backup-scheduler";
import { postponeReminder, readBackupStatus } from "@/backup/backup-status";
import { useBackupScheduler } from "@/context/backup-context";
import { useCoreServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { useDateFormatter } from "@/context/today-context";
import { useVisibilityEffect } from "@/context/use-visibility-effect";
import type { BackupLocation } from "@/services/backup-directory";

import { useStoreQuery } from "./use-store-query";

const STATUS_QUERY_KEY = ["backup-status"];

export interface BackupOverview {
    itemCount: number;
    summary: StatusSummary;
    /** Null while automatic backup is off. */
    location: BackupLocation | null;
    locationDescription: string;
    exposureWarning: string | null;
}

export interface Backup {
    /** Undefined while it loads, and when it could not be read. */
    overview: BackupOverview | undefined;
    error: Error | null;
    reload(): void;
    backUpNow(): Promise<void>;
    /** Turns automatic backup on in `location` and writes the first copy, or turns it off with null. */
    setLocation(location: BackupLocation | null): Promise<void>;
}

function useBackupActivity(): BackupActivity {
    const scheduler = useBackupScheduler();
    return useSyncExternalStore(scheduler.subscribe, scheduler.getActivity);
}

/** Returns the state and the controls of automatic backup. */
export function useBackup(): Backup {
    const { backUpIfNeeded, setLocation } = useBackupScheduler();
    const { data: status, error, refetch } = useStoreQuery(STATUS_QUERY_KEY, readBackupStatus);
    const activity = useBackupActivity();
    const dates = useDateFormatter();
    const overview = status && {
        itemCount: status.itemCount,
        summary: summarizeStatus(status, activity, dates),
        location: status.location,
        locationDescription: describeLocation(status),
        exposureWarning: describeExposingCopies(status),
    };
    return { overview, error, reload: () => void refetch(), backUpNow: backUpIfNeeded, setLocation };
}

/** Returns the notice about backups that Search shows, or null, and the function that postpones a reminder. */
export function useBackupAlert(): { alert: BackupAlert | null; postpone(): Promise<void> } {
    const { clock } = useCoreServices();
    const store = useStore();
    const { data: status } = useStoreQuery(STATUS_QUERY_KEY, readBackupStatus);
    const activity = useBackupActivity();
    // The reminder appears on return to the app, never under a finger.
    const [enteredAt, setEnteredAt] = useState(() => clock.getNow());
    useVisibilityEffect("foreground", () => setEnteredAt(clock.getNow()));
    return {
        alert: status === undefined ? null : findBackupAlert(status, activity, enteredAt),
        postpone: () => postponeReminder(store),
    };
}
