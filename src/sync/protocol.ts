import type { Item } from "@/models/item";
import type { Clock } from "@/services/clock";
import type { Store } from "@/storage/store";

import type { Channel } from "./channel";
import { commitTransfer, recordPeerCopy, type SyncCommit } from "./commit";
import { receiveItems, receiveList, sendItems, sendList } from "./lists";
import { compareManifest, sendManifest } from "./manifest";
import { PROTOCOL_VERSION, type MessageOfType } from "./messages";
import type { Session } from "./session";
import { convertToSyncError, SyncError } from "./sync-error";
import type { SyncSummary } from "./sync-state";

const MAX_CLOCK_DIFFERENCE_MS = 2 * 60_000;

const OLDER_PEER_MESSAGE = "The other device has an older version of Tagleaf. Update the app there, then try again.";
const NEWER_PEER_MESSAGE = "The other device has a newer version of Tagleaf. Update the app here, then try again.";

type Hello = MessageOfType<"hello">;
type SummaryMessage = MessageOfType<"summary">;

function buildHello(clock: Clock): Hello {
    return { type: "hello", protocolVersion: PROTOCOL_VERSION, now: clock.getNow() };
}

function validateHello(hello: Hello, clock: Clock): void {
    if (hello.protocolVersion !== PROTOCOL_VERSION) {
        throw new SyncError(
            "version-differs",
            hello.protocolVersion < PROTOCOL_VERSION ? OLDER_PEER_MESSAGE : NEWER_PEER_MESSAGE,
        );
    }
    if (Math.abs(hello.now - clock.getNow()) > MAX_CLOCK_DIFFERENCE_MS) {
        throw new SyncError("clocks-differ");
    }
}

/** Throws `SyncError` unless `items` are exactly those in `requestedIds`, in that order. */
function validateReply(items: readonly Item[], requestedIds: readonly string[]): void {
    if (items.length !== requestedIds.length || items.some((item, index) => item.id !== requestedIds[index])) {
        throw new SyncError("invalid-data");
    }
}

function buildSummaryMessage({ counts, digest }: SyncCommit): SummaryMessage {
    return { type: "summary", counts, digest };
}

function buildSummary(commit: SyncCommit, sentCount: number, peerSummary: SummaryMessage | null): SyncSummary {
    return {
        ...commit.counts,
        unlockedItemIds: commit.unlockedItemIds,
        sentCount,
        isInSync: peerSummary?.digest === commit.digest,
        peerCounts: peerSummary?.counts ?? null,
        peerDigest: peerSummary?.digest ?? null,
    };
}

/** Runs `exchangeMessages`. When it fails, tells the peer why before the failure is reported here. */
export async function abortOnFailure(
    channel: Channel,
    exchangeMessages: () => Promise<SyncSummary>,
): Promise<SyncSummary> {
    try {
        return await exchangeMessages();
    } catch (error) {
        await channel.sendLastMessage({ type: "abort", reason: convertToSyncError(error).reason });
        throw error;
    }
}

/** The sender's side of the protocol. */
export async function exchangeAsSender(channel: Channel, store: Store, session: Session): Promise<SyncSummary> {
    await channel.sendMessage(buildHello(store.clock));
    validateHello(await channel.receiveMessage("hello"), store.clock);
    channel.startKeepAlive();

    await sendManifest(channel, store, session.startPhase("comparing"));
    const sentIds: string[] = [];
    await receiveList(channel, "request", (id) => sentIds.push(id));
    const receivedItems = await receiveItems(channel, session.startPhase("receiving"));
    await sendItems(channel, store, sentIds, session.startPhase("sending"));

    session.startPhase("confirming");
    const peerSummary = await channel.receiveMessage("summary");
    const onProgress = session.startPhase("saving");
    const commit = await store.write(async (transaction) => {
        const ownCommit = await commitTransfer(transaction, { receivedItems, sentIds }, onProgress);
        await recordPeerCopy(transaction, ownCommit, peerSummary.digest);
        return ownCommit;
    });
    await channel.sendLastMessage(buildSummaryMessage(commit));
    return buildSummary(commit, sentIds.length, peerSummary);
}

/** Returns the sender's summary, or null. This device has committed, so a failure no longer fails the session. */
async function exchangeSummaries(channel: Channel, store: Store, commit: SyncCommit): Promise<SummaryMessage | null> {
    try {
        await channel.sendMessage(buildSummaryMessage(commit));
        const peerSummary = await channel.receiveMessage("summary");
        await store.write((transaction) => recordPeerCopy(transaction, commit, peerSummary.digest));
        return peerSummary;
    } catch {
        return null;
    } finally {
        channel.close();
    }
}

/** The receiver's side of the protocol, after it has read the sender's `hello`. */
export async function exchangeAsReceiver(
    channel: Channel,
    store: Store,
    session: Session,
    hello: Hello,
): Promise<SyncSummary> {
    await channel.sendMessage(buildHello(store.clock));
    validateHello(hello, store.clock);
    channel.startKeepAlive();

    const { incomingIds, outgoingIds } = await compareManifest(channel, store, session.startPhase("comparing"));
    await sendList(channel, "request", incomingIds);
    await sendItems(channel, store, outgoingIds, session.startPhase("sending"));
    const receivedItems = await receiveItems(channel, session.startPhase("receiving"));
    validateReply(receivedItems, incomingIds);

    const onProgress = session.startPhase("saving");
    const commit = await store.write((transaction) =>
        commitTransfer(transaction, { receivedItems, sentIds: outgoingIds }, onProgress),
    );
    session.startPhase("confirming");
    return buildSummary(commit, outgoingIds.length, await exchangeSummaries(channel, store, commit));
}
