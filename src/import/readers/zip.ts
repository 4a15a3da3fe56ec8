import { Inflate, inflateSync } from "fflate";

import { UnreadableFileError } from "@/export/unreadable-file-error";
import { yieldToEventLoop } from "@/models/batches";
import type { ReadableFile } from "@/services/file-system";

import { validateByteCount, validateEntryCount } from "../limits";

// The offsets of fields are from PKWARE's APPNOTE.TXT, sections 4.3 and 4.5. fflate's own reader needs the whole file.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;

/** A Keep note is a JSON member, an HTML member and often a photo. */
const MEMBERS_PER_ENTRY = 3;
const MEMBERS_PER_BATCH = 250;

/** Compressed bytes per step. Deflate can expand them a thousandfold. */
const INFLATE_CHUNK_LENGTH = 4 * 1024;

export interface ZipMember {
    path: string;
    byteCount: number;
    compressedByteCount: number;
    headerOffset: number;
    isCompressed: boolean;
    isEncrypted: boolean;
}

function createDamagedError(): UnreadableFileError {
    return new UnreadableFileError("This ZIP file is cut short or damaged. Export or download it again.");
}

/** Reads exactly `byteCount` bytes from `offset`. */
async function readView(file: ReadableFile, offset: number, byteCount: number): Promise<DataView> {
    validateByteCount(byteCount);
    if (offset + byteCount > file.byteCount) {
        throw createDamagedError();
    }
    const bytes = await file.readRange(offset, byteCount);
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getBytes(view: DataView, offset: number, byteCount: number): Uint8Array {
    return new Uint8Array(view.buffer, view.byteOffset + offset, byteCount);
}

function getUint64(view: DataView, offset: number): number {
    return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function hasRecord(view: DataView, offset: number, record: { signature: number; length: number }): boolean {
    const isInside = offset >= 0 && offset + record.length <= view.byteLength;
    return isInside && view.getUint32(offset, true) === record.signature;
}

/** Reads the central directory, which the record at the end of the file locates. */
async function readDirectory(file: ReadableFile): Promise<DataView> {
    const tailLength = Math.min(file.byteCount, ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH);
    const tail = await readView(file, file.byteCount - tailLength, tailLength);
    let endOffset = tailLength - END_RECORD.length;
    while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) {
        endOffset--;
    }
    if (endOffset < 0) {
        throw createDamagedError();
    }
    const locatorOffset = endOffset - ZIP64_LOCATOR.length;
    if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
        return readView(file, tail.getUint32(endOffset + 16, true), tail.getUint32(endOffset + 12, true));
    }
    const zip64End = await readView(file, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD.length);
    if (!hasRecord(zip64End, 0, ZIP64_END_RECORD)) {
        throw createDamagedError();
    }
    return readView(file, getUint64(zip64End, 48), getUint64(zip64End, 40));
}

/** Replaces each placeholder in `member` with its value from the extra fields between the two offsets. */
function applyZip64Values(member: ZipMember, directory: DataView, startOffset: number, endOffset: number): void {
    let offset = startOffset;
    while (offset + 4 <= endOffset && directory.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
        offset += 4 + directory.getUint16(offset + 2, true);
    }
    offset += 4;
    for (const field of ["byteCount", "compressedByteCount", "headerOffset"] as const) {
        if (member[field] === ZIP64_PLACEHOLDER && offset + 8 <= endOffset) {
            member[field] = getUint64(directory, offset);
            offset += 8;
        }
    }
}

/** Lists the members of the ZIP `file`, without reading any of them. */
export async function listZipMembers(file: ReadableFile): Promise<ZipMember[]> {
    const directory = await readDirectory(file);
    const decoder = new TextDecoder();
    const members: ZipMember[] = [];
    let offset = 0;
    while (offset < directory.byteLength) {
        if (!hasRecord(directory, offset, DIRECTORY_HEADER)) {
            throw createDamagedError();
        }
        const pathOffset = offset + DIRECTORY_HEADER.length;
        const extraOffset = pathOffset + directory.getUint16(offset + 28, true);
        const commentOffset = extraOffset + directory.getUint16(offset + 30, true);
        if (commentOffset > directory.byteLength) {
            throw createDamagedError();
        }
        const member = {
            // Windows PowerShell writes backslashes.
            path: decoder.decode(getBytes(directory, pathOffset, extraOffset - pathOffset)).replaceAll("\\", "/"),
            isEncrypted: (directory.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
            isCompressed: directory.getUint16(offset + 10, true) !== STORED_METHOD,
            compressedByteCount: directory.getUint32(offset + 20, true),
            byteCount: directory.getUint32(offset + 24, true),
            headerOffset: directory.getUint32(offset + 42, true),
        };
        applyZip64Values(member, directory, extraOffset, commentOffset);
        members.push(member);
        validateEntryCount(members.length, MEMBERS_PER_ENTRY);
        offset = commentOffset + directory.getUint16(offset + 32, true);
        if (members.length % MEMBERS_PER_BATCH === 0) {
            await yieldToEventLoop();
        }
    }
    return members;
}

/** Stops past the declared `byteCount`, so that the size limit holds for a false declaration too. */
async function inflateInChunks(compressedBytes: Uint8Array, byteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(byteCount);
    let inflatedCount = 0;
    const inflater = new Inflate((chunk) => {
        bytes.set(chunk, inflatedCount);
        inflatedCount += chunk.length;
    });
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_LENGTH) {
        const endOffset = offset + INFLATE_CHUNK_LENGTH;
        inflater.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
        await yieldToEventLoop();
    }
    return bytes.subarray(0, inflatedCount);
}

async function inflateBytes(compressedBytes: Uint8Array, byteCount: number): Promise<Uint8Array> {
    try {
        // A stream allocates 160 KB, too much for each small note. The spare byte reveals a false `byteCount`.
        return compressedBytes.length <= INFLATE_CHUNK_LENGTH
            ? inflateSync(compressedBytes, { out: new Uint8Array(byteCount + 1) })
            : await inflateInChunks(compressedBytes, byteCount);
    } catch {
        throw createDamagedError();
    }
}

/** Reads and unpacks one `member` of the ZIP `file`. */
export async function unpackZipMember(file: ReadableFile, member: ZipMember): Promise<Uint8Array> {
    if (member.isEncrypted) {
        throw new UnreadableFileError("This ZIP file is protected by a password. Unzip it first.");
    }
    validateByteCount(member.byteCount);
    await yieldToEventLoop();
    const header = await readView(file, member.headerOffset, LOCAL_HEADER.length);
    if (!hasRecord(header, 0, LOCAL_HEADER)) {
        throw createDamagedError();
    }
    const headerLength = LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
    const content = await readView(file, member.headerOffset + headerLength, member.compressedByteCount);
    const storedBytes = getBytes(content, 0, content.byteLength);
    const bytes = member.isCompressed ? await inflateBytes(storedBytes, member.byteCount) : storedBytes;
    if (bytes.length !== member.byteCount) {
        throw createDamagedError();
    }
    return bytes;
}
