import { parseCheckbox, type CheckboxLine } from "./note-lines";

export interface ChecklistProgress {
    doneCount: number;
    totalCount: number;
}

/** Returns the checkboxes of `text`, in order. */
export function listCheckboxes(text: string): CheckboxLine[] {
    // Every row of a list comes through here, and most notes have no checkbox.
    if (!/\[[ xX]\]/.test(text)) {
        return [];
    }
    return text
        .split("\n")
        .map(parseCheckbox)
        .filter((checkbox) => checkbox !== null);
}

/** Counts the ticked ones among `checkboxes`. */
export function getChecklistProgress(checkboxes: readonly CheckboxLine[]): ChecklistProgress {
    return { doneCount: checkboxes.filter((checkbox) => checkbox.isChecked).length, totalCount: checkboxes.length };
}

/** Formats the progress of a checklist: "2 of 5 done". */
export function formatChecklistProgress({ doneCount, totalCount }: ChecklistProgress): string {
    return `${doneCount} of ${totalCount} done`;
}

/**
 * Returns `text` with the checkbox on line `lineIndex` toggled and nothing else changed. Returns `text` itself when
 * that line is not a checkbox that reads `expectedText`, as after an edit on another device.
 */
export function toggleCheckbox(text: string, lineIndex: number, expectedText: string): string {
    const lines = text.split("\n");
    const line = lines[lineIndex] ?? "";
    const checkbox = parseCheckbox(line);
    if (checkbox?.text !== expectedText) {
        return text;
    }
    lines[lineIndex] = line.replace(/\[.\]/, checkbox.isChecked ? "[ ]" : "[x]");
    return lines.join("\n");
}
