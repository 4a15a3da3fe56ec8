import { usePreventRemove } from "@react-navigation/native";

import { useConfirm } from "@/actions/use-action-menu";
import type { Editor } from "@/hooks/use-editor";
import { useStackNavigation } from "@/routing/routes";

/** Asks before the screen closes on changes that are neither saved nor given up. */
export function useDiscardGuard({ hasChanges, closeDraft, isDraftClosed }: Editor): void {
    const navigation = useStackNavigation();
    const confirm = useConfirm();

    usePreventRemove(hasChanges, async ({ data }) => {
        const confirmation = { title: "Discard your changes?", confirmLabel: "Discard", cancelLabel: "Keep editing" };
        if (isDraftClosed() || (await confirm(confirmation))) {
            closeDraft();
            navigation.dispatch(data.action);
        }
    });
}
