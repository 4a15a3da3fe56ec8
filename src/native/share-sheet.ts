import type { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { ExportOutcome, OutputFile } from "@/services/file-system";
import type { ShareSheet } from "@/services/share-sheet";

import { createTemporaryDirectory, deleteTemporaryDirectory, writeOutputFile } from "./temporary-files";

/** An Android target, such as a mail app, may read the file after the share sheet has closed. */
const ANDROID_RETENTION_MS = 10 * 60_000;

/** iOS reports these as completed, but they leave no copy of the file. */
const EXCLUDED_ACTIVITY_TYPES = ["com.apple.UIKit.activity.CopyToPasteboard", "com.apple.UIKit.activity.Print"];

/**
 * `shareAsync` resolves alike for a completed and a canceled share, and on iOS also when Mail or Save to Files is
 * canceled and the sheet stays open. `Share.share` waits for the end, and tells the two apart.
 */
async function shareOnIos(file: File, directory: Directory): Promise<ExportOutcome> {
    const { action } = await Share.share({ url: file.uri }, { excludedActivityTypes: EXCLUDED_ACTIVITY_TYPES });
    deleteTemporaryDirectory(directory);
    return action === Share.sharedAction ? "saved" : "canceled";
}

/** Android reports neither which app got the file, nor whether any did. */
async function shareOnAndroid(file: File, directory: Directory, mimeType: string): Promise<ExportOutcome> {
    await shareAsync(file.uri, { mimeType });
    setTimeout(() => deleteTemporaryDirectory(directory), ANDROID_RETENTION_MS);
    return "handedOver";
}

/** Deletes the file at once when writing or sharing it fails. */
async function shareFile(output: OutputFile): Promise<ExportOutcome> {
    const directory = createTemporaryDirectory();
    try {
        const file = await writeOutputFile(directory, output);
        return await (Platform.OS === "ios"
            ? shareOnIos(file, directory)
            : shareOnAndroid(file, directory, output.mimeType));
    } catch (error) {
        deleteTemporaryDirectory(directory);
        throw error;
    }
}

export const nativeShareSheet: ShareSheet = {
    async shareText(text) {
        await Share.share({ message: text });
    },
    shareFile,
};
