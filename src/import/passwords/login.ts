import { validateNestingDepth } from "../limits";
import { buildRecord, getText, isObject, normalizeFieldName } from "../readers/records";
import { buildSourceEntry, joinLines, type SourceEntry } from "../source-file";

/** Captures the host after the scheme and any credentials. Chrome's `android://hash@package/` has this form too. */
const HOST_PATTERN =
    /^(?:[a-z][a-z\d+.-]*:\/\/)(?:[^/?#]*@)?(?:www\.)?([^\s/?#:@]+)|^(?:www\.)?([\w-]+(?:\.[\w-]+)+)(?:[/:][^@]*)?$/i;

/** Labels that differ from the spelled-out field name, by normalized name. */
const LABELS = new Map([
    ["totp", "One-time code"],
    ["logintotp", "One-time code"],
    ["otpauth", "One-time code"],
    ["pin", "PIN"],
    ["ssn", "Social security number"],
    ["code", "Security code"],
    ["expmonth", "Expiration month"],
    ["expyear", "Expiration year"],
]);

/** Settings of the password manager, among the values of a card or an identity. */
const INTERNAL_FIELDS = ["type", "cardtype", "match"];

/** An entry of a password export. Its values are never trimmed. */
export interface Login {
    name: string;
    urls: readonly string[];
    username: string;
    password: string;
    /** `Label: value` lines of the other values. */
    otherLines: readonly string[];
    notes: string;
}

/** Returns the line `label: value`, or an empty string when `value` is empty. */
export function formatField(label: string, value: string): string {
    return value === "" ? "" : `${label}: ${value}`;
}

/** Spells out a field name: `cardholderName` gives "Cardholder name". */
export function formatLabel(name: string): string {
    const words = name
        .replace(/([a-z])([A-Z\d])/g, "$1 $2")
        .replaceAll("_", " ")
        .trim()
        .toLowerCase();
    return LABELS.get(normalizeFieldName(name)) ?? (words.charAt(0).toUpperCase() + words.slice(1) || "Other");
}

/** Lists a `Label: value` line for each value in the JSON `value`, which is the field `label`. */
export function listFieldLines(label: string, value: unknown, depth = 0): string[] {
    validateNestingDepth(depth);
    if (Array.isArray(value)) {
        return value.flatMap((element) => listFieldLines(label, element, depth + 1));
    }
    if (!isObject(value)) {
        return [formatField(label, String(value ?? ""))];
    }
    // A custom field of Proton Pass carries its own label.
    const record = buildRecord(value);
    if (record.has("fieldname")) {
        const values = [...buildRecord(record.get("data")).values()];
        return listFieldLines(getText(record, "fieldname") || label, values, depth + 1);
    }
    return Object.entries(value)
        .filter(([name]) => !INTERNAL_FIELDS.includes(normalizeFieldName(name)))
        .flatMap(([name, fieldValue]) => listFieldLines(formatLabel(name), fieldValue, depth + 1));
}

function findHost(url: string): string {
    const [, linkHost, bareHost] = HOST_PATTERN.exec(url.trim()) ?? [];
    return (linkHost ?? bareHost ?? "").toLowerCase();
}

/** Builds the entry of `login`, with the other `fields` that its source gives. */
export function buildLoginEntry(login: Login, fields: Partial<SourceEntry>): SourceEntry {
    const [url = "", ...otherUrls] = login.urls;
    const body = joinLines([
        formatField("Site", url),
        formatField("Username", login.username),
        formatField("Password", login.password),
        ...otherUrls.map((otherUrl) => formatField("Other site", otherUrl)),
        ...login.otherLines,
        login.notes,
    ]);
    return buildSourceEntry({ ...fields, title: login.name || findHost(url), body, isSecret: true });
}
