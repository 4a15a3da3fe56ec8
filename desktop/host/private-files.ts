import { chmodSync, existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";

const PRIVATE_DIRECTORY_MODE = 0o700;
export const PRIVATE_FILE_MODE = 0o600;

/** Creates the directory at `path` for its owner alone. An existing directory keeps its mode. */
export function createPrivateDirectory(path: string): void {
    mkdirSync(path, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
}

/** Creates the file at `path` if it is missing, and limits it to its owner. */
export function ensurePrivateFile(path: string): void {
    // Closing any descriptor of a file releases the process's locks on it, so an existing file is not opened.
    if (!existsSync(path)) {
        writeFileSync(path, "", { flag: "a", mode: PRIVATE_FILE_MODE });
    }
    chmodSync(path, PRIVATE_FILE_MODE);
}

/** Replaces the file at `path` atomically. */
export function writePrivateJson(path: string, value: unknown): void {
    writeFileSync(`${path}.tmp`, JSON.stringify(value), { mode: PRIVATE_FILE_MODE });
    renameSync(`${path}.tmp`, path);
}

/** Returns null when the file at `path` is missing or is not JSON. Use it only for values that can be recreated. */
export function readJson<Value>(path: string): Value | null {
    try {
        return JSON.parse(readFileSync(path, "utf8")) as Value;
    } catch {
        return null;
    }
}
