import { TRUNCATED_FILE_MESSAGE, UnreadableFileError } from "@/export/unreadable-file-error";

import { MAX_LIST_LENGTH, validateEntryCount } from "../limits";
import { collectEntries } from "../readers/entries";
import { iterateLines } from "../readers/text";
import { buildSourceEntry, joinLines, type SourceEntry, type SourceFile } from "../source-file";

/** The app's `.aisb` file has the byte 0x01 before the first line. */
const FIRST_LINE_PATTERN = /^\u0001?\s*(?:[ACDEKMTY]\|\d{4}-\d\d-\d\d[^|\n]*\||B\|blobs\/)/;
/** A blank line has an empty kind. */
const KNOWN_KIND_PATTERN = /^[A-Z]?\s*$/;
const ENCRYPTED_PREFIX = "aisc:";
const LINE_FEED = 0x0a;

/** A file from a sync directory has this header before the content of an `.aisb` file. */
const SYNC_HEADER = { signature: "AISB", byteCount: 41 };

/** Stands between the tags and the value in each line of `ais --dump`. */
const DUMP_SEPARATOR = " -v ";
const MIN_DUMP_LINE_COUNT = 3;

/** AIS uses 64-bit FNV-1a with an offset basis of its own. */
const HASH_OFFSET_BASIS = BigInt("1469598103934665603");
const HASH_PRIME = BigInt("1099511628211");

/** One line of the export: `kind|date|key|value`. The key holds the tags of an `A` line and the hash of an `M` line. */
interface AisLine {
    kind: string;
    date: string;
    key: string;
    /** For a `B` line, `date` is the path of a document, and this is its text. */
    value: string;
}

/** Returns whether `text` starts like the output of `ais --export`. */
export function isAisExport(text: string): boolean {
    return FIRST_LINE_PATTERN.test(text);
}

/** Returns `bytes` without the binary header of a file from an AIS sync directory. */
export function removeAisSyncHeader(bytes: Uint8Array): Uint8Array {
    const { signature, byteCount } = SYNC_HEADER;
    const hasHeader =
        String.fromCharCode(...bytes.subarray(0, signature.length)) === signature && bytes[byteCount] === 1;
    return hasHeader ? bytes.subarray(byteCount) : bytes;
}

function computeHash(value: string): string {
    let hash = HASH_OFFSET_BASIS;
    for (const byte of new TextEncoder().encode(value)) {
        hash = BigInt.asUintN(64, (hash ^ BigInt(byte)) * HASH_PRIME);
    }
    return hash.toString(16).padStart(16, "0");
}

/** Works on bytes, because a `B` line gives the size in bytes of the document that follows it. */
function* iterateAisLines(text: string): Generator<AisLine> {
    // AIS writes LF. If the first line ends otherwise, the whole file was converted, and the sizes count LF.
    const isConverted = /^[^\n]*\r\n/.test(text);
    const bytes = new TextEncoder().encode(isConverted ? text.replaceAll("\r\n", "\n") : text);
    const decoder = new TextDecoder();
    let offset = text.startsWith("\u0001") ? 1 : 0;
    while (offset < bytes.length) {
        const lineFeedOffset = bytes.indexOf(LINE_FEED, offset);
        const endOffset = lineFeedOffset === -1 ? bytes.length : lineFeedOffset;
        const [kind = "", date = "", key = "", ...valueParts] = decoder
            .decode(bytes.subarray(offset, endOffset))
            .split("|");
        offset = endOffset + 1;
        if (kind !== "B") {
            yield { kind, date, key, value: valueParts.join("|") };
            continue;
        }
        const documentEndOffset = offset + Number(key);
        if (!/^\d+$/.test(key)) {
            throw new UnreadableFileError("The size of one of its documents is damaged. Export it from AIS again.");
        }
        if (documentEndOffset > bytes.length) {
            throw new UnreadableFileError(TRUNCATED_FILE_MESSAGE);
        }
        yield { kind, date, key, value: decoder.decode(bytes.subarray(offset, documentEndOffset)) };
        offset = documentEndOffset;
    }
}

