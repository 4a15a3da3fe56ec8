import type { ProgressListener } from "@/models/batches";
import { compareStrings } from "@/models/text";

import { validateEntryCount } from "../limits";
import { removeEmbeddedData } from "../readers/text";
import { getChildText, listChildren, parseXml, type XmlElement } from "../readers/xml";
import { buildSourceEntry, joinLines, type SourceEntry, type SourceFile } from "../source-file";
import { formatCheckbox } from "./checklist";
import { convertHtmlToText } from "./html-text";

/** Groups the checklist lines of the tasks of `note` by the id of their placeholder in its content. */
function groupTaskLines(note: XmlElement): Map<string, string[]> {
    const tasks = listChildren(note, "task");
    tasks.sort((first, second) =>
        compareStrings(getChildText(first, "sortweight"), getChildText(second, "sortweight")),
    );
    const linesByGroupId = new Map<string, string[]>();
    for (const task of tasks) {
        const groupId = getChildText(task, "taskgroupnotelevelid");
        const lines = linesByGroupId.get(groupId) ?? [];
        lines.push(formatCheckbox(getChildText(task, "taskstatus") === "completed") + getChildText(task, "title"));
        linesByGroupId.set(groupId, lines);
    }
    return linesByGroupId;
}

async function convertNote(note: XmlElement): Promise<SourceEntry> {
    const unplacedTaskLines = groupTaskLines(note);
    const content = await convertHtmlToText(getChildText(note, "content"), (groupId) => {
        const lines = unplacedTaskLines.get(groupId) ?? [];
        unplacedTaskLines.delete(groupId);
        return lines;
    });
    const sourceUrls = listChildren(note, "note-attributes").map((element) => getChildText(element, "source-url"));
    return buildSourceEntry({
        title: getChildText(note, "title"),
        body: joinLines([content.text.trimEnd(), ...[...unplacedTaskLines.values()].flat(), ...sourceUrls]),
        tags: listChildren(note, "tag").map((tag) => tag.text),
        createdDate: getChildText(note, "created"),
        updatedDate: getChildText(note, "updated"),
        hasOmittedParts: content.hasOmittedParts || listChildren(note, "resource").length > 0,
    });
}

/** Reads an Evernote ENEX file. `onProgress` counts characters. */
export async function readEvernote(text: string, onProgress: ProgressListener): Promise<SourceFile> {
    const xml = await removeEmbeddedData(text, '<data encoding="base64">', "</data>");
    const notes = listChildren(await parseXml(xml, onProgress), "note");
    validateEntryCount(notes.length);
    const entries: SourceEntry[] = [];
    for (const note of notes) {
        entries.push(await convertNote(note));
    }
    return { kind: "notes", sourceName: "Evernote", entries };
}
