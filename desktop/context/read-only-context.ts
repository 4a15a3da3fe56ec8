import { createContext, use } from "react";

/** True on the exported page, which shows notes and changes none. */
export const ReadOnlyContext = createContext(false);

/** Returns whether the interface may offer changes. */
export function useCanEdit(): boolean {
    return !use(ReadOnlyContext);
}
