import { createBirpc } from "birpc";
import type { WebSocket } from "ws";

import { JSON_CHANNEL, NO_TIMEOUT, type HostFunctions, type PageEvents, type SyncAddress } from "../protocol";
import { backupFunctions } from "./backup-functions";
import { createDatabaseFunctions } from "./database-functions";
import { createFileFunctions } from "./file-functions";
import { createNetworkFunctions } from "./network-functions";

export interface TabSessionOptions {
    dataDirectory: string;
    /** Called for each sync, since the computer may have changed networks. */
    listSyncAddresses(): SyncAddress[];
    readDesktopPage(): Promise<string>;
}

/**
 * Serves one tab over `socket`. Returns the function that ends the session with a WebSocket close code. However the
 * session ends, its open transaction is rolled back and its TCP sockets are closed.
 */
export function startTabSession(socket: WebSocket, options: TabSessionOptions): (closeCode: number) => void {
    const database = createDatabaseFunctions(options.dataDirectory);
    const network = createNetworkFunctions(options.listSyncAddresses, {
        onConnection: (...args) => void rpc.onConnection.asEvent(...args),
        onData: (...args) => void rpc.onData.asEvent(...args),
        onClose: (...args) => void rpc.onClose.asEvent(...args),
    });
    const files = createFileFunctions(options.dataDirectory, options.readDesktopPage);

    const rpc = createBirpc<PageEvents, HostFunctions>(
        { ...database, ...network.functions, ...files, ...backupFunctions },
        {
            ...JSON_CHANNEL,
            timeout: NO_TIMEOUT,
            post: (text) => socket.send(text),
            on: (listener) => socket.on("message", (data) => listener(data.toString())),
            onGeneralError(error) {
                console.error(`A message from the page failed: ${error.message}`);
                return true;
            },
        },
    );

    function releaseResources(): void {
        socket.removeAllListeners("message");
        network.close();
        void database.closeDatabase();
    }

    socket.on("close", releaseResources);
    socket.on("error", () => socket.terminate());
    return (closeCode) => {
        releaseResources();
        socket.close(closeCode);
    };
}
