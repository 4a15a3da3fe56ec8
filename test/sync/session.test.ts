import { decodePairingCode, encodePairingCode } from "@/sync/pairing-code";

import { applyToWrite, createFakeNetwork } from "../support/fake-network";
import { addItem, createTestClock, listItems, openTestStore } from "../support/store";
import { startReceiver, startSender, syncStores } from "../support/sync";
import { advanceUntilSettled, connectAsSender, HELLO, openStorePair, installFakeTimeouts } from "./support";

const INVALID_CODE_STATE = { status: "failed", reason: "invalid-code", message: "Code not valid, show a new code" };

installFakeTimeouts();

let clock, first, second, network;

beforeEach(async () => {
    ({ clock, first, second } = await openStorePair());
    network = createFakeNetwork();
    await addItem(first, "note", "tag");
});

const waitForFinalState = (session) => advanceUntilSettled(session.finalState);

const sendWithCode = (code) => waitForFinalState(startSender(first, network, code));

const changeCode = (code, changes) => encodePairingCode({ ...decodePairingCode(code), ...changes });

function listSteps(session) {
    return [...new Set(session.states.map((state) => state.progress?.phase ?? state.status))];
}

test("each role reports its steps in order", async () => {
    const receiver = startReceiver(second, network);
    const sender = startSender(first, network, await receiver.code);
    await waitForFinalState(receiver);

    expect(listSteps(sender).join()).toBe("connecting,comparing,receiving,sending,confirming,saving,done");
    expect(listSteps(receiver).join()).toBe("waiting,comparing,sending,receiving,saving,confirming,done");
    expect(receiver.states).toContainEqual({
        status: "transferring",
        progress: { phase: "receiving", completedCount: 1, totalCount: 1 },
    });
});

test("without Wi-Fi both roles ask for it", async () => {
    const code = await startReceiver(second, network).code;
    const offlineNetwork = createFakeNetwork({ wifiAddress: null });
    const expected = { status: "failed", reason: "no-wifi", message: "Connect both devices to the same Wi-Fi" };

    expect(await startReceiver(second, offlineNetwork).finalState).toEqual(expected);
    expect(await startSender(first, offlineNetwork, code).finalState).toEqual(expected);
});

test("a socket that cannot be opened is reported", async () => {
    network.listen = () => Promise.reject(new Error("EADDRNOTAVAIL"));

    expect(await startReceiver(second, network).finalState).toMatchObject({ reason: "cannot-listen" });
});

describe("the code", () => {
    test.each([
        ["key", 32],
        ["sessionId", 16],
    ])("with a wrong %s ends the session on both devices", async (field, byteCount) => {
        const receiver = startReceiver(second, network);

        const senderState = await sendWithCode(changeCode(await receiver.code, { [field]: new Uint8Array(byteCount) }));

        expect([senderState, await receiver.finalState]).toEqual([INVALID_CODE_STATE, INVALID_CODE_STATE]);
        await jest.advanceTimersByTimeAsync(100);
        expect(network.openSockets.size).toBe(0);
    });

    test("that is malformed is refused without a connection", async () => {
        expect(await sendWithCode("tagleaf-sync:192.168.1.20")).toEqual(INVALID_CODE_STATE);
        expect(network.dialedHosts).toEqual([]);
    });

    test("with a public address is refused without a connection", async () => {
        const code = changeCode(await startReceiver(second, network).code, { host: "203.0.113.7" });

        expect(await sendWithCode(code)).toMatchObject({ reason: "foreign-address" });
        expect(network.dialedHosts).toEqual([]);
    });

    test("works once", async () => {
        const code = await startReceiver(second, network).code;

        expect(await sendWithCode(code)).toMatchObject({ status: "done" });
        expect(await sendWithCode(code)).toMatchObject({
            reason: "cannot-connect",
            message: expect.stringMatching(/guest network.*VPN.*Local Network/),
        });
    });

    test("serves only one of two simultaneous senders", async () => {
        const code = await startReceiver(second, network).code;
        const senders = [first, await openTestStore()].map((store) => startSender(store, network, code));

        const states = await advanceUntilSettled(Promise.all(senders.map((sender) => sender.finalState)));

        expect(states.map((state) => state.status).sort()).toEqual(["done", "failed"]);
    });

    test("expires after 5 minutes", async () => {
        const receiver = startReceiver(second, network);

        await jest.advanceTimersByTimeAsync(5 * 60_000 - 1);
        expect(receiver.states).toMatchObject([{ status: "waiting", expiresAt: clock.getNow() + 5 * 60_000 }]);
        await jest.advanceTimersByTimeAsync(1);
        expect(receiver.states.at(-1)).toMatchObject({ reason: "expired" });
        expect(network.openSockets.size).toBe(0);
    });

    test("expires by the clock when timers were paused", async () => {
        const receiver = startReceiver(second, network);
        const code = await receiver.code;
        clock.advance(5 * 60_000);

        const states = [await sendWithCode(code), await receiver.finalState];

        expect(states).toMatchObject([{ reason: "expired" }, { reason: "expired" }]);
    });
});

