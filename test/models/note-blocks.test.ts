import * as fc from "fast-check";

import { buildNoteLayout, findLargeTypeBlock } from "@/models/note-blocks";

const listKinds = (text, isLocked = false) => buildNoteLayout(text, isLocked).blocks.map((block) => block.kind);

test.each([
    ["Shopping\n- [ ] Limes", "Shopping"],
    ["\n# Shopping\nLimes", "Shopping"],
    ["Python: The Good Parts\nhttps://a.example", "Python: The Good Parts"],
    ["Gate: 4711", null],
    ["Name: Ada Lovelace\nRoom: 12", null],
    ["https://a.example\nNote", null],
    ["ssh deploy@host\nNote", null],
])("the heading of %j is %j", (text, heading) => {
    expect(buildNoteLayout(text, false).heading).toBe(heading);
});

test("each block knows its line in the text", () => {
    const { blocks } = buildNoteLayout("Title\n\n- [ ] One\n\n/etc/hosts", false);
    expect(blocks.map((block) => block.lineIndex)).toEqual([2, 4]);
});

test("prose keeps its inner blank lines and loses its outer ones", () => {
    expect(buildNoteLayout("Title\n\nOne\n\nTwo\n\n", false).blocks).toMatchObject([{ text: "One\n\nTwo" }]);
});

test("a command continued with backslashes is one block", () => {
    const command = "curl -X POST \\\n  -H 'Accept: text' \\\n  https://a.example";
    expect(buildNoteLayout(`${command}\nDone`, false).blocks).toMatchObject([{ value: command }, { text: "Done" }]);
});

test("a fenced script is one block", () => {
    const { blocks } = buildNoteLayout("Title\n```sh\nfor f in *\ndo echo $f; done\n```", false);
    expect(blocks).toMatchObject([{ kind: "command", value: "for f in *\ndo echo $f; done" }]);
});

test("a fence that never closes is text", () => {
    expect(listKinds("Title\n```\nOne")).toEqual(["text"]);
});

test.each([
    ["one line", `Label: ${"word ".repeat(20_000)}`],
    ["one word", "x".repeat(100_000)],
    ["many lines", "A line of prose.\n".repeat(5800)],
])("100,000 characters in %s are split into blocks that lay out quickly", (_shape, text) => {
    const lengths = buildNoteLayout(text, false).blocks.map((block) => block.text.length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(10_000);
});

test.each([" amber-kettle-47 ", "correct horse battery staple", "/x7!k", "p4ss@word.com"])(
    "the locked text %j is a secret with every character",
    (text) => {
        expect(buildNoteLayout(text, true)).toMatchObject({ heading: null, blocks: [{ kind: "secret", value: text }] });
    },
);

test("a sentence under a locked login stays prose", () => {
    expect(listKinds("Password: a\nRotate it after the audit.", true)).toEqual(["field", "text"]);
});

test.each([
    ["Password: abc", true],
    ["Gate: 4711#", true],
    ["Serves: 8", false],
    ["Username: admin1", false],
    ["Site: https://a1.example", false],
    [`Password: ${"x".repeat(201)}`, false],
])("large type for %j: %j", (line, isOffered) => {
    expect(findLargeTypeBlock(`Title\n${line}`, false, 1) !== null).toBe(isOffered);
});

test("no word of a note is left out of its layout", () => {
    const prefixes = fc.constantFrom("", " ", "- [ ] ", "Label: ", "$ ", "git ", "/", "```\n", "ls \\\n");
    fc.assert(
        fc.property(fc.array(prefixes), fc.boolean(), (linePrefixes, isLocked) => {
            const text = linePrefixes.map((prefix, index) => `${prefix}word${index};`).join("\n");
            const words = JSON.stringify(buildNoteLayout(text, isLocked)).match(/word\d+;/g) ?? [];
            expect(words).toEqual(linePrefixes.map((_, index) => `word${index};`));
        }),
        { seed: 1 },
    );
});
