import { nativeDatabaseFiles } from "@/native/database";

/** File contents by URI. */
const mockFiles = new Map();

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("../../modules/privacy", () => ({}));
jest.mock("expo-sqlite", () => ({ defaultDatabaseDirectory: "/App Data/SQLite" }));
jest.mock("expo-file-system", () => {
    class Directory {
        constructor(uri) {
            // Both platforms refuse a path without a scheme.
            this.uri = new URL(uri).href;
        }

        list() {
            const uris = [...mockFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
            return [
                new Directory(`${this.uri}/tagleaf.db.d`),
                ...uris.map((uri) => new File(this, uri.split("/").at(-1))),
            ];
        }
    }

    class File {
        constructor(directory, name) {
            Object.assign(this, { directory, name, uri: `${directory.uri}/${name}` });
        }

        get size() {
            return mockFiles.get(this.uri).length;
        }

        open() {
            const bytes = mockFiles.get(this.uri);
            const handle = {
                offset: 0,
                readBytes: (count) => bytes.subarray(handle.offset, handle.offset + count),
                close() {},
            };
            return handle;
        }

        create() {
            mockFiles.set(this.uri, new Uint8Array());
        }

        rename(name) {
            mockFiles.set(new File(this.directory, name).uri, mockFiles.get(this.uri));
            this.delete();
        }

        delete() {
            mockFiles.delete(this.uri);
        }
    }
    return { Directory, File, FileMode: { ReadOnly: "r" } };
});

const DATABASE_URI = "file:///App%20Data/SQLite/tagleaf.db";

beforeEach(() => {
    mockFiles.clear();
    mockFiles.set(DATABASE_URI, Uint8Array.of(1, 2, 3, 4));
    mockFiles.set(`${DATABASE_URI}-wal`, Uint8Array.of(5));
    mockFiles.set("file:///App%20Data/SQLite/other.db", Uint8Array.of(6));
});

test("lists only the files that are named after the database", async () => {
    expect(await nativeDatabaseFiles.listFiles()).toEqual([
        { suffix: "", byteCount: 4 },
        { suffix: "-wal", byteCount: 1 },
    ]);
});

test("reads a range up to the end of the file", async () => {
    expect(await nativeDatabaseFiles.readRange("", 2, 100)).toEqual(Uint8Array.of(3, 4));
});

test("creates an empty file", async () => {
    await nativeDatabaseFiles.createEmptyFile(".needs-repair");
    expect(await nativeDatabaseFiles.listFiles()).toContainEqual({ suffix: ".needs-repair", byteCount: 0 });
});

test("renames a file within the directory", async () => {
    await nativeDatabaseFiles.renameFile("", ".damaged-1");
    expect(mockFiles.get(`${DATABASE_URI}.damaged-1`)).toEqual(Uint8Array.of(1, 2, 3, 4));
});

test("deletes one file", async () => {
    await nativeDatabaseFiles.deleteFile("-wal");
    expect(await nativeDatabaseFiles.listFiles()).toEqual([{ suffix: "", byteCount: 4 }]);
});
