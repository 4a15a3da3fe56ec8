import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { NewButton } from "@/components/controls/NewButton";
import { TextButton } from "@/components/controls/TextButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { useStackNavigation } from "@/routing/routes";

interface SearchEmptyStateProps {
    isRecent: boolean;
    hasSuggestions: boolean;
    project: string | null;
    onClearProject(): void;
    onClearQuery(): void;
}

/** Explains an empty list: an empty app, an empty project, or a search with no result. */
export function SearchEmptyState({
    isRecent,
    hasSuggestions,
    project,
    onClearProject,
    onClearQuery,
}: SearchEmptyStateProps): ReactNode {
    const navigation = useStackNavigation();

    if (isRecent && project === null) {
        return (
            <EmptyState
                icon="pricetags-outline"
                title="Nothing saved yet"
                message="Save a link, a command or a password under a few tags. It stays on this phone."
            >
                <NewButton />
                <TextButton label="Import bookmarks" onPress={() => navigation.navigate("Backup")} />
            </EmptyState>
        );
    }
    if (isRecent) {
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
    if (hasSuggestions) {
        return (
            <EmptyState
                icon="pricetag-outline"
                title="Pick a tag"
                message="Tap one of the tags above, or keep typing."
            />
        );
    }
    const scope = project === null ? "No tag or text" : `No tag or text in “${project}”`;
    return (
        <EmptyState
            icon="search-outline"
            title="No notes found"
            message={`${scope} matches. Locked notes are found by their tags only.`}
        >
            {project !== null && <Button label="Search all notes" variant="secondary" onPress={onClearProject} />}
            <TextButton label="Clear search" onPress={onClearQuery} />
        </EmptyState>
    );
}
