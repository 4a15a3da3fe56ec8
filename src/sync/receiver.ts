import type { Connection } from "@/services/network";

import { openChannel, type Channel } from "./channel";
import { requireWifiAddress } from "./local-address";
import type { MessageOfType } from "./messages";
import { createSessionSecrets, encodePairingCode } from "./pairing-code";
import { abortOnFailure, exchangeAsReceiver } from "./protocol";
import { startSession, type CancelSync, type Session, type SyncDependencies } from "./session";
import { SyncError } from "./sync-error";
import type { SyncStateListener } from "./sync-state";

const CODE_LIFETIME_MS = 5 * 60_000;

/** The first connection to send a well-formed frame. `hello` is null when its key or sessionId is wrong. */
interface Peer {
    channel: Channel;
    hello: MessageOfType<"hello"> | null;
}

/** Returns null for a connection that is not a sync: it sent something else, or nothing. */
async function identifyPeer(channel: Channel): Promise<Peer | null> {
    try {
        return { channel, hello: await channel.receiveMessage("hello") };
    } catch (error) {
        return error instanceof SyncError && error.reason === "invalid-code" ? { channel, hello: null } : null;
    }
}

/** Shows the code and listens until one peer uses it. Every other socket is closed on return. */
async function waitForPeer(
    { store, network }: SyncDependencies,
    session: Session,
    expiresAt: number,
): Promise<Peer | null> {
    const { host } = await requireWifiAddress(network);
    const secrets = createSessionSecrets(store.crypto);
    const channels = new Set<Channel>();
    let stopWaiting: (peer: Peer | null) => void = () => undefined;
    const firstPeer = new Promise<Peer | null>((resolve) => (stopWaiting = resolve));

    async function acceptConnection(connection: Connection): Promise<void> {
        const channel = openChannel(connection, store.crypto, secrets, "receiver");
        channels.add(channel);
        const candidate = await identifyPeer(channel);
        if (candidate !== null) {
            stopWaiting(candidate);
        } else {
            channel.close();
            channels.delete(channel);
        }
    }

    const listener = await network.listen(host, acceptConnection).catch(() => {
        throw new SyncError("cannot-listen");
    });
    const timeout = setTimeout(() => stopWaiting(null), CODE_LIFETIME_MS);
    try {
        session.releaseOnCancel(() => stopWaiting(null));
        const code = encodePairingCode({ ...secrets, host, port: listener.port });
        session.reportState({ status: "waiting", code, expiresAt });
        const peer = await firstPeer;
        if (peer !== null) {
            channels.delete(peer.channel);
        }
        return peer;
    } finally {
        clearTimeout(timeout);
        listener.close();
        channels.forEach((channel) => channel.close());
    }
}

/** Shows a one-time code and syncs with its scanner. Reports `waiting`, `transferring`, then `done` or `failed`. */
export function startReceiving(dependencies: SyncDependencies, onState: SyncStateListener): CancelSync {
    const { store } = dependencies;
    return startSession(onState, async (session) => {
        const expiresAt = store.clock.getNow() + CODE_LIFETIME_MS;
        const peer = await waitForPeer(dependencies, session, expiresAt);
        if (peer === null) {
            throw new SyncError("expired");
        }
        const { channel, hello } = peer;
        session.releaseOnCancel(channel.close);
        return abortOnFailure(channel, async () => {
            // The peer cannot authenticate the abort either, so it reports the same reason.
            if (hello === null) {
                throw new SyncError("invalid-code");
            }
            // Timers pause while the app is in the background, so the expiry timer alone is not enough.
            if (store.clock.getNow() >= expiresAt) {
                throw new SyncError("expired");
            }
            return exchangeAsReceiver(channel, store, session, hello);
        });
    });
}
