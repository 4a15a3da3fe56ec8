import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { ShareSheet } from "@/services/share-sheet";

import { createTemporaryDirectory, deleteTemporaryDirectory, writeOutputFile } from "./temporary-files";

/** An Android target, such as a mail app, may read the file after the share sheet has closed. */
const ANDROID_RETENTION_MS = 10 * 60_000;

export const nativeShareSheet: ShareSheet = {
    async shareText(text) {
        await Share.share({ message: text });
    },
    async shareFile(output) {
        const directory = createTemporaryDirectory();
        try {
            const file = await writeOutputFile(directory, output);
            await shareAsync(file.uri, { mimeType: output.mimeType });
        } catch (error) {
            deleteTemporaryDirectory(directory);
            throw error;
        }
        setTimeout(() => deleteTemporaryDirectory(directory), Platform.OS === "android" ? ANDROID_RETENTION_MS : 0);
    },
};
