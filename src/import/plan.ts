import { planRestore, type RestoreCounts, type RestorePlan } from "@/export/restore";
import type { LockKey } from "@/lock/cipher";
import type { ProgressListener } from "@/models/batches";
import type { Crypto } from "@/services/crypto";
import type { Reader } from "@/storage/transaction";

import { ContentIndex } from "./content-index";
import { hasSecrets, type ImportEntry, type ImportFile } from "./import-file";
import { visitValues } from "./progress";
import {
    findEntriesWithStoredLink,
    readOtherKeyTitles,
    readStoredContents,
    readStoredSecrets,
} from "./stored-contents";

/** The choices that the preview offers. */
export interface ImportOptions {
    skipsAlreadySaved: boolean;
    /** Takes the notes of an app file that are older than this device's copy, as edits. */
    takesOlder: boolean;
}

export const DEFAULT_IMPORT_OPTIONS: Readonly<ImportOptions> = { skipsAlreadySaved: true, takesOlder: false };

export interface PlanContext {
    crypto: Crypto;
    now: number;
    /** Without it, no stored secret can be compared, and every secret counts as new. */
    key: LockKey | null;
}

export interface PlanCounts extends RestoreCounts {
    addedCount: number;
    /** Skipped: the text and tags of a stored note, or of an earlier entry. */
    duplicateCount: number;
    /** Skipped: a stored note has the text under other tags, or has the link. */
    alreadySavedCount: number;
    /** Of the added secrets, those with the title of a note that is locked with another key. They may be duplicates. */
    uncomparedCount: number;
}

export interface ImportPlan {
    /** What happens to the entries whose id the store knows. */
    restore: RestorePlan;
    addedEntries: ImportEntry[];
    counts: PlanCounts;
}

/** A login with a site is known by its values, whatever it is called. "Password: 1234" could open any door. */
function isSecretSaved(storedSecrets: ContentIndex, entry: ImportEntry): boolean {
    return entry.text.startsWith("Site: ") ? storedSecrets.hasBody(entry) : storedSecrets.hasBodyAndTitle(entry);
}

/** Decides what importing `file` does to the store as `reader` sees it. Writes nothing. */
export async function planImport(
    reader: Reader,
    file: ImportFile,
    options: ImportOptions,
    { crypto, now, key }: PlanContext,
    onProgress: ProgressListener,
): Promise<ImportPlan> {
    const isAppFile = file.kind === "appFile";
    const restoreOptions = { crypto, now, takesOlder: options.takesOlder };
    const restore = await planRestore(reader, isAppFile ? file.entries : [], restoreOptions, onProgress);
    const entries: readonly ImportEntry[] = isAppFile ? restore.unknownEntries : file.entries;

    const plainEntries = entries.filter((entry) => !entry.isSecret);
    const storedContents = await readStoredContents(reader, plainEntries, restore.changedItems, onProgress);
    const storedSecrets =
        key !== null && hasSecrets(file) ? await readStoredSecrets(reader, crypto, key) : new ContentIndex();
    const otherKeyTitles = hasSecrets(file) ? await readOtherKeyTitles(reader, key) : new Set<string>();
    const checksSaved = options.skipsAlreadySaved && !isAppFile;
    const linkMatches = await findEntriesWithStoredLink(reader, checksSaved ? plainEntries : []);

    function isAlreadySaved(entry: ImportEntry): boolean {
        return entry.isSecret
            ? isSecretSaved(storedSecrets, entry)
            : storedContents.hasBody(entry) || linkMatches.has(entry);
    }

    const counts = { ...restore.counts, addedCount: 0, duplicateCount: 0, alreadySavedCount: 0, uncomparedCount: 0 };
    const addedEntries: ImportEntry[] = [];
    const addedContents = new ContentIndex();
    await visitValues(entries, (entry) => {
        const isStored = (entry.isSecret ? storedSecrets : storedContents).hasDuplicate(entry);
        // Equal entries with ids of their own were separate notes when exported, and both come back.
        if (isStored || (entry.id === null && addedContents.hasDuplicate(entry))) {
            counts.duplicateCount++;
        } else if (checksSaved && isAlreadySaved(entry)) {
            counts.alreadySavedCount++;
        } else {
            counts.addedCount++;
            if (entry.isSecret && otherKeyTitles.has(entry.title)) {
                counts.uncomparedCount++;
            }
            addedContents.add(entry);
            addedEntries.push(entry);
        }
    });
    return { restore, addedEntries, counts };
}
