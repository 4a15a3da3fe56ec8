import { collectTexts, formatValue, getFlag, getText, iterateRecords, type SourceRecord } from "../readers/records";
import { buildSourceEntry, type SourceEntry } from "../source-file";

function convertNote(note: SourceRecord, isTrashed: boolean): SourceEntry {
    return buildSourceEntry({
        body: formatValue(note.get("content")),
        tags: collectTexts(note.get("tags")),
        createdDate: getText(note, "creationdate"),
        updatedDate: getText(note, "lastmodified"),
        isPinned: getFlag(note, "pinned"),
        isTrashed,
    });
}

/** Yields the notes of Simplenote's `notes.json`. The first line of each is its title. */
export function* iterateSimplenoteEntries(root: SourceRecord): Generator<SourceEntry> {
    for (const note of iterateRecords(root.get("activenotes"))) {
        yield convertNote(note, false);
    }
    for (const note of iterateRecords(root.get("trashednotes"))) {
        yield convertNote(note, true);
    }
}
