import { yieldToEventLoop } from "@/models/batches";

import { createEncryptedError } from "../import-errors";
import { listFieldLines } from "../passwords/login";
import { visitValues } from "../progress";
import { createPathResolver, type LinkedDirectory } from "../readers/directory-paths";
import { parseEmbeddedJson } from "../readers/json";
import {
    buildRecord,
    formatValue,
    getFirstRecord,
    getFlag,
    getText,
    iterateRecords,
    listRecords,
    type SourceRecord,
} from "../readers/records";
import { buildSourceEntry, joinLines, type SourceEntry } from "../source-file";
import { convertHtmlToText, type PlainText } from "./html-text";
import { convertSuperNote } from "./super-note";

const SETTINGS_KEY = "org.standardnotes.sn";
const UNSET_DATE_PREFIX = "1970-01-01";

/** The editor that keeps the secrets of one-time codes. */
const AUTHENTICATOR_TYPE = "authentication";

function isEncrypted(root: SourceRecord): boolean {
    return root.has("keyparams") || root.has("authparams");
}

/** Returns whether `root` is a Standard Notes backup, encrypted or not. */
export function isStandardNotesBackup(root: SourceRecord): boolean {
    return getFirstRecord(root.get("items")).has("contenttype") || (root.has("items") && isEncrypted(root));
}

/** A tag lists its notes and its parent. A note gets the names of its tags and of their ancestors. */
async function groupTagsByNoteId(tags: readonly SourceRecord[]): Promise<Map<string, string[]>> {
    const directories: (LinkedDirectory & { noteIds: string[] })[] = [];
    await visitValues(tags, (tag) => {
        const content = buildRecord(tag.get("content"));
        const references = listRecords(content.get("references"));
        const parent = references.find((reference) => reference.get("referencetype") === "TagToParentTag");
        directories.push({
            id: getText(tag, "uuid"),
            name: getText(content, "title"),
            parentId: parent === undefined ? "" : getText(parent, "uuid"),
            noteIds: references.map((reference) => getText(reference, "uuid")),
        });
    });
    const getPath = createPathResolver(directories);
    const tagsByNoteId = new Map<string, string[]>();
    await visitValues(directories, ({ name, parentId, noteIds }) => {
        const path = [...getPath(parentId), name];
        for (const noteId of noteIds) {
            const noteTags = tagsByNoteId.get(noteId) ?? [];
            noteTags.push(...path);
            tagsByNoteId.set(noteId, noteTags);
        }
    });
    return tagsByNoteId;
}

async function convertText(text: string, noteType: string): Promise<PlainText> {
    if (noteType === "rich-text") {
        return convertHtmlToText(text);
    }
    const json = noteType === "super" || noteType === AUTHENTICATOR_TYPE ? parseEmbeddedJson(text) : undefined;
    if (json === undefined) {
        return { text, hasOmittedParts: false };
    }
    return noteType === "super"
        ? convertSuperNote(json)
        : { text: joinLines(listFieldLines("Other", json)), hasOmittedParts: false };
}

function removeUnsetDate(date: string): string {
    return date.startsWith(UNSET_DATE_PREFIX) ? "" : date;
}

async function convertNote(note: SourceRecord, tags: readonly string[]): Promise<SourceEntry> {
    const content = buildRecord(note.get("content"));
    const settings = buildRecord(buildRecord(content.get("appdata")).get(SETTINGS_KEY));
    const noteType = getText(content, "notetype");
    const { text, hasOmittedParts } = await convertText(formatValue(content.get("text")), noteType);
    return buildSourceEntry({
        title: getText(content, "title"),
        body: text,
        tags,
        createdDate: removeUnsetDate(getText(note, "createdat")),
        updatedDate: removeUnsetDate(getText(settings, "clientupdatedat") || getText(note, "updatedat")),
        isPinned: getFlag(settings, "pinned"),
        isArchived: getFlag(settings, "archived"),
        isTrashed: getFlag(note, "deleted") || getFlag(content, "trashed"),
        isSecret: noteType === AUTHENTICATOR_TYPE,
        hasOmittedParts,
    });
}

/** Reads the notes of a Standard Notes backup. Its other items, which can hold keys, are left out. */
export async function readStandardNotesEntries(root: SourceRecord): Promise<SourceEntry[]> {
    if (isEncrypted(root)) {
        throw createEncryptedError("Standard Notes", "Download the backup again with “Decrypted” selected.");
    }
    const notes: SourceRecord[] = [];
    const tags: SourceRecord[] = [];
    for (const item of iterateRecords(root.get("items"))) {
        if (item.get("contenttype") === "Note") {
            notes.push(item);
        } else if (item.get("contenttype") === "Tag" && !getFlag(item, "deleted")) {
            tags.push(item);
        }
        await yieldToEventLoop();
    }
    const tagsByNoteId = await groupTagsByNoteId(tags);
    const entries: SourceEntry[] = [];
    for (const note of notes) {
        entries.push(await convertNote(note, tagsByNoteId.get(getText(note, "uuid")) ?? []));
        await yieldToEventLoop();
    }
    return entries;
}
