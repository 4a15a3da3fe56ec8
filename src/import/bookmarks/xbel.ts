import type { ProgressListener } from "@/models/batches";

import { collectEntries } from "../readers/entries";
import { getChildText, parseXml, type XmlElement } from "../readers/xml";
import { buildSourceEntry, type SourceEntry, type SourceFile } from "../source-file";
import { BROWSER_ROOT_PATTERN } from "./html-sources";

function* iterateEntries(directory: XmlElement, directoryPath: readonly string[]): Generator<SourceEntry> {
    for (const element of directory.children) {
        const title = getChildText(element, "title");
        if (element.name === "folder") {
            const isRootName = directory.name === "xbel" && BROWSER_ROOT_PATTERN.test(title);
            const isRoot = isRootName || element.attributes.toolbar === "yes";
            yield* iterateEntries(element, isRoot ? directoryPath : [...directoryPath, title]);
        } else if (element.name === "bookmark") {
            yield buildSourceEntry({
                title,
                url: element.attributes.href ?? "",
                body: getChildText(element, "desc"),
                tags: directoryPath,
                createdDate: element.attributes.added ?? "",
            });
        }
    }
}

/** Reads an XBEL file, as floccus, Konqueror and Falkon write it. */
export async function readXbel(xml: string, onProgress: ProgressListener): Promise<SourceFile> {
    const root = await parseXml(xml, onProgress);
    return { kind: "bookmarks", sourceName: "XBEL bookmarks", entries: await collectEntries(iterateEntries(root, [])) };
}
