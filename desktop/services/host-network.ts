import { fromByteArray, toByteArray } from "base64-js";
import type { BirpcReturn } from "birpc";

import type { Connection, ConnectionHandlers, Network } from "@/services/network";

import type { NetworkFunctions, PageEvents } from "../protocol";

export interface HostNetwork extends Network {
    /** Makes `host` this device's address for as long as the computer has it. */
    chooseAddress(host: string): void;
}

interface HostNetworkParts {
    network: HostNetwork;
    events: PageEvents;
    /** Reports every connection as closed. */
    dropConnections(): void;
}

/** Implements `Network` on the TCP sockets of the host that `getHost` returns. */
export function createHostNetwork(getHost: () => BirpcReturn<NetworkFunctions, PageEvents>): HostNetworkParts {
    const connectionListeners = new Map<string, (connection: Connection) => void>();
    const handlersById = new Map<string, ConnectionHandlers | null>();
    let chosenHost: string | null = null;

    function closeSocket(id: string): void {
        // A host that has stopped has no socket left to close.
        getHost()
            .closeSocket(id)
            .catch(() => undefined);
    }

    function reportClose(connectionId: string): void {
        const handlers = handlersById.get(connectionId);
        handlersById.delete(connectionId);
        handlers?.onClose();
    }

    function addConnection(connectionId: string): Connection {
        handlersById.set(connectionId, null);
        return {
            setHandlers: (handlers) => void handlersById.set(connectionId, handlers),
            write: (bytes) => getHost().writeBytes(connectionId, fromByteArray(bytes)),
            close() {
                closeSocket(connectionId);
                reportClose(connectionId);
            },
        };
    }

    const network: HostNetwork = {
        chooseAddress(host) {
            chosenHost = host;
        },
        async getWifiAddress() {
            const addresses = await getHost().listSyncAddresses();
            return addresses.find(({ host }) => host === chosenHost) ?? addresses[0] ?? null;
        },
        async listen(host, onConnection) {
            const listenerId = crypto.randomUUID();
            const port = await getHost().listen(listenerId, host);
            connectionListeners.set(listenerId, onConnection);
            return {
                port,
                close() {
                    connectionListeners.delete(listenerId);
                    closeSocket(listenerId);
                },
            };
        },
        async connect(host, port) {
            const connectionId = crypto.randomUUID();
            await getHost().connect(connectionId, host, port);
            return addConnection(connectionId);
        },
    };

    const events: PageEvents = {
        onConnection(listenerId, connectionId) {
            const onConnection = connectionListeners.get(listenerId);
            if (onConnection === undefined) {
                closeSocket(connectionId);
            } else {
                onConnection(addConnection(connectionId));
            }
        },
        onData: (connectionId, base64) => handlersById.get(connectionId)?.onData(toByteArray(base64)),
        onClose: reportClose,
    };

    return { network, events, dropConnections: () => [...handlersById.keys()].forEach(reportClose) };
}
