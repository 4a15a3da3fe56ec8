import { formatNumber } from "@/models/text";
import { UserError } from "@/models/user-error";

export const UNREADABLE_TITLE = "Could not read this file";
export const TRUNCATED_FILE_MESSAGE = "It is cut short. Export or download it again.";
export const NOT_UTF8_MESSAGE = "It is not UTF-8 text. Save it again with the UTF-8 encoding.";

/** The refusal of an imported file. `explanation` names the cause, on the second line of the message. */
export class UnreadableFileError extends UserError {
    readonly explanation: string;

    constructor(explanation: string) {
        super("unreadable-file", `${UNREADABLE_TITLE}\n${explanation}`);
        this.explanation = explanation;
    }
}

/** Creates the refusal for a `problem` at `lineNumber`, counted from 1. */
export function createLineError(lineNumber: number, problem: string): UnreadableFileError {
    return new UnreadableFileError(`Line ${formatNumber(lineNumber)}: ${problem}`);
}
