import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { nativeFileSystem } from "@/native/file-system";
import { nativeShareSheet } from "@/native/share-sheet";
import { clearTemporaryFiles } from "@/native/temporary-files";

import { createCodedError, Directory, files } from "./fake-file-system";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-asset", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("./fake-file-system"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const OUTPUT = {
    name: "notes.txt",
    mimeType: "text/plain",
    writeContent: async (appendText) => ["# Ёлка\n", "🎄"].forEach((text) => appendText(text)),
};
const FAILING_OUTPUT = {
    ...OUTPUT,
    async writeContent(appendText) {
        appendText("# partial");
        throw new Error("No space left on device");
    },
};

const readFiles = () => Object.fromEntries([...files].map(([uri, bytes]) => [uri, bytes.toString()]));

beforeEach(() => {
    jest.useFakeTimers();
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
        expect(readFiles()).toEqual({ "documents/notes.txt": "# Ёлка\n🎄" });
    });

    test("saveFile numbers the name instead of overwriting", async () => {
        files.set("documents/notes.txt", Buffer.from("first")).set("documents/notes-2.txt", Buffer.from("second"));
        await nativeFileSystem.saveFile(OUTPUT);
        expect(readFiles()).toEqual({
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
        expect(readFiles()).toEqual({});
    });

    test("a failed share leaves no partial file", async () => {
        await expect(nativeShareSheet.shareFile(FAILING_OUTPUT)).rejects.toThrow("No space left");
        expect(readFiles()).toEqual({});
    });
});

describe("pickFile", () => {
    beforeEach(() => {
        files.set("inbox/1.html", Buffer.from("<dl>"));
        getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: "links.html", uri: "inbox/1.html" }] });
    });

    test("returns null when the picker is cancelled", async () => {
        getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
        expect(await nativeFileSystem.pickFile()).toBeNull();
    });

    test("returns the file's name, size and bytes", async () => {
        const file = await nativeFileSystem.pickFile();
        expect([file.name, file.byteCount, String(await file.readBytes())]).toEqual(["links.html", 4, "<dl>"]);
    });

    test("dispose deletes the copy", async () => {
        await (await nativeFileSystem.pickFile()).dispose();
        expect(readFiles()).toEqual({});
    });

    test("the next launch deletes a copy that was not disposed of", async () => {
        await nativeFileSystem.pickFile();
        clearTemporaryFiles();
        expect(readFiles()).toEqual({});
    });
});

describe("shareFile", () => {
    test("on iOS deletes the file when the share sheet closes", async () => {
        Platform.OS = "ios";
        await nativeShareSheet.shareFile(OUTPUT);
        jest.advanceTimersByTime(0);
        expect(readFiles()).toEqual({});
    });

    test("on Android keeps the shared file for ten minutes", async () => {
        Platform.OS = "android";
        await nativeShareSheet.shareFile(OUTPUT);
        jest.advanceTimersByTime(10 * 60_000 - 1);
        expect(readFiles()).toEqual({ [shareAsync.mock.lastCall[0]]: "# Ёлка\n🎄" });
        jest.advanceTimersByTime(1);
        expect(readFiles()).toEqual({});
    });
});
