import type { WebSocket } from "ws";

import { TAKEN_OVER_CODE } from "../protocol";
import { buildAddress } from "./access";
import { readHostAddress, writeHostAddress } from "./instance";
import { startPageServer, type PageServer } from "./server";
import { startTabSession, type TabSessionOptions } from "./tab-session";

/** The WebSocket close code of a server that is stopping. */
const GOING_AWAY_CODE = 1001;

export interface Host {
    url: string;
    createTicketUrl(): string;
    stop(): void;
}

interface HostSettings extends TabSessionOptions {
    /** Null takes the port of the previous run, or a free one. */
    port: number | null;
    pageHtml: string;
}

function isPortInUse(error: unknown): boolean {
    return (error as NodeJS.ErrnoException).code === "EADDRINUSE";
}

async function startServer(settings: HostSettings, onSocket: (socket: WebSocket) => void): Promise<PageServer> {
    const { dataDirectory, pageHtml } = settings;
    // On the same port, a tab that outlived the previous run has the same origin and can learn the new token.
    const port = settings.port ?? readHostAddress(dataDirectory)?.port ?? 0;
    try {
        return await startPageServer({ port, pageHtml, onSocket });
    } catch (error) {
        if (!isPortInUse(error)) {
            throw error;
        }
        if (settings.port !== null) {
            throw new Error(`Port ${port} is in use. Choose another with --port.`, { cause: error });
        }
        return startPageServer({ port: 0, pageHtml, onSocket });
    }
}

/** Starts serving the notes in `settings.dataDirectory`, to one tab at a time. The caller holds the instance lock. */
export async function startHost(settings: HostSettings): Promise<Host> {
    let endSession: ((closeCode: number) => void) | null = null;
    const server = await startServer(settings, (socket) => {
        endSession?.(TAKEN_OVER_CODE);
        endSession = startTabSession(socket, settings);
    });
    writeHostAddress(settings.dataDirectory, server.address);
    return {
        url: buildAddress(server.address),
        createTicketUrl: server.createTicketUrl,
        stop() {
            endSession?.(GOING_AWAY_CODE);
            server.close();
        },
    };
}
