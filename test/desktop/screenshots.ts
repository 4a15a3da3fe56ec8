import { writeSampleItems } from "../../dev/sample-items";
import { test } from "./fixtures";
import { SCENES, visitVariants, writeSamples } from "./scenes";

function captureVariants(page, name) {
    return visitVariants(page, (variant) => page.screenshot({ path: `screenshots/desktop/${name}-${variant}.png` }));
}

for (const [name, showScene] of Object.entries(SCENES)) {
    test(name, async ({ page, openApp }) => {
        await showScene(page, await openApp(writeSamples));
        await captureVariants(page, name);
    });
}

test("overview", async ({ page, openApp }) => {
    await openApp(writeSampleItems);
    await SCENES.checklist(page);
    await page.getByRole("button", { name: "Copy", exact: true }).blur();
    await page.locator(".note-list").evaluate((list) => list.scrollTo(0, 0));
    await captureVariants(page, "overview");
});

test("first-run", async ({ page, openApp }) => {
    await openApp([]);
    await captureVariants(page, "first-run");
});

test("exported-page", async ({ page, openExport }) => {
    await openExport();
    await captureVariants(page, "exported-page");
});
