import {
    collectTexts,
    formatValue,
    getFlag,
    getText,
    hasElements,
    listRecords,
    type SourceRecord,
} from "../readers/records";
import { buildSourceEntry, joinLines, type SourceEntry } from "../source-file";
import { formatCheckbox } from "./checklist";

/** Converts one JSON file of a Google Keep export. */
export function convertKeepNote(note: SourceRecord): SourceEntry {
    const listItems = listRecords(note.get("listcontent")).filter((item) => getText(item, "text") !== "");
    const listLines = listItems.map((item) => formatCheckbox(getFlag(item, "ischecked")) + getText(item, "text"));
    const text = joinLines([formatValue(note.get("textcontent")), ...listLines]);
    const annotationUrls = listRecords(note.get("annotations")).map((annotation) => getText(annotation, "url"));
    return buildSourceEntry({
        title: getText(note, "title"),
        body: joinLines([text, ...annotationUrls.filter((url) => !text.includes(url))]),
        tags: collectTexts(note.get("labels")),
        createdDate: getText(note, "createdtimestampusec"),
        updatedDate: getText(note, "usereditedtimestampusec"),
        isPinned: getFlag(note, "ispinned"),
        isArchived: getFlag(note, "isarchived"),
        isTrashed: getFlag(note, "istrashed"),
        hasOmittedParts: hasElements(note, "attachments"),
    });
}
