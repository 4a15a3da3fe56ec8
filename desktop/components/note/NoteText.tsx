import type { ReactNode } from "react";

import { isMonospaced, splitHeading, type ItemKind } from "@/models/item-summary";
import { splitTextAtLinks } from "@/models/links";

function renderLinks(text: string): ReactNode {
    return splitTextAtLinks(text).map((segment, index) =>
        segment.url !== null ? (
            <a key={index} href={segment.url} target="_blank" rel="noreferrer">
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
    const { heading, body } = splitHeading(text);
    return (
        <div className="note-text">
            {heading !== null && <h2>{heading}</h2>}
            {body !== "" && <p>{renderLinks(body)}</p>}
        </div>
    );
}
