import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { basename, join } from "node:path";
import type { TestContext } from "node:test";

import { runCommand } from "./project";

const PLATFORMS = ["ios", "android"] as const;
const EXPECTED_FONTS = [
    "IBMPlexMono_400Regular",
    "Inter-Bold",
    "Inter-Medium",
    "Inter-Regular",
    "Inter-SemiBold",
    "Ionicons",
];
const DEVELOPMENT_SOURCE_PATTERN =
    /^\/(dev|test|bench)\/|\/node_modules\/(@sqlite\.org|better-sqlite3|react-native-web)\//;

interface ExportMetadata {
    fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string; ext: string }[] }>;
}

/** Keyed by the hash that names the exported file. */
type AssetMap = Record<string, { name: string }>;

/** Compiles both phone bundles to Hermes bytecode in `directory`, with source maps. */
export function exportBundles(directory: string): void {
    const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
    runCommand(["expo", "export", ...platformOptions, "--source-maps", "--dump-assetmap", "--output-dir", directory]);
}

/** Checks the bundles that were exported to `directory`. */
export async function checkBundles(context: TestContext, directory: string): Promise<void> {
    const readJson = <Content>(path: string): Content => JSON.parse(readFileSync(join(directory, path), "utf8"));
    const { fileMetadata } = readJson<ExportMetadata>("metadata.json");
    const assetMap = readJson<AssetMap>("assetmap.json");

    for (const platform of PLATFORMS) {
        const { bundle, assets } = fileMetadata[platform];
        const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
        const getAssetNames = (...extensions: string[]): (string | undefined)[] =>
            assets.filter(({ ext }) => extensions.includes(ext)).map(({ path }) => assetMap[basename(path)]?.name);

        await context.test(`${platform} bundle: it is Hermes bytecode of the app with its native services`, () => {
            assert.match(bundle, /\.hbc$/);
            assert.ok(sources.includes("/src/App.tsx"));
            assert.ok(sources.includes("/src/native/services.ts"));
        });

        await context.test(`${platform} bundle: it holds no development or test code`, () => {
            assert.deepEqual(
                sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
                [],
            );
        });

        await context.test(`${platform} bundle: it holds only the icon font and the text fonts`, () => {
            assert.deepEqual(getAssetNames("ttf", "otf").sort(), EXPECTED_FONTS);
        });

        await context.test(`${platform} bundle: it holds the desktop page`, () => {
            assert.deepEqual(getAssetNames("html"), ["tagleaf"]);
        });
    }
}
