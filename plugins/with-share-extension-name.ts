import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import plist from "@expo/plist";
import { withFinalizedMod, type ConfigPlugin } from "expo/config-plugins";

/** Names the iOS share extension after the app. expo-sharing names it "expo-sharing-extension", with no option. */
const withShareExtensionName: ConfigPlugin = (config) =>
    withFinalizedMod(config, [
        "ios",
        async (mod) => {
            const path = join(mod.modRequest.platformProjectRoot, "expo-sharing-extension", "Info.plist");
            const infoPlist = plist.parse(await readFile(path, "utf8"));
            await writeFile(path, plist.build({ ...infoPlist, CFBundleDisplayName: mod.name }));
            return mod;
        },
    ]);

export default withShareExtensionName;
