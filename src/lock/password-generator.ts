import type { Encryption } from "@/services/crypto";

export const GENERATED_PASSWORD_LENGTHS = [12, 16, 20, 32] as const;

/** Without `l`, `I`, `O`, `0` and `1`, which are easily misread when a password is typed by hand. */
const ALPHANUMERIC_CLASSES = ["abcdefghijkmnopqrstuvwxyz", "ABCDEFGHJKLMNPQRSTUVWXYZ", "23456789"];

/** Without quotes, the backslash and the space, which many sites refuse. */
const SYMBOLS = "!#$%&*+-=?@^_";

const BYTE_VALUE_COUNT = 256;

export interface GeneratorOptions {
    length: (typeof GENERATED_PASSWORD_LENGTHS)[number];
    hasSymbols: boolean;
}

export const DEFAULT_GENERATOR_OPTIONS: GeneratorOptions = { length: 20, hasSymbols: true };

type RandomSource = Pick<Encryption, "createRandomBytes">;

function drawCharacters(random: RandomSource, alphabet: string, length: number): string {
    // A byte at or above the limit is rejected, since its remainder would favor the start of the alphabet.
    const byteLimit = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % alphabet.length);
    let characters = "";
    while (characters.length < length) {
        for (const byte of random.createRandomBytes(length - characters.length)) {
            if (byte < byteLimit) {
                characters += alphabet[byte % alphabet.length];
            }
        }
    }
    return characters;
}

/** Returns a password drawn uniformly from those that have a character of each class, as sites demand. */
export function generatePassword(random: RandomSource, { length, hasSymbols }: GeneratorOptions): string {
    const classes = hasSymbols ? [...ALPHANUMERIC_CLASSES, SYMBOLS] : ALPHANUMERIC_CLASSES;
    for (;;) {
        const password = drawCharacters(random, classes.join(""), length);
        if (classes.every((characters) => [...password].some((character) => characters.includes(character)))) {
            return password;
        }
    }
}
