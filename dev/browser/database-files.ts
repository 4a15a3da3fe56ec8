import type { DatabaseFile, DatabaseFiles } from "@/services/database-files";

async function getFileHandle(fileName: string): Promise<FileSystemFileHandle> {
    return (await navigator.storage.getDirectory()).getFileHandle(fileName, { create: true });
}

async function getFile(fileName: string): Promise<File> {
    return (await getFileHandle(fileName)).getFile();
}

async function deleteOriginFile(fileName: string): Promise<void> {
    await (await navigator.storage.getDirectory()).removeEntry(fileName);
}

/** Reads a file of the origin's private file system, creating an empty one if there is none. */
export async function readOriginFile(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await (await getFile(fileName)).arrayBuffer());
}

/** Replaces a file of the origin's private file system. */
export async function writeOriginFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    const stream = await (await getFileHandle(fileName)).createWritable();
    await stream.write(bytes);
    await stream.close();
}

/** Gives access to the snapshot named `fileName` and to the files beside it. */
export function createBrowserDatabaseFiles(fileName: string): DatabaseFiles {
    return {
        async listFiles() {
            const files: DatabaseFile[] = [];
            for await (const name of (await navigator.storage.getDirectory()).keys()) {
                if (name.startsWith(fileName)) {
                    files.push({ suffix: name.slice(fileName.length), byteCount: (await getFile(name)).size });
                }
            }
            return files;
        },
        async readRange(suffix, offset, byteCount) {
            const range = (await getFile(fileName + suffix)).slice(offset, offset + byteCount);
            return new Uint8Array(await range.arrayBuffer());
        },
        createEmptyFile: (suffix) => writeOriginFile(fileName + suffix, new Uint8Array()),
        async renameFile(suffix, newSuffix) {
            await writeOriginFile(fileName + newSuffix, await readOriginFile(fileName + suffix));
            await deleteOriginFile(fileName + suffix);
        },
        deleteFile: (suffix) => deleteOriginFile(fileName + suffix),
    };
}
