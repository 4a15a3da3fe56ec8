import { getTextValidationError, getTitleValidationError } from "./item";
import { parseLine } from "./note-lines";

export const TITLE_HINT = "The title is not encrypted, and shows in lists.";

/**
 * Splits `text` into its first line and the rest. Returns null unless they are a valid title and a valid text, and for
 * a first line such as `Password: …`, which is a value and no name.
 */
export function splitFirstLine(text: string): { title: string; text: string } | null {
    const lineEndIndex = text.indexOf("\n");
    if (lineEndIndex === -1) {
        return null;
    }
    const title = text.slice(0, lineEndIndex).trim();
    const remainingText = text.slice(lineEndIndex + 1);
    const isValid =
        title !== "" && getTitleValidationError(title) === null && getTextValidationError(remainingText) === null;
    return isValid && parseLine(title).kind === "text" ? { title, text: remainingText } : null;
}

/** Returns `text` without a first line that repeats `title`. Removing the lock puts that line back. */
export function removeTitleLine(text: string, title: string): string {
    const parts = splitFirstLine(text);
    return parts !== null && parts.title === title.trim() ? parts.text : text;
}
