import { yieldToEventLoop } from "@/models/batches";

import { CHUNK_LENGTH } from "./text";

/** The closing quote is optional, so that a truncated string is scanned only once. */
const STRING = String.raw`"[^"\\]*(?:\\.[^"\\]*)*"?`;
const OTHER_SYNTAX = String.raw`[^"[\]{}]+`;
const BRACKET = String.raw`[[\]{}]`;

/** Matches one bracket, or a bounded run of what lies between two brackets. Every character is in some match. */
const TOKEN_PATTERN = new RegExp(`${BRACKET}|(?:${STRING}|${OTHER_SYNTAX}){1,100}`, "g");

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

/**
 * Returns or throws as `JSON.parse(text)` does, but yields to the event loop. It gives each array and object to
 * `JSON.parse` by itself, innermost first: without a JIT, a parser written in JavaScript is many times slower.
 */
export async function parseJsonIncrementally(text: string): Promise<unknown> {
    const document: OpenContainer = { source: "", children: [] };
    const parents: OpenContainer[] = [];
    let current = document;
    let yieldOffset = CHUNK_LENGTH;

    for (const { 0: token, index: offset } of text.matchAll(TOKEN_PATTERN)) {
        if (token === "[" || token === "{") {
            parents.push(current);
            current = { source: "", children: [] };
        }
        current.source += token;
        const parent = token === "]" || token === "}" ? parents.pop() : undefined;
        if (parent !== undefined) {
            parent.source += `[${parent.children.length}]`;
            parent.children.push(parseContainer(current));
            current = parent;
        }
        if (offset >= yieldOffset) {
            await yieldToEventLoop();
            yieldOffset = offset + CHUNK_LENGTH;
        }
    }

    if (current !== document) {
        throw new SyntaxError(`text ends inside ${parents.length} open brackets`);
    }
    // This also refuses anything but whitespace around the outermost container.
    const value: unknown = JSON.parse(document.source);
    return document.children[0] ?? value;
}
