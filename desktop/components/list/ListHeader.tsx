import type { ReactNode } from "react";

import { formatCount, formatNumber } from "@/models/text";

import type { WorkspaceState } from "../../hooks/use-workspace";
import { Button } from "../ui/Button";
import { DayRangeFields } from "./DayRangeFields";

function formatListTitle({ criteria, listing }: WorkspaceState): string {
    const { length } = listing.items;
    const noteCount = listing.isTruncated ? `${formatNumber(length)}+ notes` : formatCount(length, "note");
    if (criteria.view === "due") {
        return "Reminders";
    }
    if (criteria.view === "timeline") {
        return `Timeline · ${noteCount}`;
    }
    if (listing.searchMode === "text" && listing.items.length > 0) {
        return `Full-text search · ${noteCount}`;
    }
    return listing.searchMode === "recent" ? "Recent" : noteCount;
}

function DueSegments({ workspace: { criteria, dueItems, showList } }: { workspace: WorkspaceState }): ReactNode {
    return (
        <div className="segments">
            {(["due", "later"] as const).map((dueSection) => (
                <button
                    key={dueSection}
                    type="button"
                    aria-pressed={dueSection === criteria.dueSection}
                    onClick={() => showList({ view: "due", dueSection })}
                >
                    {dueSection === "due" ? "Now" : "Later"}{" "}
                    <span className="count">{formatNumber(dueItems[dueSection].length)}</span>
                </button>
            ))}
        </div>
    );
}

/** Says what the list holds, with the controls that widen or narrow it. */
export function ListHeader({ workspace }: { workspace: WorkspaceState }): ReactNode {
    const { criteria, listing, showList } = workspace;
    const hasRange = criteria.range.from !== null || criteria.range.to !== null;
    return (
        <div className="list-header">
            <div className="section-header">
                <h1 className="section-label" aria-live="polite">
                    {formatListTitle(workspace)}
                </h1>
                {listing.searchMode === "tags" && (
                    <Button variant="plain" onClick={() => showList({ ...criteria, isTextSearch: true })}>
                        Search inside notes too
                    </Button>
                )}
                {hasRange && (
                    <Button variant="plain" onClick={() => showList({ view: "timeline" })}>
                        Clear dates
                    </Button>
                )}
            </div>
            {criteria.view === "due" && <DueSegments workspace={workspace} />}
            {criteria.view === "timeline" && (
                <DayRangeFields range={criteria.range} onChange={(range) => showList({ ...criteria, range })} />
            )}
        </div>
    );
}
