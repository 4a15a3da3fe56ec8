import { DomUtils, parseDocument, Tokenizer } from "htmlparser2";

import type { ProgressListener } from "@/models/batches";

import { visitChunks } from "./text";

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

/** Decodes the entities of `text`, and leaves any tags in it as they are. */
export function decodeEntities(text: string): string {
    return text.includes("&") ? DomUtils.textContent(parseDocument(text.replaceAll("<", "&lt;"))) : text;
}

/**
 * Passes the tags of `html` to `handler` as they are written, with no implied ones: bookmark files leave most
 * elements unclosed. Returns false when `html` ends inside a tag. `onProgress` counts characters.
 */
export async function emitHtmlEvents(
    html: string,
    handler: HtmlHandler,
    onProgress?: ProgressListener,
): Promise<boolean> {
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

    /** Writes once per `<`, because `isMarkup` depends on the events before it. */
    function writeChunk(startOffset: number, endOffset: number): void {
        const [firstPart = "", ...parts] = html.slice(startOffset, endOffset).split("<");
        tokenizer.write(firstPart);
        let bracketOffset = startOffset + firstPart.length;
        for (const part of parts) {
            const bracket = handler.isMarkup(bracketOffset) ? "<" : MASK_CHARACTER;
            tokenizer.write(bracket + part);
            bracketOffset += bracket.length + part.length;
        }
    }

    await visitChunks(html.length, writeChunk, onProgress);
    tokenizer.end();
    return tagName === null;
}
