import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import QuickCrypto from "react-native-quick-crypto";

import type { Services } from "@/services/services";

import { Privacy } from "../../modules/privacy";
import { nativeAppLifecycle } from "./app-lifecycle";
import { nativeBackupDirectory, nativeDirectoryPicker } from "./backup-directory";
import { nativeBiometrics } from "./biometrics";
import { nativeCodeScanner } from "./code-scanner";
import { createCrypto } from "./crypto";
import { nativeDatabaseFiles, openNativeDatabase } from "./database";
import { nativeDatePicker } from "./date-picker";
import { nativeFileSystem } from "./file-system";
import { nativeHaptics } from "./haptics";
import { createNativeNetwork } from "./network";
import { nativeRegion } from "./region";
import { createNativeScreenProtection } from "./screen-protection";
import { nativeShareInbox } from "./share-inbox";
import { nativeShareSheet } from "./share-sheet";
import { nativeSpeechRecognizer } from "./speech-recognizer";
import { createNativeSystem } from "./system";
import { clearTemporaryFiles } from "./temporary-files";

/** Returns the phone's services. Call it once, before the first render. */
export function createNativeServices(): Services {
    clearTemporaryFiles();
    return {
        openDatabase: openNativeDatabase,
        databaseFiles: nativeDatabaseFiles,
        appLifecycle: nativeAppLifecycle,
        biometrics: nativeBiometrics,
        clipboard: {
            async copyText(text) {
                await setStringAsync(text);
            },
            copySecret: (text) => Privacy.copySecretAsync(text),
        },
        clock: { getNow: () => Date.now() },
        codeScanner: nativeCodeScanner,
        crypto: createCrypto(QuickCrypto, randomUUID),
        datePicker: nativeDatePicker,
        backupDirectory: nativeBackupDirectory,
        directoryPicker: nativeDirectoryPicker,
        fileSystem: nativeFileSystem,
        haptics: nativeHaptics,
        network: createNativeNetwork(),
        region: nativeRegion,
        preferences: {
            readValue: (key) => AsyncStorage.getItem(key),
            writeValue: (key, value) => AsyncStorage.setItem(key, value),
        },
        screenProtection: createNativeScreenProtection(),
        shareInbox: nativeShareInbox,
        shareSheet: nativeShareSheet,
        speechRecognizer: nativeSpeechRecognizer,
        system: createNativeSystem(),
    };
}
