import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/tag/Chip";
import { SuggestionRow } from "@/components/tag/SuggestionRow";
import type { Search } from "@/hooks/use-search";

interface SearchChipsProps {
    search: Search;
    onSelectTag(tag: string): void;
    onClearProject(): void;
}

/** Says what limits the list, when something does: an import or the project. */
function ScopeChip({ search, onClearProject }: Omit<SearchChipsProps, "onSelectTag">): ReactNode {
    const { state, project } = search;
    if (state.importId !== null) {
        return (
            <Chip
                name="Imported"
                label="Close imported notes"
                icon="download"
                isFilled
                isRemovable
                onPress={() => search.startSearch({})}
            />
        );
    }
    if (project === null) {
        return null;
    }
    if (state.isOutsideProject) {
        return (
            <Chip
                name={`Back to ${project}`}
                label={`Back to ${project}, the project`}
                icon="briefcase-outline"
                isOutlined
                onPress={() => search.setIsOutsideProject(false)}
            />
        );
    }
    return (
        <Chip
            name={project}
            label={`Clear project ${project}`}
            icon="briefcase"
            isFilled
            isRemovable
            onPress={onClearProject}
        />
    );
}

/** The row under the search field: the scope, then the suggested tags. */
export function SearchChips({ search, onSelectTag, onClearProject }: SearchChipsProps): ReactNode {
    const { state, project, suggestions } = search;
    if (project === null && state.importId === null && suggestions.length === 0) {
        return null;
    }
    return (
        <View className="px-4 pt-1">
            <SuggestionRow suggestions={suggestions} onSelect={onSelectTag}>
                <ScopeChip search={search} onClearProject={onClearProject} />
            </SuggestionRow>
        </View>
    );
}
