import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { AppState, Platform } from "react-native";

import type { ScreenProtection } from "@/services/screen-protection";

import { Privacy } from "../../modules/privacy";

function setNativeProtection(isEnabled: boolean): void {
    (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync()).catch(console.error);
    if (Platform.OS === "ios") {
        // The app switcher blur of expo-screen-capture covers only the root view, not a modal screen above it.
        Privacy.setAppSwitcherCoverAsync(isEnabled).catch(console.error);
    }
}

/** Returns the phone's `ScreenProtection`. */
export function createNativeScreenProtection(): ScreenProtection {
    const requests = new Set<symbol>();
    let isProtected = false;

    function updateProtection(): void {
        // Going to the background ends every reveal, but the system may take its snapshot before the masked
        // screen is drawn. So protection ends only while the app is active.
        const shouldProtect = requests.size > 0 || (isProtected && AppState.currentState !== "active");
        if (shouldProtect !== isProtected) {
            isProtected = shouldProtect;
            setNativeProtection(isProtected);
        }
    }

    AppState.addEventListener("change", updateProtection);
    return {
        protectScreen() {
            const request = Symbol();
            requests.add(request);
            updateProtection();
            return () => {
                requests.delete(request);
                updateProtection();
            };
        },
    };
}
