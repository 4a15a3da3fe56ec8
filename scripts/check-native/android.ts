import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { TestContext } from "node:test";

import { AndroidConfig, XML } from "expo/config-plugins";

import { readAutolinking } from "./project";

const { Manifest } = AndroidConfig;

/** Only CAMERA and RECORD_AUDIO prompt the user. */
const EXPECTED_PERMISSIONS = [
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "CHANGE_NETWORK_STATE",
    "DETECT_SCREEN_CAPTURE",
    "INTERNET",
    "RECORD_AUDIO",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
].map((name) => `android.permission.${name}`);

interface ManifestElement {
    $: { "android:name": string; "tools:node"?: string };
}

interface ExpoModules {
    modules: { projects: { sourceDir: string; modules: { classifier: string }[] }[] }[];
}

interface ReactNativeModules {
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

type ExtractionRules = Record<string, { exclude: { $: { domain: string; path: string } }[] }[]>;

function getNames(elements: ManifestElement[] = []): string[] {
    return elements.map((element) => element.$["android:name"]);
}

function getRemovedNames(elements: ManifestElement[] = []): string[] {
    return getNames(elements.filter((element) => element.$["tools:node"] === "remove"));
}

async function readPermissions(manifestPath: string): Promise<string[]> {
    const { manifest } = (await XML.readXMLAsync({ path: manifestPath })) as AndroidConfig.Manifest.AndroidManifest;
    return getNames([...(manifest["uses-permission"] ?? []), ...(manifest["uses-permission-sdk-23"] ?? [])]);
}

/** Checks the Android project that was generated in `directory`. */
export async function checkAndroidProject(context: TestContext, directory: string): Promise<void> {
    const sourceDirectory = join(directory, "android/app/src/main");
    const androidManifest = await Manifest.readAndroidManifestAsync(join(sourceDirectory, "AndroidManifest.xml"));
    const application = Manifest.getMainApplicationOrThrow(androidManifest);
    const activity = Manifest.getMainActivityOrThrow(androidManifest);
    const expoProjects = readAutolinking<ExpoModules>("resolve", "android").modules.flatMap(({ projects }) => projects);

    await context.test("Android: the app and its libraries request only the expected permissions", async () => {
        const { dependencies } = readAutolinking<ReactNativeModules>("react-native-config", "android");
        const libraries = [
            ...expoProjects,
            ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
        ];
        const manifestPaths = [sourceDirectory, ...libraries.map(({ sourceDir }) => join(sourceDir, "src/main"))]
            .map((path) => join(path, "AndroidManifest.xml"))
            .filter((path) => existsSync(path));
        const requested = new Set((await Promise.all(manifestPaths.map(readPermissions))).flat());
        const removed = getRemovedNames(androidManifest.manifest["uses-permission"]);
        assert.deepEqual([...requested].filter((name) => !removed.includes(name)).sort(), EXPECTED_PERMISSIONS);
    });

    await context.test("Android: no data is backed up or transferred", async () => {
        assert.equal(application.$["android:allowBackup"], "false");
        const resourceName = String(application.$["android:dataExtractionRules"]).replace("@", "");
        const xml = await XML.readXMLAsync({ path: join(sourceDirectory, "res", `${resourceName}.xml`) });
        const rules = xml["data-extraction-rules"] as ExtractionRules;
        for (const section of ["cloud-backup", "device-transfer"]) {
            assert.deepEqual(
                rules[section]?.[0]?.exclude.map(({ $ }) => `${$.domain}:${$.path}`),
                ["root:.", "file:.", "database:.", "sharedpref:.", "external:."],
            );
        }
    });

    await context.test("Android: the scanner's telemetry and download are removed", () => {
        assert.deepEqual(getRemovedNames([...(application.service ?? []), ...(application["meta-data"] ?? [])]), [
            "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
            "com.google.mlkit.vision.DEPENDENCIES",
        ]);
    });

    await context.test("Android: updates are off", () => {
        assert.equal(
            Manifest.getMainApplicationMetaDataValue(androidManifest, "expo.modules.updates.ENABLED"),
            "false",
        );
    });

    await context.test("Android: the running activity receives shared text", () => {
        const filter = activity["intent-filter"]?.find(({ action }) =>
            getNames(action).includes("android.intent.action.SEND"),
        );
        assert.deepEqual(
            filter?.data?.map(({ $ }) => $["android:mimeType"]),
            ["text/plain"],
        );
        assert.equal(activity.$["android:launchMode"], "singleTask");
    });

    await context.test("Android: a restored activity discards its share before expo-sharing reads it", () => {
        const source = readFileSync(AndroidConfig.Paths.getProjectFilePath(directory, "MainActivity"), "utf8");
        assert.match(source, /LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*ACTION_MAIN.*super\.onCreate\(/s);
    });

    await context.test("Android: no library replaces the backup rules", () => {
        assert.equal(application.$["android:dataExtractionRules"], "@xml/data_extraction_rules");
        assert.equal(application.$["android:fullBackupContent"], undefined);
    });

    await context.test("Android: the keyboard resizes the window", () => {
        assert.equal(activity.$["android:windowSoftInputMode"], "adjustResize");
    });

    await context.test("Android: the back gesture reaches the app", () => {
        assert.equal(application.$["android:enableOnBackInvokedCallback"], "false");
    });

    await context.test("Android: the local modules are autolinked", () => {
        const classNames = expoProjects.flatMap(({ modules }) => modules.map(({ classifier }) => classifier));
        assert.ok(classNames.includes("expo.modules.privacy.PrivacyModule"));
        assert.ok(classNames.includes("expo.modules.backupdirectory.BackupDirectoryModule"));
    });
}
