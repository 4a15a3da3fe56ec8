import { createView } from "./page-file";

/** An integer outside the safe range is a `bigint`. */
export type RecordValue = string | number | bigint | Uint8Array | null;

/** The byte count of each serial type below 12, the first that has a variable length. */
const FIXED_TYPE_SIZES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];
const FLOAT_TYPE = 7;
const ZERO_TYPE = 8;
const ONE_TYPE = 9;
const FIRST_VARIABLE_TYPE = 12;
const MAX_VARINT_SIZE = 9;

const textDecoder = new TextDecoder("utf-8", { ignoreBOM: true });

/** Reads consecutive variable-length integers. Reading past the end of `view` throws `RangeError`. */
export interface VarintReader {
    offset: number;
    /** For lengths and serial types, which are below 2^53. */
    readNumber(): number;
    readRowId(): bigint;
}

/** Creates a reader that starts at `offset`. */
export function createVarintReader(view: DataView, offset: number): VarintReader {
    const reader = {
        offset,
        readNumber(): number {
            let value = 0;
            let byte;
            do {
                byte = view.getUint8(reader.offset++);
                value = value * 128 + (byte & 0x7f);
            } while (byte >= 0x80);
            return value;
        },
        readRowId(): bigint {
            let value = 0n;
            for (let size = 1; size < MAX_VARINT_SIZE; size += 1) {
                const byte = view.getUint8(reader.offset++);
                value = (value << 7n) | BigInt(byte & 0x7f);
                if (byte < 0x80) {
                    return value;
                }
            }
            return BigInt.asIntN(64, (value << 8n) | BigInt(view.getUint8(reader.offset++)));
        },
    };
    return reader;
}

function getValueSize(serialType: number): number {
    if (serialType >= FIRST_VARIABLE_TYPE) {
        return Math.floor((serialType - FIRST_VARIABLE_TYPE) / 2);
    }
    const size = FIXED_TYPE_SIZES[serialType];
    if (size === undefined) {
        throw new RangeError(`serialType ${serialType} is reserved`);
    }
    return size;
}

function decodeInteger(bytes: Uint8Array): number | bigint {
    const unsignedValue = bytes.reduce((value, byte) => (value << 8n) | BigInt(byte), 0n);
    const value = BigInt.asIntN(bytes.length * 8, unsignedValue);
    return Number.isSafeInteger(Number(value)) ? Number(value) : value;
}

function decodeText(bytes: Uint8Array): string {
    // The app stores no NUL, so one is the trace of a zeroed page.
    if (bytes.includes(0)) {
        throw new RangeError("text contains a NUL byte");
    }
    return textDecoder.decode(bytes);
}

function decodeValue(serialType: number, bytes: Uint8Array): RecordValue {
    if (serialType >= FIRST_VARIABLE_TYPE) {
        return serialType % 2 === 0 ? bytes : decodeText(bytes);
    }
    switch (serialType) {
        case 0:
            return null;
        case FLOAT_TYPE:
            return createView(bytes).getFloat64(0);
        case ZERO_TYPE:
            return 0;
        case ONE_TYPE:
            return 1;
        default:
            return decodeInteger(bytes);
    }
}

/** Decodes the column values of one row or index entry. Throws `RangeError` when `payload` is malformed. */
export function decodeRecord(payload: Uint8Array): RecordValue[] {
    const header = createVarintReader(createView(payload), 0);
    const headerSize = header.readNumber();
    const values: RecordValue[] = [];
    let offset = headerSize;
    while (header.offset < headerSize) {
        const serialType = header.readNumber();
        const endOffset = offset + getValueSize(serialType);
        values.push(decodeValue(serialType, payload.subarray(offset, endOffset)));
        offset = endOffset;
    }
    if (offset !== payload.length) {
        throw new RangeError(`record has ${offset} bytes in a payload of ${payload.length}`);
    }
    return values;
}
