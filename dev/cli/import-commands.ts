import { applyImport, type ImportResult } from "@/import/apply";
import { hasSecrets, type ImportFile } from "@/import/import-file";
import { readImportFile } from "@/import/read-file";
import { undoImport } from "@/import/undo";
import { describeUndo, listCountLines, listFileWarnings, listResultNotices } from "@/import/wording";
import type { LockKey } from "@/lock/cipher";
import { readVerifier, setPassword, verifyPassword } from "@/lock/password";
import { formatNumber } from "@/models/text";
import { UserError } from "@/models/user-error";
import type { Store } from "@/storage/store";

import { openNodeFile } from "../node/file";
import type { Command } from "./command";

/** The counts that the JSON output holds, and that need no line of their own. */
const PRINTED_COUNTS = ["addedCount", "updatedCount", "restoredCount", "unchangedCount", "duplicateCount"];

async function deriveKey(store: Store, password: string | undefined): Promise<LockKey> {
    if (password === undefined) {
        throw new UserError(
            "missing-argument",
            "This file has passwords, which are locked on the way in. Add --password.",
        );
    }
    return (await readVerifier(store)) === null ? setPassword(store, password) : verifyPassword(store, password);
}

function printWarnings(file: ImportFile, result: ImportResult): void {
    for (const { name, label, count } of listCountLines(result.counts)) {
        if (!PRINTED_COUNTS.includes(name)) {
            console.warn(`${label}: ${formatNumber(count)}`);
        }
    }
    for (const { message } of [...listFileWarnings(file, result.counts), ...listResultNotices(file, result)]) {
        console.warn(message);
    }
}

export const IMPORT_COMMANDS: Record<string, Command> = {
    async import({ store, getArgument, findOption }) {
        const file = await readImportFile(await openNodeFile(getArgument(0, "FILE")), store.clock.getNow());
        const key = hasSecrets(file) ? await deriveKey(store, findOption("password")) : null;
        const result = await applyImport(store, file, { key });
        printWarnings(file, result);
        const { counts } = result;
        return {
            addedCount: counts.addedCount + counts.restoredCount,
            updatedCount: counts.updatedCount,
            duplicateCount:
                counts.duplicateCount + counts.alreadySavedCount + counts.unchangedCount + counts.olderCount,
        };
    },
    async "undo-import"({ store }) {
        const result = await undoImport(store, null);
        if (result.keptCount > 0) {
            console.warn(describeUndo(result));
        }
        return { itemCount: result.removedCount };
    },
};
