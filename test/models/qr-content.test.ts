import { buildQrContent } from "@/models/qr-content";

test.each([
    ["a network", "Guests\nNetwork: Orchard\nPassword: pear", "WIFI:T:WPA;S:Orchard;P:pear;;"],
    ["delimiters", 'SSID: a;b,c\nPassword: d:e\\f"', 'WIFI:T:WPA;S:a\\;b\\,c;P:d\\:e\\\\f\\";;'],
    [
        "a network named like a sentence",
        "Network: Get off my LAN!\nPassword: pear",
        "WIFI:T:WPA;S:Get off my LAN!;P:pear;;",
    ],
    ["a WEP network", "Network: Old\nSecurity: wep\nPassword: pear", "WIFI:T:WEP;S:Old;P:pear;;"],
    ["a link", "Curry\nhttps://a.example/curry\nFreezes well.", "https://a.example/curry"],
    ["plain text", "Gate: 4711", "Gate: 4711"],
])("the code of %s", (_description, text, payload) => {
    expect(buildQrContent(text).payload).toBe(payload);
});

test("a text of 800 bytes has a code", () => {
    expect(buildQrContent("ё".repeat(400))).not.toBeNull();
});

test("a longer text has none", () => {
    expect(buildQrContent("ё".repeat(401))).toBeNull();
});
