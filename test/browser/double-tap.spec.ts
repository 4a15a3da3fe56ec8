import { expect } from "@playwright/test";

import { getButton, openApp, pressButton } from "./app-page";
import { openNote, SAMPLE, typeQuery } from "./scene-steps";
import { test } from "./strict-test";

test("a double tap on Next month postpones by one month", async ({ page }) => {
    await openApp(page, SAMPLE);
    await openNote(page, /^Weeknight/);

    await getButton(page, "Next month").dblclick();
    await pressButton(page, "Undo");

    await expect(page.getByText("Due this month")).toBeVisible();
});

test("several boxes can be ticked in quick succession", async ({ page }) => {
    await openApp(page, SAMPLE);
    await typeQuery(page, "release");
    await openNote(page, /^Release checklist/);

    await page.getByRole("checkbox", { name: "Restart the API" }).click();
    await page.getByRole("checkbox", { name: "Tell support" }).click();

    await expect(page.getByRole("progressbar", { name: "4 of 4 done" })).toBeVisible();
});
