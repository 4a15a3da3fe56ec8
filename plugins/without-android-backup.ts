import { join } from "node:path";

import { AndroidConfig, withAndroidManifest, withDangerousMod, XML, type ConfigPlugin } from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/** Excludes all data from cloud backup and from device transfer, which `allowBackup` does not stop from Android 12. */
const withoutAndroidBackup: ConfigPlugin = (config) => {
    config = withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
        return mod;
    });
    return withDangerousMod(config, [
        "android",
        async (mod) => {
            const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
            const rules = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
            await XML.writeXMLAsync({
                path: join(resourceDirectory, "xml", `${RESOURCE_NAME}.xml`),
                xml: { "data-extraction-rules": { "cloud-backup": rules, "device-transfer": rules } },
            });
            return mod;
        },
    ]);
};

export default withoutAndroidBackup;
