import { completeQuery, parsePartialQuery, parseSearchTerms, removeSentencePunctuation } from "@/models/search-query";

test.each([
    ["", [], ""],
    ["rec", [], "rec"],
    ["recipe ", ["recipe"], ""],
    ["#recipe, #chi", ["recipe"], "chi"],
])("splits %j at its last separator", (query, completeTags, prefix) => {
    expect(parsePartialQuery(query)).toEqual({ completeTags, prefix });
});

test("a suggestion replaces the term being typed", () => {
    expect(completeQuery("recipe chi", "Chicken")).toBe("recipe Chicken ");
});

test("refuses more than 100 terms", () => {
    const query = Array.from({ length: 101 }, (_, index) => index).join(" ");
    expect(() => parseSearchTerms(query)).toThrow("A search can have up to 100 words.");
});

test.each([
    ["Recipe, chicken.", "Recipe chicken"],
    ["Is it node.js?!", "Is it node.js"],
    ["¿Dónde…", "Dónde"],
    ["料理、鶏肉。", "料理 鶏肉"],
])("spoken %j becomes %j", (transcript, expected) => {
    expect(removeSentencePunctuation(transcript)).toBe(expected);
});

test("keeps 100,000 dots inside a word", () => {
    const word = `a${".".repeat(100_000)}b`;
    expect(removeSentencePunctuation(word)).toBe(word);
});
