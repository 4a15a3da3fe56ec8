import { formatDayHeading, formatDueHeading, formatShortDate, formatTime, type DayRange } from "@/models/dates";
import { findDueMonth, getLocalMonth, type Month } from "@/models/due";
import type { Item } from "@/models/item";
import type { SearchMode, SearchTerm } from "@/models/search-query";
import { describeError } from "@/models/user-error";

import { findTimelineItems, type DueItems } from "./dated-lists";
import type { Notebook } from "./notebook";
import { searchNotebook } from "./search";

const INITIAL_MATCH_COUNT = 1000;

export type ViewName = "search" | "due" | "timeline";

/** The user's choices that determine the list. */
export interface ListCriteria {
    view: ViewName;
    query: string;
    isTextSearch: boolean;
    /** False until the end of a truncated list is reached, which keeps typing fast. */
    findsAllMatches: boolean;
    dueSection: keyof DueItems;
    range: DayRange;
}

export interface ListHeading {
    text: string;
    isOverdue: boolean;
}

/** The content of the list column. */
export interface Listing {
    items: readonly Item[];
    isTruncated: boolean;
    /** Null in Due and Timeline. */
    searchMode: SearchMode | null;
    /** The terms to highlight in the rows. */
    terms: readonly SearchTerm[];
    /** The user's message when the query was refused. */
    problem: string | null;
    /** Consecutive items with equal heading text form a group. */
    getHeading(item: Item): ListHeading | null;
    formatRowDate(item: Item): string;
}

export const DEFAULT_CRITERIA: ListCriteria = {
    view: "search",
    query: "",
    isTextSearch: false,
    findsAllMatches: false,
    dueSection: "due",
    range: { from: null, to: null },
};

/** Builds the list for `criteria`. */
export function buildListing(notebook: Notebook, dueItems: DueItems, criteria: ListCriteria, now: number): Listing {
    const emptyListing: Listing = {
        items: [],
        isTruncated: false,
        searchMode: null,
        terms: [],
        problem: null,
        getHeading: () => null,
        formatRowDate: (item) => formatShortDate(item.updatedAt, now),
    };
    if (criteria.view === "due") {
        return {
            ...emptyListing,
            items: dueItems[criteria.dueSection],
            getHeading(item) {
                const month = findDueMonth(item.tags) as Month;
                return { text: formatDueHeading(month, now), isOverdue: month < getLocalMonth(now) };
            },
        };
    }
    if (criteria.view === "timeline") {
        return {
            ...emptyListing,
            items: findTimelineItems(notebook, criteria.range),
            getHeading: (item) => ({ text: formatDayHeading(item.createdAt, now), isOverdue: false }),
            formatRowDate: (item) => formatTime(item.createdAt),
        };
    }
    try {
        const maxMatchCount = criteria.findsAllMatches ? Infinity : INITIAL_MATCH_COUNT;
        const { mode, terms, ...result } = searchNotebook(notebook, criteria, maxMatchCount);
        return { ...emptyListing, ...result, searchMode: mode, terms: mode === "text" ? terms : [] };
    } catch (error) {
        return { ...emptyListing, problem: describeError(error) };
    }
}
