import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useTabListCheck } from "@/actions/use-tab-list-check";
import { useTagActions } from "@/actions/use-tag-actions";
import { FloatingNewButton } from "@/components/controls/FloatingNewButton";
import { TextButton } from "@/components/controls/TextButton";
import { TextField } from "@/components/controls/TextField";
import { Screen } from "@/components/ui/Screen";
import { useRunAction } from "@/hooks/use-run-action";
import { useSearch } from "@/hooks/use-search";
import { formatNumber } from "@/models/text";
import type { TabScreenProps } from "@/routing/routes";

import { FirstRun } from "./FirstRun";
import { ResultList } from "./ResultList";
import { SearchChips } from "./SearchChips";
import { SelectionBar } from "./SelectionBar";
import { useScreenSelection } from "./use-screen-selection";
import { useVoiceSearch } from "./use-voice-search";
import { VoiceButton } from "./VoiceButton";
import { VoiceTooltip } from "./VoiceTooltip";

/** Home: Pinned and Recent, or the results for the typed tags. */
export function SearchScreen({ route }: TabScreenProps<"Search">): ReactNode {
    const search = useSearch(route.params);
    const { results, completeTag } = search;
    const selection = useScreenSelection(results.outcome?.listKey ?? "");
    const voice = useVoiceSearch(search.state.query, search.setQuery);
    const { cancelListening } = voice;
    const tagActions = useTagActions();
    const runAction = useRunAction();
    useTabListCheck(search.includesItem);

    const [appliedParams, setAppliedParams] = useState(route.params);
    if (route.params !== appliedParams) {
        setAppliedParams(route.params);
        search.startSearch(route.params ?? search.state);
    }

    function typeQuery(query: string): void {
        cancelListening();
        search.setQuery(query);
    }

    function selectTag(tag: string): void {
        cancelListening();
        completeTag(tag);
    }

    function clearProject(): void {
        runAction(() => tagActions.setProject(null));
    }

    const isRecentEmpty = results.outcome?.mode === "recent" && results.outcome.resultCount === 0;
    if (isRecentEmpty && results.outcome?.project === null && results.error === null) {
        return (
            <Screen>
                <FirstRun />
            </Screen>
        );
    }

    const selectionFrame = selection.ids && {
        title: `${formatNumber(selection.ids.size)} selected`,
        hasLogo: false,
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
    // An empty project has a New button of its own, and the round one would cover the tooltip's OK.
    const floatingAction = isRecentEmpty || voice.isTooltipVisible ? null : <FloatingNewButton />;

    return (
        <Screen title="Tagleaf" hasLogo floatingAction={floatingAction} {...selectionFrame}>
            <View className="px-4">
                <TextField
                    aria-label="Search notes"
                    placeholder={voice.isListening ? "Listening…" : "Search by tag"}
                    icon="search-outline"
                    returnKeyType="search"
                    isClearable
                    value={search.state.query}
                    onChangeText={typeQuery}
                    trailing={<VoiceButton voice={voice} />}
                />
            </View>
            {voice.isTooltipVisible && <VoiceTooltip voice={voice} />}
            <SearchChips search={search} onSelectTag={selectTag} onClearProject={clearProject} />
            <ResultList search={search} selection={selection} onClearProject={clearProject} />
        </Screen>
    );
}
