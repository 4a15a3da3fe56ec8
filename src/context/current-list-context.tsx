import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from "react";

import type { Item } from "@/models/item";

import { createRequiredContext } from "./required-context";

/** Resolves to whether a list is the current one and shows `item`. */
export type ListedItemCheck = (item: Item) => Promise<boolean> | boolean;

const [CurrentListContext, useListedItemChecks] = createRequiredContext<Set<ListedItemCheck>>("CurrentListContext");

/** Lets a screen above the lists, such as the editor, ask what the list beneath it shows. */
export function CurrentListProvider({ children }: PropsWithChildren): ReactNode {
    const [checks] = useState(() => new Set<ListedItemCheck>());
    return <CurrentListContext value={checks}>{children}</CurrentListContext>;
}

/** Registers the `check` of one list for as long as the list is mounted. */
export function useListedItemCheck(check: ListedItemCheck): void {
    const checks = useListedItemChecks();
    const runCheck = useEffectEvent(check);
    useEffect(() => {
        const registeredCheck: ListedItemCheck = (item) => runCheck(item);
        checks.add(registeredCheck);
        return () => void checks.delete(registeredCheck);
    }, [checks]);
}

/** Returns a function that resolves to whether the current list shows a stored item. */
export function useIsItemListed(): (item: Item) => Promise<boolean> {
    const checks = useListedItemChecks();
    return async (item) => {
        const results = await Promise.all([...checks].map(async (check) => check(item)));
        return results.includes(true);
    };
}
