import { formatCount } from "./text";

/** Data other than notes that a repair could not read in full. */
export type LostPart = "deletions" | "history" | "settings";

/** The outcome of the latest repair. It is stored for as long as the damaged file is kept. */
export interface RepairReport {
    /** The notes in the new database. */
    itemCount: number;
    /** The notes known to be unreadable. */
    lostItemCount: number;
    /** Whether further notes may be missing, because their index was damaged too. */
    hasUncountedLoss: boolean;
    lostParts: LostPart[];
    /** Whether the user has been shown this report. */
    isShown: boolean;
}

/** The wording of the offer to repair, shared by the phone and the desktop. */
export const REPAIR_OFFER = {
    title: "Your notes need repair",
    message:
        "The file that holds them is damaged, so saving has stopped. Repair copies every readable note into a new file.",
};

/** Why the damaged file should not stay forever. */
export const DAMAGED_FILE_WARNING =
    "It holds your notes as they were before the repair, including the text of any note that you lock or delete later.";

/** One kind of lost data, and what follows from the loss. */
export interface RepairDetail {
    label: string;
    description: string;
}

const LOST_PART_DETAILS: Record<LostPart, RepairDetail> = {
    deletions: { label: "Deleted notes", description: "Some may come back when you sync." },
    history: { label: "History", description: "Recently deleted, earlier versions or conflicts may be incomplete." },
    settings: {
        label: "Settings",
        description: "You may have to set your project, backup folder or password again. Locked notes open as before.",
    },
};

/** Returns whether a backup may hold notes that the repaired database lacks. */
export function hasLostItems(report: RepairReport): boolean {
    return report.lostItemCount > 0 || report.hasUncountedLoss;
}

function describeLoss({ lostItemCount, hasUncountedLoss }: RepairReport): string {
    if (lostItemCount === 0) {
        return "Some notes may be missing";
    }
    return `${hasUncountedLoss ? "At least " : ""}${formatCount(lostItemCount, "note")} could not be read`;
}

/** Returns what the user reads about `report`. */
export function describeRepair(report: RepairReport): { title: string; message: string; details: RepairDetail[] } {
    const details = report.lostParts.map((part) => LOST_PART_DETAILS[part]);
    const itemCount = formatCount(report.itemCount, "note");
    if (!hasLostItems(report)) {
        return { title: "No note was lost", message: `${itemCount} copied into a new file.`, details };
    }
    const message = `${itemCount} copied into a new file. A backup or your other device can bring back the rest.`;
    return { title: describeLoss(report), message, details };
}
