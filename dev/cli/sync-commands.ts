import { UserError } from "@/models/user-error";
import { startReceiving } from "@/sync/receiver";
import { startSending } from "@/sync/sender";
import type { SyncStateListener, SyncSummary } from "@/sync/sync-state";

import { nodeNetwork } from "../node/network";
import type { Command } from "./command";

/** Prints the pairing code when there is one, and returns the summary. */
function runSync(startSync: (onState: SyncStateListener) => void): Promise<SyncSummary> {
    return new Promise((resolve, reject) => {
        startSync((state) => {
            if (state.status === "waiting") {
                console.log(state.code);
            } else if (state.status === "done") {
                resolve(state.summary);
            } else if (state.status === "failed") {
                reject(new UserError("sync-failed", state.message));
            }
        });
    });
}

export const SYNC_COMMANDS: Record<string, Command> = {
    "sync-receive": ({ store }) => runSync((onState) => startReceiving({ store, network: nodeNetwork }, onState)),
    "sync-send": ({ store, getArgument }) =>
        runSync((onState) => startSending({ store, network: nodeNetwork }, getArgument(0, "CODE"), onState)),
};
