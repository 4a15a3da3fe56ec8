import { writeExportText } from "@/export/export-file";
import type { OutputFile } from "@/services/file-system";
import type { BackupRecord } from "@/storage/backup-settings";
import { readChangeCounters, recordCopy } from "@/storage/change-log";
import { readSetting, writeSetting } from "@/storage/settings";
import type { Store } from "@/storage/store";

import { formatBackupName, listSeriesFiles, SERIES_ID_LENGTH, type BackupFile } from "./backup-names";
import { findLargerCopy, selectObsoleteFiles } from "./retention";
import { writeVerifiedFile, type BackupTarget } from "./verified-write";

const SECOND_MS = 1000;

/**
 * A file of a later epoch was not written from this database's history: a repair lost the counters, or the database
 * file was copied. A lock could not tell such files from current ones, so a new series starts beside them.
 */
async function ensureSeriesId(store: Store, names: readonly string[], epoch: number): Promise<string> {
    const storedId = await store.read((reader) => readSetting(reader, "backupSeriesId"));
    if (storedId !== null && listSeriesFiles(names, storedId).every((file) => file.epoch <= epoch)) {
        return storedId;
    }
    const seriesId = store.crypto.createUuid().slice(-SERIES_ID_LENGTH);
    await store.write((transaction) => writeSetting(transaction, "backupSeriesId", seriesId));
    return seriesId;
}

/** The backup that a repair offers is left out: it may hold the only copy of the items that could not be read. */
async function selectDeletableFiles(store: Store, files: readonly BackupFile[]): Promise<BackupFile[]> {
    const repairReport = await store.read((reader) => readSetting(reader, "repairReport"));
    return files.filter((file) => file.name !== repairReport?.backup?.fileName);
}

/** A second backup within one second takes the next free second, so that no copy is overwritten. */
function findFreeName(now: number, seriesId: string, epoch: number, usedNames: readonly string[]): string {
    let time = now;
    while (usedNames.includes(formatBackupName(time, seriesId, epoch))) {
        time += SECOND_MS;
    }
    return formatBackupName(time, seriesId, epoch);
}

async function deleteFiles({ directory, location }: BackupTarget, files: readonly BackupFile[]): Promise<void> {
    for (const { name } of files) {
        await directory.deleteFile(location, name);
    }
}

/** Writes the export as `fileName`, and returns the item count. */
async function writeCopy(store: Store, target: BackupTarget, fileName: string): Promise<number> {
    let itemCount = 0;
    const output: OutputFile = {
        name: fileName,
        mimeType: "text/plain",
        async writeContent(appendText) {
            itemCount = await writeExportText(store, appendText, { yieldControl: target.yieldControl });
        },
    };
    await writeVerifiedFile(target, output, store.crypto);
    return itemCount;
}

/**
 * Writes a verified copy of every item to `target`, then deletes the copies that it makes obsolete. The backup is
 * recorded last, so one that is interrupted at any step is repeated.
 */
export async function writeBackup(store: Store, target: BackupTarget): Promise<BackupRecord> {
    const { directory, location } = target;
    const names = await directory.listFileNames(location);
    // The counters are read first: a change that is made while the file is written may be missing from it.
    const counters = await store.read(readChangeCounters);
    const seriesId = await ensureSeriesId(store, names, counters.epoch);
    const seriesFiles = listSeriesFiles(names, seriesId);
    const leftoverFiles = seriesFiles.filter((file) => file.isTemporary);
    const earlierFiles = seriesFiles.filter((file) => !file.isTemporary);
    await deleteFiles(target, leftoverFiles);

    const fileName = findFreeName(store.clock.getNow(), seriesId, counters.epoch, names);
    const itemCount = await writeCopy(store, target, fileName);

    const [newFile] = listSeriesFiles([fileName], seriesId) as [BackupFile];
    const lastBackup = await store.read((reader) => readSetting(reader, "lastBackup"));
    const largerCopy = findLargerCopy(lastBackup, itemCount, store.clock.getNow());
    const obsoleteFiles = selectObsoleteFiles(newFile, earlierFiles, largerCopy?.fileName);
    const deletedFiles = await selectDeletableFiles(store, obsoleteFiles);
    await deleteFiles(target, deletedFiles);

    return store.write(async (transaction) => {
        const copy = { fileName, writtenAt: transaction.now, itemCount };
        const copyCount = 1 + earlierFiles.length - deletedFiles.length;
        const record = { ...counters, ...copy, location, copyCount, largerCopy };
        await writeSetting(transaction, "lastBackup", record);
        await recordCopy(transaction, "backup", counters.changeNumber);
        return record;
    });
}

/**
 * Returns whether `target` holds a backup of the store as it is now, and no copy of an earlier epoch that can be
 * deleted. Throws when the directory cannot be used.
 */
export async function isBackupCurrent(store: Store, { directory, location }: BackupTarget): Promise<boolean> {
    const lastBackup = await store.read((reader) => readSetting(reader, "lastBackup"));
    const { changeNumber, epoch } = await store.read(readChangeCounters);
    if (lastBackup?.changeNumber !== changeNumber || lastBackup.location.reference !== location.reference) {
        return false;
    }
    const names = await directory.listFileNames(location);
    const seriesId = await store.read((reader) => readSetting(reader, "backupSeriesId"));
    const exposingFiles = listSeriesFiles(names, seriesId ?? "").filter((file) => file.epoch < epoch);
    const deletableFiles = await selectDeletableFiles(store, exposingFiles);
    return names.includes(lastBackup.fileName) && deletableFiles.length === 0;
}
