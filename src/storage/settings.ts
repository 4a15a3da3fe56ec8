import type { StoredDraft } from "@/models/draft";

import type { BackupSettings } from "./backup-settings";
import type { RepairSettings } from "./repair/repair-settings";
import type { Reader, Transaction } from "./transaction";

export interface LockAttempts {
    failedAttempts: number;
    /** In ms. Null when input is not blocked. */
    lockedUntil: number | null;
}

/** The device-local values in the database. None is exported or synced. */
export interface Settings extends RepairSettings, BackupSettings {
    activeProject: string;
    /** In ms. */
    lastExportAt: number;
    /** In ms. */
    lastSyncAt: number;
    /** A constant encrypted under the lock key. Its header holds the salt and the iteration count. */
    lockVerifier: string;
    lockAttempts: LockAttempts;
    /** Present while the keystore holds the lock key. The time is in ms. */
    biometricUnlock: { passwordEnteredAt: number };
    /** Whether the editor corrects and capitalizes typed text. */
    isProseTypingOn: true;
    /** The drafts that were open when the app last went to the background, oldest first. None has Lock on. */
    storedDrafts: StoredDraft[];
    isErasurePending: true;
}

/** Returns null when the setting has no value. */
export async function readSetting<Name extends keyof Settings>(
    reader: Reader,
    name: Name,
): Promise<Settings[Name] | null> {
    const [row] = await reader.query<{ value: string }>("SELECT value FROM settings WHERE name = ?", [name]);
    return row === undefined ? null : (JSON.parse(row.value) as Settings[Name]);
}

/** Stores `value`, or removes the setting when it is null. */
export async function writeSetting<Name extends keyof Settings>(
    transaction: Pick<Transaction, "run">,
    name: Name,
    value: Settings[Name] | null,
): Promise<void> {
    if (value === null) {
        await transaction.run("DELETE FROM settings WHERE name = ?", [name]);
        return;
    }
    await transaction.run("INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)", [name, JSON.stringify(value)]);
}
