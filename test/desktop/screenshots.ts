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

test("first-run", async ({ page, openApp }) => {
    await openApp([]);
    await captureVariants(page, "first-run");
});

test("exported-page", async ({ page, openExport }) => {
    await openExport();
    await captureVariants(page, "exported-page");
});
