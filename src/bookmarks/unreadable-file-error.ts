import { UserError } from "@/models/user-error";

export const CUT_SHORT_CAUSE = "The file is cut short. Export or download it again.";

/** The refusal of an imported file. `explanation` names the cause, on the second line of the message. */
export class UnreadableFileError extends UserError {
    constructor(explanation: string) {
        super(`Could not read this file\n${explanation}`);
    }
}

/** The file may be intact, but holds something other than bookmarks. A ZIP member of this kind is skipped. */
export class NotBookmarksError extends UnreadableFileError {}
