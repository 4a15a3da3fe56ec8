import { expect } from "@playwright/test";

import { activateControl, getButton, openApp, openTab, pressButton } from "./app-page";
import { SAMPLE, typeQuery } from "./scene-steps";
import { test } from "./strict-test";

const MANY_NOTES = { seed: "large", itemCount: "300" };

/** Scrolls the visible list by `distance` points, and returns the row that is then in the middle of the screen. */
async function scrollList(page, distance) {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, distance);
    const readMiddleLabel = () =>
        page.evaluate(() => {
            const rows = [400, 440, 480].map((y) =>
                document.elementFromPoint(200, y).closest("[data-testid=item-row]"),
            );
            const row = rows.find((element) => element !== null);
            return row?.ariaLabel ?? null;
        });
    await expect.poll(() => readScrollOffset(page)).toBe(distance);
    await expect.poll(readMiddleLabel).not.toBeNull();
    return getButton(page, await readMiddleLabel());
}

function readScrollOffset(page) {
    return page.evaluate(() => Math.max(...[...document.querySelectorAll("div")].map((element) => element.scrollTop)));
}

for (const tab of ["Search", "Timeline"]) {
    test(`Back returns to the same position in ${tab}`, async ({ page }) => {
        await openApp(page, MANY_NOTES);
        await openTab(page, tab);
        await expect(getButton(page, /#/).first()).toBeVisible();
        const row = await scrollList(page, 2000);
        const { y } = await row.boundingBox();

        await row.dispatchEvent("click");
        await pressButton(page, "Back");

        await expect.poll(async () => (await row.boundingBox())?.y).toBe(y);
    });
}

test("Show all continues Recent from where it ended", async ({ page }) => {
    await openApp(page, MANY_NOTES);
    await expect(getButton(page, "Select")).toBeVisible();
    await page.mouse.move(200, 400);
    await expect(async () => {
        await page.mouse.wheel(0, 10_000);
        await expect(getButton(page, "Show all")).toBeInViewport({ timeout: 500 });
    }).toPass();

    await activateControl(getButton(page, "Show all"));

    await expect(getButton(page, "Show all")).toBeHidden();
    expect(await readScrollOffset(page)).toBeGreaterThan(3000);
});

test("a double tap on Mark done completes one reminder", async ({ page }) => {
    await openApp(page, SAMPLE);
    await openTab(page, "Due");

    await getButton(page, "Mark done").first().dblclick({ delay: 80 });

    await expect(getButton(page, "Done, 1")).toBeVisible();
    await pressButton(page, "Undo");
    await expect(getButton(page, /^Done, /)).toBeHidden();
});

test("scrolling the suggestions reaches all twenty", async ({ page }) => {
    await openApp(page, { seed: "large", itemCount: "5000" });
    await typeQuery(page, "t");
    const suggestions = getButton(page, /^Suggestion/);
    await suggestions.first().hover();

    await page.mouse.wheel(200, 0);

    await expect(suggestions).toHaveCount(20);
});
