import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { PagedResult } from "@/hooks/use-store-query";

import { ErrorState } from "./ErrorState";
import { RowShift } from "./RowShift";
import { Skeleton } from "./Skeleton";

interface PagedListProps<Row> extends FlashListProps<Row> {
    data: readonly Row[];
    source: PagedResult<unknown>;
    /** Replaces the list when `data` is empty. */
    emptyState: ReactNode;
    /** The list scrolls to its top when this value changes. */
    scrollResetKey?: string;
}

/** The bottom padding lets the last row scroll clear of the round button and a toast. */
const styles = StyleSheet.create({ content: { paddingBottom: 88 } });

/** New rows belong at the top, in view, so the list must not hold its position when they arrive. */
const NO_POSITION_ANCHOR = { disabled: true };

/** How far beyond the screen, in points, rows are rendered once the user scrolls. */
const SCROLLING_DRAW_DISTANCE = 250;

/** A recycling list that loads pages as it scrolls, with loading, error and empty states. */
export function PagedList<Row>({
    source,
    emptyState,
    scrollResetKey = "",
    renderItem,
    ...listProps
}: PagedListProps<Row>): ReactNode {
    const listRef = useRef<FlashListRef<Row>>(null);
    const [scrolledKey, setScrolledKey] = useState<string | null>(null);
    const navigation = useNavigation();
    useScrollToTop(listRef);
    useLayoutEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

    if (source.error !== null) {
        return <ErrorState error={source.error} onRetry={source.retry} />;
    }
    if (source.firstPage === undefined) {
        return <Skeleton />;
    }
    if (listProps.data.length === 0) {
        return emptyState;
    }
    return (
        <FlashList
            ref={listRef}
            contentContainerStyle={styles.content}
            maintainVisibleContentPosition={NO_POSITION_ANCHOR}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            // A hidden list can measure zero, and would then load every page.
            onEndReached={() => navigation.isFocused() && source.loadNextPage()}
            onEndReachedThreshold={2}
            // Most results are replaced by the next keystroke, so rows off the screen wait for a scroll.
            drawDistance={scrolledKey === scrollResetKey ? SCROLLING_DRAW_DISTANCE : 0}
            onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledKey(scrollResetKey)}
            renderItem={(info) => (
                <RowShift
                    rowKey={`${scrollResetKey} ${listProps.keyExtractor?.(info.item, info.index) ?? info.index}`}
                    index={info.index}
                >
                    {renderItem?.(info)}
                </RowShift>
            )}
            {...listProps}
        />
    );
}
