import type { Network, WifiAddress } from "@/services/network";

import { SyncError } from "./sync-error";

/** RFC 1918. */
const PRIVATE_SUBNETS: readonly WifiAddress[] = [
    { host: "10.0.0.0", subnetMask: "255.0.0.0" },
    { host: "172.16.0.0", subnetMask: "255.240.0.0" },
    { host: "192.168.0.0", subnetMask: "255.255.0.0" },
];

function parseAddress(address: string): number {
    return address.split(".").reduce((bits, octet) => (bits << 8) | Number(octet), 0);
}

function isInSubnet(host: string, subnet: WifiAddress): boolean {
    // A phone reports an unknown mask as 0.0.0.0, which would match every address.
    const isMaskUsable = subnet.subnetMask.startsWith("255.");
    return isMaskUsable && ((parseAddress(host) ^ parseAddress(subnet.host)) & parseAddress(subnet.subnetMask)) === 0;
}

/** Returns whether the IPv4 address `host` is private or on the subnet of `wifiAddress`. */
export function isLocalAddress(host: string, wifiAddress: WifiAddress): boolean {
    return [...PRIVATE_SUBNETS, wifiAddress].some((subnet) => isInSubnet(host, subnet));
}

/** Returns this device's Wi-Fi address. Throws `SyncError` when it has none. */
export async function requireWifiAddress(network: Network): Promise<WifiAddress> {
    const wifiAddress = await network.getWifiAddress().catch(() => null);
    if (wifiAddress === null) {
        throw new SyncError("no-wifi");
    }
    return wifiAddress;
}
