import { buildItem } from "@/models/item";
import { buildRowContent, describeRow } from "@/models/row-content";
import { parseSearchTerms } from "@/models/search-query";

const DATES = { formatShortMonth: (month) => month };

function buildRow(content, options = {}) {
    const item = buildItem("id", { text: "", tags: ["work"], cipher: null, ...content }, "2027-01-10T09:41:00.000Z");
    return buildRowContent(item, options);
}

test.each([
    [{ text: "Curry\nhttps://a.example" }, "open"],
    [{ text: "ssh deploy@host" }, "copy"],
    [{ text: "/etc/hosts" }, "copy"],
    [{ cipher: "cipher" }, "copy"],
    [{ text: "Call mum" }, null],
])("the button of %j is %j", (content, quickAction) => {
    expect(buildRow(content).quickAction).toBe(quickAction);
});

test.each([
    ["https://www.cooking.example.com/a", "C"],
    ["https://en.m.wikipedia.org/wiki/Leaf", "W"],
    ["https://t.co/a", "T"],
    ["http://192.168.1.1/", null],
])("the initial of %s is %j", (text, initial) => {
    expect(buildRow({ text }).tile.initial).toBe(initial);
});

test("links to one site have the same tile", () => {
    expect(buildRow({ text: "https://de.wikipedia.org/a" }).tile).toEqual(
        buildRow({ text: "https://wikipedia.org/b" }).tile,
    );
});

test("the due month is read before the tags", () => {
    const row = buildRow({ text: "Passport\nTwo photos", tags: ["admin", "due:2027-03"] }, { caption: "Fri" });
    expect(describeRow(row, DATES)).toBe("Passport, Two photos, Due 2027-03, #admin, Fri");
});

test("a locked row is read by its title", () => {
    expect(describeRow(buildRow({ title: "Grafana", cipher: "cipher" }), DATES)).toBe("Grafana, #work, Locked");
});

test("a match in a locked note's title is highlighted", () => {
    const row = buildRow({ title: "Grafana", cipher: "cipher" }, { highlightedTerms: parseSearchTerms("graf") });
    expect(row.firstLine[0]).toEqual({ text: "Graf", isMatch: true });
});

test("the pin is left out of a row's tags", () => {
    expect(buildRow({ text: "Shopping", tags: ["home", "Pinned"] }).tags).toEqual(["#home"]);
});
