import type { ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { findLinks } from "@/models/links";
import type { OutputFile } from "@/services/file-system";
import { readBatchItems } from "@/storage/export-queries";
import type { Store } from "@/storage/store";

import { buildFileName } from "./export-file";
import { scanLiveItems } from "./item-scan";

const FILE_START = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
<DL><p>
`;
const FILE_END = "</DL><p>\n";
const WEB_URL_PATTERN = /^https?:/i;

interface Bookmark {
    url: string;
    title: string;
    description: string;
}

function escapeHtml(text: string): string {
    return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;").replaceAll('"', "&quot;");
}

function formatUnixTime(timestamp: string): number {
    return Math.floor(Date.parse(timestamp) / 1000);
}

/**
 * Returns one bookmark for each web link in `text`, titled by the first line. The first one also carries the other
 * lines, so that a note that was imported as a bookmark is written as it came.
 */
function listBookmarks(text: string): Bookmark[] {
    const links = findLinks(text).filter((link) => WEB_URL_PATTERN.test(link.url));
    const [firstLink] = links;
    if (firstLink === undefined) {
        return [];
    }
    const [firstLine = "", ...otherLines] = text.trim().split("\n");
    const title = firstLine.trim() === firstLink.text ? "" : firstLine.trim();
    const description = otherLines.filter((line) => line.trim() !== firstLink.text).join("\n");
    const urls = [...new Set(links.map((link) => link.url))];
    return urls.map((url, index) => ({
        url,
        title: title === "" ? url : title,
        description: index === 0 ? description.trim() : "",
    }));
}

function formatBookmark({ url, title, description }: Bookmark, { createdAt, updatedAt, tags }: Item): string {
    const dates = `ADD_DATE="${formatUnixTime(createdAt)}" LAST_MODIFIED="${formatUnixTime(updatedAt)}"`;
    const link = `<A HREF="${escapeHtml(url)}" ${dates} TAGS="${escapeHtml(tags.join())}">${escapeHtml(title)}</A>`;
    const descriptionLine = description === "" ? "" : `    <DD>${escapeHtml(description)}\n`;
    return `    <DT>${link}\n${descriptionLine}`;
}

/** A locked item has no text, so it gives nothing. */
function formatItemBookmarks(item: Item): string {
    return listBookmarks(item.text)
        .map((bookmark) => formatBookmark(bookmark, item))
        .join("");
}

/** Describes a Netscape bookmarks file with the web links of all unlocked items. `onProgress` counts items. */
export function buildBookmarksFile(store: Store, onProgress?: ProgressListener): OutputFile {
    return {
        name: buildFileName(store, "links", "html"),
        mimeType: "text/html",
        async writeContent(appendText) {
            const appendItems = (items: Item[]): void => appendText(items.map(formatItemBookmarks).join(""));
            appendText(FILE_START);
            await scanLiveItems(store, readBatchItems, appendItems, { onProgress });
            appendText(FILE_END);
        },
    };
}
