import * as socketModule from "node:net";

import { createSocketNetwork } from "@/native/socket-network";
import type { Connection, Listener } from "@/services/network";

import type { NetworkFunctions, PageEvents, SyncAddress } from "../protocol";
import { createSecret } from "./access";

const network = createSocketNetwork(socketModule);

/** The TCP sockets of one tab. `close` closes them all, and any that is still opening. */
export function createNetworkFunctions(
    listSyncAddresses: () => SyncAddress[],
    page: PageEvents,
): { functions: NetworkFunctions; close(): void } {
    const listeners = new Map<string, Listener>();
    const connections = new Map<string, Connection>();
    let isClosed = false;

    function closeIfTabIsGone(socket: Listener | Connection): void {
        if (isClosed) {
            socket.close();
        }
    }

    function addConnection(connectionId: string, connection: Connection): void {
        connections.set(connectionId, connection);
        connection.setHandlers({
            onData: (bytes) => page.onData(connectionId, Buffer.from(bytes).toString("base64")),
            onClose() {
                connections.delete(connectionId);
                page.onClose(connectionId);
            },
        });
        closeIfTabIsGone(connection);
    }

    function closeSocket(id: string): void {
        listeners.get(id)?.close();
        listeners.delete(id);
        connections.get(id)?.close();
    }

    const functions: NetworkFunctions = {
        listSyncAddresses,
        closeSocket,
        async listen(listenerId, host) {
            if (!listSyncAddresses().some((address) => address.host === host)) {
                throw new Error(`host must be one of this computer's sync addresses, but is ${host}.`);
            }
            const listener = await network.listen(host, (connection) => {
                const connectionId = createSecret();
                page.onConnection(listenerId, connectionId);
                addConnection(connectionId, connection);
            });
            listeners.set(listenerId, listener);
            closeIfTabIsGone(listener);
            return listener.port;
        },
        async connect(connectionId, host, port) {
            addConnection(connectionId, await network.connect(host, port));
        },
        async writeBytes(connectionId, base64) {
            const connection = connections.get(connectionId);
            if (connection === undefined) {
                throw new Error(`The connection ${connectionId} is closed.`);
            }
            await connection.write(Buffer.from(base64, "base64"));
        },
    };

    return {
        functions,
        close() {
            isClosed = true;
            [...listeners.keys(), ...connections.keys()].forEach(closeSocket);
        },
    };
}
