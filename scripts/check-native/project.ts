import { execFileSync } from "node:child_process";
import { cpSync, symlinkSync } from "node:fs";
import { join } from "node:path";

const PROJECT_ROOT = join(__dirname, "..", "..");

/** Everything that app.config.ts and its plugins read. */
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "tsconfig.json", "assets", "modules", "plugins", "src"];

/** Runs an installed command offline and returns its standard output. Throws when it fails. */
export function runCommand(command: string[], workingDirectory = PROJECT_ROOT): string {
    return execFileSync("npx", ["--no", "--", ...command], {
        cwd: workingDirectory,
        encoding: "utf8",
        maxBuffer: 64 * 1024 * 1024,
        env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    });
}

/** Runs an autolinking `subcommand` for `platform` and returns its JSON result. */
export function readAutolinking<Result>(subcommand: string, platform: "android" | "apple"): Result {
    return JSON.parse(runCommand(["expo-modules-autolinking", subcommand, "--platform", platform, "--json"]));
}

/** Copies the project to `directory` and generates its android/ and ios/ projects there. */
export function generateNativeProjects(directory: string): void {
    for (const name of PREBUILD_INPUTS) {
        cpSync(join(PROJECT_ROOT, name), join(directory, name), { recursive: true });
    }
    symlinkSync(join(PROJECT_ROOT, "node_modules"), join(directory, "node_modules"), "junction");
    runCommand(["expo", "prebuild", "--no-install"], directory);
}
