import { applyImport } from "@/backup/import-apply";
import { previewImport } from "@/backup/import-preview";

import { openTestStore } from "../support/store";
import { buildLinksCsv, pickContent } from "./import-support";

/** A child process: imports links into the database at `path`, and kills itself at `killFraction` of the progress. */
async function importUntilKilled([path, linkCount, killFraction]) {
    const store = await openTestStore({ path });
    const preview = await previewImport(store, pickContent(buildLinksCsv(Number(linkCount))));
    await applyImport(store, preview, (completedCount, totalCount) => {
        if (completedCount / totalCount >= Number(killFraction)) {
            process.kill(process.pid, "SIGKILL");
        }
    });
    process.kill(process.pid, "SIGKILL");
}

importUntilKilled(process.argv.slice(2));
