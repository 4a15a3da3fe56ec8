import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { FloatingNewButton } from "@/components/controls/FloatingNewButton";
import { TextButton } from "@/components/controls/TextButton";
import { TextField } from "@/components/controls/TextField";
import { Chip } from "@/components/tag/Chip";
import { SuggestionRow } from "@/components/tag/SuggestionRow";
import { Screen } from "@/components/ui/Screen";
import { useRunAction } from "@/hooks/use-run-action";
import { useSearchResults } from "@/hooks/use-search-results";
import { useSetting } from "@/hooks/use-setting";
import { useSearchSuggestions } from "@/hooks/use-suggestions";
import { useTagActions } from "@/actions/use-tag-actions";
import { useVoiceSearch } from "./use-voice-search";
import { completeQuery } from "@/models/search-query";
import { formatNumber } from "@/models/text";
import type { TabScreenProps } from "@/routing/routes";

import { ResultList } from "./ResultList";
import { SearchEmptyState } from "./SearchEmptyState";
import { SelectionBar } from "./SelectionBar";
import { useSelection } from "./use-selection";
import { VoiceButton } from "./VoiceButton";
import { VoiceTooltip } from "./VoiceTooltip";

/** Home: Recent, or the results for the typed tags. */
export function SearchScreen({ route }: TabScreenProps<"Search">): ReactNode {
    const [search, setSearch] = useState({ query: route.params?.query ?? "", isTextSearch: false });
    const [appliedParams, setAppliedParams] = useState(route.params);
    const project = useSetting("activeProject") ?? null;
    const results = useSearchResults(search.query, search.isTextSearch);
    const suggestions = useSearchSuggestions(search.query);
    const selection = useSelection();
    const tagActions = useTagActions();
    const runAction = useRunAction();

    function changeQuery(query: string): void {
        setSearch({ query, isTextSearch: false });
        selection.stop();
    }

    const voice = useVoiceSearch(changeQuery);

    function clearProject(): void {
        selection.stop();
        runAction(() => tagActions.setProject(null));
    }

    if (route.params !== appliedParams) {
        setAppliedParams(route.params);
        changeQuery(route.params?.query ?? search.query);
    }

    const selectionFrame = selection.ids && {
        title: `${formatNumber(selection.ids.size)} selected`,
        leading: <TextButton label="Cancel" isInHeader onPress={selection.stop} />,
        trailing: (
            <TextButton
                label="Select all"
                isInHeader
                onPress={() => runAction(async () => selection.start(await results.listAllIds()))}
            />
        ),
        footer: <SelectionBar ids={[...selection.ids]} onFinish={selection.stop} />,
        floatingAction: null,
    };
    const hasOwnNewButton = results.outcome?.mode === "recent" && results.values.length === 0;

    return (
        <Screen title="Search" floatingAction={hasOwnNewButton ? null : <FloatingNewButton />} {...selectionFrame}>
            <View className="px-4">
                <TextField
                    aria-label="Search notes"
                    placeholder={voice.isListening ? "Listening…" : "Search by tag"}
                    icon="search-outline"
                    returnKeyType="search"
                    isClearable
                    value={search.query}
                    onChangeText={changeQuery}
                    trailing={<VoiceButton voice={voice} />}
                />
                <VoiceTooltip voice={voice} />
                {(project !== null || suggestions.length > 0) && (
                    <View className="pt-1">
                        <SuggestionRow
                            suggestions={suggestions}
                            onSelect={(tag) => changeQuery(completeQuery(search.query, tag))}
                        >
                            {project !== null && (
                                <Chip
                                    name={project}
                                    label={`Clear project ${project}`}
                                    icon="briefcase"
                                    isFilled
                                    isRemovable
                                    onPress={clearProject}
                                />
                            )}
                        </SuggestionRow>
                    </View>
                )}
            </View>
            <ResultList
                results={results}
                selection={selection}
                onSearchText={() => setSearch({ ...search, isTextSearch: true })}
                emptyState={
                    <SearchEmptyState
                        isRecent={results.outcome?.mode === "recent"}
                        hasSuggestions={suggestions.length > 0}
                        project={project}
                        onClearProject={clearProject}
                        onClearQuery={() => changeQuery("")}
                    />
                }
            />
        </Screen>
    );
}
