import { Tokenizer } from "htmlparser2";

import { CHUNK_LENGTH, type Checkpoint } from "./checkpoint";

export type Attributes = ReadonlyMap<string, string>;

/** Element and attribute names are lowercase, and entities are decoded. */
export interface HtmlHandler {
    /** Decides whether the `<` at `offset` starts a tag. If not, it is text. */
    isMarkup(offset: number): boolean;
    onOpenTag(name: string, attributes: Attributes): void;
    onCloseTag(name: string): void;
    onText(text: string): void;
}

/** Replaces a literal `<` in the tokenizer's input. It has the same length, so offsets still index the source. */
const MASK_CHARACTER = "_";

function ignoreToken(): void {}

/**
 * Passes the tags of `html` to `handler` as they are written, with no implied ones: bookmark files leave most
 * elements unclosed. Returns false when `html` ends inside a tag.
 */
export async function emitHtmlEvents(html: string, handler: HtmlHandler, checkpoint: Checkpoint): Promise<boolean> {
    let tagName: string | null = null;
    let attributes = new Map<string, string>();
    let attributeName = "";
    let attributeValue = "";

    function endOpenTag(): void {
        handler.onOpenTag(tagName ?? "", attributes);
        tagName = null;
    }

    const tokenizer = new Tokenizer(
        {},
        {
            onopentagname(start, end) {
                tagName = html.slice(start, end).toLowerCase();
                attributes = new Map();
            },
            onattribname: (start, end) => (attributeName = html.slice(start, end).toLowerCase()),
            onattribdata: (start, end) => (attributeValue += html.slice(start, end)),
            onattribentity: (codePoint) => (attributeValue += String.fromCodePoint(codePoint)),
            onattribend() {
                attributes.set(attributeName, attributeValue);
                attributeValue = "";
            },
            onopentagend: endOpenTag,
            onselfclosingtag: endOpenTag,
            onclosetag: (start, end) => handler.onCloseTag(html.slice(start, end).toLowerCase()),
            ontext: (start, end) => handler.onText(html.slice(start, end)),
            ontextentity: (codePoint) => handler.onText(String.fromCodePoint(codePoint)),
            oncdata: ignoreToken,
            oncomment: ignoreToken,
            ondeclaration: ignoreToken,
            onprocessinginstruction: ignoreToken,
            onend: ignoreToken,
        },
    );

    for (let chunkOffset = 0; chunkOffset < html.length; chunkOffset += CHUNK_LENGTH) {
        const [firstPart = "", ...parts] = html.slice(chunkOffset, chunkOffset + CHUNK_LENGTH).split("<");
        tokenizer.write(firstPart);
        let offset = chunkOffset + firstPart.length;
        // One write per `<`, because isMarkup depends on the events before it.
        for (const part of parts) {
            tokenizer.write((handler.isMarkup(offset) ? "<" : MASK_CHARACTER) + part);
            offset += part.length + 1;
        }
        await checkpoint(offset / html.length);
    }
    tokenizer.end();
    return tagName === null;
}
