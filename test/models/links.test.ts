import { findLinks, findWebLink, getLinkHost, normalizeWebLink, splitTextAtLinks } from "@/models/links";

const findUrls = (text) => findLinks(text).map((link) => link.url);

test.each([
    ["See https://a.example/x.", ["https://a.example/x"]],
    ["(HTTP://a.example/x), then", ["HTTP://a.example/x"]],
    ["[title](https://a.example/x_(y))", ["https://a.example/x_(y)"]],
    ["https://a.example/x_(y_(z))", ["https://a.example/x_(y_(z))"]],
    ["`https://a.example/x`", ["https://a.example/x"]],
    ["见https://a.example/x。次", ["https://a.example/x"]],
    ["mailto:me@a.example or tel:+15551234", ["mailto:me@a.example", "tel:+15551234"]],
])("finds the links in %s", (text, expected) => {
    expect(findUrls(text)).toEqual(expected);
});

test.each(["javascript:alert(1)", "file:///etc/hosts", "ftp://a.example", "https://.", "hotel:5", "hôtel:5"])(
    "%s stays text",
    (text) => {
        expect(findUrls(text)).toEqual([]);
    },
);

test.each([")", ".", ")].", "}"])("trims 100,000 trailing characters of %s", (suffix) => {
    expect(findUrls(`https://a.example${suffix.repeat(100_000 / suffix.length)}`)).toEqual(["https://a.example"]);
});

test.each([
    ["https://WWW.A.example:8080/x", "a.example"],
    ["https://trusted.example@other.example/", "other.example"],
    ["https://a.example/@user", "a.example"],
    ["http://[::1]:80/", "[::1]"],
    ["mailto:me@a.example", null],
])("the host of %s is %s", (url, expected) => {
    expect(getLinkHost(url)).toBe(expected);
});

test("findWebLink skips other schemes", () => {
    expect(findWebLink("tel:123 https://a.example")).toBe("https://a.example");
});

test("normalizeWebLink keeps the case of the path", () => {
    expect(normalizeWebLink("http://www.A.example/Path/")).toBe("a.example/Path");
});

test("splitTextAtLinks keeps every character", () => {
    expect(splitTextAtLinks("https://a.example, then")).toEqual([
        { text: "https://a.example", isLink: true },
        { text: ", then", isLink: false },
    ]);
});
