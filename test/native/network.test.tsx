import NetInfo from "@react-native-community/netinfo";
import { DeviceEventEmitter, NativeModules } from "react-native";

import { createNativeNetwork } from "@/native/network";

// The libraries' own JavaScript runs here. Only their native halves are fakes.
jest.mock("react-native-quick-base64", () => ({ fromByteArray: (bytes) => Buffer.from(bytes).toString("base64") }));
jest.mock("react-native-tcp-socket", () => {
    const methodNames = ["connect", "write", "destroy", "addListener", "removeListeners"];
    const { NativeModules: modules } = jest.requireActual("react-native");
    modules.TcpSockets = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
    return jest.requireActual("react-native-tcp-socket");
});

/** Mobile data is the default network. Like the native code, it describes whichever interface is requested. */
function setWifiDetails(details) {
    NativeModules.RNCNetInfo.getCurrentState.mockImplementation(async (requestedInterface) =>
        requestedInterface === "wifi"
            ? { type: "wifi", isConnected: true, details }
            : { type: "cellular", isConnected: true, details: {} },
    );
}

async function openConnection() {
    const connecting = createNativeNetwork().connect("127.0.0.1", 4000);
    const [id, , , options] = NativeModules.TcpSockets.connect.mock.lastCall;
    DeviceEventEmitter.emit("connect", { id, connection: {} });
    return { connection: await connecting, id, options };
}

beforeEach(() => {
    NativeModules.RNCNetInfo.configure = jest.fn();
    setWifiDetails({});
});

test("a Wi-Fi that is not the default network has its address", async () => {
    setWifiDetails({ ipAddress: "192.168.1.20", subnet: "255.255.255.0" });

    expect(await createNativeNetwork().getWifiAddress()).toEqual({ host: "192.168.1.20", subnetMask: "255.255.255.0" });
});

test.each([
    ["Android", {}],
    ["iOS", { ipAddress: "0.0.0.0", subnet: "0.0.0.0" }],
])("a Wi-Fi that %s reports as disconnected has no address", async (_, details) => {
    setWifiDetails(details);

    expect(await createNativeNetwork().getWifiAddress()).toBeNull();
});

test("reading the address requests no internet URL", async () => {
    const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("fetch must not be called"));

    await createNativeNetwork().getWifiAddress();
    await NetInfo.refresh();

    expect(fetchSpy).not.toHaveBeenCalled();
});

test("a connection is bound to the Wi-Fi interface", async () => {
    const { options } = await openConnection();

    expect(options.interface).toBe("wifi");
});

test("a write reaches native code without the library's JavaScript encoder", async () => {
    const { Socket } = jest.requireMock("react-native-tcp-socket");
    const encoderSpy = jest.spyOn(Socket.prototype, "_generateSendBuffer");
    const { connection, id } = await openConnection();

    const writing = connection.write(Uint8Array.of(0, 255, 7, 9));
    const [, base64, msgId] = NativeModules.TcpSockets.write.mock.lastCall;
    DeviceEventEmitter.emit("written", { id, msgId });
    await writing;

    expect(base64).toBe("AP8HCQ==");
    expect(encoderSpy).not.toHaveBeenCalled();
});

test("a write that is pending when the socket fails rejects", async () => {
    const { connection, id } = await openConnection();

    const writing = connection.write(Uint8Array.of(1));
    DeviceEventEmitter.emit("error", { id, error: "Connection reset" });

    await expect(writing).rejects.toThrow("The socket closed during a write.");
});
