import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import type { Crypto } from "@/services/crypto";

import { webEncryption } from "./web-encryption";

/** Implements `Crypto` in a browser. Web Crypto has no synchronous digest. */
export const webCrypto: Crypto = {
    ...webEncryption,
    createUuid: () => crypto.randomUUID(),
    computeSha256: (text) => bytesToHex(sha256(utf8ToBytes(text))),
};
