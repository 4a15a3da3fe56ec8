import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";

import { buildExportFile } from "@/backup/export";
import { applyImport } from "@/backup/import-apply";
import { previewImport } from "@/backup/import-preview";
import { UnreadableFileError } from "@/bookmarks/unreadable-file-error";
import { formatNumber } from "@/models/text";
import type { PickedFile } from "@/services/file-system";

import type { Command } from "./command";

const WARNING_LABELS = [
    ["olderCount", "Older than this device’s copy"],
    ["noLinkCount", "Left out, with no link"],
    ["shortenedCount", "Shortened to fit"],
    ["invalidDateCount", "Dated today, with an invalid date"],
] as const;

async function openFile(path: string): Promise<PickedFile> {
    const { size } = await stat(path).catch((error: Error) => {
        throw new UnreadableFileError(error.message);
    });
    // The file is the user's own, not a cached copy, so there is nothing to delete.
    return {
        name: basename(path),
        byteCount: size,
        readBytes: () => readFile(path),
        readRange: async (offset, byteCount) => (await readFile(path)).subarray(offset, offset + byteCount),
        dispose: async () => undefined,
    };
}

export const BACKUP_COMMANDS: Record<string, Command> = {
    async import({ store, getArgument }) {
        const preview = await previewImport(store, await openFile(getArgument(0, "FILE")));
        const counts = await applyImport(store, preview);
        for (const [name, label] of WARNING_LABELS) {
            if (preview.counts[name] > 0) {
                console.warn(`${label}: ${formatNumber(preview.counts[name])}`);
            }
        }
        return {
            addedCount: counts.addedCount + counts.restoredCount,
            updatedCount: counts.updatedCount,
            duplicateCount: counts.duplicateCount + counts.unchangedCount + counts.olderCount,
        };
    },
    export: ({ store }) => buildExportFile(store).writeContent((text) => process.stdout.write(text)),
};
