import type { Confirmation } from "./confirmation";
import type { Conflict, ConflictCounts } from "./history";
import { formatCount } from "./text";

export const CONFLICT_TITLE = "Changed on both";

/** Returns the notice that Search and the sync summary show until every conflict is reviewed. */
export function describeConflicts({ itemCount, unlockedCopyCount }: ConflictCounts): string {
    const message = `${formatCount(itemCount, "note")} changed on both devices`;
    return unlockedCopyCount > 0
        ? `${message}. An unlocked copy of a locked note is on this device until you review it.`
        : message;
}

/** Explains one conflict above its two versions. */
export function explainConflict({ currentItem }: Conflict): string {
    return currentItem.deletedAt === null
        ? "This note was edited on two devices. The later edit is in use, and the other is safe here."
        : "This note was edited on one device and deleted on another. The edit is safe here.";
}

/** Counts one conflict as `countConflicts` would. */
export function countConflict({ currentItem, item }: Conflict): ConflictCounts {
    return {
        itemCount: 1,
        unlockedCopyCount: Number(currentItem.locked && !item.locked),
        lostLockCount: Number(item.locked && !currentItem.locked && currentItem.deletedAt === null),
    };
}

/** Returns the question before conflicts end unread. */
export function buildDismissalQuestion({ itemCount, unlockedCopyCount, lostLockCount }: ConflictCounts): Confirmation {
    const sentences: string[] = [];
    if (itemCount > unlockedCopyCount) {
        sentences.push("Each other edit goes to its note’s Earlier versions, or to Recently deleted.");
    }
    if (unlockedCopyCount > 0) {
        sentences.push(`The unlocked edit of ${formatCount(unlockedCopyCount, "locked note")} is erased for good.`);
    }
    if (lostLockCount > 0) {
        sentences.push(`${formatCount(lostLockCount, "note")} that you had locked will stay unlocked.`);
    }
    return {
        title:
            itemCount === 1
                ? "Keep the version in use?"
                : `Keep the version in use of ${formatCount(itemCount, "note")}?`,
        message: sentences.join(" "),
        confirmLabel: itemCount === 1 ? "Keep without comparing" : "Keep all",
    };
}

/** Returns the message that follows the last conflict. */
export function describeFinishedReview(needsSync: boolean): string {
    return needsSync ? "Sync once more, so that your other device gets what you chose." : "No note is left to review.";
}
