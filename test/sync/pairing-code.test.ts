import { isLocalAddress } from "@/sync/local-address";
import { createSessionSecrets, decodePairingCode, encodePairingCode, isPairingCode } from "@/sync/pairing-code";

import { nodeCrypto } from "../../dev/node/store";

const PAIRING = { host: "192.168.1.20", port: 50_000, ...createSessionSecrets(nodeCrypto) };
const CODE = encodePairingCode(PAIRING);

test("a code holds the address, port, sessionId and key", () => {
    expect(decodePairingCode(CODE)).toEqual(PAIRING);
});

test("each session has new secrets", () => {
    const { sessionId, key } = createSessionSecrets(nodeCrypto);

    expect(sessionId).not.toEqual(PAIRING.sessionId);
    expect(key).not.toEqual(PAIRING.key);
});

test.each([
    [CODE, true],
    ["https://example.com/tagleaf-sync:", false],
    ["WIFI:T:WPA;S:home;P:secret;;", false],
    ["", false],
])("isPairingCode, case %#", (content, expected) => {
    expect(isPairingCode(content)).toBe(expected);
});

test.each([
    ["a host name", { host: "example.com" }],
    ["an octal octet", { host: "010.0.0.1" }],
    ["an octet over 255", { host: "10.0.0.256" }],
    ["port 0", { port: 0 }],
    ["a port over 65535", { port: 65_536 }],
    ["a short key", { key: new Uint8Array(16) }],
    ["a long sessionId", { sessionId: new Uint8Array(17) }],
])("a code with %s is not valid", (_, changes) => {
    expect(() => decodePairingCode(encodePairingCode({ ...PAIRING, ...changes }))).toThrow("Code not valid");
});

test("every truncation of a code is not valid", () => {
    for (let length = 0; length < CODE.length; length++) {
        expect(() => decodePairingCode(CODE.slice(0, length))).toThrow("Code not valid");
    }
});

test.each([
    ["10.200.0.1", true],
    ["172.16.0.1", true],
    ["172.31.255.254", true],
    ["192.168.77.1", true],
    ["198.51.100.9", true],
    ["172.15.255.254", false],
    ["172.32.0.1", false],
    ["198.51.100.200", false],
    ["203.0.113.7", false],
    ["127.0.0.1", false],
])("on the subnet 198.51.100.0/25, whether %s is local is %s", (host, expected) => {
    expect(isLocalAddress(host, { host: "198.51.100.5", subnetMask: "255.255.255.128" })).toBe(expected);
});

test("an unknown subnet mask makes no public address local", () => {
    expect(isLocalAddress("203.0.113.7", { host: "192.168.1.20", subnetMask: "0.0.0.0" })).toBe(false);
});
