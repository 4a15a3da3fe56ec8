import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/** ML Kit finds the uploader of its usage reports through this service. Without it, reports are discarded. */
const TELEMETRY_SERVICE = "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";
/** Makes Google Play download its scanner screen on install. The app scans with the bundled model instead. */
const SCANNER_DOWNLOAD = "com.google.mlkit.vision.DEPENDENCIES";

interface ManifestElement {
    $: { "android:name": string };
}

/** Returns `elements` with a marker that removes the element called `name` from the merged manifest. */
function addRemovalMarker(elements: ManifestElement[] | undefined, name: string): ManifestElement[] {
    const marker = { $: { "android:name": name, "tools:node": "remove" } };
    return [...(elements ?? []).filter((element) => element.$["android:name"] !== name), marker];
}

/** Removes the manifest entries through which expo-camera's Android scanner contacts Google. */
const withoutScannerTelemetry: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        mod.modResults = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.service = addRemovalMarker(application.service, TELEMETRY_SERVICE);
        application["meta-data"] = addRemovalMarker(application["meta-data"], SCANNER_DOWNLOAD);
        return mod;
    });

export default withoutScannerTelemetry;
