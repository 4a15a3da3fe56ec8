import * as socketModule from "node:net";

import { createSocketNetwork } from "@/native/socket-network";
import type { Network } from "@/services/network";

const LOOPBACK_HOST = "127.0.0.1";

const sockets = createSocketNetwork(socketModule);

/** Real TCP, with the loopback interface in place of Wi-Fi. It connects to no other host. */
export const nodeNetwork: Network = {
    getWifiAddress: async () => ({ host: LOOPBACK_HOST, subnetMask: "255.255.255.255" }),
    listen: sockets.listen,
    async connect(host, port) {
        if (host !== LOOPBACK_HOST) {
            throw new Error(`host must be ${LOOPBACK_HOST}, but is ${host}.`);
        }
        return sockets.connect(host, port);
    },
};
