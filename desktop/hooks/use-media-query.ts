import { useCallback, useSyncExternalStore } from "react";

/** Returns whether the CSS media `query` matches. */
export function useMediaQuery(query: string): boolean {
    const subscribe = useCallback(
        (listener: () => void) => {
            const queryList = matchMedia(query);
            queryList.addEventListener("change", listener);
            return () => queryList.removeEventListener("change", listener);
        },
        [query],
    );
    return useSyncExternalStore(subscribe, () => matchMedia(query).matches);
}
