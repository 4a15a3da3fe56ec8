import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { OutputFile, PickedFile } from "@/services/file-system";

function getRootDirectory(): Directory {
    return new Directory(Paths.cache, "temporary-files");
}

/** Deletes `directory` with its content. A failure is only logged: the next launch tries again. */
export function deleteTemporaryDirectory(directory: Directory): void {
    try {
        if (directory.exists) {
            directory.delete();
        }
    } catch (error) {
        console.warn(error);
    }
}

/** Deletes the files that an earlier process left behind. */
export function clearTemporaryFiles(): void {
    deleteTemporaryDirectory(getRootDirectory());
}

/** Creates an empty directory in the cache, which no backup includes. */
export function createTemporaryDirectory(): Directory {
    const directory = new Directory(getRootDirectory(), randomUUID());
    directory.create({ intermediates: true });
    return directory;
}

/** Writes `output` into `directory` as UTF-8, and returns the file. */
export async function writeOutputFile(directory: Directory, output: OutputFile): Promise<File> {
    const file = new File(directory, output.name);
    file.create();
    // On a full disk a handle throws, whereas `file.write` with `append` raises an Objective-C exception on iOS.
    const handle = file.open(FileMode.WriteOnly);
    const encoder = new TextEncoder();
    try {
        await output.writeContent((text) => handle.writeBytes(encoder.encode(text)));
    } finally {
        handle.close();
    }
    return file;
}

/** Writes `output` to a temporary file, which exists until `onFile` has settled. */
export async function withWrittenFile(output: OutputFile, onFile: (file: File) => Promise<void>): Promise<void> {
    const directory = createTemporaryDirectory();
    try {
        await onFile(await writeOutputFile(directory, output));
    } finally {
        deleteTemporaryDirectory(directory);
    }
}

async function readRange(file: File, offset: number, byteCount: number): Promise<Uint8Array> {
    const handle = file.open(FileMode.ReadOnly);
    try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
    } finally {
        handle.close();
    }
}

/** Lets `createCopy` create a temporary file, and returns that for reading under `name`. */
export async function copyToTemporaryFile(
    name: string,
    createCopy: (copy: File) => Promise<void>,
): Promise<PickedFile> {
    const directory = createTemporaryDirectory();
    const file = new File(directory, "copy");
    try {
        await createCopy(file);
    } catch (error) {
        deleteTemporaryDirectory(directory);
        throw error;
    }
    return {
        name,
        byteCount: file.size,
        readRange: (offset, byteCount) => readRange(file, offset, byteCount),
        dispose: async () => deleteTemporaryDirectory(directory),
    };
}
