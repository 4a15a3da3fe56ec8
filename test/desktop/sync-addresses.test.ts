import { listSyncAddresses } from "../../desktop/host/sync-addresses";

function listHosts(addressesByInterface) {
    const entries = Object.entries(addressesByInterface).map(([name, address]) => [
        name,
        [{ address, family: address.includes(":") ? "IPv6" : "IPv4", netmask: "255.255.255.0" }],
    ]);
    return listSyncAddresses(null, Object.fromEntries(entries)).map(({ host }) => host);
}

test("the local network comes before containers and VPNs", () => {
    const hosts = listHosts({ docker0: "172.17.0.1", vboxnet0: "192.168.56.1", wg0: "10.8.0.2", en0: "10.0.0.7" });
    expect(hosts[0]).toBe("10.0.0.7");
});

test("a private address comes before a public one", () => {
    expect(listHosts({ eth0: "203.0.113.9", wlan0: "192.168.1.20" })).toEqual(["192.168.1.20", "203.0.113.9"]);
});

test("loopback and IPv6 addresses are left out", () => {
    expect(listHosts({ lo: "127.0.0.1", eth0: "fe80::1" })).toEqual([]);
});
