import { splitIntoChunks } from "@/models/text-chunks";

test("the chunks of a long text hold all of its lines", () => {
    const text = Array.from({ length: 5000 }, (_, index) => (index % 7 === 0 ? "" : `line ${index}`)).join("\n");

    const chunks = splitIntoChunks(text);

    expect(chunks.length).toBeGreaterThan(10);
    expect(chunks.join("\n")).toBe(text);
});

test("a link is never split between chunks", () => {
    const link = `https://example.com/${"x".repeat(4000)}`;

    expect(splitIntoChunks(`${"word ".repeat(590)}${link} end`)).toContainEqual(expect.stringContaining(link));
});
