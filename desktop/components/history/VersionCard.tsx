import { useState, type ReactNode } from "react";

import type { Item } from "@/models/item";
import { LOCKED_TEXT_MASK } from "@/models/item-summary";
import { formatCount } from "@/models/text";
import { foldSharedLines, markNothing, type MarkedText, type MarkedVersion } from "@/models/version-diff";

import { Button } from "../ui/Button";

interface VersionCardProps {
    item: Item;
    /** Null while the text is masked. */
    version: MarkedVersion | null;
    isInUse?: boolean;
}

function Marked({ part, prefix = "" }: { part: MarkedText; prefix?: string }): ReactNode {
    // An empty line needs a character to keep its height.
    const text = prefix + (part.text || " ");
    return part.isDifferent ? <mark title="Only in this version">{text}</mark> : <span>{text}</span>;
}

/** One version of a note, with the lines and tags marked that the other version lacks. */
export function VersionCard({ item, version, isInUse = false }: VersionCardProps): ReactNode {
    const [isExpanded, setIsExpanded] = useState(false);
    const maskedText = item.deletedAt === null ? LOCKED_TEXT_MASK : "Deleted";
    const { title, runs, tags } = version ?? markNothing({ ...item, text: maskedText });
    const isFolded = !isExpanded && runs.some((run) => run.isDifferent);
    return (
        <div className="version-card card" data-in-use={isInUse}>
            {title.text !== "" && (
                <strong>
                    <Marked part={title} />
                </strong>
            )}
            {(isFolded ? foldSharedLines(runs) : runs).map((run, index) =>
                "hiddenLineCount" in run ? (
                    <Button key={index} variant="plain" onClick={() => setIsExpanded(true)}>
                        Show {formatCount(run.hiddenLineCount, "unchanged line")}
                    </Button>
                ) : (
                    <p key={index}>
                        <Marked part={run} />
                    </p>
                ),
            )}
            <div className="version-tags">
                {tags.map((tag) => (
                    <Marked key={tag.text} part={tag} prefix="#" />
                ))}
            </div>
        </div>
    );
}
