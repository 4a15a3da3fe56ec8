import { Linter } from "eslint";

import hermesConfig from "../../scripts/eslint-hermes";

function lintSource(source) {
    return new Linter().verify(source, [hermesConfig, { files: ["**/*.ts"] }], "src/example.ts");
}

test.each([
    "items.toSorted()",
    "Object.groupBy(items, getKey)",
    "new Intl.Segmenter()",
    "new Intl.RelativeTimeFormat()",
    "counts.values().map(String)",
    "text.matchAll(pattern).toArray()",
    "/[\\p{L}--a]/v",
    "/(?i:a)/",
    "new TextDecoder('utf-16le')",
    "crypto.randomUUID()",
    "Buffer.from(text)",
])("refuses %s", (source) => {
    expect(lintSource(source)).toEqual([expect.objectContaining({ ruleId: expect.stringMatching(/^no-restricted-/) })]);
});

test.each([
    "items.toReversed().at(0)",
    "Object.entries(counts).map(String)",
    "Array.from(counts.values()).map(String)",
    "new Intl.Collator()",
    "/(?<!a)(?:\\p{L})/u",
    "new TextDecoder('utf-8', { fatal: true })",
    "const hashText = (crypto) => crypto.computeSha256('')",
])("accepts %s", (source) => {
    expect(lintSource(source)).toEqual([]);
});
