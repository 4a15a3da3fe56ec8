import { createFixedKeyDeriver, decryptCipher, type LockKey } from "@/lock/cipher";
import { processInBatches, type ProgressListener } from "@/models/batches";
import { getCipherKeyId, getKeyId } from "@/models/cipher-layout";
import type { Item } from "@/models/item";
import { normalizeWebLink } from "@/models/links";
import type { Encryption } from "@/services/crypto";
import { findStoredLinks } from "@/storage/imports";
import { countItems, readLockedItems, scanItems } from "@/storage/item-queries";
import { readSetting } from "@/storage/settings";
import type { Reader } from "@/storage/transaction";

import { ContentIndex, getBody } from "./content-index";
import type { ImportEntry } from "./import-file";
import { visitValues } from "./progress";

export const CIPHERS_PER_BATCH = 50;

/**
 * Indexes the stored items that have the body of one of `entries`, as the store will be once `changedItems` are
 * written. `onProgress` counts stored items.
 */
export async function readStoredContents(
    reader: Reader,
    entries: readonly ImportEntry[],
    changedItems: readonly Item[],
    onProgress: ProgressListener,
): Promise<ContentIndex> {
    const contents = new ContentIndex();
    if (entries.length === 0) {
        return contents;
    }
    const bodies = new Set<string>();
    await visitValues(entries, (entry) => bodies.add(getBody(entry)));
    const changedIds = new Set<string>();
    await visitValues(changedItems, (item) => {
        changedIds.add(item.id);
        contents.add(item);
    });
    const storedCount = await countItems(reader);
    let scannedCount = 0;
    await scanItems(reader, (items) => {
        for (const item of items) {
            if (bodies.has(getBody(item)) && !changedIds.has(item.id)) {
                contents.add(item);
            }
        }
        scannedCount += items.length;
        onProgress(scannedCount, storedCount);
    });
    return contents;
}

/** Indexes the text of the locked items that `key` opens. It stays in memory: no digest of a secret is stored. */
export async function readStoredSecrets(reader: Reader, encryption: Encryption, key: LockKey): Promise<ContentIndex> {
    const secrets = new ContentIndex();
    const keyId = getKeyId(key.header);
    const deriveKey = createFixedKeyDeriver(key.bytes);
    await processInBatches(await readLockedItems(reader), CIPHERS_PER_BATCH, async (batch) => {
        for (const { cipher, title, tags } of batch) {
            const isOpenable = cipher !== null && getCipherKeyId(cipher) === keyId;
            const opened = isOpenable ? await decryptCipher(encryption, deriveKey, cipher) : null;
            if (opened !== null) {
                secrets.add({ text: opened.text, cipher: null, title, tags });
            }
        }
    });
    return secrets;
}

async function readDeviceKeyId(reader: Reader): Promise<string | null> {
    const verifier = await readSetting(reader, "lockVerifier");
    return verifier === null ? null : getCipherKeyId(verifier);
}

/** Returns the titles of the locked items whose key is not this device's. An import cannot compare their text. */
export async function readOtherKeyTitles(reader: Reader, key: LockKey | null): Promise<Set<string>> {
    const deviceKeyId = key === null ? await readDeviceKeyId(reader) : getKeyId(key.header);
    const titles = new Set<string>();
    await visitValues(await readLockedItems(reader), ({ cipher, title }) => {
        if (cipher !== null && title !== "" && getCipherKeyId(cipher) !== deviceKeyId) {
            titles.add(title);
        }
    });
    return titles;
}

/** Returns those of `entries` that are only a link, and whose link a stored item holds. */
export async function findEntriesWithStoredLink(
    reader: Reader,
    entries: readonly ImportEntry[],
): Promise<Set<ImportEntry>> {
    const matches = new Set<ImportEntry>();
    if ((await countItems(reader)) === 0) {
        return matches;
    }
    const linksByEntry = new Map<ImportEntry, string>();
    await visitValues(entries, (entry) => {
        if (entry.bareLink !== undefined) {
            linksByEntry.set(entry, normalizeWebLink(entry.bareLink));
        }
    });
    const storedLinks = await findStoredLinks(reader, [...linksByEntry.values()]);
    for (const [entry, link] of linksByEntry) {
        if (storedLinks.has(link)) {
            matches.add(entry);
        }
    }
    return matches;
}
