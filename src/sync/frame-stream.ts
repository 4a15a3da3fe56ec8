import type { Connection } from "@/services/network";

import { createFrameSplitter } from "./frames";
import { SyncError } from "./sync-error";

const FIRST_FRAME_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 30_000;

/** A connection seen as whole frames. It closes itself at an idle timeout. */
export interface FrameStream {
    /** Returns the next frame body. Throws `SyncError` after the last one. Calls must not overlap. */
    readBody(): Promise<Uint8Array>;
    writeFrame(frame: Uint8Array): Promise<void>;
    /** Also discards the unread frames. */
    close(): void;
}

/** Takes over `connection`. */
export function openFrameStream(connection: Connection): FrameStream {
    let bodies: Uint8Array[] = [];
    let endReason: "connection-lost" | "invalid-data" | null = null;
    let resumeReader = (): void => undefined;
    let timeout = setTimeout(endStream, FIRST_FRAME_TIMEOUT_MS);

    function endStream(): void {
        clearTimeout(timeout);
        endReason ??= "connection-lost";
        connection.close();
        resumeReader();
    }

    const splitChunk = createFrameSplitter((body) => {
        bodies.push(body);
        clearTimeout(timeout);
        timeout = setTimeout(endStream, IDLE_TIMEOUT_MS);
    });

    connection.setHandlers({
        onData(chunk) {
            try {
                splitChunk(chunk);
                resumeReader();
            } catch {
                endReason = "invalid-data";
                endStream();
            }
        },
        onClose: endStream,
    });

    return {
        async readBody() {
            let body = bodies.shift();
            while (body === undefined) {
                if (endReason !== null) {
                    throw new SyncError(endReason);
                }
                await new Promise<void>((resolve) => (resumeReader = resolve));
                body = bodies.shift();
            }
            return body;
        },
        writeFrame: (frame) =>
            connection.write(frame).catch(() => {
                throw new SyncError(endReason ?? "connection-lost");
            }),
        close() {
            bodies = [];
            endStream();
        },
    };
}
