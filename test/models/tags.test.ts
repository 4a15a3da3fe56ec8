import { getSingleTagValidationError, getTagsValidationError, normalizeTagKey, parseTags } from "@/models/tags";

describe("normalizeTagKey", () => {
    test.each([
        ["Straße", "STRASSE"],
        ["Café", "cafe\u0301"],
        ["Ёлка", "ёлка"],
        ["ＷＯＲＫ", "work"],
        ["ΟΔΟΣ", "οδος"],
        ["ﬁle", "FILE"],
        ["travel\u200B", "travel"],
        ["❤\uFE0F", "❤"],
        ["\u2067ver\u00ADsion\u2069", "version"],
        ["e\u200D\u0301", "é"],
    ])("gives %s and %s one key", (first, second) => {
        expect(normalizeTagKey(first)).toBe(normalizeTagKey(second));
    });

    test.each([
        ["café", "cafe"],
        ["ёлка", "елка"],
        ["ı", "I"],
        ["🏴󠁧󠁢󠁳󠁣󠁴󠁿", "🏴󠁧󠁢󠁷󠁬󠁳󠁿"],
    ])("keeps %s and %s apart", (first, second) => {
        expect(normalizeTagKey(first)).not.toBe(normalizeTagKey(second));
    });
});

describe("parseTags", () => {
    test.each([
        ["a b,c\td\ne\u00A0f\u3000g，h", ["a", "b", "c", "d", "e", "f", "g", "h"]],
        ["#one ##two #", ["one", "two"]],
        ["c# c++ .net 100% a_b 🙂", ["c#", "c++", ".net", "100%", "a_b", "🙂"]],
        ["Café CAFÉ cafe", ["Café", "cafe"]],
        ["a\0b", ["ab"]],
        [" , ", []],
        ["料理、週末", ["料理", "週末"]],
        ["سفر،عمل", ["سفر", "عمل"]],
        ["＃旅行 \u200F#טיול", ["旅行", "טיול"]],
        ["#️⃣", ["#️⃣"]],
        ["travel travel\u200B", ["travel"]],
        ["\u200B #\uFE0F \u00AD", []],
    ])("parses %j", (input, expected) => {
        expect(parseTags(input)).toEqual(expected);
    });
});

describe("getTagsValidationError", () => {
    const createTags = (count) => Array.from({ length: count }, (_, index) => `tag${index}`);

    test("requires a tag", () => {
        expect(getTagsValidationError([])).toMatch(/at least one tag/);
    });

    test("allows 32 tags and no more", () => {
        expect(getTagsValidationError(createTags(32))).toBeNull();
        expect(getTagsValidationError(createTags(33))).toBe("A note can have up to 32 tags. This one has 33.");
    });

    test("allows 64 code points and no more", () => {
        expect(getTagsValidationError(["🙂".repeat(64)])).toBeNull();
        expect(getTagsValidationError(["🙂".repeat(65)])).toMatch(/up to 64 characters.* has 65/);
    });
});

test.each([
    [" #work ", null],
    ["#", "Type a tag."],
    ["two words", "A tag is one word, with no spaces or commas."],
])("getSingleTagValidationError(%j)", (input, expected) => {
    expect(getSingleTagValidationError(input)).toBe(expected);
});
