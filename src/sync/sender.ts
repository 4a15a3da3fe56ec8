import { openChannel } from "./channel";
import { isLocalAddress, requireWifiAddress } from "./local-address";
import { decodePairingCode } from "./pairing-code";
import { abortOnFailure, exchangeAsSender } from "./protocol";
import { startSession, type CancelSync, type SyncDependencies } from "./session";
import { SyncError } from "./sync-error";
import type { SyncStateListener } from "./sync-state";

/** Syncs with the device that shows `code`. Reports `connecting`, `transferring`, then `done` or `failed`. */
export function startSending(
    { store, network }: SyncDependencies,
    code: string,
    onState: SyncStateListener,
): CancelSync {
    return startSession(onState, async (session) => {
        const pairing = decodePairingCode(code);
        if (!isLocalAddress(pairing.host, await requireWifiAddress(network))) {
            throw new SyncError("foreign-address");
        }
        session.reportState({ status: "connecting" });
        const connection = await network.connect(pairing.host, pairing.port).catch(() => {
            throw new SyncError("cannot-connect");
        });
        const channel = openChannel(connection, store.crypto, pairing, "sender");
        session.releaseOnCancel(channel.close);
        return abortOnFailure(channel, () => exchangeAsSender(channel, store, session));
    });
}
