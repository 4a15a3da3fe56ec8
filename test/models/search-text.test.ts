import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey } from "@/models/tags";

test.each([
    ["Hausratversicherung", "versicherung"],
    ["ซื้อกาแฟ", "กาแฟ"],
    ["Işık", "ışık"],
    ["İstanbul", "istanbul"],
    ["שָׁלוֹם", "שלום"],
    ["مَرْحَبًا", "مرحبا"],
    ["مرحـــبا", "مرحبا"],
    ["Đà Nẵng", "da nang"],
    ["Łódź, Tromsø", "lodz, tromso"],
    ["Grandma’s “best”", 'grandma\'s "best"'],
    ["5000₽ paid", "5000"],
    ["Ver\u00ADsicherung", "versicherung"],
    ["a\u2068b\u2069c", "abc"],
    ["Ёлка", "елка"],
    ["οδός", "ΟΔΟΣ"],
    ["私は日本語を", "日本"],
    ["ｶﾞｲﾄﾞ", "ガイド"],
])("%s contains %s", (text, term) => {
    expect(buildSearchText(text)).toContain(buildSearchText(term));
});

test.each([
    ["が", "か"],
    ["한", "하"],
    ["กิน", "กน"],
])("%s does not contain %s", (text, term) => {
    expect(buildSearchText(text)).not.toContain(buildSearchText(term));
});

test("a tag and its key have the same search text, for every character", () => {
    const characters = Array.from({ length: 0x1f000 }, (_, codePoint) => String.fromCodePoint(codePoint));
    const mismatches = characters.filter((tag) => buildSearchText(normalizeTagKey(tag)) !== buildSearchText(tag));
    expect(mismatches).toEqual([]);
});

describe.each([buildSearchText, normalizeTagKey])("%p", (foldText) => {
    afterEach(() => jest.restoreAllMocks());

    test.each(["\u0F73", "\u0F73\u0640", "\u0F73\u200B", "\u0F73\u034F"])(
        "never normalizes a long run of marks in 100,000 × %j, whose cost is quadratic",
        (unit) => {
            const normalize = jest.spyOn(String.prototype, "normalize");
            foldText(unit.repeat(100_000));
            const longRuns = normalize.mock.contexts.filter((text) => /[\u0F71-\u0F73]{100}/.test(text));
            expect(longRuns.length).toBe(0);
        },
    );
});
