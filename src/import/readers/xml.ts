import { Parser } from "htmlparser2";

import { TRUNCATED_FILE_MESSAGE, UnreadableFileError } from "@/export/unreadable-file-error";
import type { ProgressListener } from "@/models/batches";

import { validateEntryCount, validateNestingDepth } from "../limits";
import { visitChunks } from "./text";

const ELEMENTS_PER_ENTRY = 4;
const ROOT_SEARCH_LENGTH = 4 * 1024;

/** Element and attribute names are lowercase. */
export interface XmlElement {
    name: string;
    attributes: Record<string, string | undefined>;
    text: string;
    children: XmlElement[];
}

/** Returns the lowercase name of the first element of `text`, or null when it starts with something else. */
export function findRootName(text: string): string | null {
    const start = text.slice(0, ROOT_SEARCH_LENGTH).replace(/<!--[^]*?-->|<[?!][^>]*>/g, "");
    return /^\s*<([a-z][\w-]*)[\s>/]/i.exec(start)?.[1]?.toLowerCase() ?? null;
}

/** Returns the children of `element` that are called `name`. */
export function listChildren(element: XmlElement, name: string): XmlElement[] {
    return element.children.filter((child) => child.name === name);
}

/** Returns the trimmed text of the first child of `element` that is called `name`, or an empty string. */
export function getChildText(element: XmlElement, name: string): string {
    return element.children.find((child) => child.name === name)?.text.trim() ?? "";
}

/** Parses `xml` and returns its root element. `onProgress` counts characters. Throws `UnreadableFileError`. */
export async function parseXml(xml: string, onProgress: ProgressListener): Promise<XmlElement> {
    const document: XmlElement = { name: "", attributes: {}, text: "", children: [] };
    const ancestors: XmlElement[] = [];
    let element = document;
    let elementCount = 0;
    const parser = new Parser(
        {
            onopentag(name, attributes) {
                elementCount++;
                validateEntryCount(elementCount, ELEMENTS_PER_ENTRY);
                validateNestingDepth(ancestors.length);
                const child = { name, attributes, text: "", children: [] };
                element.children.push(child);
                ancestors.push(element);
                element = child;
            },
            ontext(text) {
                element.text += text;
            },
            onclosetag() {
                element = ancestors.pop() ?? document;
            },
        },
        { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
    );
    await visitChunks(
        xml.length,
        (startOffset, endOffset) => parser.write(xml.slice(startOffset, endOffset)),
        onProgress,
    );
    const [root] = document.children;
    if (root === undefined || element !== document) {
        throw new UnreadableFileError(TRUNCATED_FILE_MESSAGE);
    }
    return root;
}
