import { createView, FILE_HEADER_SIZE, type PageFile } from "./page-file";
import { createVarintReader, decodeRecord, type RecordValue } from "./records";

/** Tables with row ids are `table` trees. Indexes and tables WITHOUT ROWID are `index` trees. */
export type TreeKind = "table" | "index";

const PAGE_TYPES: Record<number, { kind: TreeKind; isLeaf: boolean }> = {
    2: { kind: "index", isLeaf: false },
    5: { kind: "table", isLeaf: false },
    10: { kind: "index", isLeaf: true },
    13: { kind: "table", isLeaf: true },
};

const PAGE_NUMBER_SIZE = 4;

/** A parsed page of a b-tree. */
export interface TreePage {
    kind: TreeKind;
    isLeaf: boolean;
    bytes: Uint8Array;
    cellOffsets: number[];
    childPageNumbers: number[];
}

export interface TreeRecord {
    /** Null in an `index` tree. */
    rowId: bigint | null;
    values: RecordValue[];
}

/** Returns null when `read` finds malformed data. Any other error, such as a failed file read, is thrown. */
async function ignoreMalformedData<Result>(read: () => Promise<Result>): Promise<Result | null> {
    try {
        return await read();
    } catch (error) {
        if (error instanceof RangeError) {
            return null;
        }
        throw error;
    }
}

function parseTreePage(bytes: Uint8Array, headerOffset: number): TreePage | null {
    const view = createView(bytes);
    const type = PAGE_TYPES[view.getUint8(headerOffset)];
    if (type === undefined) {
        return null;
    }
    const pointersOffset = headerOffset + (type.isLeaf ? 8 : 12);
    const cellCount = view.getUint16(headerOffset + 3);
    const cellOffsets = Array.from({ length: cellCount }, (_, index) => view.getUint16(pointersOffset + 2 * index));
    const childOffsets = type.isLeaf ? [] : [...cellOffsets, headerOffset + 8];
    return { ...type, bytes, cellOffsets, childPageNumbers: childOffsets.map((offset) => view.getUint32(offset)) };
}

/** Returns null for a page that is damaged, free, or an overflow page. */
export async function readTreePage(file: PageFile, pageNumber: number): Promise<TreePage | null> {
    const bytes = await file.readPage(pageNumber);
    return ignoreMalformedData(async () => parseTreePage(bytes, pageNumber === 1 ? FILE_HEADER_SIZE : 0));
}

/** Returns how many bytes of a payload are in its cell. The rest is on overflow pages. */
function getLocalSize(payloadSize: number, kind: TreeKind, pageSize: number): number {
    const maxSize = kind === "table" ? pageSize - 35 : Math.floor(((pageSize - 12) * 64) / 255) - 23;
    if (payloadSize <= maxSize) {
        return payloadSize;
    }
    const minSize = Math.floor(((pageSize - 12) * 32) / 255) - 23;
    const size = minSize + ((payloadSize - minSize) % (pageSize - PAGE_NUMBER_SIZE));
    return size <= maxSize ? size : minSize;
}

async function readPayload(file: PageFile, page: TreePage, offset: number, payloadSize: number): Promise<Uint8Array> {
    const localSize = getLocalSize(payloadSize, page.kind, file.pageSize);
    if (offset + localSize > page.bytes.length || payloadSize > file.pageCount * file.pageSize) {
        throw new RangeError(`payloadSize ${payloadSize} does not fit the page or the file`);
    }
    const localBytes = page.bytes.subarray(offset, offset + localSize);
    if (localSize === payloadSize) {
        return localBytes;
    }

    const payload = new Uint8Array(payloadSize);
    payload.set(localBytes);
    let pageNumber = createView(page.bytes).getUint32(offset + localSize);
    for (let filledSize = localSize; filledSize < payloadSize; filledSize += file.pageSize - PAGE_NUMBER_SIZE) {
        if (pageNumber < 1 || pageNumber > file.pageCount) {
            throw new RangeError(`overflow pageNumber ${pageNumber} is outside the file`);
        }
        const bytes = await file.readPage(pageNumber);
        payload.set(bytes.subarray(PAGE_NUMBER_SIZE, PAGE_NUMBER_SIZE + payloadSize - filledSize), filledSize);
        pageNumber = createView(bytes).getUint32(0);
    }
    return payload;
}

async function readCell(file: PageFile, page: TreePage, cellOffset: number): Promise<TreeRecord> {
    const cell = createVarintReader(createView(page.bytes), cellOffset + (page.isLeaf ? 0 : PAGE_NUMBER_SIZE));
    const payloadSize = cell.readNumber();
    const rowId = page.kind === "table" ? cell.readRowId() : null;
    return { rowId, values: decodeRecord(await readPayload(file, page, cell.offset, payloadSize)) };
}

/** Reads the records on a page, with null for each unreadable one. An interior page of a `table` tree has none. */
export async function readRecords(file: PageFile, pageNumber: number): Promise<(TreeRecord | null)[]> {
    const page = await readTreePage(file, pageNumber);
    if (page === null || (page.kind === "table" && !page.isLeaf)) {
        return [];
    }
    const records: (TreeRecord | null)[] = [];
    for (const cellOffset of page.cellOffsets) {
        records.push(await ignoreMalformedData(() => readCell(file, page, cellOffset)));
    }
    return records;
}
