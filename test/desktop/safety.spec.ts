import { once } from "node:events";
import { createServer } from "node:http";

import { expect, test } from "./fixtures";

test("markup in a note and its tags stays text", async ({ page, openNotes, note }) => {
    const text = '<!--<script></script><script>document.title = "changed"</script><img src="x" onerror="alert(1)">';
    await openNotes([{ text, tags: "</script> <b>bold</b>" }]);
    await expect(note.getByRole("heading")).toHaveText(text);
    await expect(note.getByRole("button", { name: "<b>bold</b>" })).toBeVisible();
    await expect(page.locator("#root :is(script, img, b)")).toHaveCount(0);
});

test("only web, mail and phone links are links", async ({ openNotes, note }) => {
    const links = ["https://example.com/a", "mailto:me@example.com", "tel:+15550100"];
    const text = ["Links", "javascript:alert(1)", "data:text/html,x", "file:///notes.txt", ...links].join("\n");
    await openNotes([{ text, tags: "links" }]);
    await expect(note.getByRole("link")).toHaveText(links);
});

test("the Content-Security-Policy blocks a connection", async ({ page, openNotes }) => {
    let requestCount = 0;
    const server = createServer((request, response) => response.end(String(++requestCount))).listen(0, "127.0.0.1");
    await once(server, "listening");
    await openNotes();
    const directive = await page.evaluate((url) => {
        fetch(url, { mode: "no-cors" }).catch(() => {});
        return new Promise((resolve) =>
            document.addEventListener("securitypolicyviolation", (event) => resolve(event.effectiveDirective)),
        );
    }, `http://127.0.0.1:${server.address().port}/`);
    server.close();
    expect({ directive, requestCount }).toEqual({ directive: "connect-src", requestCount: 0 });
});

test("the embedded fonts load under the policy", async ({ page, openNotes }) => {
    await openNotes();
    await expect
        .poll(() => page.evaluate(() => Array.from(document.fonts, (font) => font.status)))
        .toEqual(["loaded", "loaded", "loaded"]);
});
