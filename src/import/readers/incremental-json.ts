import { yieldToEventLoop } from "@/models/batches";

import { CHUNK_LENGTH } from "./text";

/** An array or an object whose closing bracket has not been read. */
interface OpenContainer {
    /** Its JSON so far, in which `[N]` replaces the nested container `children[N]`. */
    source: string;
    children: unknown[];
}

function parseContainer({ source, children }: OpenContainer): unknown {
    const container = JSON.parse(source) as Record<string, unknown>;
    if (children.length > 0) {
        for (const key of Object.keys(container)) {
            const value = container[key];
            if (Array.isArray(value)) {
                container[key] = children[value[0]];
            }
        }
    }
    return container;
}

function isEscaped(text: string, offset: number): boolean {
    let backslashCount = 0;
    while (text[offset - backslashCount - 1] === "\\") {
        backslashCount += 1;
    }
    return backslashCount % 2 === 1;
}

/** Returns the offset after the string whose content starts at `startOffset`, or the end of a truncated `text`. */
function findStringEnd(text: string, startOffset: number): number {
    let quoteOffset = text.indexOf('"', startOffset);
    while (quoteOffset !== -1 && isEscaped(text, quoteOffset)) {
        quoteOffset = text.indexOf('"', quoteOffset + 1);
    }
    return quoteOffset === -1 ? text.length : quoteOffset + 1;
}

/**
 * Returns or throws as `JSON.parse(text)` does, but yields to the event loop. It gives each array and object to
 * `JSON.parse` by itself, innermost first: without a JIT, a parser written in JavaScript is many times slower.
 */
export async function parseJsonIncrementally(text: string): Promise<unknown> {
    const delimiterPattern = /["[\]{}]/g;
    const root: OpenContainer = { source: "", children: [] };
    const parents: OpenContainer[] = [];
    let current = root;
    let copiedOffset = 0;
    let yieldOffset = CHUNK_LENGTH;

    function copySource(endOffset: number): void {
        current.source += text.slice(copiedOffset, endOffset);
        copiedOffset = endOffset;
    }

    while (delimiterPattern.test(text)) {
        const offset = delimiterPattern.lastIndex - 1;
        const delimiter = text[offset];
        if (delimiter === '"') {
            delimiterPattern.lastIndex = findStringEnd(text, offset + 1);
        } else if (delimiter === "[" || delimiter === "{") {
            copySource(offset);
            parents.push(current);
            current = { source: "", children: [] };
        } else {
            copySource(offset + 1);
            const parent = parents.pop();
            if (parent === undefined) {
                throw new SyntaxError(`the bracket at offset ${offset} closes nothing`);
            }
            parent.source += `[${parent.children.length}]`;
            parent.children.push(parseContainer(current));
            current = parent;
        }
        if (offset >= yieldOffset) {
            await yieldToEventLoop();
            yieldOffset = offset + CHUNK_LENGTH;
        }
    }

    if (current !== root) {
        throw new SyntaxError(`text ends inside ${parents.length} open brackets`);
    }
    copySource(text.length);
    // This also refuses anything but whitespace around the outermost container.
    const value: unknown = JSON.parse(root.source);
    return root.children[0] ?? value;
}
