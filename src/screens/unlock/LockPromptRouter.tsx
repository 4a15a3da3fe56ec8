import { NavigationContainerRefContext, StackActions } from "@react-navigation/native";
import { use, useEffect, type ReactNode } from "react";

import { usePromptController } from "@/context/lock-context";

/** Keeps the Unlock screen on the stack exactly while a lock prompt is open. It belongs in the navigation container. */
export function LockPromptRouter(): ReactNode {
    const navigation = use(NavigationContainerRefContext);
    const controller = usePromptController();

    useEffect(() => {
        if (navigation === undefined) {
            return undefined;
        }
        const findUnlockRoute = () => navigation.getRootState()?.routes.find((route) => route.name === "Unlock");

        // A listener, not an effect: the screen has to be gone before the action that waited for it navigates.
        const unsubscribeFromPrompts = controller.subscribe(() => {
            const route = findUnlockRoute();
            const isPromptOpen = controller.getPrompt() !== null;
            if (isPromptOpen && route === undefined) {
                navigation.dispatch(StackActions.push("Unlock"));
            } else if (!isPromptOpen && route !== undefined) {
                navigation.dispatch({
                    ...StackActions.pop(),
                    source: route.key,
                    target: navigation.getRootState()?.key,
                });
            }
        });
        // The back button removes the screen without asking the prompt.
        const unsubscribeFromState = navigation.addListener("state", () => {
            if (findUnlockRoute() === undefined) {
                controller.getPrompt()?.cancel();
            }
        });
        return () => {
            unsubscribeFromPrompts();
            unsubscribeFromState();
        };
    }, [navigation, controller]);

    return null;
}
