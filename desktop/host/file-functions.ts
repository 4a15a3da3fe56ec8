import { join } from "node:path";

import type { FileFunctions } from "../protocol";
import { readJson, writePrivateJson } from "./private-files";

const PREFERENCES_FILE_NAME = "preferences.json";

/** The preferences in `dataDirectory`, and the page that "Export for desktop" fills. */
export function createFileFunctions(dataDirectory: string, readDesktopPage: () => Promise<string>): FileFunctions {
    const path = join(dataDirectory, PREFERENCES_FILE_NAME);
    const readPreferences = (): Record<string, string> => readJson(path) ?? {};
    return {
        readDesktopPage,
        readPreference: (key) => readPreferences()[key] ?? null,
        writePreference: (key, value) => writePrivateJson(path, { ...readPreferences(), [key]: value }),
    };
}
