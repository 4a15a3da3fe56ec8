import * as fc from "fast-check";

import { parseJsonIncrementally } from "@/import/readers/incremental-json";

const PROPERTY_OPTIONS = { seed: 21, numRuns: 1000 };
const SYNTAX_PARTS = ["[", "]", "{", "}", '"', "\\", ",", ":", " ", "\n", "0", "null", '"a"', '"a":', "[0]"];

const syntaxPart = fc.constantFrom(...SYNTAX_PARTS);
const json = fc.json({ stringUnit: syntaxPart, depthSize: "max", maxDepth: 4 });

/** Returns the value of `parse`, or the name of the error that it throws. */
async function readOutcome(parse, text) {
    try {
        return { value: await parse(text) };
    } catch (error) {
        return { errorName: error.name };
    }
}

async function expectSameOutcome(text) {
    expect(await readOutcome(parseJsonIncrementally, text)).toEqual(await readOutcome(JSON.parse, text));
}

test("equals JSON.parse on documents whose strings hold brackets, quotes and backslashes", () =>
    fc.assert(fc.asyncProperty(json, expectSameOutcome), PROPERTY_OPTIONS));

test("equals JSON.parse on documents with one part replaced", () =>
    fc.assert(
        fc.asyncProperty(json, fc.nat(), fc.nat(2), syntaxPart, (text, seed, removedCount, part) => {
            const offset = seed % (text.length + 1);
            return expectSameOutcome(text.slice(0, offset) + part + text.slice(offset + removedCount));
        }),
        PROPERTY_OPTIONS,
    ));

test.each([
    ["an empty text", ""],
    ["two documents", "{}{}"],
    ["a closing bracket with no opening one", "[]]"],
    ["mismatched brackets", "[{]}"],
    ["an open bracket after the document", "[] ["],
    ["a repeated key", '{"a":[1],"b":{},"a":[2]}'],
    ["a string of 6 million escapes", JSON.stringify(["\n".repeat(6_000_000)])],
])("equals JSON.parse on %s", (_, text) => expectSameOutcome(text));

test("keeps a key named __proto__ as data", async () => {
    const value = await parseJsonIncrementally('{"__proto__":{"url":"e.com"}}');
    expect(Object.entries(value)).toEqual([["__proto__", { url: "e.com" }]]);
});

test("never gives JSON.parse a large part of the document at once", async () => {
    const text = JSON.stringify({ links: Array(1000).fill({ url: "x".repeat(200) }) });
    const parse = jest.spyOn(JSON, "parse");
    await parseJsonIncrementally(text);
    const longestLength = Math.max(...parse.mock.calls.map(([source]) => source.length));
    parse.mockRestore();
    expect(longestLength).toBeLessThan(text.length / 20);
});
