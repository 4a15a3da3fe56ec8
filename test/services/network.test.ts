import { createTabNetwork } from "../../dev/browser/network";
import { nodeNetwork } from "../../dev/node/network";
import { createFakeNetwork } from "../support/fake-network";

/** Records what arrives on `connection`. `closed` resolves to the received bytes. */
function observeConnection(connection) {
    const chunks = [];
    const onClose = jest.fn();
    const closed = new Promise((resolve) => onClose.mockImplementation(() => resolve(Buffer.concat(chunks))));
    connection.setHandlers({ onData: (bytes) => chunks.push(bytes), onClose });
    return { ...connection, onClose, closed };
}

describe.each([
    ["TCP on loopback", nodeNetwork],
    ["browser tabs", createTabNetwork({ isWifiOn: true })],
    ["the fake socket pair", createFakeNetwork()],
])("Network on %s", (_, network) => {
    let host, listener, sockets;

    beforeEach(async () => {
        ({ host } = await network.getWifiAddress());
        let resolveAccepted;
        const accepted = new Promise((resolve) => (resolveAccepted = resolve));
        listener = await network.listen(host, (connection) => resolveAccepted(observeConnection(connection)));
        sockets = { client: observeConnection(await network.connect(host, listener.port)), accepted: await accepted };
    });

    afterEach(() => [listener, sockets.client, sockets.accepted].forEach((socket) => socket.close()));

    describe.each([
        ["client", "accepted"],
        ["accepted", "client"],
    ])("from the %s end", (ownEnd, peerEnd) => {
        test("writes arrive in order, before the close that follows them", async () => {
            const chunks = [1, 300_000, 2].map((length, index) => new Uint8Array(length).fill(index));

            for (const chunk of chunks) {
                await sockets[ownEnd].write(chunk);
            }
            sockets[ownEnd].close();

            expect((await sockets[peerEnd].closed).equals(Buffer.concat(chunks))).toBe(true);
        });

        test("closing twice calls onClose once on each end", async () => {
            sockets[ownEnd].close();
            sockets[ownEnd].close();
            await sockets[peerEnd].closed;

            expect(sockets[ownEnd].onClose).toHaveBeenCalledTimes(1);
            expect(sockets[peerEnd].onClose).toHaveBeenCalledTimes(1);
        });

        test("after a close, a write on either end rejects", async () => {
            sockets[ownEnd].close();
            await sockets[peerEnd].closed;

            await expect(sockets[ownEnd].write(Uint8Array.of(1))).rejects.toThrow(/closed/);
            await expect(sockets[peerEnd].write(Uint8Array.of(1))).rejects.toThrow(/closed/);
        });
    });

    test("a connection outlives its listener", async () => {
        listener.close();

        await sockets.client.write(Uint8Array.of(7));
        sockets.client.close();

        expect([...(await sockets.accepted.closed)]).toEqual([7]);
    });

    test("a closed listener accepts no connection", async () => {
        listener.close();

        await expect(network.connect(host, listener.port)).rejects.toThrow(`${host}:${listener.port}`);
    });
});

test("a tab with Wi-Fi off has no address", async () => {
    expect(await createTabNetwork({ isWifiOn: false }).getWifiAddress()).toBeNull();
});
