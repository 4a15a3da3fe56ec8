import { webEncryption } from "../../desktop/services/web-encryption";
import { nodeCrypto } from "../../dev/node/store";

const fromHex = (hex) => new Uint8Array(Buffer.from(hex, "hex"));
const toHex = (bytes) => Buffer.from(bytes).toString("hex");
const encodeText = (text) => new TextEncoder().encode(text);

/** Returns `bytes` as a view into the middle of a larger buffer. */
function createView(bytes) {
    const buffer = new Uint8Array(bytes.length + 10).fill(0xff);
    buffer.set(bytes, 5);
    return buffer.subarray(5, -5);
}

function flipBit(bytes, index) {
    return bytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ 1 : byte));
}

// Test case 16 of the GCM specification.
const PARAMETERS = {
    key: fromHex("feffe9928665731c6d6a8f9467308308feffe9928665731c6d6a8f9467308308"),
    iv: fromHex("cafebabefacedbaddecaf888"),
    additionalData: fromHex("feedfacedeadbeeffeedfacedeadbeefabaddad2"),
};
const PLAINTEXT =
    "d9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a72" +
    "1c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39";
const CIPHERTEXT =
    "522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa" +
    "8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662" +
    "76fc6ece0f4e1768cddf8853bb2d551b";

// Test case 13 of the GCM specification.
const ZERO_PARAMETERS = { key: new Uint8Array(32), iv: new Uint8Array(12), additionalData: new Uint8Array(0) };
const EMPTY_CIPHERTEXT = "530f8afbc74536b9a963b4f1c4cb738b";

const VIEW_PARAMETERS = Object.fromEntries(
    Object.entries(PARAMETERS).map(([name, bytes]) => [name, createView(bytes)]),
);

describe.each([
    ["node:crypto", nodeCrypto],
    ["Web Crypto", webEncryption],
])("Encryption on %s", (_name, encryption) => {
    test("derives the PBKDF2-SHA256 key of RFC 7914", async () => {
        const key = await encryption.deriveKey(
            createView(encodeText("Password")),
            createView(encodeText("NaCl")),
            80_000,
        );
        expect(toHex(key)).toBe("4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56");
    });

    test("encrypts to the known ciphertext and tag", async () => {
        expect(toHex(await encryption.encrypt(fromHex(PLAINTEXT), PARAMETERS))).toBe(CIPHERTEXT);
    });

    test("decrypts the known ciphertext", async () => {
        expect(toHex(await encryption.decrypt(fromHex(CIPHERTEXT), PARAMETERS))).toBe(PLAINTEXT);
    });

    test("encrypts empty input to the tag alone", async () => {
        expect(toHex(await encryption.encrypt(new Uint8Array(0), ZERO_PARAMETERS))).toBe(EMPTY_CIPHERTEXT);
    });

    test("decrypts a tag alone to empty output", async () => {
        expect(await encryption.decrypt(fromHex(EMPTY_CIPHERTEXT), ZERO_PARAMETERS)).toHaveLength(0);
    });

    test("encrypts only the bytes of a view", async () => {
        expect(toHex(await encryption.encrypt(createView(fromHex(PLAINTEXT)), VIEW_PARAMETERS))).toBe(CIPHERTEXT);
    });

    test("decrypts only the bytes of a view", async () => {
        expect(toHex(await encryption.decrypt(createView(fromHex(CIPHERTEXT)), VIEW_PARAMETERS))).toBe(PLAINTEXT);
    });

    test.each([
        ["a changed body", flipBit(fromHex(CIPHERTEXT), 0)],
        ["a changed tag", flipBit(fromHex(CIPHERTEXT), 75)],
        ["a truncated tag", fromHex(CIPHERTEXT).slice(0, -4)],
        ["fewer bytes than a tag", new Uint8Array(15)],
    ])("returns null for %s", async (_case, ciphertext) => {
        expect(await encryption.decrypt(ciphertext, PARAMETERS)).toBeNull();
    });

    test.each(["key", "iv", "additionalData"])("returns null for a different %s", async (name) => {
        const parameters = { ...PARAMETERS, [name]: flipBit(PARAMETERS[name], 0) };
        expect(await encryption.decrypt(fromHex(CIPHERTEXT), parameters)).toBeNull();
    });

    test("creates the requested number of random bytes", () => {
        expect(encryption.createRandomBytes(12)).toHaveLength(12);
    });

    test("creates different random bytes each time", () => {
        expect(toHex(encryption.createRandomBytes(16))).not.toBe(toHex(encryption.createRandomBytes(16)));
    });
});

test.each([
    ["", "e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855"],
    ["abc", "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"],
    ["Ёлка 🎄", "cd6cc593068602e11fa0a9136179ae3cff6a66a6db5985de881c61da6e9ef0b5"],
])("computeSha256 hashes the UTF-8 bytes of %j", (text, expectedHash) => {
    expect(nodeCrypto.computeSha256(text)).toBe(expectedHash);
});
