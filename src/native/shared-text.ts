import type { SharePayload } from "expo-sharing";

/**
 * Returns the text and links of one share, one per line, or "" when it has none.
 * An iOS app often shares a link both alone and inside its text; it appears once.
 */
export function buildSharedText(payloads: readonly SharePayload[]): string {
    const getValues = (shareType: SharePayload["shareType"]): string[] =>
        payloads.filter((payload) => payload.shareType === shareType).map((payload) => payload.value);
    const texts = getValues("text").filter((text) => text.trim() !== "");
    const urls = getValues("url").filter((url) => !texts.some((text) => text.includes(url)));
    return [...texts, ...urls].join("\n");
}
