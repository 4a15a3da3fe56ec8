import * as fs from "node:fs";
import { homedir } from "node:os";
import { basename, isAbsolute, join, resolve } from "node:path";

import type { BackupFunctions } from "../protocol";
import { createPrivateDirectory, PRIVATE_FILE_MODE } from "./private-files";

function buildFilePath(directory: string, name: string): string {
    if (basename(name) !== name) {
        throw new Error(`name must not contain a directory, but is "${name}".`);
    }
    return join(directory, name);
}

function withDescriptor<Result>(path: string, flags: string, task: (descriptor: number) => Result): Result {
    const descriptor = fs.openSync(path, flags);
    try {
        return task(descriptor);
    } finally {
        fs.closeSync(descriptor);
    }
}

/** Every call finishes before it returns, so appends that the page does not await still happen in order. */
export const backupFunctions: BackupFunctions = {
    getDefaultDirectory: async () => join(homedir(), "Documents", "Tagleaf"),
    async prepareDirectory(typedPath) {
        const path = typedPath.replace(/^~(?=$|[\\/])/, homedir);
        if (!isAbsolute(path)) {
            throw new Error("Enter the folder’s full path.");
        }
        createPrivateDirectory(path);
        fs.accessSync(path, fs.constants.W_OK);
        return resolve(path);
    },
    listFileNames: async (directory) => fs.readdirSync(directory),
    createFile: async (directory, name) =>
        fs.writeFileSync(buildFilePath(directory, name), "", { flag: "wx", mode: PRIVATE_FILE_MODE }),
    appendText: async (directory, name, text) =>
        fs.appendFileSync(buildFilePath(directory, name), text, { mode: PRIVATE_FILE_MODE }),
    flushFile: async (directory, name) => withDescriptor(buildFilePath(directory, name), "r+", fs.fsyncSync),
    countBytes: async (directory, name) => fs.statSync(buildFilePath(directory, name)).size,
    readRange: async (directory, name, offset, byteCount) =>
        withDescriptor(buildFilePath(directory, name), "r", (descriptor) => {
            const buffer = Buffer.alloc(byteCount);
            return buffer.toString("base64", 0, fs.readSync(descriptor, buffer, 0, byteCount, offset));
        }),
    renameFile: async (directory, name, newName) =>
        fs.renameSync(buildFilePath(directory, name), buildFilePath(directory, newName)),
    deleteFile: async (directory, name) => fs.unlinkSync(buildFilePath(directory, name)),
};
