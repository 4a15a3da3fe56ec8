import { AppState, Platform, type AppStateStatus } from "react-native";

import type { AppLifecycle } from "@/services/app-lifecycle";

/** How soon after a successful biometric prompt the app has to be active again for the pause to be the prompt's. */
const RESUME_TIMEOUT_MS = 2000;

const promptFailureListeners = new Set<() => void>();
let isPromptOpen = false;
let promptEndTime = 0;

/**
 * Runs `showPrompt`, which shows the system's biometric prompt. Some Android devices pause the activity for it, and
 * React Native reports a pause as "background". That report is withheld unless the user turns out to have left.
 */
export async function runSystemPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
    isPromptOpen = Platform.OS === "android";
    try {
        return await showPrompt();
    } catch (error) {
        // Leaving the app makes the prompt fail.
        promptFailureListeners.forEach((listener) => listener());
        throw error;
    } finally {
        isPromptOpen = false;
        promptEndTime = performance.now();
    }
}

/** Reports React Native's app state. */
export const nativeAppLifecycle: AppLifecycle = {
    subscribe(listener) {
        let isBackgroundWithheld = false;

        function reportWithheldBackground(): void {
            if (isBackgroundWithheld) {
                isBackgroundWithheld = false;
                listener("background");
            }
        }

        // iOS is only "inactive" during Face ID and password autofill, which must not end the unlock that they serve.
        function handleChange(status: AppStateStatus): void {
            if (status === "background" && isPromptOpen) {
                isBackgroundWithheld = true;
            } else if (status === "background") {
                listener("background");
            } else if (status === "active") {
                // Android stops JavaScript timers in the background, so the timeout is checked on the return.
                if (!isPromptOpen && performance.now() - promptEndTime > RESUME_TIMEOUT_MS) {
                    reportWithheldBackground();
                }
                isBackgroundWithheld = false;
                listener("foreground");
            }
        }

        const subscription = AppState.addEventListener("change", handleChange);
        promptFailureListeners.add(reportWithheldBackground);
        return () => {
            subscription.remove();
            promptFailureListeners.delete(reportWithheldBackground);
        };
    },
};
