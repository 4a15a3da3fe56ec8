import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

/** Replaces the file at `path` atomically. An equal file is left alone, so that Metro's watcher sees no change. */
export function writeFileIfChanged(path: string, content: string): void {
    if (existsSync(path) && readFileSync(path, "utf8") === content) {
        return;
    }
    const temporaryPath = `${path}.${process.pid}.tmp`;
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(temporaryPath, content);
    renameSync(temporaryPath, path);
}
