import type { Connection, ConnectionHandlers, Listener, Network } from "@/services/network";

/** Leaves time to answer the Local Network prompt that iOS shows at the first connection. */
const CONNECT_TIMEOUT_MS = 20_000;

interface Socket {
    on(event: "data", listener: (data: Uint8Array | string) => void): unknown;
    on(event: "end" | "close" | "error", listener: () => void): unknown;
    write(
        data: Uint8Array | string,
        encoding: "base64" | undefined,
        onWritten: (error?: Error | null) => void,
    ): unknown;
    destroy(): unknown;
}

interface Server {
    listening: boolean;
    on(event: "error", listener: (error: Error) => void): unknown;
    listen(options: { host: string; port: number }, onListening: () => void): unknown;
    address(): { port: number } | string | null;
    close(): unknown;
}

/** The part of `node:net` that react-native-tcp-socket also implements. */
export interface SocketModule {
    createServer(onSocket: (socket: Socket) => void): Server;
    createConnection(options: { host: string; port: number }, onConnect: () => void): Socket;
}

export interface SocketOptions {
    /** When set, a write passes the socket base64 text from this function in place of bytes. */
    encodeBase64?(bytes: Uint8Array): string;
}

function wrapSocket(socket: Socket, { encodeBase64 }: SocketOptions): Connection {
    const pendingWrites = new Set<(error: Error) => void>();
    let handlers: ConnectionHandlers | null = null;
    let isClosed = false;

    function close(): void {
        if (isClosed) {
            return;
        }
        isClosed = true;
        socket.destroy();
        // react-native-tcp-socket drops the callbacks of pending writes when a socket closes.
        pendingWrites.forEach((rejectWrite) => rejectWrite(new Error("The socket closed during a write.")));
        handlers?.onClose();
    }

    socket.on("data", (data) => {
        if (!isClosed) {
            // No encoding is set, so `data` is never a string.
            handlers?.onData(data as Uint8Array);
        }
    });
    // On Android "end" releases the native socket, and a write before "close" would throw in native code.
    socket.on("end", close);
    socket.on("error", close);
    socket.on("close", close);

    return {
        close,
        setHandlers(nextHandlers) {
            handlers = nextHandlers;
        },
        // Waiting for the callback keeps at most one write buffered, as waiting for "drain" does.
        write: (bytes) =>
            new Promise((resolve, reject) => {
                if (isClosed) {
                    throw new Error("The socket is closed.");
                }
                pendingWrites.add(reject);
                function finishWrite(error?: Error | null): void {
                    pendingWrites.delete(reject);
                    if (error) {
                        reject(error);
                    } else {
                        resolve();
                    }
                }
                if (encodeBase64 === undefined) {
                    socket.write(bytes, undefined, finishWrite);
                } else {
                    socket.write(encodeBase64(bytes), "base64", finishWrite);
                }
            }),
    };
}

function wrapServer(server: Server): Listener {
    return {
        port: (server.address() as { port: number }).port,
        close() {
            // On Android a second close throws in native code.
            if (server.listening) {
                server.close();
            }
        },
    };
}

/** Implements the sockets of `Network` on a module with the API of `node:net`. */
export function createSocketNetwork(
    socketModule: SocketModule,
    options: SocketOptions = {},
): Pick<Network, "listen" | "connect"> {
    return {
        listen: (host, onConnection) =>
            new Promise((resolve, reject) => {
                const server = socketModule.createServer((socket) => onConnection(wrapSocket(socket, options)));
                server.on("error", reject);
                server.listen({ host, port: 0 }, () => resolve(wrapServer(server)));
            }),
        connect: (host, port) =>
            new Promise((resolve, reject) => {
                const socket = socketModule.createConnection({ host, port }, () => {
                    clearTimeout(timeout);
                    resolve(connection);
                });
                const connection = wrapSocket(socket, options);
                const timeout = setTimeout(connection.close, CONNECT_TIMEOUT_MS);
                // The caller replaces these handlers once the connection is established.
                connection.setHandlers({
                    onData: () => undefined,
                    onClose() {
                        clearTimeout(timeout);
                        reject(new Error(`The connection to ${host}:${port} failed or timed out.`));
                    },
                });
            }),
    };
}
