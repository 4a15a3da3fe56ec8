import { yieldToEventLoop } from "@/models/batches";
import type { Encryption } from "@/services/crypto";
import type { Connection } from "@/services/network";

import { openFrameStream } from "./frame-stream";
import { decryptFrameBody, encryptFrame, type Role } from "./frames";
import { decodeMessage, encodeMessage, type Message, type MessageOfType } from "./messages";
import type { SessionSecrets } from "./pairing-code";
import { SyncError } from "./sync-error";
import type { SyncFailureReason } from "./sync-state";

const KEEP_ALIVE_INTERVAL_MS = 5000;

/** The reasons that mean the same on both devices. The peer's other reasons become `peer-failed`. */
const SHARED_REASONS: readonly SyncFailureReason[] = ["expired", "clocks-differ", "version-differs", "invalid-data"];

/** Encrypted, ordered messages over one connection. Every rejection is a `SyncError`. */
export interface Channel {
    sendMessage(message: Message): Promise<void>;
    /** Rejects when the next message has another type, an `abort` included. Calls must not overlap. */
    receiveMessage<Type extends Message["type"]>(type: Type): Promise<MessageOfType<Type>>;
    /** Keeps the peer's idle timeout from firing while this device reads or commits. */
    startKeepAlive(): void;
    /**
     * Sends `message` if the connection allows, and closes after the peer does: closing a TCP socket with unread data
     * resets it, which can discard `message`. Resolves once `message` is written, and never rejects.
     */
    sendLastMessage(message: Message): Promise<void>;
    close(): void;
}

/** Takes over `connection` for the device that has `role`. */
export function openChannel(
    connection: Connection,
    encryption: Encryption,
    { sessionId, key }: SessionSecrets,
    role: Role,
): Channel {
    const stream = openFrameStream(connection);
    const peerRole = role === "sender" ? "receiver" : "sender";
    let sentCount = 0;
    let receivedCount = 0;
    let lastWrite = Promise.resolve();
    let keepAliveInterval: ReturnType<typeof setInterval> | undefined;

    function sendMessage(message: Message): Promise<void> {
        const context = { sessionId, key, author: role, sequenceNumber: sentCount++ };
        // Writes are chained, so that a keep-alive cannot overtake a frame that is being encrypted.
        lastWrite = lastWrite.then(async () =>
            stream.writeFrame(await encryptFrame(encryption, context, encodeMessage(message))),
        );
        return lastWrite;
    }

    async function readMessage(): Promise<Message> {
        const body = await stream.readBody();
        await yieldToEventLoop();
        const sequenceNumber = receivedCount++;
        const payload = await decryptFrameBody(encryption, { sessionId, key, author: peerRole, sequenceNumber }, body);
        if (payload === null) {
            throw new SyncError(sequenceNumber === 0 ? "invalid-code" : "invalid-data");
        }
        const message = decodeMessage(payload);
        if (message.type === "abort") {
            throw new SyncError(SHARED_REASONS.find((reason) => reason === message.reason) ?? "peer-failed");
        }
        return message;
    }

    async function discardMessages(): Promise<never> {
        while (true) {
            await readMessage();
        }
    }

    function close(): void {
        clearInterval(keepAliveInterval);
        stream.close();
    }

    return {
        sendMessage,
        close,
        async receiveMessage<Type extends Message["type"]>(type: Type) {
            let message = await readMessage();
            while (message.type === "keep-alive") {
                message = await readMessage();
            }
            if (message.type !== type) {
                throw new SyncError("invalid-data");
            }
            return message as MessageOfType<Type>;
        },
        startKeepAlive() {
            // The session meets the same write failure at its next message.
            const sendKeepAlive = (): Promise<void> => sendMessage({ type: "keep-alive" }).catch(() => undefined);
            keepAliveInterval = setInterval(sendKeepAlive, KEEP_ALIVE_INTERVAL_MS);
        },
        async sendLastMessage(message) {
            clearInterval(keepAliveInterval);
            await sendMessage(message).catch(() => undefined);
            discardMessages().catch(close);
        },
    };
}
