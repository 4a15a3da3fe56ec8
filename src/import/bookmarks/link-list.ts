import { collectEntries } from "../readers/entries";
import { iterateLines } from "../readers/text";
import { buildSourceEntry, type SourceEntry, type SourceFile } from "../source-file";

const LINK_START = String.raw`(?:[a-z][a-z\d+.-]{0,30}://|www\.|(?:about|javascript|mailto|magnet|view-source):)\S`;
const FIRST_LINK_PATTERN = new RegExp(String.raw`^\s*${LINK_START}`, "i");
const OTHER_LINE_PATTERN = new RegExp(String.raw`^[ \t]*(?!${LINK_START})\S`, "im");
const TITLE_SEPARATOR_PATTERN = /^\s*[|–—,;-](?:\s|$)/;
const ONETAB_LINE_PATTERN = /^\s*\S+ \|/;

/** Returns whether every line of `text` that is not blank starts with a link. */
export function isLinkList(text: string): boolean {
    return FIRST_LINK_PATTERN.test(text) && !OTHER_LINE_PATTERN.test(text);
}

function* iterateEntries(text: string): Generator<SourceEntry> {
    for (const line of iterateLines(text)) {
        const [url = ""] = line.split(/\s/, 1);
        yield buildSourceEntry({ url, title: line.slice(url.length).replace(TITLE_SEPARATOR_PATTERN, "") });
    }
}

/** Reads one link per line. What follows a link is its title, as in OneTab's `url | title`. */
export async function readLinkList(text: string): Promise<SourceFile> {
    const sourceName = ONETAB_LINE_PATTERN.test(text) ? "OneTab" : "List of links";
    return { kind: "bookmarks", sourceName, entries: await collectEntries(iterateEntries(text)) };
}