/** Finds a record by the hash of its first value. Hashing is slow, so it starts at the newest record and stops early. */
class RecordIndex {
    private readonly unhashedRecords: { value: string; entry: SourceEntry }[] = [];
    private readonly entriesByHash = new Map<string, SourceEntry>();

    add(value: string, entry: SourceEntry): void {
        this.unhashedRecords.push({ value, entry });
    }

    find(hash: string): SourceEntry | undefined {
        while (!this.entriesByHash.has(hash)) {
            const record = this.unhashedRecords.pop();
            if (record === undefined) {
                return undefined;
            }
            this.entriesByHash.set(computeHash(record.value), record.entry);
        }
        return this.entriesByHash.get(hash);
    }
}

/** An `M` line adds a value to an entry that was already yielded. Lines of other kinds are history. */
function* iterateEntries(text: string): Generator<SourceEntry> {
    const documentsByPath = new Map<string, string>();
    const records = new RecordIndex();
    let originalDate = "";

    function addValue(entry: SourceEntry, value: string): SourceEntry {
        const content = documentsByPath.get(value) ?? value;
        if (content.startsWith(ENCRYPTED_PREFIX)) {
            entry.hasOmittedParts = true;
        } else {
            entry.body = joinLines([entry.body.trimEnd(), content]);
        }
        return entry;
    }

    for (const { kind, date, key, value } of iterateAisLines(text)) {
        if (kind === "B") {
            documentsByPath.set(date, value);
        } else if (kind === "C") {
            originalDate = date;
        } else if (kind === "A") {
            const entry = buildSourceEntry({
                tags: key.split(" ", MAX_LIST_LENGTH),
                createdDate: originalDate || date,
                updatedDate: date,
            });
            originalDate = "";
            records.add(value, entry);
            yield addValue(entry, value);
        } else if (!KNOWN_KIND_PATTERN.test(kind)) {
            // The preview counts it.
            yield buildSourceEntry({});
        } else if (kind === "M") {
            const entry = records.find(key);
            if (entry === undefined) {
                yield addValue(buildSourceEntry({ createdDate: date }), value);
            } else {
                addValue(entry, value);
            }
        }
    }
}

/** Reads the output of `ais --export`, or the AIS app's `.aisb` file. */
export async function readAisExport(text: string): Promise<SourceFile> {
    return { kind: "notes", sourceName: "AIS", entries: await collectEntries(iterateEntries(text)) };
}

/** Returns whether every line of `text` has the form of `ais --dump`. A list of commands can have it too. */
export function isAisDump(text: string): boolean {
    let lineCount = 0;
    for (const line of iterateLines(text)) {
        if (!line.includes(DUMP_SEPARATOR)) {
            return false;
        }
        lineCount++;
        validateEntryCount(lineCount);
    }
    return lineCount >= MIN_DUMP_LINE_COUNT;
}

function* iterateDumpEntries(text: string): Generator<SourceEntry> {
    for (const line of iterateLines(text)) {
        const separatorIndex = line.indexOf(DUMP_SEPARATOR);
        const tags = line.slice(0, separatorIndex).split(" ", MAX_LIST_LENGTH);
        const value = line.slice(separatorIndex + DUMP_SEPARATOR.length);
        const isEncrypted = value.startsWith(ENCRYPTED_PREFIX);
        yield buildSourceEntry({ tags, body: isEncrypted ? "" : value, hasOmittedParts: isEncrypted });
    }
}

/** Reads the output of `ais --dump`, which has no dates. */
export async function readAisDump(text: string): Promise<SourceFile> {
    return { kind: "notes", sourceName: "AIS", entries: await collectEntries(iterateDumpEntries(text)) };
}
