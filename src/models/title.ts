import { getTextValidationError, getTitleValidationError } from "./item";

export const TITLE_HINT = "The title is not encrypted. It shows in lists, search and exports.";

/** Splits `text` into its first line and the rest. Returns null unless they are a valid title and a valid text. */
export function splitFirstLine(text: string): { title: string; text: string } | null {
    const lineEndIndex = text.indexOf("\n");
    if (lineEndIndex === -1) {
        return null;
    }
    const title = text.slice(0, lineEndIndex).trim();
    const remainingText = text.slice(lineEndIndex + 1);
    const isValid =
        title !== "" && getTitleValidationError(title) === null && getTextValidationError(remainingText) === null;
    return isValid ? { title, text: remainingText } : null;
}

/** Returns `text` without a first line that repeats `title`. Removing the lock puts that line back. */
export function removeTitleLine(text: string, title: string): string {
    const parts = splitFirstLine(text);
    return parts !== null && parts.title === title.trim() ? parts.text : text;
}
