import { splitIntoBlocks } from "@/screens/detail/text-blocks";

test("the blocks of a long text hold all of its lines", () => {
    const text = Array.from({ length: 5000 }, (_, index) => (index % 7 === 0 ? "" : `line ${index}`)).join("\n");

    const blocks = splitIntoBlocks(text);

    expect(blocks.length).toBeGreaterThan(10);
    expect(blocks.join("\n")).toBe(text);
});

test("a link is never split between blocks", () => {
    const link = `https://example.com/${"x".repeat(4000)}`;

    expect(splitIntoBlocks(`${"word ".repeat(590)}${link} end`)).toContainEqual(expect.stringContaining(link));
});
