/** A CSV row or a JSON object. Its keys have passed through `normalizeFieldName`. */
export type SourceRecord = Map<string, FieldValue>;

/** JSON numbers stay text, as they are in CSV. JSON booleans carry nothing that an import uses, and are null. */
export type FieldValue = string | null | FieldValue[] | SourceRecord;

/** The fields that hold the text of an object in a list of tags or annotations. */
const TEXT_FIELDS = ["name", "label", "quote", "text"];

/** Returns the form in which `time_added`, `Time Added` and `timeAdded` are equal. */
export function normalizeFieldName(name: string): string {
    return name.toLowerCase().replace(/[\s_-]+/g, "");
}

/** Returns whether `value` is a record. */
export function isRecord(value: FieldValue | undefined): value is SourceRecord {
    return value instanceof Map;
}

/** Returns the records in `value`, or none when it is not an array. */
export function getRecords(value: FieldValue | undefined): SourceRecord[] {
    return Array.isArray(value) ? value.filter(isRecord) : [];
}

/** Returns the first of the fields `names` that holds text, trimmed, or an empty string. */
export function getText(record: SourceRecord, names: readonly string[]): string {
    for (const name of names) {
        const value = record.get(name);
        if (typeof value === "string" && value.trim() !== "") {
            return value.trim();
        }
    }
    return "";
}

/** Returns every text in `value`: itself, its elements, or the text fields of its objects. */
export function collectTexts(value: FieldValue | undefined): string[] {
    if (typeof value === "string") {
        return value.trim() === "" ? [] : [value.trim()];
    }
    if (isRecord(value)) {
        return TEXT_FIELDS.flatMap((name) => collectTexts(value.get(name)));
    }
    return value?.flatMap(collectTexts) ?? [];
}
