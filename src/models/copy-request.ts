import { buildNoteLayout, isSecretBlock, isValueBlock, type ValueBlock } from "./note-blocks";
import { findFieldValue } from "./note-lines";

/** What to put on the clipboard, and the toast that follows. */
export interface CopyRequest {
    text: string;
    isSecret: boolean;
    message: string;
}

/** Returns the request for the whole of a note's `text`. */
export function buildTextCopy(text: string, isLocked: boolean): CopyRequest {
    return { text, isSecret: isLocked, message: "Copied" };
}

/** Returns the request for one field, command or path. */
export function buildBlockCopy(block: ValueBlock, isLocked: boolean): CopyRequest {
    const message = block.kind === "field" ? `${block.label} copied` : "Copied";
    return { text: block.value, isSecret: isLocked || isSecretBlock(block), message };
}

/** Returns the request for Copy on a row: the password, else the note's one leading command or path, else all of it. */
export function buildRowCopy(text: string, isLocked: boolean): CopyRequest {
    const password = findFieldValue(text, "password");
    if (password !== null) {
        return { text: password, isSecret: true, message: "Password copied" };
    }
    const { heading, blocks } = buildNoteLayout(text, isLocked);
    const [firstBlock, ...otherBlocks] = blocks;
    const startsWithCode = heading === null && (firstBlock?.kind === "command" || firstBlock?.kind === "path");
    // A secret that only looks like a command must keep every character.
    const copiesCode = startsWithCode && !isLocked && !otherBlocks.some(isValueBlock);
    return copiesCode ? buildBlockCopy(firstBlock, isLocked) : buildTextCopy(text, isLocked);
}
