import { splitHeading, LOCKED_TEXT_MASK, summarizeItem, summarizeText } from "@/models/item-summary";

test.each([
    ["https://a.example/x", "link"],
    ["Title\nhttps://a.example/x", "link"],
    ["ssh deploy@host", "command"],
    ["curl https://a.example", "command"],
    ["$ make all", "command"],
    ["rg --hidden todo", "command"],
    ["cat log | less", "command"],
    ["/etc/hosts", "path"],
    ["~/notes/todo.txt", "path"],
    ["C:\\Users\\me", "path"],
    ["\\\\server\\share", "path"],
    ["call mum - tomorrow", "note"],
    ["git", "note"],
    ["One\nTwo\nhttps://a.example", "note"],
])("%j is a %s", (text, kind) => {
    expect(summarizeText(text).kind).toBe(kind);
});

test("a link's subtitle is its host", () => {
    expect(summarizeText("Curry\nhttps://www.a.example/x")).toMatchObject({ title: "Curry", subtitle: "a.example" });
});

test("blank lines are skipped", () => {
    expect(summarizeText("\n  One \n\n Two\nThree")).toMatchObject({ title: "One", subtitle: "Two" });
});

test("a long line is cut between code points", () => {
    expect(summarizeText(`a${"🙂".repeat(99_999)}`).title).toBe(`a${"🙂".repeat(199)}`);
});

test("a locked item shows only the mask", () => {
    const summary = summarizeItem({ text: "secret", locked: true });
    expect(summary).toEqual({ kind: "locked", title: LOCKED_TEXT_MASK, subtitle: null });
});

test("a first line with a link is not a heading", () => {
    expect(splitHeading("https://example.com\nNote")).toEqual({ heading: null, body: "https://example.com\nNote" });
});
