import { getLocalMonth } from "@/models/due";
import { buildItem, formatTimestamp, type Item } from "@/models/item";

const TAG_COUNT = 5000;
const WORD_COUNT = 30_000;
const HOST_COUNT = 2000;
const MAX_TAGS_PER_ITEM = 5;
const AVERAGE_TEXT_LENGTH = 120;
const DAY_MS = 24 * 60 * 60 * 1000;
const HISTORY_MS = 5 * 365 * DAY_MS;

const COMMON_TAGS = "work dev reading recipe travel home linux git design music books health money café ёлка server";
const COMMON_WORDS =
    "the and for with how guide notes new from best list setup using about review plan ideas quick first home " +
    "project server recipe travel meeting budget weekly design install backup network garden coffee ticket";
const PROGRAMS = ["git", "ssh", "docker", "kubectl", "curl", "rsync", "npm", "ffmpeg"];
const ALPHABETS = {
    latin: { consonants: "bcdfghklmnprstvwz", vowels: "aeiou" },
    accented: { consonants: "bcçdflmnñprst", vowels: "aeéèioöü" },
    cyrillic: { consonants: "бвгдзклмнпрст", vowels: "аеёиоуя" },
};

/** Returns a number in [0, 1). */
export type Random = () => number;

export interface SeededItemOptions {
    itemCount: number;
    seed: number;
    /** In ms. The items date from the five years before it. */
    now: number;
}

/** Returns a Mulberry32 generator. */
export function createRandom(seed: number): Random {
    let state = seed;
    return () => {
        state = (state + 0x6d2b79f5) | 0;
        let value = Math.imul(state ^ (state >>> 15), state | 1);
        value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
        return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
    };
}

/** Picks one of `values`, each with equal probability. */
export function pickValue<Value>(random: Random, values: ArrayLike<Value>): Value {
    return values[Math.floor(random() * values.length)] as Value;
}

/** Picks one of `values`, with a probability that is inversely proportional to its rank. */
function pickZipfValue(random: Random, values: readonly string[]): string {
    // The inverse of the distribution whose density is 1 / x from 0.5 to length + 0.5.
    return values[Math.round(0.5 * (2 * values.length + 1) ** random()) - 1] as string;
}

function generateWord(random: Random, foreignShare: number): string {
    const { accented, cyrillic, latin } = ALPHABETS;
    const { consonants, vowels } = random() < foreignShare ? pickValue(random, [accented, cyrillic]) : latin;
    const length = 4 + Math.floor(random() * 6);
    return Array.from({ length }, (_, index) => pickValue(random, index % 2 === 0 ? consonants : vowels)).join("");
}

/** Returns `wordCount` distinct words in rank order, starting with the space-separated `commonWords`. */
function generateVocabulary(random: Random, commonWords: string, wordCount: number, foreignShare: number): string[] {
    const words = new Set(commonWords.split(" "));
    while (words.size < wordCount) {
        words.add(generateWord(random, foreignShare));
    }
    return [...words];
}

function generateUuid(random: Random): string {
    const generateHex = (): string => (0x10000 + Math.floor(random() * 0x10000)).toString(16).slice(1);
    const [a, b, c, d, e, f, g, h] = Array.from({ length: 8 }, generateHex);
    return `${a}${b}-${c}-4${d?.slice(1)}-8${e?.slice(1)}-${f}${g}${h}`;
}

function generateText(random: Random, words: readonly string[], hosts: readonly string[]): string {
    function generatePhrase(length: number): string {
        let phrase = pickZipfValue(random, words);
        while (phrase.length < length - 3) {
            phrase += ` ${pickZipfValue(random, words)}`;
        }
        return phrase.charAt(0).toUpperCase() + phrase.slice(1);
    }
    const length = AVERAGE_TEXT_LENGTH * (0.5 + random());
    const kind = random();
    if (kind < 0.5) {
        const path = `${pickZipfValue(random, words)}/${Math.floor(random() * 1e6)}`;
        const url = encodeURI(`https://${pickZipfValue(random, hosts)}.example.com/${path}`);
        return `${generatePhrase(length - url.length)}\n${url}`;
    }
    if (kind < 0.7) {
        const [action, option, target] = Array.from({ length: 3 }, () => pickZipfValue(random, words));
        const command = `${pickValue(random, PROGRAMS)} ${action} --${option} ./${target}`;
        return `${command}\n${generatePhrase(length - command.length)}`;
    }
    return `${generatePhrase(length / 3)}\n${generatePhrase((length * 2) / 3)}`;
}

/**
 * Generates unlocked items, oldest first: half links, the rest commands and notes, of about 120 characters.
 * Each has 1 to 5 of 5,000 Zipf-distributed tags, and 1% have a due tag among them. Equal options give equal items.
 */
export function generateItems({ itemCount, seed, now }: SeededItemOptions): Item[] {
    const random = createRandom(seed);
    const tagNames = generateVocabulary(random, COMMON_TAGS, TAG_COUNT, 0.1);
    const words = generateVocabulary(random, COMMON_WORDS, WORD_COUNT, 0.02);
    const hosts = generateVocabulary(random, "docs blog news", HOST_COUNT, 0);

    return Array.from({ length: itemCount }, (_, index) => {
        const createdAt = Math.floor(now - HISTORY_MS * (1 - (index + random()) / itemCount));
        const tags = new Set<string>();
        const tagCount = 1 + Math.floor(random() * MAX_TAGS_PER_ITEM);
        if (tagCount > 1 && random() < 0.0125) {
            tags.add(`due:${getLocalMonth(now + (random() - 0.5) * 730 * DAY_MS)}`);
        }
        while (tags.size < tagCount) {
            tags.add(pickZipfValue(random, tagNames));
        }
        const content = { text: generateText(random, words, hosts), tags: [...tags].reverse(), cipher: null };
        const item = buildItem(generateUuid(random), content, formatTimestamp(createdAt));
        const isEdited = random() < 0.1;
        return isEdited ? { ...item, updatedAt: formatTimestamp(createdAt + random() * (now - createdAt)) } : item;
    });
}
