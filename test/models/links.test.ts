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
    ["【https://a.example/x】次", ["https://a.example/x"]],
    ["https://a.example/x；次", ["https://a.example/x"]],
    ["[https://a.example/x](https://a.example/x)", ["https://a.example/x", "https://a.example/x"]],
    ["**https://a.example/x**", ["https://a.example/x"]],
    ["“https://a.example/x”, https://b.example/y: yes", ["https://a.example/x", "https://b.example/y"]],
    ["URL=https://a.example/?next=https://b.example", ["https://a.example/?next=https://b.example"]],
    ["See https://archive.example/web/*/a.example now", ["https://archive.example/web/*/a.example"]],
    ["Lunch: www.example.org/menu.", ["https://www.example.org/menu"]],
    ["Ask ann@example.org,bob+x@example.dev.", ["mailto:ann@example.org", "mailto:bob+x@example.dev"]],
    ["Call +44 20 7946 0123 or +1 (555) 010-4567.", ["tel:+442079460123", "tel:+15550104567"]],
    ["Call +44 (0)20 7946 0123", ["tel:+442079460123"]],
])("finds the links in %s", (text, expected) => {
    expect(findUrls(text)).toEqual(expected);
});

test.each([
    "https://en.wikipedia.org/wiki/Apple_Inc.",
    "www.example.org/Apple_Inc.",
    "http://[::1]:8080/x",
    "http://build_host/x",
    "mailto:me@a.example?subject=Hi",
])("takes %s whole when it is alone on its line", (link) => {
    expect(findLinks(`Title\n  ${link} \nMore`)).toMatchObject([{ text: link, index: 8 }]);
});

test.each([
    "javascript:alert(1)",
    "file:///etc/hosts",
    "ftp://a.example",
    "https://.",
    "hotel:555",
    "hôtel:555",
    "node.js README.md",
    "/var/www.old/x",
    "ssh deploy@host",
    "deploy@api-01.prod",
    "git@github.com:me/repo.git",
    "postgres://me:secret@db.example.com/app",
    "react@19.2.3",
    "+1 for this",
    "2+34567890123",
])("%s stays text", (text) => {
    expect(findUrls(text)).toEqual([]);
});

test.each([")", ".", ")].", "}"])("trims 100,000 trailing characters of %s", (suffix) => {
    expect(findUrls(`https://a.example${suffix.repeat(100_000 / suffix.length)}`)).toEqual(["https://a.example"]);
});

test("finds a plain address after more bracketed ones than are scanned", () => {
    const text = `${"https://a.example/x_(y) ".repeat(1000)}and https://b.example/last.`;

    expect(findUrls(text).at(-1)).toBe("https://b.example/last");
});

test("never returns the start of an address that is too long to scan", () => {
    expect(findUrls(`See https://a.example/${"é".repeat(5000)} now`)).toEqual([]);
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

test.each([
    ["http://a.example/x", "https://WWW.A.example/x/"],
    ["www.a.example", "https://a.example/"],
    ["https://a.example/caf%C3%a9", "https://a.example/café"],
    ["https://a.example/x/?utm_source=mail&id=1&fbclid=2&gclid=3", "https://a.example/x?id=1"],
    ["https://a.example/x?utm_source=mail#top", "https://a.example/x"],
    ["https://youtu.be/abc?si=1", "https://youtu.be/abc"],
    ["https://m.youtube.com/watch?v=abc&si=1", "https://m.youtube.com/watch?v=abc"],
    ["https://a.example/%ff", "https://a.example/%FF"],
])("%s is the same link as %s", (first, second) => {
    expect(normalizeWebLink(first)).toBe(normalizeWebLink(second));
});

test.each([
    ["https://a.example/#/inbox", "https://a.example/#/sent"],
    ["https://a.example/#!inbox", "https://a.example/"],
    ["https://a.example/x?si=1", "https://a.example/x"],
    ["https://a.example/x?id=1", "https://a.example/x?id=2"],
    ["https://a.example:8080/", "https://a.example/"],
])("%s is another link than %s", (first, second) => {
    expect(normalizeWebLink(first)).not.toBe(normalizeWebLink(second));
});

test("splitTextAtLinks keeps every character", () => {
    expect(splitTextAtLinks("www.a.example, then")).toEqual([
        { text: "www.a.example", url: "https://www.a.example" },
        { text: ", then", url: null },
    ]);
});
