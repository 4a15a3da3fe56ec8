import NetInfo from "@react-native-community/netinfo";
import TcpSocket from "react-native-tcp-socket";

import type { Network } from "@/services/network";

import { createSocketNetwork } from "./socket-network";

/** What netinfo reports for an address or a mask that it does not know. */
const UNKNOWN_ADDRESS = "0.0.0.0";

/** Implements `Network` on the phone's Wi-Fi. */
export function createNativeNetwork(): Network {
    // Without this, netinfo requests an internet URL from its first use onward.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        ...createSocketNetwork(TcpSocket),
        async getWifiAddress() {
            // `fetch` returns a cached state, which is stale after a change of network in the background.
            const state = await NetInfo.refresh();
            if (state.type !== "wifi") {
                return null;
            }
            const host = state.details.ipAddress ?? UNKNOWN_ADDRESS;
            return host === UNKNOWN_ADDRESS ? null : { host, subnetMask: state.details.subnet ?? UNKNOWN_ADDRESS };
        },
    };
}
