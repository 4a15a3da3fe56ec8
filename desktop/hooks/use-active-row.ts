import { useState } from "react";

import { useNavigation, useNavigationState } from "../context/navigation-context";

interface ChosenRow {
    listKey: string;
    key: string;
    index: number;
}

export interface ActiveRow {
    /** -1 when the list is empty, or the open note is not in it. */
    activeIndex: number;
    activateIndex(index: number): void;
}

/**
 * Tracks the row whose note is open: the first of each new list, then the chosen one wherever it moves. When that row
 * leaves the list, its successor takes over.
 */
export function useActiveRow(rowKeys: readonly string[], listKey: string): ActiveRow {
    const { openedItemId } = useNavigationState();
    const { openItem } = useNavigation();
    const [chosenRow, setChosenRow] = useState<ChosenRow | null>(null);

    function findActiveIndex(): number {
        if (openedItemId !== null) {
            return rowKeys.indexOf(openedItemId);
        }
        const { key = "", index = 0 } = chosenRow?.listKey === listKey ? chosenRow : {};
        return rowKeys.includes(key) ? rowKeys.indexOf(key) : Math.min(index, rowKeys.length - 1);
    }

    return {
        activeIndex: findActiveIndex(),
        activateIndex(index) {
            setChosenRow({ listKey, key: rowKeys[index] ?? "", index });
            openItem(null);
        },
    };
}
