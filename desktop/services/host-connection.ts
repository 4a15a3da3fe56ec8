import { createBirpc, type BirpcReturn } from "birpc";

import { UserError } from "@/models/user-error";

import {
    JSON_CHANNEL,
    NO_TIMEOUT,
    SOCKET_PATH,
    TAKEN_OVER_CODE,
    TOKEN_PARAMETER,
    type HostFunctions,
    type PageEvents,
} from "../protocol";
import { createHostNetwork, type HostNetwork } from "./host-network";

export type DisconnectReason = "taken-over" | "stopped";

export type RemoteHost = BirpcReturn<HostFunctions, PageEvents>;

export interface HostConnection {
    host: RemoteHost;
    network: HostNetwork;
    /** Resolves when the WebSocket closes. Every pending and later call then rejects. */
    disconnection: Promise<DisconnectReason>;
}

function createDisconnectedError(): UserError {
    return new UserError("host-disconnected", "This tab is no longer connected to Tagleaf.");
}

/** Opens the WebSocket of the host at `origin`, which gives this tab the store. Rejects when the host refuses it. */
export async function connectToHost(origin: string, token: string): Promise<HostConnection> {
    const url = new URL(SOCKET_PATH, origin.replace("http:", "ws:"));
    url.searchParams.set(TOKEN_PARAMETER, token);
    const socket = new WebSocket(url);
    await new Promise((resolve, reject) => {
        socket.onopen = resolve;
        socket.onerror = () => reject(createDisconnectedError());
    });

    const { network, events, dropConnections } = createHostNetwork(() => host);
    const host: RemoteHost = createBirpc<HostFunctions, PageEvents>(events, {
        ...JSON_CHANNEL,
        timeout: NO_TIMEOUT,
        on: (listener) => socket.addEventListener("message", (event) => listener(event.data)),
        post(text) {
            if (socket.readyState !== WebSocket.OPEN) {
                throw createDisconnectedError();
            }
            socket.send(text);
        },
    });

    const disconnection = new Promise<DisconnectReason>((resolve) => {
        socket.onclose = ({ code }) => {
            resolve(code === TAKEN_OVER_CODE ? "taken-over" : "stopped");
            host.$rejectPendingCalls(({ reject }) => reject(createDisconnectedError()));
            dropConnections();
        };
    });
    return { host, network, disconnection };
}
