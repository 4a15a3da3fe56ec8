import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { AppState, Linking } from "react-native";

import type { ShareInbox } from "@/services/share-sheet";

import { buildSharedText } from "./shared-text";

/** Reads raw payloads only: `useIncomingShare` and `getResolvedSharedPayloadsAsync` would fetch a shared URL. */
export const nativeShareInbox: ShareInbox = {
    subscribe(listener) {
        function deliverPendingShare(): void {
            const payloads = getSharedPayloads();
            if (payloads.length === 0) {
                return;
            }
            clearSharedPayloads();
            const text = buildSharedText(payloads);
            if (text !== "") {
                listener(text);
            }
        }

        // A share opens the app by URL. If iOS refuses to, the share waits until the app is next active.
        const subscriptions = [
            Linking.addEventListener("url", deliverPendingShare),
            AppState.addEventListener("change", (state) => state === "active" && deliverPendingShare()),
        ];
        deliverPendingShare();
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};
