export type CharacterClass = "letter" | "digit" | "symbol";

export interface ClassifiedCharacter {
    text: string;
    characterClass: CharacterClass;
}

/** The color of each class, which tells 0 from O and 1 from l. */
export const CHARACTER_CLASS_COLORS = { letter: "foreground", digit: "accent", symbol: "due" } as const;

/** The longest value that is colored character by character, or shown in large type. */
export const MAX_CLASSIFIED_LENGTH = 200;

/** One code point with the combining marks that follow it. */
const CHARACTER_PATTERN = /.\p{M}*/gsu;

function getCharacterClass(character: string): CharacterClass {
    if (/^\p{L}/u.test(character)) {
        return "letter";
    }
    return /^\p{Nd}/u.test(character) ? "digit" : "symbol";
}

/** Splits `value` into the characters that a person would type. */
export function classifyCharacters(value: string): ClassifiedCharacter[] {
    const characters = value.match(CHARACTER_PATTERN) ?? [];
    return characters.map((text) => ({ text, characterClass: getCharacterClass(text) }));
}
