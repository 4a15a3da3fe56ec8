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

export type ConnectionStatus = "connected" | "taken-over" | "stopped";

export interface HostConnection {
    /** While the status is not `connected`, every call rejects. */
    host: BirpcReturn<HostFunctions, PageEvents>;
    network: HostNetwork;
    /** Opens the WebSocket unless it is open, which takes the store from any other tab. */
    connect(): Promise<void>;
    getStatus(): ConnectionStatus;
    /** Returns the unsubscribe function. */
    subscribe(listener: () => void): () => void;
}

function createDisconnectedError(): UserError {
    return new UserError("host-disconnected", "This tab is not connected to Tagleaf.");
}

function openSocket(token: string): Promise<WebSocket> {
    const socket = new WebSocket(`ws://${location.host}${SOCKET_PATH}?${TOKEN_PARAMETER}=${token}`);
    return new Promise((resolve, reject) => {
        socket.onopen = () => resolve(socket);
        socket.onerror = () => {
            const advice = "Run “npm run desktop:start” and open the address that it prints, then try again here.";
            reject(new UserError("host-unreachable", `Tagleaf did not answer. ${advice}`));
        };
    });
}

/** Creates the link to the host that served this page. It outlives each WebSocket, so an open draft does too. */
export function createHostConnection(getToken: () => string): HostConnection {
    const listeners = new Set<() => void>();
    let receiveMessage: (text: string) => void;
    let socket: WebSocket | null = null;
    let status: ConnectionStatus = "stopped";

    const { network, events, dropConnections } = createHostNetwork(() => host);
    const host: HostConnection["host"] = createBirpc<HostFunctions, PageEvents>(events, {
        ...JSON_CHANNEL,
        timeout: NO_TIMEOUT,
        on: (listener) => (receiveMessage = listener),
        post(text) {
            if (socket?.readyState !== WebSocket.OPEN) {
                throw createDisconnectedError();
            }
            socket.send(text);
        },
    });

    function setStatus(nextStatus: ConnectionStatus): void {
        status = nextStatus;
        listeners.forEach((listener) => listener());
    }

    function handleClose({ code }: CloseEvent): void {
        setStatus(code === TAKEN_OVER_CODE ? "taken-over" : "stopped");
        host.$rejectPendingCalls(({ reject }) => reject(createDisconnectedError()));
        dropConnections();
    }

    return {
        host,
        network,
        getStatus: () => status,
        async connect() {
            if (status !== "connected") {
                socket = await openSocket(getToken());
                socket.onmessage = ({ data }) => receiveMessage(data);
                socket.onclose = handleClose;
                setStatus("connected");
            }
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
