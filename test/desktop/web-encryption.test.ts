import { createKeyDeriver, decryptCipher, encryptText } from "@/lock/cipher";
import { MIN_ITERATION_COUNT, SALT_LENGTH } from "@/models/cipher-layout";

import { webEncryption } from "../../desktop/services/web-encryption";
import { nodeCrypto } from "../../dev/node/store";

const PASSWORD = "pässword 🌿";
const TEXT = "Ёлка\nsecond line ";

async function encryptWith(encryption) {
    const salt = encryption.createRandomBytes(SALT_LENGTH);
    const header = { iterationCount: MIN_ITERATION_COUNT, salt, keyCreatedAt: 1 };
    return encryptText(encryption, await createKeyDeriver(encryption, PASSWORD)(header), TEXT);
}

function decryptWith(encryption, cipher, password) {
    return decryptCipher(encryption, createKeyDeriver(encryption, password), cipher);
}

test("Web Crypto decrypts a cipher from the phone's adapter", async () => {
    expect(await decryptWith(webEncryption, await encryptWith(nodeCrypto), PASSWORD)).toMatchObject({ text: TEXT });
});

test("the phone's adapter decrypts a cipher from Web Crypto", async () => {
    expect(await decryptWith(nodeCrypto, await encryptWith(webEncryption), PASSWORD)).toMatchObject({ text: TEXT });
});

test("a wrong password gives null", async () => {
    expect(await decryptWith(webEncryption, await encryptWith(nodeCrypto), "another")).toBeNull();
});
