import { writeBackup } from "@/backup/write-backup";
import { nativeBackupDirectory, nativeDirectoryPicker } from "@/native/backup-directory";
import { DirectoryAccessError, DirectoryFullError, DirectoryMissingError } from "@/services/backup-directory";

import { NativeDirectory } from "../../modules/backup-directory";
import { parseBackupTexts } from "../backup/backup-support";
import { addItem, openTestStore } from "../support/store";
import { createCodedError, createOutputFile, Directory, files, readAllFiles } from "./fake-file-system";

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-asset", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-document-picker", () => ({}));
jest.mock("expo-file-system", () => jest.requireActual("./fake-file-system"));
jest.mock("../../modules/backup-directory", () => ({ NativeDirectory: {} }));

const LOCATION = { reference: "documents", label: "Documents" };

/** The code with which the module rejects, or null. */
let errorCode;

function fakeFunction(run) {
    return async (...parameters) => {
        if (errorCode !== null) {
            throw createCodedError(errorCode);
        }
        return run(...parameters);
    };
}

function copyFile(sourceUri, destinationUri) {
    expect(files.has(destinationUri)).toBe(false);
    files.set(destinationUri, files.get(sourceUri));
}

beforeEach(() => {
    errorCode = null;
    files.clear();
    Directory.pickDirectoryAsync = jest.fn(async () => new Directory("documents"));
    Object.assign(NativeDirectory, {
        createLocationAsync: fakeFunction((uri) => ({ reference: uri, label: "Documents" })),
        listFileNamesAsync: fakeFunction((reference) =>
            [...files.keys()].filter((uri) => uri.startsWith(reference)).map((uri) => uri.split("/")[1]),
        ),
        copyInAsync: fakeFunction((reference, sourceUri, name) => copyFile(sourceUri, `${reference}/${name}`)),
        copyOutAsync: fakeFunction((reference, name, destinationUri) =>
            copyFile(`${reference}/${name}`, destinationUri),
        ),
        renameAsync: fakeFunction((reference, name, newName) => {
            copyFile(`${reference}/${name}`, `${reference}/${newName}`);
            files.delete(`${reference}/${name}`);
        }),
        deleteAsync: fakeFunction((reference, name) => files.delete(`${reference}/${name}`)),
        beginBackgroundTaskAsync: jest.fn(),
        endBackgroundTaskAsync: jest.fn(),
    });
});

test("the picker returns a lasting location", async () => {
    expect(await nativeDirectoryPicker.pickLocation()).toEqual(LOCATION);
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])("the picker returns null on %s", async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));
    expect(await nativeDirectoryPicker.pickLocation()).toBeNull();
});

test("two backups leave the later copy, and no temporary file", async () => {
    const store = await openTestStore();
    const target = { directory: nativeBackupDirectory, location: LOCATION, yieldControl: async () => undefined };
    await writeBackup(store, target);
    await addItem(store, "Ёлка 🎄", "a");
    const { fileName } = await writeBackup(store, target).finally(() => store.close());
    expect([...files.keys()]).toEqual([`documents/${fileName}`]);
    expect(parseBackupTexts(readAllFiles()[`documents/${fileName}`])).toEqual(["Ёлка 🎄"]);
});

describe.each([
    ["ERR_DIRECTORY_MISSING", DirectoryMissingError],
    ["ERR_DIRECTORY_ACCESS", DirectoryAccessError],
    ["ERR_DIRECTORY_FULL", DirectoryFullError],
    ["ERR_UNEXPECTED", "ERR_UNEXPECTED"],
])("the code %s", (code, expectedError) => {
    test.each([
        ["listFileNames", []],
        ["writeFile", [createOutputFile(["text"])]],
        ["openFile", ["a"]],
        ["renameFile", ["a", "b"]],
        ["deleteFile", ["a"]],
    ])("fails %s with its error, and leaves no temporary file", async (method, parameters) => {
        errorCode = code;
        await expect(nativeBackupDirectory[method](LOCATION, ...parameters)).rejects.toThrow(expectedError);
        expect(readAllFiles()).toEqual({});
    });
});

test("a background task lasts until it is ended", () => {
    const countCalls = () =>
        [NativeDirectory.beginBackgroundTaskAsync, NativeDirectory.endBackgroundTaskAsync].map(
            ({ mock }) => mock.calls.length,
        );
    const endBackgroundTask = nativeBackupDirectory.beginBackgroundTask();
    expect(countCalls()).toEqual([1, 0]);
    endBackgroundTask();
    expect(countCalls()).toEqual([1, 1]);
});
