import NetInfo from "@react-native-community/netinfo";
import { fromByteArray } from "react-native-quick-base64";
import TcpSocket from "react-native-tcp-socket";

import type { Network } from "@/services/network";

import { createSocketNetwork, type SocketModule } from "./socket-network";

/** What netinfo reports for an address or a mask that it does not know. */
const UNKNOWN_ADDRESS = "0.0.0.0";

/** Android sends an unbound socket over mobile data when the Wi-Fi has no internet. */
const wifiSockets: SocketModule = {
    createServer: (onSocket) => TcpSocket.createServer(onSocket),
    createConnection: (options, onConnect) => TcpSocket.createConnection({ ...options, interface: "wifi" }, onConnect),
};

/** Implements `Network` on the phone's Wi-Fi. */
export function createNativeNetwork(): Network {
    // Without this, netinfo requests an internet URL from its first use onward.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        // The library would encode each write in JavaScript, which blocks the screen. It passes base64 text through.
        ...createSocketNetwork(wifiSockets, { encodeBase64: (bytes) => fromByteArray(bytes) }),
        async getWifiAddress() {
            // Naming the interface skips netinfo's cache, and finds a Wi-Fi that is not the default network.
            const state = await NetInfo.fetch("wifi");
            if (state.type !== "wifi") {
                return null;
            }
            const host = state.details.ipAddress ?? UNKNOWN_ADDRESS;
            return host === UNKNOWN_ADDRESS ? null : { host, subnetMask: state.details.subnet ?? UNKNOWN_ADDRESS };
        },
    };
}
