import { AppState } from "react-native";

import type { AppLifecycle } from "@/services/app-lifecycle";

/** Reports React Native's app state. */
export const nativeAppLifecycle: AppLifecycle = {
    subscribe(listener) {
        // iOS is only "inactive" during password autofill, which must not end the unlock that it serves.
        const subscription = AppState.addEventListener("change", (status) => {
            if (status === "background") {
                listener("background");
            } else if (status === "active") {
                listener("foreground");
            }
        });
        return () => subscription.remove();
    },
};
