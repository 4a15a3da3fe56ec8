import { networkInterfaces } from "node:os";

import type { SyncAddress } from "../protocol";

type Interfaces = ReturnType<typeof networkInterfaces>;

/** Containers, virtual machines and VPNs, by the names that Linux, macOS and Windows give their interfaces. */
const VIRTUAL_INTERFACE_PATTERN = /docker|^br-|bridge|veth|virbr|vbox|virtual|vmnet|tun|tap|^wg|tailscale|^zt|vpn/i;

/** The private ranges, in the order in which home and office networks use them. */
const PRIVATE_RANGE_PATTERNS = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function listAddresses(interfaces: Interfaces): SyncAddress[] {
    const addresses: SyncAddress[] = [];
    for (const [interfaceName, entries = []] of Object.entries(interfaces)) {
        for (const { family, address, netmask } of entries) {
            if (family === "IPv4") {
                addresses.push({ interfaceName, host: address, subnetMask: netmask });
            }
        }
    }
    return addresses;
}

function getRangeRank({ host }: SyncAddress): number {
    const index = PRIVATE_RANGE_PATTERNS.findIndex((pattern) => pattern.test(host));
    return index === -1 ? PRIVATE_RANGE_PATTERNS.length : index;
}

function getInterfaceRank({ interfaceName }: SyncAddress): number {
    return VIRTUAL_INTERFACE_PATTERN.test(interfaceName) ? 1 : 0;
}

/** Lists the addresses that another device could reach, the local network's first, or only `chosenHost`. */
export function listSyncAddresses(chosenHost: string | null, interfaces = networkInterfaces()): SyncAddress[] {
    const addresses = listAddresses(interfaces).filter(({ host }) =>
        chosenHost === null ? !host.startsWith("127.") : host === chosenHost,
    );
    return addresses.sort(
        (first, second) =>
            getInterfaceRank(first) - getInterfaceRank(second) || getRangeRank(first) - getRangeRank(second),
    );
}
