import { useMemo, useState } from "react";

import { getLocalMonth } from "@/models/due";
import type { Item } from "@/models/item";

import { findDueItems, type DueItems } from "../notebook/dated-lists";
import { buildListing, DEFAULT_CRITERIA, type ListCriteria, type Listing } from "../notebook/listing";
import type { Notebook } from "../notebook/notebook";

export interface WorkspaceState {
    criteria: ListCriteria;
    listing: Listing;
    dueItems: DueItems;
    selectedIndex: number;
    selectedItem: Item | null;
    selectIndex(index: number): void;
    /** Extends a truncated list to every match. */
    findAllMatches(): void;
    /** Shows the list for `changes` over the default criteria, and selects its first item. */
    showList(changes: Partial<ListCriteria>): void;
}

/** Holds the list criteria and the selection, and derives the list from them. */
export function useWorkspace(notebook: Notebook, now: number): WorkspaceState {
    const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
    const [selectedIndex, selectIndex] = useState(0);
    const currentMonth = getLocalMonth(now);
    const dueItems = useMemo(() => findDueItems(notebook, currentMonth), [notebook, currentMonth]);
    const listing = useMemo(() => buildListing(notebook, dueItems, criteria, now), [notebook, dueItems, criteria, now]);
    return {
        criteria,
        listing,
        dueItems,
        selectedIndex,
        selectedItem: listing.items[selectedIndex] ?? null,
        selectIndex,
        findAllMatches: () => setCriteria({ ...criteria, findsAllMatches: true }),
        showList(changes) {
            setCriteria({ ...DEFAULT_CRITERIA, ...changes });
            selectIndex(0);
        },
    };
}
