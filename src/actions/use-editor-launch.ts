import { useEffect } from "react";

import { useServices } from "@/context/services-context";
import { useInitialStoredDrafts } from "@/hooks/use-stored-draft";
import { useStackNavigation } from "@/routing/routes";

/** Reopens the drafts that the last run left, then opens an editor for each incoming share. For the root screen. */
export function useEditorLaunch(): void {
    const navigation = useStackNavigation();
    const { shareInbox } = useServices();
    const storedDrafts = useInitialStoredDrafts();

    useEffect(() => {
        if (storedDrafts === null) {
            return undefined;
        }
        for (const { id, itemId, conflictId } of storedDrafts) {
            navigation.push("Editor", {
                storedDraftId: id,
                itemId: itemId ?? undefined,
                conflictId: conflictId ?? undefined,
            });
        }
        // `push` stacks a new editor over an open one, so a share never replaces a draft.
        return shareInbox.subscribe((sharedText) => navigation.push("Editor", { sharedText }));
    }, [storedDrafts, shareInbox, navigation]);
}
