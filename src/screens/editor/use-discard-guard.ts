import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useConfirm } from "@/actions/use-action-menu";
import { useStackNavigation } from "@/routing/routes";

/** Asks before the screen closes while `hasChanges`. Returns a function that lets the next close pass. */
export function useDiscardGuard(hasChanges: boolean): () => void {
    const navigation = useStackNavigation();
    const confirm = useConfirm();
    const isCloseAllowedRef = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        const confirmation = { title: "Discard your changes?", confirmLabel: "Discard", cancelLabel: "Keep editing" };
        if (isCloseAllowedRef.current || (await confirm(confirmation))) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isCloseAllowedRef.current = true;
    };
}
