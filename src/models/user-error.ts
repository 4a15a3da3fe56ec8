import { isCorruptionError } from "./damage";

/**
 * An expected refusal. Its `message` is written for the user and is shown unchanged. Code tells refusals apart by
 * `code`, and reads their values from the fields of a subclass, never from the message.
 */
export class UserError<Code extends string = string> extends Error {
    readonly code: Code;

    constructor(code: Code, message: string) {
        super(message);
        this.code = code;
    }
}

const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|not enough space|out of space/i;

/** Returns the text that explains `error` to the user. */
export function describeError(error: unknown): string {
    if (error instanceof UserError) {
        return error.message;
    }
    const detail = error instanceof Error ? error.message : String(error);
    if (DISK_FULL_PATTERN.test(detail)) {
        return "This device is out of storage. Free some space and try again.";
    }
    if (isCorruptionError(error)) {
        return "The file that holds your notes is damaged and needs repair.";
    }
    return `Something went wrong: ${detail}`;
}
