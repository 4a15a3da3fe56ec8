import { useState } from "react";

import { useDocumentEvent } from "./use-document-event";

/** Returns the time, in ms, at which the page was opened or last changed visibility. */
export function useNow(): number {
    const [now, setNow] = useState(Date.now);
    useDocumentEvent("visibilitychange", () => setNow(Date.now()));
    return now;
}
