import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import plist from "@expo/plist";
import { IOSConfig, withFinalizedMod, type ConfigPlugin } from "expo/config-plugins";

const TARGET_NAME = "expo-sharing-extension";
const MANIFEST_NAME = "PrivacyInfo.xcprivacy";

/** The extension stores a share in the app group's UserDefaults, and reads the dates of its own files. */
const PRIVACY_MANIFEST = {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
        {
            NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
            NSPrivacyAccessedAPITypeReasons: ["1C8F.1"],
        },
        {
            NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryFileTimestamp",
            NSPrivacyAccessedAPITypeReasons: ["C617.1"],
        },
    ],
};

async function writeDisplayName(targetDirectory: string, displayName: string): Promise<void> {
    const path = join(targetDirectory, "Info.plist");
    const infoPlist = plist.parse(await readFile(path, "utf8"));
    await writeFile(path, plist.build({ ...infoPlist, CFBundleDisplayName: displayName }));
}

async function addPrivacyManifest(projectRoot: string, targetDirectory: string): Promise<void> {
    await writeFile(join(targetDirectory, MANIFEST_NAME), plist.build(PRIVACY_MANIFEST));
    const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    // The library's helpers look for the phase by a name that expo-sharing does not give it, and would use the app's.
    const [resourcesPhase] = project
        .pbxNativeTargetSection()
        [targetUuid].buildPhases.flatMap(
            ({ value }: { value: string }) => project.hash.project.objects.PBXResourcesBuildPhase[value] ?? [],
        );
    if (resourcesPhase.files.length > 0) {
        return;
    }
    const file = project.addFile(`./${MANIFEST_NAME}`, project.findPBXGroupKey({ name: TARGET_NAME }));
    file.uuid = project.generateUuid();
    project.addToPbxBuildFileSection(file);
    resourcesPhase.files.push({ value: file.uuid, comment: `${MANIFEST_NAME} in Resources` });
    await writeFile(project.filepath, project.writeSync());
}

/** Gives the iOS share extension the app's name and a privacy manifest. expo-sharing has an option for neither. */
const withShareExtension: ConfigPlugin = (config) =>
    withFinalizedMod(config, [
        "ios",
        async (mod) => {
            const targetDirectory = join(mod.modRequest.platformProjectRoot, TARGET_NAME);
            await writeDisplayName(targetDirectory, mod.name);
            await addPrivacyManifest(mod.modRequest.projectRoot, targetDirectory);
            return mod;
        },
    ]);

export default withShareExtension;
