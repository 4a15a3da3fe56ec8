import { LOCKED_TEXT_MASK, summarizeItem, summarizeText } from "@/models/item-summary";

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
    ["Shopping\n- [ ] Limes", "checklist"],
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

test("a locked item shows its title and the mask", () => {
    const summary = summarizeItem({ title: "Grafana", text: "secret", locked: true });
    expect(summary).toEqual({ kind: "locked", title: "Grafana", subtitle: LOCKED_TEXT_MASK, link: null });
});

test("a locked item with no title is called Locked note", () => {
    expect(summarizeItem({ title: "", text: "", locked: true }).title).toBe("Locked note");
});

test("a checklist's subtitle is its progress and its open entries", () => {
    expect(summarizeText("Shopping\n- [x] Ginger\n- [ ] Limes\n- [ ] Rice").subtitle).toBe("1 of 3 done · Limes, Rice");
});

test("a checklist with no first line of its own is called Checklist", () => {
    expect(summarizeText("- [x] Ginger")).toMatchObject({ title: "Checklist", subtitle: "1 of 1 done" });
});

test("a link with long parameters opens whole", () => {
    const url = `https://a.example/?q=${"x".repeat(3000)}`;
    expect(summarizeText(`Title\n${url}`).link.url).toBe(url);
});
