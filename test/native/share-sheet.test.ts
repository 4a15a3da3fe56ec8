import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { nativeShareSheet } from "@/native/share-sheet";

import { createOutputFile, files, readAllFiles } from "./fake-file-system";

jest.mock("react-native", () => ({ Platform: {}, Share: { sharedAction: "sharedAction", share: jest.fn() } }));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-file-system", () => jest.requireActual("./fake-file-system"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const OUTPUT = createOutputFile(["# Ёлка\n", "🎄"]);
const ANDROID_RETENTION_MS = 10 * 60_000;

beforeEach(() => {
    jest.useFakeTimers();
    jest.resetAllMocks();
    files.clear();
});

test.each(["android", "ios"])("on %s a file that cannot be written is deleted and not shared", async (os) => {
    Platform.OS = os;
    const output = createOutputFile(["# partial"], new Error("No space left on device"));
    await expect(nativeShareSheet.shareFile(output)).rejects.toThrow("No space left");
    expect([readAllFiles(), Share.share.mock.calls, shareAsync.mock.calls]).toEqual([{}, [], []]);
});

describe("on iOS", () => {
    /** Opens the sheet. `complete` is UIKit's completion handler, as RCTActionSheetManager.mm and Share.js wrap it. */
    async function openSheet() {
        let complete;
        Share.share.mockReturnValue(
            new Promise((resolve, reject) => {
                complete = (activityType, isCompleted, error = null) => {
                    if (error !== null) {
                        reject(error);
                    } else if (isCompleted || activityType === null) {
                        resolve({ action: isCompleted ? "sharedAction" : "dismissedAction" });
                    }
                };
            }),
        );
        const outcome = nativeShareSheet.shareFile(OUTPUT);
        await jest.runAllTimersAsync();
        return { outcome, complete };
    }

    beforeEach(() => {
        Platform.OS = "ios";
    });

    test.each([
        ["saved", "com.apple.DocumentManagerUICore.SaveToFiles", true],
        ["canceled", null, false],
    ])("a share ends as %s, and its file is deleted", async (expectedOutcome, activityType, isCompleted) => {
        const { outcome, complete } = await openSheet();
        complete(activityType, isCompleted);
        expect(await outcome).toBe(expectedOutcome);
        expect(readAllFiles()).toEqual({});
    });

    test("the file stays under a sheet whose Mail was canceled", async () => {
        const { complete } = await openSheet();
        complete("com.apple.UIKit.activity.Mail", false);
        await jest.runAllTimersAsync();
        expect(readAllFiles()).toEqual({ [Share.share.mock.lastCall[0].url]: "# Ёлка\n🎄" });
    });

    test("a failed activity rejects, and its file is deleted", async () => {
        const { outcome, complete } = await openSheet();
        complete("com.apple.UIKit.activity.Mail", false, new Error("Not sent"));
        await expect(outcome).rejects.toThrow("Not sent");
        expect(readAllFiles()).toEqual({});
    });

    test("Copy is not offered, because it would count as saved", async () => {
        await openSheet();
        expect(Share.share.mock.lastCall[1].excludedActivityTypes).toContain(
            "com.apple.UIKit.activity.CopyToPasteboard",
        );
    });
});

describe("on Android", () => {
    beforeEach(() => {
        Platform.OS = "android";
        shareAsync.mockResolvedValue(null);
    });

    test("a share is only known to be handed over", async () => {
        expect(await nativeShareSheet.shareFile(OUTPUT)).toBe("handedOver");
    });

    test("the file stays for ten minutes", async () => {
        await nativeShareSheet.shareFile(OUTPUT);
        jest.advanceTimersByTime(ANDROID_RETENTION_MS - 1);
        expect(readAllFiles()).toEqual({ [shareAsync.mock.lastCall[0]]: "# Ёлка\n🎄" });
        jest.advanceTimersByTime(1);
        expect(readAllFiles()).toEqual({});
    });

    test("a sheet that cannot open rejects, and its file is deleted", async () => {
        shareAsync.mockRejectedValue(new Error("Another share request is being processed now."));
        await expect(nativeShareSheet.shareFile(OUTPUT)).rejects.toThrow("Another share request");
        expect(readAllFiles()).toEqual({});
    });
});
