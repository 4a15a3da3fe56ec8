import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import { nativeFileSystem } from "@/native/file-system";
import { clearTemporaryFiles } from "@/native/temporary-files";

import { createCodedError, createOutputFile, Directory, files, readAllFiles } from "./fake-file-system";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-asset", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("./fake-file-system"));

const OUTPUT = createOutputFile(["# Ёлка\n", "🎄"]);
const FAILING_OUTPUT = createOutputFile(["# partial"], new Error("No space left on device"));

beforeEach(() => {
    files.clear();
    Directory.pickDirectoryAsync = jest.fn(async () => new Directory("documents"));
});

describe.each([
    ["android", "ERR_PICKER_CANCELLED"],
    ["ios", "ERR_FILE_PICKING_CANCELLED"],
])("on %s", (os, cancellationCode) => {
    beforeEach(() => {
        Platform.OS = os;
    });

    test("saveFile leaves only the UTF-8 file in the picked directory", async () => {
        expect(await nativeFileSystem.saveFile(OUTPUT)).toBe(true);
        expect(readAllFiles()).toEqual({ "documents/notes.txt": "# Ёлка\n🎄" });
    });

    test("saveFile numbers the name instead of overwriting", async () => {
        files.set("documents/notes.txt", Buffer.from("first")).set("documents/notes-2.txt", Buffer.from("second"));
        await nativeFileSystem.saveFile(OUTPUT);
        expect(readAllFiles()).toEqual({
            "documents/notes.txt": "first",
            "documents/notes-2.txt": "second",
            "documents/notes-3.txt": "# Ёлка\n🎄",
        });
    });

    test("saveFile returns false when the picker is cancelled", async () => {
        Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(cancellationCode));
        expect(await nativeFileSystem.saveFile(OUTPUT)).toBe(false);
    });

    test("saveFile rejects when the picker fails", async () => {
        Directory.pickDirectoryAsync.mockRejectedValue(createCodedError("ERR_PICKING_IN_PROGRESS"));
        await expect(nativeFileSystem.saveFile(OUTPUT)).rejects.toThrow("ERR_PICKING_IN_PROGRESS");
    });

    test("a failed save leaves no partial file", async () => {
        await expect(nativeFileSystem.saveFile(FAILING_OUTPUT)).rejects.toThrow("No space left");
        expect(readAllFiles()).toEqual({});
    });

    describe("pickFile", () => {
        /** iOS returns a copy in the app's inbox, and Android the user's own document. */
        const remainingFiles = os === "ios" ? {} : { picked: "<dl>" };

        beforeEach(() => {
            files.set("picked", Buffer.from("<dl>"));
            getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: "links.html", uri: "picked" }] });
        });

        test("returns null when the picker is cancelled", async () => {
            getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
            expect(await nativeFileSystem.pickFile()).toBeNull();
        });

        test("rejects when the picker fails", async () => {
            getDocumentAsync.mockRejectedValue(createCodedError("ERR_PICKING_IN_PROGRESS"));
            await expect(nativeFileSystem.pickFile()).rejects.toThrow("ERR_PICKING_IN_PROGRESS");
        });

        test("asks for any type of file, and for no copy of the library's own", async () => {
            await nativeFileSystem.pickFile();
            expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
        });

        test("returns the file's name and size", async () => {
            expect(await nativeFileSystem.pickFile()).toMatchObject({ name: "links.html", byteCount: 4 });
        });

        test.each([
            [1, 2, "dl"],
            [3, 100, ">"],
        ])("reads from offset %i up to %i bytes", async (offset, byteCount, expected) => {
            const file = await nativeFileSystem.pickFile();
            expect(String(await file.readRange(offset, byteCount))).toBe(expected);
        });

        test("dispose deletes the copy, and never the original", async () => {
            await (await nativeFileSystem.pickFile()).dispose();
            expect(readAllFiles()).toEqual(remainingFiles);
        });

        test("the next launch deletes a copy that was not disposed of", async () => {
            await nativeFileSystem.pickFile();
            clearTemporaryFiles();
            expect(readAllFiles()).toEqual(remainingFiles);
        });
    });
});
