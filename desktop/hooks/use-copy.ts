import { useEffect, useState } from "react";

const CONFIRMATION_MS = 2000;

export type CopyStatus = "idle" | "copied" | "failed";

/** Returns a function that writes to the clipboard, and the outcome of its last call. */
export function useCopy(): { copyStatus: CopyStatus; copyText: (text: string) => Promise<void> } {
    const [copyStatus, setCopyStatus] = useState<CopyStatus>("idle");

    useEffect(() => {
        if (copyStatus === "copied") {
            const timer = setTimeout(() => setCopyStatus("idle"), CONFIRMATION_MS);
            return () => clearTimeout(timer);
        }
    }, [copyStatus]);

    async function copyText(text: string): Promise<void> {
        try {
            await navigator.clipboard.writeText(text);
            setCopyStatus("copied");
        } catch {
            setCopyStatus("failed");
        }
    }

    return { copyStatus, copyText };
}
