import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { PALETTES } from "./src/styles/colors";

const APPLICATION_ID = "app.tagleaf.notes";
const MICROPHONE_USAGE = "Tagleaf listens while you search by voice. Your voice never leaves this phone.";
const FACE_ID_USAGE = "Tagleaf uses Face ID to open your locked notes, if you turn that on.";

const config: ExpoConfig = {
    name: "Tagleaf",
    slug: "tagleaf",
    version,
    platforms: ["ios", "android"],
    scheme: "tagleaf",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    primaryColor: PALETTES.light.accent,
    updates: { enabled: false },
    experiments: { reactCompiler: true },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: "2",
        // The lock and sync use AES-256-GCM and PBKDF2 from the app's own copy of OpenSSL, not from the system.
        config: { usesNonExemptEncryption: true },
        privacyManifests: {
            NSPrivacyAccessedAPITypes: [
                {
                    // The app reads its own defaults, and those of the app group, where the share extension writes.
                    NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
                    NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
                },
                {
                    // Its own files, and those in the backup directory that the user picked.
                    NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryFileTimestamp",
                    NSPrivacyAccessedAPITypeReasons: ["C617.1", "3B52.1"],
                },
            ],
        },
        infoPlist: {
            NSLocalNetworkUsageDescription: "Tagleaf syncs your notes directly with your other device on this Wi-Fi.",
        },
    },
    android: {
        package: APPLICATION_ID,
        versionCode: 2,
        adaptiveIcon: {
            backgroundColor: PALETTES.light.accent,
            foregroundImage: "./assets/adaptive-icon.png",
            monochromeImage: "./assets/monochrome-icon.png",
        },
        allowBackup: false,
        // react-native-keyboard-controller needs adjustResize to receive the keyboard's insets.
        softwareKeyboardLayoutMode: "resize",
        // With predictive back, the system can leave the app before the editor asks about unsaved changes.
        predictiveBackGestureEnabled: false,
        blockedPermissions: [
            "android.permission.READ_EXTERNAL_STORAGE",
            "android.permission.READ_MEDIA_IMAGES",
            "android.permission.SYSTEM_ALERT_WINDOW",
            "android.permission.WRITE_EXTERNAL_STORAGE",
        ],
    },
    plugins: [
        // An app built with the iOS 27 SDK ends at launch unless it uses the scene life cycle.
        ["expo-build-properties", { ios: { enableSceneSupport: true } }],
        // The app's own rules exclude every file from backups. The library's would replace them and exclude only its own.
        ["expo-secure-store", { faceIDPermission: FACE_ID_USAGE, configureAndroidBackup: false }],
        ["expo-local-authentication", { faceIDPermission: FACE_ID_USAGE }],
        [
            "expo-camera",
            {
                cameraPermission: "Tagleaf uses the camera to scan the sync code on your other device.",
                microphonePermission: MICROPHONE_USAGE,
            },
        ],
        [
            "expo-speech-recognition",
            {
                microphonePermission: MICROPHONE_USAGE,
                speechRecognitionPermission: "Tagleaf turns your spoken search into text on this phone.",
            },
        ],
        [
            "expo-sharing",
            {
                ios: {
                    enabled: true,
                    extensionBundleIdentifier: `${APPLICATION_ID}.share`,
                    appGroupId: `group.${APPLICATION_ID}`,
                    activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
                },
                android: { enabled: true, singleShareMimeTypes: ["text/plain"] },
            },
        ],
        [
            "expo-splash-screen",
            // There is no dark variant: it would follow the system's theme, which may differ from the app's.
            { image: "./assets/splash-icon.png", imageWidth: 180, backgroundColor: PALETTES.light.accent },
        ],
        "react-native-quick-crypto",
        "./plugins/with-accent-color.ts",
        "./plugins/with-share-extension.ts",
        "./plugins/without-android-backup.ts",
        "./plugins/without-scanner-telemetry.ts",
        "./plugins/without-share-replay.ts",
    ],
};

export default config;
