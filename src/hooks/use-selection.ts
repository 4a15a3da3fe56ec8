import { useState } from "react";

export interface Selection {
    /** Null outside selection mode. */
    ids: ReadonlySet<string> | null;
    start(ids: readonly string[]): void;
    toggle(id: string): void;
    stop(): void;
}

interface SelectionState {
    listKey: string;
    ids: ReadonlySet<string>;
}

/** Holds the selected items of one list. It ends when `listKey` changes, so no action reaches an item out of sight. */
export function useSelection(listKey: string): Selection {
    const [state, setState] = useState<SelectionState | null>(null);
    if (state !== null && state.listKey !== listKey) {
        setState(null);
    }

    function toggle(id: string): void {
        setState((previousState) => {
            const ids = new Set(previousState?.ids);
            if (!ids.delete(id)) {
                ids.add(id);
            }
            return { listKey, ids };
        });
    }

    return {
        ids: state?.ids ?? null,
        start: (ids) => setState({ listKey, ids: new Set(ids) }),
        toggle,
        stop: () => setState(null),
    };
}
