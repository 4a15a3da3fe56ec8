import { formatNumber } from "@/models/text";
import { UserError } from "@/models/user-error";

export const UNREADABLE_TITLE = "Could not read this file";
export const TRUNCATED_FILE_MESSAGE = "It is cut short. Export or download it again.";

/** The refusal of an imported file. `explanation` names the cause, on the second line of the message. */
export class UnreadableFileError extends UserError {
    readonly explanation: string;

    constructor(explanation: string) {
        super("unreadable-file", `${UNREADABLE_TITLE}\n${explanation}`);
        this.explanation = explanation;
    }
}

/** The file may be intact, but holds something other than bookmarks. A ZIP member of this kind is skipped. */
export class NotBookmarksError extends UnreadableFileError {}

/** Creates the refusal for a `problem` at `lineNumber`, counted from 1. */
export function createLineError(lineNumber: number, problem: string): UnreadableFileError {
    return new UnreadableFileError(`Line ${formatNumber(lineNumber)}: ${problem}`);
}

/** Creates the refusal for a `problem` at `offset` in `text`. */
export function createOffsetError(text: string, offset: number, problem: string): UnreadableFileError {
    let lineNumber = 1;
    for (let index = text.indexOf("\n"); index !== -1 && index < offset; index = text.indexOf("\n", index + 1)) {
        lineNumber++;
    }
    return createLineError(lineNumber, problem);
}
