import { buildLinksCsv, importContent } from "../support/import";
import { openTestStore } from "../support/store";

/** A child process: imports links into the database at `path`, and kills itself at `killFraction` of the writes. */
async function importUntilKilled([path, linkCount, killFraction]) {
    function onProgress(phase, completedCount, totalCount) {
        if (phase === "saving" && completedCount / totalCount >= Number(killFraction)) {
            process.kill(process.pid, "SIGKILL");
        }
    }
    await importContent(await openTestStore({ path }), buildLinksCsv(Number(linkCount)), { onProgress });
    process.kill(process.pid, "SIGKILL");
}

importUntilKilled(process.argv.slice(2));
