import { UNREAD_TAG } from "@/models/item-status";
import {
    MAX_TAG_COUNT,
    MAX_TAG_LENGTH,
    normalizeTagKey,
    PINNED_TAG,
    splitTags,
    TAG_SEPARATOR_PATTERN,
} from "@/models/tags";
import { normalizeText, truncateText } from "@/models/text";

import type { SourceEntry, SourceKind } from "../source-file";

const FALLBACK_TAGS: Record<SourceKind, string> = { bookmarks: "bookmarks", notes: "notes", passwords: "login" };

/** A directory name or a source tag, as one tag. `name` is empty when nothing of it can be a tag. */
interface ConvertedTag {
    name: string;
    key: string;
    isTruncated: boolean;
}

export interface EntryTags {
    tags: string[];
    /** Whether a tag was too long, or there were too many. */
    isTruncated: boolean;
}

function convertTag(sourceName: string): ConvertedTag {
    const words = normalizeText(sourceName).toLowerCase().split(TAG_SEPARATOR_PATTERN);
    const [fullName = ""] = splitTags(words.filter((word) => word !== "").join("-"));
    const isTruncated = truncateText(fullName, MAX_TAG_LENGTH) !== fullName;
    const [name = ""] = isTruncated ? splitTags(truncateText(fullName, MAX_TAG_LENGTH)) : [fullName];
    return { name, key: normalizeTagKey(name), isTruncated };
}

function listStateTags(entry: SourceEntry): string[] {
    const tags: string[] = [];
    if (entry.isUnread) {
        tags.push(UNREAD_TAG);
    }
    if (entry.isPinned) {
        tags.push(PINNED_TAG);
    }
    if (entry.isArchived) {
        tags.push("archived");
    }
    return tags;
}

/** Returns a function that gives the valid tags of an entry. It converts each distinct name of a file once. */
export function createTagConverter(kind: SourceKind): (entry: SourceEntry) => EntryTags {
    const convertedTags = new Map<string, ConvertedTag>();
    return (entry) => {
        const stateTags = listStateTags(entry);
        const sourceNames = kind === "passwords" ? [FALLBACK_TAGS.passwords, ...entry.tags] : entry.tags;
        const keys = new Set(stateTags);
        const tags: string[] = [];
        let isTruncated = false;
        for (const sourceName of sourceNames) {
            const tag = convertedTags.get(sourceName) ?? convertTag(sourceName);
            convertedTags.set(sourceName, tag);
            if (tag.name === "" || keys.has(tag.key)) {
                continue;
            }
            if (keys.size === MAX_TAG_COUNT) {
                isTruncated = true;
                break;
            }
            isTruncated ||= tag.isTruncated;
            keys.add(tag.key);
            tags.push(tag.name);
        }
        return { tags: [...(tags.length === 0 ? [FALLBACK_TAGS[kind]] : tags), ...stateTags], isTruncated };
    };
}
