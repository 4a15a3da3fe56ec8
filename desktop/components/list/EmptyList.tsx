import type { ReactNode } from "react";

import type { WorkspaceState } from "../../hooks/use-workspace";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

/** Says why the list has no rows. */
export function EmptyList({
    workspace,
    onChooseFile,
}: {
    workspace: WorkspaceState;
    onChooseFile: () => void;
}): ReactNode {
    const { criteria, listing, showList } = workspace;
    if (criteria.view === "due") {
        const message = "A note with a tag like due:2030-03 is due from that month until it is marked done.";
        return (
            <EmptyState
                icon="due"
                title={criteria.dueSection === "due" ? "Nothing due" : "Nothing for later"}
                message={message}
            />
        );
    }
    if (criteria.view === "timeline") {
        return (
            <EmptyState icon="timeline" title="Nothing saved in this range" message="Try other dates, or clear them." />
        );
    }
    if (listing.searchMode === "recent") {
        const message = "This file has no notes. Save some on your phone, then export again.";
        return (
            <EmptyState icon="tags" title="Nothing saved yet" message={message}>
                <Button icon="file" onClick={onChooseFile}>
                    Choose another file
                </Button>
            </EmptyState>
        );
    }
    const message = listing.problem ?? "No tag or text matches. Locked notes are found by their tags only.";
    return (
        <EmptyState icon="search" title="No notes found" message={message}>
            <Button onClick={() => showList({})}>Show all notes</Button>
        </EmptyState>
    );
}
