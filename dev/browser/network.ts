import type { Connection, ConnectionHandlers, Network } from "@/services/network";

const WIFI_ADDRESS = { host: "192.168.1.20", subnetMask: "255.255.255.0" };
const CONNECT_TIMEOUT_MS = 2000;
const FIRST_EPHEMERAL_PORT = 49_152;
const EPHEMERAL_PORT_COUNT = 16_384;

type Packet = { type: "accept" } | { type: "data"; bytes: Uint8Array } | { type: "close" };

/** A listener's channel carries only the ids of new connections. */
function openPortChannel(host: string, port: number): BroadcastChannel {
    return new BroadcastChannel(`tagleaf-port ${host}:${port}`);
}

/** Each connection has its own channel. A channel does not deliver to the object that posted, so it is duplex. */
function openConnectionChannel(connectionId: string): BroadcastChannel {
    return new BroadcastChannel(`tagleaf-connection ${connectionId}`);
}

function sendPacket(channel: BroadcastChannel, packet: Packet): void {
    channel.postMessage(packet);
}

function wrapChannel(channel: BroadcastChannel): Connection {
    let handlers: ConnectionHandlers | null = null;
    let isClosed = false;

    function close(): void {
        if (!isClosed) {
            isClosed = true;
            sendPacket(channel, { type: "close" });
            channel.close();
            handlers?.onClose();
        }
    }

    channel.onmessage = ({ data: packet }: MessageEvent<Packet>) =>
        packet.type === "data" ? handlers?.onData(packet.bytes) : close();

    return {
        close,
        setHandlers(nextHandlers) {
            handlers = nextHandlers;
        },
        // A closed channel throws, which rejects the write.
        write: async (bytes) => sendPacket(channel, { type: "data", bytes }),
    };
}

/** Implements `Network` between the tabs of one browser. */
export function createTabNetwork({ isWifiOn }: { isWifiOn: boolean }): Network {
    return {
        getWifiAddress: async () => (isWifiOn ? WIFI_ADDRESS : null),
        async listen(host, onConnection) {
            const port = FIRST_EPHEMERAL_PORT + Math.floor(Math.random() * EPHEMERAL_PORT_COUNT);
            const portChannel = openPortChannel(host, port);
            portChannel.onmessage = ({ data: connectionId }: MessageEvent<string>) => {
                const channel = openConnectionChannel(connectionId);
                sendPacket(channel, { type: "accept" });
                onConnection(wrapChannel(channel));
            };
            return { port, close: () => portChannel.close() };
        },
        connect: (host, port) =>
            new Promise((resolve, reject) => {
                const connectionId = crypto.randomUUID();
                const channel = openConnectionChannel(connectionId);
                const timeout = setTimeout(() => {
                    channel.close();
                    reject(new Error(`No tab listens on ${host}:${port}.`));
                }, CONNECT_TIMEOUT_MS);
                channel.onmessage = () => {
                    clearTimeout(timeout);
                    resolve(wrapChannel(channel));
                };
                const portChannel = openPortChannel(host, port);
                portChannel.postMessage(connectionId);
                portChannel.close();
            }),
    };
}
