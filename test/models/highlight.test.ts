import { findExcerpt } from "@/models/highlight";
import { parseSearchTerms } from "@/models/search-query";

function formatExcerpt(text, query) {
    const excerpt = findExcerpt(text, parseSearchTerms(query));
    return excerpt && excerpt.segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");
}

test.each([
    ["ssh deploy@host", "dep host", "ssh [dep]loy@[host]"],
    ["Le CAFÉ noir", "cafe", "Le [CAFÉ] noir"],
    ["Le cafe\u0301 noir", "cafe", "Le [café] noir"],
    ["Die Straße hier", "strasse", "Die [Straße] hier"],
    ["私は日本語を", "日本", "私は[日本]語を"],
    ["Hausratversicherung", "versicherung", "Hausrat[versicherung]"],
    ["Ver\u00ADsicherung", "versicherung", "[Ver\u00ADsicherung]"],
    ["Grandma’s cake", "grandma's", "[Grandma’s] cake"],
    ["Đà Nẵng", "da", "[Đà] Nẵng"],
    ["ซื้อกาแฟ", "กาแฟ", "ซื้อ[กาแฟ]"],
    ["echo $? (a.b)", "$? (a.b)", "echo [$?] [(a.b)]"],
    ["first\nsecond line", "line", "second [line]"],
    ["nothing", "else", null],
])("highlights %j for %s", (text, query, expected) => {
    expect(formatExcerpt(text, query)).toBe(expected);
});

test("reports whether the match is on the first non-blank line", () => {
    expect(findExcerpt("\none\ntwo", parseSearchTerms("one")).isFirstLine).toBe(true);
    expect(findExcerpt("\none\ntwo", parseSearchTerms("two")).isFirstLine).toBe(false);
});

test.each([100, 297, 598, 99_000])("keeps a match at offset %d of a long line near the start", (offset) => {
    expect(formatExcerpt(`${"x".repeat(offset)}needle${"y".repeat(900)}`, "needle")).toMatch(
        /^…x{16}\[needle\]y{20,}$/,
    );
});

test("never splits a surrogate pair", () => {
    for (let offset = 280; offset < 320; offset += 1) {
        expect(formatExcerpt(`a${"🙂".repeat(offset)}needle${"🙂".repeat(300)}`, "needle").isWellFormed()).toBe(true);
    }
});
