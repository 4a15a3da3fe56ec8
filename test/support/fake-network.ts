export const FAKE_WIFI_ADDRESS = { host: "192.168.1.20", subnetMask: "255.255.255.0" };

/**
 * A fault decides what becomes of one write. `write` is `{ bytes, index, isFromListener }`, where `index` counts the
 * writes of both directions. `link.deliver(bytes)` passes bytes to the other end, and `link.drop()` cuts the
 * connection. Later writes in the same direction wait for the promise that a fault returns.
 */
const deliverIntact = (write, link) => link.deliver(write.bytes);

/** Applies `fault` to the write at `index` only. */
export const applyToWrite = (index, fault) => (write, link) =>
    (write.index === index ? fault : deliverIntact)(write, link);

/** Cuts the connection after `byteCount` bytes of a write. */
export const dropAfterBytes = (byteCount) => (write, link) => {
    link.deliver(write.bytes.slice(0, byteCount));
    link.drop();
};

export const delayWrite = (delayMs) => async (write, link) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    link.deliver(write.bytes);
};

export const splitWrite = (chunkLength) => (write, link) => {
    for (let offset = 0; offset < write.bytes.length; offset += chunkLength) {
        link.deliver(write.bytes.slice(offset, offset + chunkLength));
    }
};

/** Flips the lowest bit of the byte at `offset`. A negative `offset` counts from the end. */
export const corruptByte = (offset) => (write, link) => {
    const byteIndex = offset < 0 ? write.bytes.length + offset : offset;
    link.deliver(write.bytes.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte)));
};

function createSocketPair(network, fault) {
    const sockets = [false, true].map((isFromListener) => ({ isFromListener, queue: Promise.resolve() }));

    function closeSocket(socket) {
        if (network.openSockets.delete(socket)) {
            socket.handlers?.onClose();
        }
    }

    return sockets.map((socket, socketIndex) => {
        const peer = sockets[1 - socketIndex];
        const link = {
            deliver: (bytes) => void (network.openSockets.has(peer) && peer.handlers?.onData(bytes)),
            drop: () => sockets.forEach(closeSocket),
        };
        network.openSockets.add(socket);
        return {
            setHandlers: (handlers) => void (socket.handlers = handlers),
            async write(bytes) {
                if (!network.openSockets.has(socket)) {
                    throw new Error("The socket is closed.");
                }
                const write = { bytes, index: network.writes.length, isFromListener: socket.isFromListener };
                network.writes.push(write);
                socket.queue = socket.queue.then(() => fault(write, link));
            },
            close() {
                closeSocket(socket);
                socket.queue = socket.queue.then(() => closeSocket(peer));
            },
        };
    });
}

/**
 * An in-memory `Network` that joins every store that shares it. Pass `wifiAddress: null` for no Wi-Fi. It records its
 * `writes` and `dialedHosts`, and its open connection ends and listeners in `openSockets`.
 */
export function createFakeNetwork({ fault = deliverIntact, wifiAddress = FAKE_WIFI_ADDRESS } = {}) {
    let nextPort = 50_000;
    const network = {
        writes: [],
        dialedHosts: [],
        openSockets: new Set(),
        getWifiAddress: async () => wifiAddress,
        async listen(host, onConnection) {
            const listener = { host, port: nextPort++, onConnection };
            network.openSockets.add(listener);
            return { port: listener.port, close: () => void network.openSockets.delete(listener) };
        },
        async connect(host, port) {
            network.dialedHosts.push(host);
            const listener = [...network.openSockets].find((socket) => socket.host === host && socket.port === port);
            if (listener === undefined) {
                throw new Error(`Nothing listens on ${host}:${port}.`);
            }
            const [clientConnection, acceptedConnection] = createSocketPair(network, fault);
            listener.onConnection(acceptedConnection);
            return clientConnection;
        },
    };
    return network;
}
