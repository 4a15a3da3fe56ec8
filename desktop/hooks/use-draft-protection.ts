import { useEffect, useEffectEvent } from "react";

import type { Editor } from "@/hooks/use-editor";

import { useConnectionStatus } from "./use-connection";

const STORE_DELAY_MS = 400;

/** Stores the draft shortly after each change. While it cannot be stored, the browser asks before leaving the page. */
export function useDraftProtection(editor: Editor): void {
    const { draft, hasChanges, isSecret } = editor;
    const isStorable = useConnectionStatus() === "connected" && !isSecret;
    const storeDraft = useEffectEvent(editor.storeDraft);

    useEffect(() => {
        if (isStorable) {
            const timer = setTimeout(() => storeDraft(), STORE_DELAY_MS);
            return () => clearTimeout(timer);
        }
        if (hasChanges) {
            const askBeforeLeaving = (event: Event): void => event.preventDefault();
            window.addEventListener("beforeunload", askBeforeLeaving);
            return () => window.removeEventListener("beforeunload", askBeforeLeaving);
        }
        return undefined;
    }, [draft, hasChanges, isStorable]);
}
