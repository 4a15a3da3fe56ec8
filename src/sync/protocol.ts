import type { Clock } from "@/services/clock";
import type { Store } from "@/storage/store";

import type { Channel } from "./channel";
import { receiveItems, receiveList, sendItems, sendList } from "./lists";
import { compareManifest, sendManifest } from "./manifest";
import { mergeItems } from "./merge";
import { PROTOCOL_VERSION, type Message, type MessageOfType } from "./messages";
import type { Session } from "./session";
import { convertToSyncError, SyncError } from "./sync-error";
import type { MergeCounts, MergeResult, SyncSummary } from "./sync-state";

const MAX_CLOCK_DIFFERENCE_MS = 2 * 60_000;

type Hello = MessageOfType<"hello">;

function buildHello(clock: Clock): Hello {
    return { type: "hello", protocolVersion: PROTOCOL_VERSION, now: clock.getNow() };
}

function validateHello(hello: Hello, clock: Clock): void {
    if (hello.protocolVersion !== PROTOCOL_VERSION) {
        throw new SyncError("version-differs");
    }
    if (Math.abs(hello.now - clock.getNow()) > MAX_CLOCK_DIFFERENCE_MS) {
        throw new SyncError("clocks-differ");
    }
}

function buildSummaryMessage({ unlockedItemIds, ...counts }: MergeResult): Message {
    return { type: "summary", counts };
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
    const outgoingIds: string[] = [];
    await receiveList(channel, "request", (id) => outgoingIds.push(id));
    const items = await receiveItems(channel, session.startPhase("receiving"));
    await sendItems(channel, store, outgoingIds, session.startPhase("sending"));

    session.startPhase("confirming");
    const { counts: peerCounts } = await channel.receiveMessage("summary");
    const result = await mergeItems(store, items, session.startPhase("saving"));
    await channel.sendLastMessage(buildSummaryMessage(result));
    return { ...result, sentCount: outgoingIds.length, peerCounts };
}

/** Returns the sender's counts, or null. This device has committed, so a failure no longer fails the session. */
async function exchangeSummaries(channel: Channel, result: MergeResult): Promise<MergeCounts | null> {
    try {
        await channel.sendMessage(buildSummaryMessage(result));
        return (await channel.receiveMessage("summary")).counts;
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
    const items = await receiveItems(channel, session.startPhase("receiving"));
    if (items.length !== incomingIds.length || items.some((item, index) => item.id !== incomingIds[index])) {
        throw new SyncError("invalid-data");
    }

    const result = await mergeItems(store, items, session.startPhase("saving"));
    session.startPhase("confirming");
    return { ...result, sentCount: outgoingIds.length, peerCounts: await exchangeSummaries(channel, result) };
}
