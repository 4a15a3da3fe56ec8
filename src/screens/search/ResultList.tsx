import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useRowActions } from "@/actions/use-row-actions";
import { Button } from "@/components/controls/Button";
import { ItemRow } from "@/components/item/ItemRow";
import { PagedList } from "@/components/ui/PagedList";
import { useDateFormatter } from "@/context/today-context";
import type { Search } from "@/hooks/use-search";
import type { Selection } from "@/hooks/use-selection";
import type { Item } from "@/models/item";
import { buildRowContent } from "@/models/row-content";
import { parseSearchTerms } from "@/models/search-query";
import { PINNED_TAG } from "@/models/tags";

import { ResultHeading } from "./ResultHeading";
import { SearchEmptyState } from "./SearchEmptyState";
import { SearchNotices } from "./SearchNotices";
import { SelectableRow } from "./SelectableRow";
import { WiderSearchLinks } from "./WiderSearchLinks";

type ResultRow = { type: "pinned-heading" | "results-heading" } | { type: "item"; item: Item };

interface ResultListProps {
    search: Search;
    selection: Selection;
    onClearProject(): void;
}

function buildRows(pinnedItems: readonly Item[], items: readonly Item[]): ResultRow[] {
    const buildItemRow = (item: Item): ResultRow => ({ type: "item", item });
    const pinnedRows: ResultRow[] = [{ type: "pinned-heading" }, ...pinnedItems.map(buildItemRow)];
    const resultRows: ResultRow[] = [{ type: "results-heading" }, ...items.map(buildItemRow)];
    return [...(pinnedItems.length > 0 ? pinnedRows : []), ...(items.length > 0 ? resultRows : [])];
}

/** Pinned above Recent, or the results under their label. */
export function ResultList({ search, selection, onClearProject }: ResultListProps): ReactNode {
    const dates = useDateFormatter();
    const actions = useRowActions((item) => selection.start([item.id]));
    // `search` changes with every keystroke, and these parts of it only with the results.
    const { results, completeTag, searchInsideNotes, setIsOutsideProject, showAll, startSearch } = search;
    const hasSuggestions = search.suggestions.length > 0;
    const leaveProject = (): void => setIsOutsideProject(true);
    const { outcome } = results;
    const highlightedTerms = outcome?.mode === "text" ? parseSearchTerms(outcome.query) : undefined;
    const isSelecting = selection.ids !== null;
    const selectAction = isSelecting ? null : { label: "Select", onPress: () => selection.start([]) };

    function getPinnedAction(): typeof selectAction {
        if (outcome?.hasMorePinnedItems === true && !isSelecting) {
            return { label: "All pinned", onPress: () => completeTag(PINNED_TAG) };
        }
        return results.values.length === 0 ? selectAction : null;
    }

    function renderItem(item: Item): ReactElement {
        const options = { highlightedTerms, caption: dates.formatShortDate(item.updatedAt) };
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
    }

    function renderRow(row: ResultRow): ReactElement {
        switch (row.type) {
            case "pinned-heading":
                return <ResultHeading label="Pinned" action={getPinnedAction()} />;
            case "results-heading":
                return <ResultHeading label={results.label} action={selectAction} />;
            case "item":
                return renderItem(row.item);
        }
    }

    const notices = (
        <View className="px-4">
            <SearchNotices />
        </View>
    );
    const isRecent = outcome?.mode === "recent";
    const header = isRecent ? (
        notices
    ) : (
        <WiderSearchLinks outcome={outcome} onSearchText={searchInsideNotes} onLeaveProject={leaveProject} />
    );
    const rows = buildRows(outcome?.pinnedItems ?? [], results.values);
    // An error or an empty state replaces the list, header included.
    const hasDetachedNotices = results.error !== null || (isRecent && rows.length === 0);
    const emptyState = (
        <SearchEmptyState
            outcome={outcome}
            hasSuggestions={hasSuggestions}
            onClearProject={onClearProject}
            onLeaveProject={leaveProject}
            onClearSearch={() => startSearch({})}
        />
    );
    const showAllButton = (
        <View className="px-4">
            <Button label="Show all" variant="secondary" onPress={showAll} />
        </View>
    );

    return (
        <>
            {hasDetachedNotices && notices}
            <PagedList
                source={results}
                data={rows}
                emptyState={emptyState}
                scrollResetKey={outcome?.listKey}
                keyExtractor={(row) => (row.type === "item" ? row.item.id : row.type)}
                getItemType={(row) => row.type}
                ListHeaderComponent={isSelecting ? null : header}
                ListFooterComponent={results.isTruncated ? showAllButton : null}
                renderItem={({ item: row }) => renderRow(row)}
            />
        </>
    );
}
