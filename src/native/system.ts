import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Linking } from "react-native";

import type { System } from "@/services/system";

/** Returns the phone's `System`, and holds the splash screen until `hideSplashScreen` is called. */
export function createNativeSystem(): System {
    SplashScreen.preventAutoHideAsync().catch(console.warn);
    return {
        applyTheme(setting, _scheme, backgroundColor) {
            Appearance.setColorScheme(setting === "system" ? "unspecified" : setting);
            setBackgroundColorAsync(backgroundColor).catch(console.warn);
        },
        hideSplashScreen: () => SplashScreen.hide(),
        keepScreenAwake() {
            const tag = randomUUID();
            activateKeepAwakeAsync(tag).catch(console.warn);
            return () => void deactivateKeepAwake(tag).catch(console.warn);
        },
        openUrl: (url) => Linking.openURL(url),
        openSettings: () => Linking.openSettings(),
    };
}
