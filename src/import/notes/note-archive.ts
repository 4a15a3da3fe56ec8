import { parseEmbeddedJson } from "../readers/json";
import { buildRecord, getFlag, getText } from "../readers/records";
import type { ZipMember } from "../readers/zip";
import type { SourceEntry, SourceFile } from "../source-file";
import { convertMarkdown, convertTextMember, getBaseName, MARKDOWN_NAME_PATTERN } from "./markdown";

const BUNDLE_TEXT_PATTERN = /\.textbundle\/text\.\w+$/i;
const BEAR_SETTINGS_KEY = "net.shinyfrog.bear";
const OBSIDIAN_SETTINGS_PATTERN = /(?:^|\/)\.obsidian\//;
const OBSIDIAN_TRASH_DIRECTORY = ".trash";

/** A ZIP file, as far as a reader of notes needs it. */
export interface Archive {
    name: string;
    members: readonly ZipMember[];
    readText(member: ZipMember): Promise<string>;
    /** Reports that `completedCount` of `totalCount` members have been read. */
    onProgress(completedCount: number, totalCount: number): void;
}

/** Returns the directory that only wraps the notes: an Obsidian vault, or the one that the archive is named after. */
function findRootPath(archive: Archive, notes: readonly ZipMember[]): string {
    const settings = archive.members.find((member) => OBSIDIAN_SETTINGS_PATTERN.test(member.path));
    const rootPath = settings?.path.slice(0, settings.path.indexOf(".obsidian/")) ?? `${getBaseName(archive.name)}/`;
    return notes.every((note) => note.path.startsWith(rootPath)) ? rootPath : "";
}

/** A TextBundle is a directory of one note's text, its attachments and, from Bear, its dates and flags. */
async function readBundle(archive: Archive, text: string, bundlePath: string, info?: ZipMember): Promise<SourceEntry> {
    const entry = convertMarkdown(text, bundlePath, "heading");
    const infoRecord = buildRecord(info === undefined ? undefined : parseEmbeddedJson(await archive.readText(info)));
    const settings = buildRecord(infoRecord.get(BEAR_SETTINGS_KEY));
    return {
        ...entry,
        createdDate: getText(settings, "creationdate") || entry.createdDate,
        updatedDate: getText(settings, "modificationdate") || entry.updatedDate,
        isPinned: getFlag(settings, "pinned"),
        isArchived: getFlag(settings, "archived"),
        isTrashed: getFlag(settings, "trashed"),
        hasOmittedParts: entry.hasOmittedParts || getFlag(settings, "encrypted"),
    };
}

function findSourceName(archive: Archive, notes: readonly ZipMember[]): string {
    if (archive.members.some((member) => OBSIDIAN_SETTINGS_PATTERN.test(member.path))) {
        return "Obsidian";
    }
    if (notes.some((note) => BUNDLE_TEXT_PATTERN.test(note.path))) {
        return "Bear";
    }
    return notes.some((note) => MARKDOWN_NAME_PATTERN.test(note.path)) ? "Markdown" : "Text files";
}

/** Reads each of the Markdown and text members `notes` as one note. Its directories become tags. */
export async function readNoteArchive(archive: Archive, notes: readonly ZipMember[]): Promise<SourceFile> {
    const membersByPath = new Map(archive.members.map((member) => [member.path, member]));
    const rootPath = findRootPath(archive, notes);
    const entries: SourceEntry[] = [];
    for (const note of notes) {
        const { path } = note;
        const text = await archive.readText(note);
        if (BUNDLE_TEXT_PATTERN.test(path)) {
            const bundlePath = path.slice(0, path.lastIndexOf("/"));
            entries.push(await readBundle(archive, text, bundlePath, membersByPath.get(`${bundlePath}/info.json`)));
        } else {
            const entry = MARKDOWN_NAME_PATTERN.test(path)
                ? convertMarkdown(text, path, "fileName")
                : convertTextMember(text, path);
            const directoryPath = path.slice(rootPath.length).split("/").slice(0, -1);
            const isTrashed = directoryPath.includes(OBSIDIAN_TRASH_DIRECTORY);
            entries.push({ ...entry, tags: [...directoryPath, ...entry.tags], isTrashed });
        }
        archive.onProgress(entries.length, notes.length);
    }
    return { kind: "notes", sourceName: findSourceName(archive, notes), entries };
}
