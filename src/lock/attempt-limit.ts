import { formatCountdown } from "@/models/dates";
import { UserError } from "@/models/user-error";
import { readSetting, writeSetting, type LockAttempts } from "@/storage/settings";
import type { Store } from "@/storage/store";
import type { Transaction } from "@/storage/transaction";

const FREE_ATTEMPT_COUNT = 5;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * 60_000;

/** Returns how long input is blocked after `failedAttempts` consecutive failures. */
function getRetryDelayMs(failedAttempts: number): number {
    if (failedAttempts < FREE_ATTEMPT_COUNT) {
        return 0;
    }
    return Math.min(FIRST_DELAY_MS * 2 ** (failedAttempts - FREE_ATTEMPT_COUNT), MAX_DELAY_MS);
}

/** Returns the end of the block at `now`, or null. After the clock is set back, it is earlier than the stored end. */
function findBlockEnd(attempts: LockAttempts | null, now: number): number | null {
    if (attempts === null || attempts.lockedUntil === null || attempts.lockedUntil <= now) {
        return null;
    }
    return Math.min(attempts.lockedUntil, now + getRetryDelayMs(attempts.failedAttempts));
}

/** Stores and returns the end of the block. Otherwise a clock that was set back would restart the wait on each call. */
async function clampBlockedUntil(transaction: Transaction): Promise<number | null> {
    const attempts = await readSetting(transaction, "lockAttempts");
    const lockedUntil = findBlockEnd(attempts, transaction.now);
    if (attempts !== null && lockedUntil !== null) {
        await writeSetting(transaction, "lockAttempts", { ...attempts, lockedUntil });
    }
    return lockedUntil;
}

/** Returns the time, in ms, until which password input is blocked, or null. */
export async function getBlockedUntil(store: Store): Promise<number | null> {
    const attempts = await store.read((reader) => readSetting(reader, "lockAttempts"));
    const blockEnd = findBlockEnd(attempts, store.clock.getNow());
    // A write notifies subscribers, which call this function again, so it writes only when the end has moved.
    return blockEnd === null || blockEnd === attempts?.lockedUntil ? blockEnd : store.write(clampBlockedUntil);
}

/**
 * Runs `checkPassword`, which returns null for a wrong password, under the attempt limit.
 * The failure is stored before the check, so that ending the process does not discard it.
 */
export async function runLimitedAttempt<Result>(
    store: Store,
    checkPassword: () => Promise<Result | null>,
    wrongPasswordError: UserError = new UserError("wrong-password", "Wrong password"),
): Promise<Result> {
    const blockedUntil = await store.write(async (transaction) => {
        const currentBlockEnd = await clampBlockedUntil(transaction);
        if (currentBlockEnd === null) {
            const failedAttempts = ((await readSetting(transaction, "lockAttempts"))?.failedAttempts ?? 0) + 1;
            const delayMs = getRetryDelayMs(failedAttempts);
            const lockedUntil = delayMs === 0 ? null : transaction.now + delayMs;
            await writeSetting(transaction, "lockAttempts", { failedAttempts, lockedUntil });
        }
        return currentBlockEnd;
    });
    if (blockedUntil !== null) {
        throw new UserError("attempts-blocked", describeBlock(blockedUntil - store.clock.getNow()));
    }
    const result = await checkPassword();
    if (result === null) {
        throw wrongPasswordError;
    }
    await store.write((transaction) => writeSetting(transaction, "lockAttempts", null));
    return result;
}

/** Returns the user's message while input stays blocked for `remainingMs`. */
export function describeBlock(remainingMs: number): string {
    return `Too many tries. Try again in ${formatCountdown(remainingMs)}.`;
}
