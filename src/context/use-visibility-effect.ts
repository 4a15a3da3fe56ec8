import { useEffect, useEffectEvent } from "react";

import type { AppVisibility } from "@/services/app-lifecycle";

import { useCoreServices } from "./services-context";

/** Calls `onEnter` each time the app's visibility becomes `visibility`. */
export function useVisibilityEffect(visibility: AppVisibility, onEnter: () => void): void {
    const { appLifecycle } = useCoreServices();
    const handleChange = useEffectEvent((currentVisibility: AppVisibility) => {
        if (currentVisibility === visibility) {
            onEnter();
        }
    });
    useEffect(() => appLifecycle.subscribe(handleChange), [appLifecycle]);
}
