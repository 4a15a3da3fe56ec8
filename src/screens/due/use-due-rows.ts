import { useState } from "react";

import { useTabListCheck } from "@/actions/use-tab-list-check";
import { groupItems, type GroupedRow } from "@/components/item/grouped-rows";
import { useDateFormatter } from "@/context/today-context";
import { useDoneItems, useDueCounts, useDueItems } from "@/hooks/use-due-items";
import type { PagedResult } from "@/hooks/use-store-query";
import { findDueMonth, type Month } from "@/models/due";
import type { Item } from "@/models/item";

export type CollapsibleSection = "later" | "done";

export type DueRow =
    | GroupedRow<Month>
    | { type: "nothing-due"; key: string }
    | { type: "section"; key: CollapsibleSection; itemCount: number; isExpanded: boolean };

export interface DueRows {
    rows: DueRow[];
    /** The section whose next page the list loads at its end. */
    source: PagedResult<Item>;
    toggleSection(section: CollapsibleSection): void;
}

function groupByMonth(items: readonly Item[]): DueRow[] {
    return groupItems(items, (item) => findDueMonth(item.tags) ?? "");
}

/** Lays out Due as one list. A section starts only once the one above it has loaded its last page. */
export function useDueRows(): DueRows {
    const [isExpanded, setIsExpanded] = useState({ later: false, done: false });
    const { currentMonth } = useDateFormatter();
    const counts = useDueCounts();
    const dueItems = useDueItems("due");
    const laterItems = useDueItems("later");
    const doneItems = useDoneItems();

    useTabListCheck((item) => {
        const month = findDueMonth(item.tags);
        if (month === null) {
            return false;
        }
        return item.doneAt === null ? month <= currentMonth || isExpanded.later : isExpanded.done;
    });

    const rows = groupByMonth(dueItems.values);
    if (rows.length === 0 && counts.later + counts.done > 0) {
        rows.push({ type: "nothing-due", key: "nothing-due" });
    }
    let source = dueItems;
    if (!source.hasNextPage && counts.later > 0) {
        rows.push({ type: "section", key: "later", itemCount: counts.later, isExpanded: isExpanded.later });
        if (isExpanded.later) {
            // The sections load separately, so a postponed reminder can briefly be in both.
            const dueIds = new Set(dueItems.values.map((item) => item.id));
            rows.push(...groupByMonth(laterItems.values.filter((item) => !dueIds.has(item.id))));
            source = laterItems;
        }
    }
    if (!source.hasNextPage && counts.done > 0) {
        rows.push({ type: "section", key: "done", itemCount: counts.done, isExpanded: isExpanded.done });
        if (isExpanded.done) {
            rows.push(...doneItems.values.map((item) => ({ type: "item", key: `done ${item.id}`, item }) as const));
            source = doneItems;
        }
    }

    return {
        rows,
        source,
        toggleSection: (section) => setIsExpanded({ ...isExpanded, [section]: !isExpanded[section] }),
    };
}
