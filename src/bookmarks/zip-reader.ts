import type { BookmarkFile } from "./bookmark";
import { scaleCheckpoint, type Checkpoint } from "./checkpoint";
import { decodeText } from "./decode-text";
import { readTextBookmarks } from "./text-reader";
import { NotBookmarksError } from "./unreadable-file-error";
import { listZipMembers, unpackZipMembers } from "./zip-members";

/**
 * The names of bookmark members, most specific first. Only the first group that holds bookmarks is read, so
 * Safari's passwords and history, and the articles of Omnivore and Matter, are never unpacked.
 */
const MEMBER_PATTERNS = [
    /(?:^|\/)metadata_\d+_to_\d+\.json$/i,
    /(?:^|\/)_matter_history\.csv$/i,
    /\.html?$/i,
    /\.csv$/i,
    /\.json$/i,
];

/** macOS adds a resource fork member for each file that it compresses. */
const RESOURCE_FORK_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._)/;

/** Returns the refusal, without throwing it, when the member holds something other than bookmarks. */
async function readMember(content: Uint8Array, checkpoint: Checkpoint): Promise<BookmarkFile | NotBookmarksError> {
    const text = await decodeText(content, scaleCheckpoint(checkpoint, 0, 0.2));
    try {
        return await readTextBookmarks(text, scaleCheckpoint(checkpoint, 0.2, 1));
    } catch (error) {
        if (error instanceof NotBookmarksError) {
            return error;
        }
        throw error;
    }
}

/** Reads the bookmark members of the ZIP file `bytes` as one file. */
export async function readZipBookmarks(bytes: Uint8Array, checkpoint: Checkpoint): Promise<BookmarkFile> {
    const members = listZipMembers(bytes).filter((member) => !RESOURCE_FORK_PATTERN.test(member.name));
    let firstRefusal: NotBookmarksError | undefined;
    for (const pattern of MEMBER_PATTERNS) {
        const group = members.filter((member) => pattern.test(member.name));
        if (group.length === 0) {
            continue;
        }
        const contents = await unpackZipMembers(bytes, group, scaleCheckpoint(checkpoint, 0, 0.2));
        const readCheckpoint = scaleCheckpoint(checkpoint, 0.2, 1);
        const files: BookmarkFile[] = [];
        for (const [index, content] of contents.entries()) {
            const [start, end] = [index / contents.length, (index + 1) / contents.length];
            const result = await readMember(content, scaleCheckpoint(readCheckpoint, start, end));
            if (result instanceof NotBookmarksError) {
                firstRefusal ??= result;
            } else {
                files.push(result);
            }
        }
        if (files[0] !== undefined) {
            return { ...files[0], bookmarks: files.flatMap((file) => file.bookmarks) };
        }
    }
    throw (
        firstRefusal ??
        new NotBookmarksError(
            "It is a ZIP file or a spreadsheet with no bookmarks in HTML, CSV or JSON. Unzip it, or save it as CSV.",
        )
    );
}
