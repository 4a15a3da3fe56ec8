import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { NewButton } from "@/components/controls/NewButton";
import { TextButton } from "@/components/controls/TextButton";
import { EmptyState } from "@/components/ui/EmptyState";
import type { SearchOutcome } from "@/hooks/use-search-results";

interface SearchEmptyStateProps {
    outcome: SearchOutcome | undefined;
    hasSuggestions: boolean;
    onClearProject(): void;
    onLeaveProject(): void;
    onClearSearch(): void;
}

/** Explains an empty list: an empty project, an import with no notes left, or a search with no result. */
export function SearchEmptyState({
    outcome,
    hasSuggestions,
    onClearProject,
    onLeaveProject,
    onClearSearch,
}: SearchEmptyStateProps): ReactNode {
    const { mode, project = null, importId = null } = outcome ?? {};

    if (importId !== null) {
        return (
            <EmptyState
                icon="download-outline"
                title="No imported notes"
                message="This import added no notes, or they have been deleted."
            >
                <TextButton label="Show recent notes" onPress={onClearSearch} />
            </EmptyState>
        );
    }
    if (mode === "recent") {
        return (
            <EmptyState
                icon="briefcase-outline"
                title="Nothing in this project yet"
                message={`New notes get the tag “${project}” and show here.`}
            >
                <NewButton />
                <TextButton label="Show all notes" onPress={onClearProject} />
            </EmptyState>
        );
    }
    const outsideButton = project !== null && (
        <Button label="Search outside the project" variant="secondary" onPress={onLeaveProject} />
    );
    if (hasSuggestions) {
        return (
            <EmptyState icon="pricetag-outline" title="Pick a tag" message="Tap one of the tags above, or keep typing.">
                {outsideButton}
            </EmptyState>
        );
    }
    const scope = project === null ? "No tag or text" : `No tag or text in “${project}”`;
    return (
        <EmptyState
            icon="search-outline"
            title="No notes found"
            message={`${scope} matches. Locked notes are found by their tags and title only.`}
        >
            {outsideButton}
            <TextButton label="Clear search" onPress={onClearSearch} />
        </EmptyState>
    );
}
