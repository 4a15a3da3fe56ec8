import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { TestContext } from "node:test";

import plist from "@expo/plist";

import { readAutolinking } from "./project";

const EXPECTED_USAGE_KEYS = [
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSSpeechRecognitionUsageDescription",
];
const APP_GROUPS_KEY = "com.apple.security.application-groups";

interface ExpoModules {
    modules: { pods: { podName: string }[]; modules: { class: string }[] }[];
}

/** Checks the iOS project that was generated in `directory`. */
export async function checkIosProject(context: TestContext, directory: string): Promise<void> {
    const readPlist = (path: string): ReturnType<typeof plist.parse> =>
        plist.parse(readFileSync(join(directory, "ios", path), "utf8"));
    const appInfo = readPlist("Tagleaf/Info.plist");
    const appEntitlements = readPlist("Tagleaf/Tagleaf.entitlements");
    const extensionInfo = readPlist("expo-sharing-extension/Info.plist");
    const usageKeys = Object.keys(appInfo).filter((key) => key.endsWith("UsageDescription"));

    await context.test("iOS: the app declares only the expected permissions", () => {
        assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
    });

    await context.test("iOS: no usage text is a library's default", () => {
        usageKeys.forEach((key) => assert.match(appInfo[key], /^Tagleaf /));
    });

    await context.test("iOS: the app has no iCloud or push entitlement", () => {
        assert.deepEqual(Object.keys(appEntitlements), [APP_GROUPS_KEY]);
    });

    await context.test("iOS: the Files app cannot reach the database", () => {
        assert.notEqual(appInfo.UIFileSharingEnabled, true);
    });

    await context.test("iOS: updates are off", () => {
        assert.equal(readPlist("Tagleaf/Supporting/Expo.plist").EXUpdatesEnabled, false);
    });

    await context.test("iOS: the share extension accepts text and links under the app's name", () => {
        assert.equal(extensionInfo.CFBundleDisplayName, "Tagleaf");
        assert.deepEqual(
            { ...extensionInfo.NSExtension.NSExtensionAttributes.NSExtensionActivationRule },
            { NSExtensionActivationSupportsText: true, NSExtensionActivationSupportsWebURLWithMaxCount: 1 },
        );
    });

    await context.test("iOS: the share extension and the app use one app group", () => {
        const extensionEntitlements = readPlist("expo-sharing-extension/expo-sharing-extension.entitlements");
        assert.deepEqual(appEntitlements[APP_GROUPS_KEY], [appInfo.ExpoShareIntoAppGroupId]);
        assert.deepEqual(extensionEntitlements[APP_GROUPS_KEY], [appInfo.ExpoShareIntoAppGroupId]);
        assert.equal(extensionInfo.AppGroupId, appInfo.ExpoShareIntoAppGroupId);
    });

    await context.test("iOS: the local modules are autolinked", () => {
        const { modules } = readAutolinking<ExpoModules>("resolve", "apple");
        const localModules = modules.filter(({ pods }) => pods.some(({ podName }) => podName.startsWith("Tagleaf")));
        assert.deepEqual(localModules.flatMap((entry) => entry.modules.map((module) => module.class)).sort(), [
            "PlainInputModule",
            "PrivacyModule",
        ]);
    });
}
