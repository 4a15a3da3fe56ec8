import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { ItemRow } from "@/components/item/ItemRow";
import { buildRowContent } from "@/models/row-content";
import { PagedList } from "@/components/ui/PagedList";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/context/today-context";
import { useRowActions } from "@/actions/use-row-actions";
import type { SearchOutcome, SearchResults } from "@/hooks/use-search-results";
import { formatShortDate } from "@/models/dates";
import { parseSearchTerms } from "@/models/search-query";
import { formatCount, formatNumber } from "@/models/text";
import { MAX_RESULT_COUNT } from "@/storage/search";

import { SelectableRow } from "./SelectableRow";
import type { Selection } from "./use-selection";

interface ResultListProps {
    results: SearchResults;
    selection: Selection;
    emptyState: ReactNode;
    onSearchText(): void;
}

function describeOutcome({ mode, resultCount }: SearchOutcome): string {
    if (mode === "recent") {
        return "Recent";
    }
    const count =
        resultCount > MAX_RESULT_COUNT ? `${formatNumber(MAX_RESULT_COUNT)}+ notes` : formatCount(resultCount, "note");
    return mode === "text" ? `Full-text search · ${count}` : count;
}

/** The results under their label. */
export function ResultList({ results, selection, emptyState, onSearchText }: ResultListProps): ReactNode {
    const today = useToday();
    const actions = useRowActions((item) => selection.start([item.id]));
    const { outcome } = results;
    const highlightedTerms = outcome?.mode === "text" ? parseSearchTerms(outcome.query) : undefined;

    const header = outcome && (
        <View className="min-h-11 flex-row items-center justify-between gap-3 px-4.5">
            <Text variant="label" color="muted" role="heading" aria-live="polite" className="shrink pt-2">
                {describeOutcome(outcome)}
            </Text>
            {selection.ids === null && (
                <Touchable onPress={() => selection.start([])} className="items-end justify-center pt-2">
                    <Text variant="metaMedium" color="accent">
                        Select
                    </Text>
                </Touchable>
            )}
        </View>
    );
    const footer = outcome?.mode === "tags" && selection.ids === null && (
        <View className="px-4">
            <Button
                label="Search inside notes too"
                icon="document-text-outline"
                variant="secondary"
                onPress={onSearchText}
            />
        </View>
    );

    return (
        <PagedList
            source={results}
            data={results.values}
            emptyState={emptyState}
            scrollResetKey={`${outcome?.mode} ${outcome?.query}`}
            keyExtractor={(item) => item.id}
            ListHeaderComponent={header}
            ListFooterComponent={footer || null}
            renderItem={({ item }) => {
                const options = { highlightedTerms, caption: formatShortDate(item.updatedAt, today) };
                if (selection.ids === null) {
                    return <ItemRow item={item} {...options} actions={actions} />;
                }
                return (
                    <SelectableRow
                        content={buildRowContent(item, options)}
                        isSelected={selection.ids.has(item.id)}
                        onToggle={() => selection.toggle(item.id)}
                    />
                );
            }}
        />
    );
}
