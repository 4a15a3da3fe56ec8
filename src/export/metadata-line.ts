import { parseIsoDate } from "@/models/iso-date";
import {
    formatTimestamp,
    ITEM_ID_PATTERN,
    MAX_REVISION_COUNT,
    MAX_TIMESTAMP,
    REVISION_PATTERN,
    type TagChange,
} from "@/models/item";
import { indexTagChanges, sortTagChanges } from "@/models/item-changes";
import { getSingleTagValidationError } from "@/models/tags";
import { truncateText } from "@/models/text";
import { UserError } from "@/models/user-error";

import { EMPTY_METADATA, type EntryMetadata } from "./export-entry";

const COMMENT_START = "<!--";
const COMMENT_END = "-->";
const MAX_QUOTED_LENGTH = 40;

/** Each edit in version 1.0.0 could date a note 1 ms further past `MAX_TIMESTAMP`. */
const MAX_OVERRUN_MS = 60_000;

/** The form that the writer uses, which needs no formatting. */
const WRITTEN_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

/** `+name@time` for an added tag, `-name@time` for a removed one. */
const TAG_CHANGE_PATTERN = /^([+-])(.+)@([^@]+)$/;

/** Formats the entries of the column `tag_changes`. `>` is encoded so that a tag cannot end the comment. */
const TAG_CHANGES_SQL = `(
    SELECT group_concat(concat(
        iif(value ->> 'isPresent', '+', '-'),
        replace(replace(value ->> 'name', '%', '%25'), '>', '%3E'),
        '@', value ->> 'changedAt'
    ), ',')
    FROM json_each(tag_changes)
)`;

/** Formats the metadata line of a row of `items`, without a line end. `||` drops the name of a field that is NULL. */
export const METADATA_LINE_SQL = `concat(
    '${COMMENT_START} id=', id, ' created=', created_at, ' updated=', updated_at,
    ' done=' || done_at,
    ' doneChanged=' || done_changed_at,
    ' revisions=', replace(revisions, ' ', ','),
    iif(tag_changes = '[]', '', ' tagChanges=' || ${TAG_CHANGES_SQL}),
    ' ${COMMENT_END}'
)`;

function createValueError(value: string, expectation: string): UserError {
    return new UserError("invalid-metadata", `“${truncateText(value, MAX_QUOTED_LENGTH)}” is not ${expectation}.`);
}

function parseTimestamp(value: string): string {
    const time = parseIsoDate(value);
    if (time === null || time > MAX_TIMESTAMP + MAX_OVERRUN_MS) {
        throw createValueError(value, "a date before 2200, like 2027-01-03T18:02Z");
    }
    if (time > MAX_TIMESTAMP) {
        return formatTimestamp(MAX_TIMESTAMP);
    }
    return WRITTEN_TIMESTAMP_PATTERN.test(value) ? value : formatTimestamp(time);
}

function parseRevisions(value: string): string[] {
    const revisions = value.split(",");
    if (revisions.length > MAX_REVISION_COUNT || !revisions.every((revision) => REVISION_PATTERN.test(revision))) {
        throw createValueError(value, "a list of revisions");
    }
    return revisions;
}

function parseTagChange(value: string): TagChange {
    const [, sign, encodedName = "", time = ""] = TAG_CHANGE_PATTERN.exec(value) ?? [];
    const name = encodedName.replaceAll("%3E", ">").replaceAll("%25", "%");
    if (getSingleTagValidationError(name) !== null) {
        throw createValueError(value, "a tag change, like +work@2027-01-03T18:02Z");
    }
    return { name, isPresent: sign === "+", changedAt: parseTimestamp(time) };
}

function parseField(name: string, value: string): Partial<EntryMetadata> {
    switch (name) {
        case "id":
            return { id: ITEM_ID_PATTERN.test(value) ? value : null };
        case "created":
            return { createdAt: parseTimestamp(value) };
        case "updated":
            return { updatedAt: parseTimestamp(value) };
        case "done":
            return { doneAt: parseTimestamp(value) };
        case "doneChanged":
            return { doneChangedAt: parseTimestamp(value) };
        case "revisions":
            return { revisions: parseRevisions(value) };
        case "tagChanges":
            return { tagChanges: sortTagChanges(indexTagChanges(value.split(",").map(parseTagChange))) };
        default:
            throw createValueError(
                value === "" ? name : `${name}=${value}`,
                "one of id=, created=, updated=, done=, doneChanged=, revisions= and tagChanges=",
            );
    }
}

/** Returns whether the metadata `line` has its closing `-->`. */
export function isMetadataLineClosed(line: string): boolean {
    return line.trimEnd().endsWith(COMMENT_END);
}

/** Parses a metadata line. A field with no value counts as omitted. Throws `UserError` that names the bad value. */
export function parseMetadataLine(line: string): EntryMetadata {
    if (!isMetadataLineClosed(line)) {
        throw new UserError("truncated-line", `This line is cut short. It should end with “${COMMENT_END}”.`);
    }
    const metadata = { ...EMPTY_METADATA };
    const fields = line.trimEnd().slice(COMMENT_START.length, -COMMENT_END.length).trim().split(/\s+/);
    for (const field of fields) {
        const [name = ""] = field.split("=", 1);
        if (field !== `${name}=`) {
            Object.assign(metadata, parseField(name, field.slice(name.length + 1)));
        }
    }
    return metadata;
}