describe("the first frames", () => {
    async function syncWithClockDifference(differenceMs) {
        const store = await openTestStore({ clock: createTestClock(clock.getNow() + differenceMs) });
        return advanceUntilSettled(syncStores(first, store));
    }

    test.each([120_000, -120_000])("accept clocks %i ms apart", async (differenceMs) => {
        expect((await syncWithClockDifference(differenceMs)).sender.status).toBe("done");
    });

    test.each([120_001, -120_001])("refuse clocks %i ms apart", async (differenceMs) => {
        expect(await syncWithClockDifference(differenceMs)).toMatchObject({
            sender: { reason: "clocks-differ" },
            receiver: { reason: "clocks-differ" },
        });
    });

    test("tell a protocol 1 peer that the versions differ", async () => {
        const receiver = startReceiver(second, network);
        const { channel } = await connectAsSender(network, await receiver.code);

        await channel.sendMessage({ ...HELLO, protocolVersion: 1 });

        expect(await advanceUntilSettled(channel.receiveMessage("hello"))).toMatchObject({ protocolVersion: 2 });
        await expect(advanceUntilSettled(channel.receiveMessage("request"))).rejects.toMatchObject({
            reason: "version-differs",
        });
    });

    test.each([
        [1, "Update the app there"],
        [3, "Update the app here"],
    ])("refuse protocol %i, and say: %s", async (protocolVersion, advice) => {
        const receiver = startReceiver(second, network);
        const { channel } = await connectAsSender(network, await receiver.code);

        await channel.sendMessage({ ...HELLO, protocolVersion, futureField: true });

        expect(await waitForFinalState(receiver)).toMatchObject({
            reason: "version-differs",
            message: expect.stringContaining(advice),
        });
    });
});

describe("the receiver drops a connection and keeps waiting", () => {
    let code, connection, onClose;

    beforeEach(async () => {
        code = await startReceiver(second, network).code;
        const { host, port } = decodePairingCode(code);
        connection = await network.connect(host, port);
        onClose = jest.fn();
        connection.setHandlers({ onData: jest.fn(), onClose });
    });

    test.each([
        ["another protocol", Buffer.from("GET / HTTP/1.1\r\n\r\n")],
        ["a long first frame", Buffer.from("TGLF\0\x01\0\0")],
    ])("when it sends %s", async (_, bytes) => {
        await connection.write(bytes);
        await jest.advanceTimersByTimeAsync(0);

        expect([onClose.mock.calls.length, network.writes.length]).toEqual([1, 1]);
        expect(await sendWithCode(code)).toMatchObject({ status: "done" });
    });

    test("when it sends nothing for 10 s", async () => {
        await jest.advanceTimersByTimeAsync(9999);
        expect(onClose).not.toHaveBeenCalled();
        await jest.advanceTimersByTimeAsync(1);
        expect(onClose).toHaveBeenCalled();

        expect(await sendWithCode(code)).toMatchObject({ status: "done" });
    });
});

describe("canceling", () => {
    async function expectNothingOpen() {
        await jest.advanceTimersByTimeAsync(100);
        expect([network.openSockets.size, jest.getTimerCount()]).toEqual([0, 0]);
    }

    test("before the code appears reports nothing", async () => {
        const receiver = startReceiver(second, network);

        receiver.cancel();

        await expectNothingOpen();
        expect(receiver.states).toEqual([]);
    });

    test("while the code is shown closes the socket", async () => {
        const receiver = startReceiver(second, network);
        await receiver.code;

        receiver.cancel();

        await expectNothingOpen();
        expect(listSteps(receiver)).toEqual(["waiting"]);
    });

    test("while connecting sends nothing", async () => {
        const receiver = startReceiver(second, network);

        startSender(first, network, await receiver.code).cancel();

        await jest.advanceTimersByTimeAsync(100);
        expect([network.writes.length, network.openSockets.size]).toEqual([0, 1]);
    });

    test("discards frames that arrived but were not read", async () => {
        const senderItemsIndex = 5;
        const fault = applyToWrite(senderItemsIndex, (write, link) => {
            link.deliver(write.bytes);
            receiver.cancel();
        });
        network = createFakeNetwork({ fault });
        const receiver = startReceiver(second, network);

        expect(await sendWithCode(await receiver.code)).toMatchObject({ reason: "connection-lost" });
        expect(await listItems(second)).toEqual([]);
        await expectNothingOpen();
    });
});
