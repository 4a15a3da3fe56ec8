import type { DatabaseFile, DatabaseFiles } from "@/services/database-files";

/** The offsets and sizes in this directory are those of the SQLite 3 file format. */
const FILE_SIGNATURE = "SQLite format 3\0";
export const FILE_HEADER_SIZE = 100;
const DEFAULT_PAGE_SIZE = 4096;
const LOG_HEADER_SIZE = 32;
const FRAME_HEADER_SIZE = 24;

const CHUNK_SIZE = 256 * 1024;
const MAX_CACHED_CHUNK_COUNT = 128;

/** The pages of a database that SQLite cannot be trusted to read, with its write-ahead log applied. */
export interface PageFile {
    pageSize: number;
    pageCount: number;
    /** Null when the header is damaged. */
    schemaVersion: number | null;
    /** Pages are numbered from 1. A page past the end of the file is shorter than `pageSize`, or empty. */
    readPage(pageNumber: number): Promise<Uint8Array>;
}

type RangeReader = (offset: number, byteCount: number) => Promise<Uint8Array>;

/** Returns a view for reading big-endian integers. Reading past its end throws `RangeError`. */
export function createView(bytes: Uint8Array): DataView {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads ranges that do not cross a chunk boundary, with one call to `readRange` per chunk. */
function cacheChunks(readRange: RangeReader, fileSize: number): RangeReader {
    const chunks = new Map<number, Uint8Array>();
    return async (offset, byteCount) => {
        if (offset >= fileSize) {
            return new Uint8Array();
        }
        const offsetInChunk = offset % CHUNK_SIZE;
        const chunkOffset = offset - offsetInChunk;
        const chunk = chunks.get(chunkOffset) ?? (await readRange(chunkOffset, CHUNK_SIZE));
        if (chunks.size >= MAX_CACHED_CHUNK_COUNT) {
            chunks.clear();
        }
        chunks.set(chunkOffset, chunk);
        return chunk.subarray(offsetInChunk, offsetInChunk + byteCount);
    };
}

function hasSignature(header: Uint8Array): boolean {
    const signature = String.fromCharCode(...header.subarray(0, FILE_SIGNATURE.length));
    return header.length >= FILE_HEADER_SIZE && signature === FILE_SIGNATURE;
}

/** Returns the offset of the latest committed copy of each page in the log, and the page count at its last commit. */
async function indexLog(
    readLog: RangeReader,
    byteCount: number,
    pageSize: number,
): Promise<{ offsets: Map<number, number>; pageCount: number | null }> {
    const frameSize = FRAME_HEADER_SIZE + pageSize;
    const offsets = new Map<number, number>();
    let uncommittedOffsets: [pageNumber: number, offset: number][] = [];
    let pageCount: number | null = null;
    if (byteCount < LOG_HEADER_SIZE) {
        return { offsets, pageCount };
    }
    const salt = createView(await readLog(0, LOG_HEADER_SIZE)).getBigUint64(16);
    for (let offset = LOG_HEADER_SIZE; offset + frameSize <= byteCount; offset += frameSize) {
        const frameHeader = createView(await readLog(offset, FRAME_HEADER_SIZE));
        if (frameHeader.getBigUint64(8) !== salt) {
            break;
        }
        uncommittedOffsets.push([frameHeader.getUint32(0), offset + FRAME_HEADER_SIZE]);
        const committedPageCount = frameHeader.getUint32(4);
        if (committedPageCount > 0) {
            uncommittedOffsets.forEach(([pageNumber, pageOffset]) => offsets.set(pageNumber, pageOffset));
            uncommittedOffsets = [];
            pageCount = committedPageCount;
        }
    }
    return { offsets, pageCount };
}

/** Opens `file` and its `logFile`, if it has one, for reading. */
export async function openPageFile(
    files: DatabaseFiles,
    file: DatabaseFile,
    logFile: DatabaseFile | undefined,
): Promise<PageFile> {
    const readFile = cacheChunks(
        (offset, byteCount) => files.readRange(file.suffix, offset, byteCount),
        file.byteCount,
    );
    const readLog: RangeReader = (offset, byteCount) => files.readRange(logFile?.suffix ?? "", offset, byteCount);

    const storedHeader = await readFile(0, FILE_HEADER_SIZE);
    const storedPageSize = hasSignature(storedHeader) ? createView(storedHeader).getUint16(16) : 0;
    const pageSize = storedPageSize >= 512 && CHUNK_SIZE % storedPageSize === 0 ? storedPageSize : DEFAULT_PAGE_SIZE;
    const log = await indexLog(readLog, logFile?.byteCount ?? 0, pageSize);

    function readPage(pageNumber: number): Promise<Uint8Array> {
        const logOffset = log.offsets.get(pageNumber);
        return logOffset === undefined ? readFile((pageNumber - 1) * pageSize, pageSize) : readLog(logOffset, pageSize);
    }

    const header = await readPage(1);
    return {
        pageSize,
        pageCount: log.pageCount ?? Math.ceil(file.byteCount / pageSize),
        schemaVersion: hasSignature(header) ? createView(header).getUint32(60) : null,
        readPage,
    };
}
