import { formatCountdown } from "@/models/dates";
import { UserError } from "@/models/user-error";
import { readSetting, writeSetting } from "@/storage/settings";
import type { Store } from "@/storage/store";
import type { Transaction } from "@/storage/transaction";

const FREE_ATTEMPT_COUNT = 5;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * 60_000;

/** Returns how long input is blocked after `failedAttempts` consecutive failures. */
export function getRetryDelayMs(failedAttempts: number): number {
    if (failedAttempts < FREE_ATTEMPT_COUNT) {
        return 0;
    }
    return Math.min(FIRST_DELAY_MS * 2 ** (failedAttempts - FREE_ATTEMPT_COUNT), MAX_DELAY_MS);
}

/** Returns the end of the block, first moving it earlier if the clock was set back. */
async function clampBlockedUntil(transaction: Transaction): Promise<number | null> {
    const attempts = await readSetting(transaction, "lockAttempts");
    if (attempts === null || attempts.lockedUntil === null) {
        return null;
    }
    const lockedUntil = Math.min(attempts.lockedUntil, transaction.now + getRetryDelayMs(attempts.failedAttempts));
    if (lockedUntil !== attempts.lockedUntil) {
        await writeSetting(transaction, "lockAttempts", { ...attempts, lockedUntil });
    }
    return lockedUntil > transaction.now ? lockedUntil : null;
}

/** Returns the time, in ms, until which password input is blocked, or null. */
export function getBlockedUntil(store: Store): Promise<number | null> {
    return store.write(clampBlockedUntil);
}

/**
 * Runs `checkPassword`, which returns null for a wrong password, under the attempt limit.
 * The failure is stored before the check, so that ending the process does not discard it.
 */
export async function runLimitedAttempt<Result>(
    store: Store,
    checkPassword: () => Promise<Result | null>,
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
        throw new UserError(`Too many tries. Try again in ${formatCountdown(blockedUntil - store.clock.getNow())}.`);
    }
    const result = await checkPassword();
    if (result === null) {
        throw new UserError("Wrong password");
    }
    await store.write((transaction) => writeSetting(transaction, "lockAttempts", null));
    return result;
}
