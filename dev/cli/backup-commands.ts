import { resolve } from "node:path";

import { writeBackup } from "@/backup/write-backup";
import { buildBookmarksFile } from "@/export/bookmarks-file";
import { buildExportFile } from "@/export/export-file";
import { yieldToEventLoop } from "@/models/batches";
import { UserError } from "@/models/user-error";

import { backupFunctions } from "../../desktop/host/backup-functions";
import { createBackupDirectory } from "../../desktop/services/backup-directory";
import type { Command } from "./command";

const FILE_BUILDERS = new Map([
    ["text", buildExportFile],
    ["bookmarks", buildBookmarksFile],
]);

export const BACKUP_COMMANDS: Record<string, Command> = {
    async export({ store, findOption }) {
        const format = findOption("format") ?? "text";
        const buildFile = FILE_BUILDERS.get(format);
        if (buildFile === undefined) {
            throw new UserError("unknown-format", `--format is text or bookmarks, not "${format}".`);
        }
        await buildFile(store).writeContent((text) => process.stdout.write(text));
    },
    async backup({ store, getArgument }) {
        const path = resolve(getArgument(0, "DIRECTORY"));
        const { fileName, itemCount } = await writeBackup(store, {
            directory: createBackupDirectory(backupFunctions),
            location: { reference: path, label: path },
            yieldControl: yieldToEventLoop,
        });
        return { fileName, itemCount };
    },
};
