import { expect, test } from "@playwright/test";

import { listLayoutFaults } from "./layout-faults";

const buildText = (text, style = "") => `<div dir="auto" style="${style}">${text}</div>`;

const PAGES = [
    ["two texts in one place", buildText("One") + buildText("Two", "margin-top: -18px"), /^overlap/],
    [
        "a button over a text",
        `${buildText("OK")}<div role="button" style="height: 44px; margin-top: -20px"></div>`,
        /^overlap/,
    ],
    ["a text past the screen's edge", buildText("Mark done", "margin-left: 300px; width: 200px"), /^cut off/],
    ["a text above the screen", buildText("Title", "position: relative; top: -30px"), /^cut off/],
    [
        "a label taller than its button",
        `<div role="button" style="height: 10px">${buildText("Save")}</div>`,
        /^outside/,
    ],
    [
        "a list with room for one line",
        `<div style="height: 30px; overflow: auto">${buildText("Row").repeat(9)}</div>`,
        /^list/,
    ],
] as const;

for (const [description, html, expectedFault] of PAGES) {
    test(`the layout check finds ${description}`, async ({ page }) => {
        await page.setContent(`<body style="margin: 0; width: 320px; height: 640px">${html}</body>`);

        expect(await page.evaluate(listLayoutFaults)).toEqual([expect.stringMatching(expectedFault)]);
    });
}
