const { execFileSync } = require("node:child_process");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativewind } = require("nativewind/metro");

const REPOSITORY_ROOT = path.resolve(__dirname, "..");

/** Builds the Metro config of the phone entry or the dev entry, whose root is `projectRoot`. */
function createMetroConfig(projectRoot) {
    // The desktop page is an asset of the app, so it must exist before Metro resolves it.
    execFileSync(process.execPath, ["--import", "tsx", "desktop/build/main.ts"], { cwd: REPOSITORY_ROOT });
    return withNativewind(getDefaultConfig(projectRoot), { disableTypeScriptGeneration: true });
}

module.exports = { createMetroConfig, REPOSITORY_ROOT };
