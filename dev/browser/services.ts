import { nativeAppLifecycle } from "@/native/app-lifecycle";
import type { Clock } from "@/services/clock";
import { intlRegion } from "@/services/region";
import type { Services } from "@/services/services";
import type { System } from "@/services/system";
import { buildColorVariables } from "@/styles/colors";

import { webCrypto } from "../../desktop/services/web-crypto";
import { createScriptedBiometrics } from "./biometrics";
import { createTabScanner } from "./code-scanner";
import { browserDatePicker } from "./date-picker";
import { browserFileSystem, createBrowserBackupDirectory, createBrowserShareSheet } from "./files";
import { createTabNetwork } from "./network";
import { createDatabaseServices } from "./seed";
import { createScriptedRecognizer } from "./speech-recognizer";

function doNothing(): void {}

const browserSystem: System = {
    applyTheme(_setting, scheme, backgroundColor) {
        const { style } = document.documentElement;
        Object.entries(buildColorVariables(scheme)).forEach(([name, value]) => style.setProperty(name, value));
        Object.assign(style, { colorScheme: scheme, backgroundColor });
    },
    hideSplashScreen: doNothing,
    keepScreenAwake: () => doNothing,
    openUrl: async (url) => void window.open(url, "_blank", "noopener"),
    openSettings: async () => alert("A phone opens its settings here."),
};

/** Returns a running clock that starts at the local time `startTime`, or the real clock when it is null. */
function createClock(startTime: string | null): Clock {
    const offsetMs = startTime === null ? 0 : new Date(startTime).getTime() - Date.now();
    return { getNow: () => Date.now() + offsetMs };
}

/** Builds the stand-ins for a browser. The page's query `parameters` select the states that a phone would cause. */
export function createBrowserServices(parameters: URLSearchParams): Services {
    const clock = createClock(parameters.get("now"));
    const seed = parameters.get("seed");
    const storeName = `tagleaf-${parameters.get("device") ?? "a"}-${seed ?? "own"}`;
    const copyText = (text: string): Promise<void> => navigator.clipboard.writeText(text);
    const backupDirectory = createBrowserBackupDirectory(parameters);
    let sharedText = parameters.get("share");

    return {
        ...createDatabaseServices(`${storeName}.sqlite`, parameters, { clock, crypto: webCrypto }),
        appLifecycle: nativeAppLifecycle,
        biometrics: createScriptedBiometrics(parameters.get("biometrics"), `${storeName}-keystore`),
        clipboard: { copyText, copySecret: copyText },
        clock,
        codeScanner: createTabScanner({ isPermitted: parameters.get("camera") !== "denied" }),
        crypto: webCrypto,
        datePicker: browserDatePicker,
        region: intlRegion,
        backupDirectory,
        directoryPicker: backupDirectory,
        fileSystem: browserFileSystem,
        haptics: { playSuccess: doNothing, playSelection: doNothing },
        network: createTabNetwork({ isWifiOn: parameters.get("wifi") !== "off" }),
        preferences: {
            readValue: async (key) => localStorage.getItem(`${storeName}-${key}`),
            writeValue: async (key, value) => localStorage.setItem(`${storeName}-${key}`, value),
        },
        screenProtection: { protectScreen: () => doNothing },
        shareInbox: {
            subscribe(listener) {
                if (sharedText !== null) {
                    listener(sharedText);
                    sharedText = null;
                }
                return doNothing;
            },
        },
        shareSheet: createBrowserShareSheet(parameters),
        speechRecognizer: createScriptedRecognizer(parameters.get("voice") ?? "Recipe."),
        system: browserSystem,
    };
}
