import { createEncryptedError } from "../import-errors";
import {
    buildRecord,
    collectTexts,
    formatValue,
    getFirstRecord,
    getFlag,
    getText,
    hasElements,
    isObject,
    iterateRecords,
    listRecords,
    type SourceRecord,
} from "../readers/records";
import type { SourceEntry } from "../source-file";
import { buildLoginEntry, formatField, formatLabel, listFieldLines } from "./login";

/** Returns whether `root` is a Bitwarden JSON export, encrypted or not. */
export function isBitwardenExport(root: SourceRecord): boolean {
    const item = getFirstRecord(root.get("items"));
    const isVaultItem = (typeof item.get("type") === "number" || item.has("folderid")) && !item.has("url");
    return isVaultItem || (root.has("encrypted") && (root.has("items") || root.has("data")));
}

/** A card, an identity, an SSH key and each later type keep their values in one object, named after the type. */
function listDocumentLines(item: SourceRecord): string[] {
    const lines: string[] = [];
    for (const [name, value] of item) {
        if (name !== "login" && isObject(value)) {
            lines.push(...listFieldLines(formatLabel(name), value));
        }
    }
    return lines;
}

function listOtherLines(item: SourceRecord, login: SourceRecord): string[] {
    const customFields = listRecords(item.get("fields"));
    const previousPasswords = listRecords(item.get("passwordhistory"));
    return [
        formatField(formatLabel("totp"), formatValue(login.get("totp"))),
        ...listDocumentLines(item),
        ...customFields.flatMap((field) => listFieldLines(getText(field, "name") || "Other", field.get("value"))),
        ...previousPasswords.map((previous) => formatField("Previous password", formatValue(previous.get("password")))),
    ];
}

/** Yields the items of a Bitwarden JSON export. Refuses an encrypted one. */
export function* iterateBitwardenEntries(root: SourceRecord): Generator<SourceEntry> {
    if (getFlag(root, "encrypted")) {
        throw createEncryptedError("Bitwarden", "Export your vault again as .json or .csv, without encryption.");
    }
    const directories = [...listRecords(root.get("folders")), ...listRecords(root.get("collections"))];
    const pathsById = new Map(directories.map((each) => [getText(each, "id"), getText(each, "name").split("/")]));
    for (const item of iterateRecords(root.get("items"))) {
        const login = buildRecord(item.get("login"));
        const directoryIds = collectTexts([item.get("folderid"), item.get("collectionids")]);
        const urls = listRecords(login.get("uris")).map((uri) => formatValue(uri.get("uri")));
        yield buildLoginEntry(
            {
                name: getText(item, "name"),
                urls: urls.filter((url) => url !== ""),
                username: formatValue(login.get("username")),
                password: formatValue(login.get("password")),
                otherLines: listOtherLines(item, login),
                notes: formatValue(item.get("notes")),
            },
            {
                tags: directoryIds.flatMap((id) => pathsById.get(id) ?? []),
                createdDate: getText(item, "creationdate"),
                updatedDate: getText(item, "revisiondate"),
                isArchived: getText(item, "archiveddate") !== "",
                isTrashed: getText(item, "deleteddate") !== "",
                hasOmittedParts: hasElements(login, "fido2credentials") || hasElements(item, "attachments"),
            },
        );
    }
}
