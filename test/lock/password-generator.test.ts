import { GENERATED_PASSWORD_LENGTHS, generatePassword } from "@/lock/password-generator";

import { nodeCrypto } from "../../dev/node/store";

/** Returns every byte value once per 256 bytes, in an order that mixes the character classes. */
function createCyclingSource() {
    let counter = 0;
    return { createRandomBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => (counter++ * 11) % 256) };
}

function createScriptedSource(firstBytes) {
    const bytes = [...firstBytes];
    const fallback = createCyclingSource();
    const readByte = () => bytes.shift() ?? fallback.createRandomBytes(1)[0];
    return { createRandomBytes: (byteCount) => Uint8Array.from({ length: byteCount }, readByte) };
}

test.each(GENERATED_PASSWORD_LENGTHS)("a password of length %d has that many characters", (length) => {
    expect(generatePassword(nodeCrypto, { length, hasSymbols: true })).toHaveLength(length);
});

test("a password without symbols has only unambiguous letters and digits", () => {
    expect(generatePassword(createCyclingSource(), { length: 32, hasSymbols: false })).toMatch(
        /^[a-km-zA-HJ-NP-Z2-9]+$/,
    );
});

test("a draw that lacks a character class is discarded whole", () => {
    const options = { length: 12, hasSymbols: true };
    const lowercaseBytes = Array(12).fill(0);
    expect(generatePassword(createScriptedSource(lowercaseBytes), options)).toBe(
        generatePassword(createCyclingSource(), options),
    );
});

test("a password with symbols has one", () => {
    expect(generatePassword(createCyclingSource(), { length: 12, hasSymbols: true })).toMatch(/[^a-zA-Z0-9]/);
});

test("every character is equally likely when every byte value is", () => {
    const source = createCyclingSource();
    // 256 bytes give 4 × 57 characters, so 57 passwords of 32 use exactly 8 cycles.
    const passwords = Array.from({ length: 57 }, () => generatePassword(source, { length: 32, hasSymbols: false }));
    const counts = new Map();
    for (const character of passwords.join("")) {
        counts.set(character, (counts.get(character) ?? 0) + 1);
    }
    expect([...counts.values()]).toEqual(Array(57).fill(32));
});
