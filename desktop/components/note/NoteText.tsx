import type { ReactNode } from "react";

import { isMonospaced, type ItemKind } from "@/models/item-summary";
import { splitTextAtLinks } from "@/models/links";

/** A longer first line is a paragraph, and is not set as a title. */
const MAX_TITLE_LENGTH = 140;

function renderLinks(text: string): ReactNode {
    return splitTextAtLinks(text).map((segment, index) =>
        segment.isLink ? (
            <a key={index} href={segment.text} target="_blank" rel="noreferrer">
                {segment.text}
            </a>
        ) : (
            segment.text
        ),
    );
}

/** The whole text of a note. Commands, paths and secrets are monospaced; other notes get a title. */
export function NoteText({ text, kind }: { text: string; kind: ItemKind }): ReactNode {
    if (kind === "locked" || isMonospaced(kind)) {
        return <pre className="note-text code">{renderLinks(text)}</pre>;
    }
    const [firstLine = "", ...otherLines] = text.trimStart().split("\n");
    const hasTitle = firstLine.length <= MAX_TITLE_LENGTH;
    const body = hasTitle ? otherLines.join("\n") : text;
    return (
        <div className="note-text">
            {hasTitle && <h2>{renderLinks(firstLine)}</h2>}
            {body !== "" && <p>{renderLinks(body)}</p>}
        </div>
    );
}
