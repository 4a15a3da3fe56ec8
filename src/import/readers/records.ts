import { validateEntryCount, validateFieldCount, validateNestingDepth } from "../limits";

/** A CSV row or a JSON object. Its keys have passed through `normalizeFieldName`, and its values are unchanged. */
export type SourceRecord = ReadonlyMap<string, unknown>;

/** The fields that hold the text of an object in a list of tags or annotations. */
const TEXT_FIELDS = ["name", "label", "quote", "text"];

export const TRUE_VALUES = ["true", "1", "yes"];

/** Returns the form in which `time_added`, `Time Added` and `timeAdded` are equal. */
export function normalizeFieldName(name: string): string {
    return name.toLowerCase().replace(/[\s_-]+/g, "");
}

/** Returns whether `value` is a JSON object. */
export function isObject(value: unknown): value is Record<string, unknown> {
    return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Converts a JSON object to a record. Any other value gives an empty record. */
export function buildRecord(value: unknown): SourceRecord {
    const record = new Map<string, unknown>();
    if (isObject(value)) {
        const names = Object.keys(value);
        validateFieldCount(names.length);
        for (const name of names) {
            record.set(normalizeFieldName(name), value[name]);
        }
    }
    return record;
}

/** Yields the objects in `value` as records, or none when it is not an array. */
export function* iterateRecords(value: unknown): Generator<SourceRecord> {
    if (!Array.isArray(value)) {
        return;
    }
    validateEntryCount(value.length);
    for (const element of value) {
        if (isObject(element)) {
            yield buildRecord(element);
        }
    }
}

/** Returns the objects in `value` as records. For short lists: it does not yield to the event loop. */
export function listRecords(value: unknown): SourceRecord[] {
    return Array.from(iterateRecords(value));
}

/** Returns the first object in the array `value` as a record, or an empty record. */
export function getFirstRecord(value: unknown): SourceRecord {
    return buildRecord(Array.isArray(value) ? value.find(isObject) : undefined);
}

/** Returns a string or a number as text, untrimmed. Any other value gives an empty string. */
export function formatValue(value: unknown): string {
    return typeof value === "string" || typeof value === "number" ? String(value) : "";
}

/** Returns the first of the fields `names` that holds text, trimmed, or an empty string. */
export function getText(record: SourceRecord, ...names: readonly string[]): string {
    for (const name of names) {
        const text = formatValue(record.get(name)).trim();
        if (text !== "") {
            return text;
        }
    }
    return "";
}

/** Returns whether the field `name` holds true, 1 or "yes". */
export function getFlag(record: SourceRecord, name: string): boolean {
    return record.get(name) === true || TRUE_VALUES.includes(getText(record, name).toLowerCase());
}

/** Returns whether the field `name` holds an array with an element. */
export function hasElements(record: SourceRecord, name: string): boolean {
    const value = record.get(name);
    return Array.isArray(value) && value.length > 0;
}

/** Returns every text in `value`: itself, its elements, or the text fields of its objects. */
export function collectTexts(value: unknown, depth = 0): string[] {
    validateNestingDepth(depth);
    if (Array.isArray(value)) {
        return value.flatMap((element) => collectTexts(element, depth + 1));
    }
    if (isObject(value)) {
        const record = buildRecord(value);
        return TEXT_FIELDS.flatMap((name) => collectTexts(record.get(name), depth + 1));
    }
    const text = formatValue(value).trim();
    return text === "" ? [] : [text];
}

/** Returns the first of `sources` whose signature is among the normalized `fieldNames`. */
export function findSource<Source extends { signature: readonly string[] }>(
    sources: readonly Source[],
    fieldNames: readonly string[],
): Source | undefined {
    return sources.find((source) => source.signature.every((name) => fieldNames.includes(name)));
}
