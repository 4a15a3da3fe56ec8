import { createLineError, UnreadableFileError } from "@/export/unreadable-file-error";

/** The file may be intact, but is no export that the app knows. A ZIP member of this kind is skipped. */
export class UnknownFormatError extends UnreadableFileError {}

/** Creates the refusal for a `problem` at `offset` in `text`. */
export function createOffsetError(text: string, offset: number, problem: string): UnreadableFileError {
    let lineNumber = 1;
    for (let index = text.indexOf("\n"); index !== -1 && index < offset; index = text.indexOf("\n", index + 1)) {
        lineNumber++;
    }
    return createLineError(lineNumber, problem);
}

/** Creates the refusal of an export that `sourceName` encrypted. `advice` says how to get a readable one. */
export function createEncryptedError(sourceName: string, advice: string): UnreadableFileError {
    return new UnreadableFileError(
        `It is an encrypted ${sourceName} export, which only ${sourceName} can open. ${advice}`,
    );
}
