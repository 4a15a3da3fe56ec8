import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { TestContext } from "node:test";

import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";

import { readAutolinking } from "./project";

const EXPECTED_USAGE_KEYS = [
    "NSCameraUsageDescription",
    "NSFaceIDUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSSpeechRecognitionUsageDescription",
];
const EXPECTED_PRIVACY_REASONS = {
    Tagleaf: ["1C8F.1", "3B52.1", "C617.1", "CA92.1"],
    "expo-sharing-extension": ["1C8F.1", "C617.1"],
};
const APP_GROUPS_KEY = "com.apple.security.application-groups";

interface ExpoModules {
    modules: { pods: { podName: string }[]; modules: { class: string }[] }[];
}

interface PrivacyManifest {
    NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPITypeReasons: string[] }[];
}

function listPrivacyReasons(manifest: PrivacyManifest): string[] {
    return manifest.NSPrivacyAccessedAPITypes.flatMap((entry) => entry.NSPrivacyAccessedAPITypeReasons).sort();
}

/** Lists the paths, relative to ios/, of the privacy manifests that the target `targetName` copies to its bundle. */
function listBundledManifests(directory: string, targetName: string): string[] {
    const project = IOSConfig.XcodeUtils.getPbxproj(directory);
    const { objects } = project.hash.project;
    const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    const groups: { path?: string; children?: { value: string }[] }[] = Object.values(objects.PBXGroup);
    const paths: string[] = [];
    for (const phase of target.buildPhases) {
        for (const buildFile of objects.PBXResourcesBuildPhase[phase.value]?.files ?? []) {
            const { fileRef } = objects.PBXBuildFile[buildFile.value];
            const group = groups.find(({ children }) => children?.some(({ value }) => value === fileRef));
            const segments = [group?.path ?? "", objects.PBXFileReference[fileRef].path];
            paths.push(join(...segments.map(IOSConfig.XcodeUtils.unquote)));
        }
    }
    return paths.filter((path) => path.endsWith(".xcprivacy"));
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

    await context.test("iOS: a scene delegate starts the app", () => {
        const [scene] = appInfo.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
        assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
        const appDelegate = readFileSync(join(directory, "ios/Tagleaf/AppDelegate.swift"), "utf8");
        assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    });

    await context.test("iOS: the app declares its encryption", () => {
        assert.equal(appInfo.ITSAppUsesNonExemptEncryption, true);
    });

    for (const [targetName, expectedReasons] of Object.entries(EXPECTED_PRIVACY_REASONS)) {
        await context.test(`iOS: ${targetName} bundles its own privacy manifest`, () => {
            const path = join(targetName, "PrivacyInfo.xcprivacy");
            assert.deepEqual(listBundledManifests(directory, targetName), [path]);
            assert.deepEqual(listPrivacyReasons(readPlist(path)), expectedReasons);
        });
    }

    await context.test("iOS: the local modules are autolinked", () => {
        const { modules } = readAutolinking<ExpoModules>("resolve", "apple");
        const localModules = modules.filter(({ pods }) => pods.some(({ podName }) => podName.startsWith("Tagleaf")));
        assert.deepEqual(localModules.flatMap((entry) => entry.modules.map((module) => module.class)).sort(), [
            "BackupDirectoryModule",
            "PlainInputModule",
            "PrivacyModule",
        ]);
    });
}
