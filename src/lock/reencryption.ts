import { processInBatches, type ProgressListener } from "@/models/batches";
import { getCipherKeyId, getKeyCreatedAt, getKeyId, MAX_KEY_CREATED_AT } from "@/models/cipher-layout";
import { UserError } from "@/models/user-error";
import { expireEarlierBackups } from "@/storage/change-log";
import { scheduleErasure } from "@/storage/erasure";
import { readStoredCiphers, replaceCiphers } from "@/storage/stored-ciphers";
import type { Transaction } from "@/storage/transaction";

import { decryptCipher, encryptText, type DeriveLockKey, type LockKey } from "./cipher";
import { writeVerifier } from "./verifier";

const BATCH_SIZE = 20;

export interface KeyChangeOptions {
    /** When it is aborted before the commit, nothing changes and the call rejects. */
    signal?: AbortSignal;
    onProgress?: ProgressListener;
}

export interface Reencryption {
    /** This device's key from now on. */
    key: LockKey;
    /** The new cipher for each former one. */
    replacements: ReadonlyMap<string, string>;
    /** The live and deleted items that have a re-encrypted version. */
    reencryptedCount: number;
    /** Those that still have a version under another key. */
    skippedCount: number;
}

/** Throws `UserError` when `signal` is aborted. React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
    if (signal?.aborted) {
        throw new UserError("canceled", "Canceled. Nothing was changed.");
    }
}

/** Returns `key`, dated after every one of `ciphers` so that it wins a merge against them. */
export function dateKeyAfter(key: LockKey, ciphers: readonly (string | null)[]): LockKey {
    let { keyCreatedAt } = key.header;
    for (const cipher of ciphers) {
        keyCreatedAt = Math.max(keyCreatedAt, getKeyCreatedAt(cipher) + 1);
    }
    // An imported cipher can hold the maximum, and a key beyond it would give ciphers that never open.
    return { ...key, header: { ...key.header, keyCreatedAt: Math.min(keyCreatedAt, MAX_KEY_CREATED_AT) } };
}

/** Returns the text of each of `ciphers` that one of `derivers` opens. */
async function decryptCiphers(
    transaction: Transaction,
    ciphers: readonly string[],
    derivers: readonly DeriveLockKey[],
    { signal, onProgress }: KeyChangeOptions,
): Promise<Map<string, string>> {
    const texts = new Map<string, string>();
    await processInBatches(ciphers, BATCH_SIZE, async (batch, startIndex) => {
        throwIfAborted(signal);
        for (const cipher of batch) {
            for (const deriveKey of derivers) {
                const opened = await decryptCipher(transaction.crypto, deriveKey, cipher);
                if (opened !== null) {
                    texts.set(cipher, opened.text);
                    break;
                }
            }
        }
        onProgress?.(startIndex + batch.length, ciphers.length);
    });
    return texts;
}

/**
 * Makes `targetKey` this device's key, and re-encrypts under it every stored cipher that one of `derivers` opens.
 * `updatedAt` is unchanged.
 */
export async function reencryptCiphers(
    transaction: Transaction,
    derivers: readonly DeriveLockKey[],
    targetKey: LockKey,
    options: KeyChangeOptions,
): Promise<Reencryption> {
    const targetKeyId = getKeyId(targetKey.header);
    const candidates = (await readStoredCiphers(transaction)).filter(
        ({ cipher }) => getCipherKeyId(cipher) !== targetKeyId,
    );
    const ciphers = [...new Set(candidates.map(({ cipher }) => cipher))];
    const texts = await decryptCiphers(transaction, ciphers, derivers, options);
    const key = dateKeyAfter(targetKey, [...texts.keys()]);

    const replacements = new Map<string, string>();
    await processInBatches([...texts], BATCH_SIZE, async (batch) => {
        for (const [cipher, text] of batch) {
            replacements.set(cipher, await encryptText(transaction.crypto, key, text));
        }
    });
    await replaceCiphers(transaction, replacements);
    await writeVerifier(transaction, key);
    // The former password may be known to someone else, so its ciphers must not remain in the log or a backup.
    await scheduleErasure(transaction);
    await expireEarlierBackups(transaction);
    throwIfAborted(options.signal);

    const reencryptedIds = new Set<string>();
    const skippedIds = new Set<string>();
    for (const { itemId, cipher } of candidates) {
        (replacements.has(cipher) ? reencryptedIds : skippedIds).add(itemId);
    }
    return { key, replacements, reencryptedCount: reencryptedIds.size, skippedCount: skippedIds.size };
}
