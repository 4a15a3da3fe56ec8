import { writeBackup } from "@/backup/write-backup";

import { backupFunctions } from "../../desktop/host/backup-functions";
import { createBackupDirectory } from "../../desktop/services/backup-directory";
import { openTestStore } from "../support/store";

/** Backs up the database at `databasePath` into the real directory `directoryPath`. */
export async function backUpToDisk(databasePath, directoryPath, beforeStep = (name) => undefined) {
    const observedFunctions = Object.fromEntries(
        Object.entries(backupFunctions).map(([name, run]) => [
            name,
            async (...parameters) => {
                beforeStep(name);
                return run(...parameters);
            },
        ]),
    );
    const store = await openTestStore({ path: databasePath });
    const { write } = store;
    const observedStore = {
        ...store,
        write(task) {
            beforeStep("record");
            return write(task);
        },
    };
    await writeBackup(observedStore, {
        directory: createBackupDirectory(observedFunctions),
        location: { reference: directoryPath, label: "test" },
        yieldControl: async () => undefined,
    });
    await store.close();
}

if (require.main === module) {
    const [databasePath, directoryPath, fatalStep, fatalCallNumber] = process.argv.slice(2);
    let callCount = 0;
    void backUpToDisk(databasePath, directoryPath, (name) => {
        if (name === fatalStep && ++callCount === Number(fatalCallNumber)) {
            process.kill(process.pid, "SIGKILL");
        }
    });
}
