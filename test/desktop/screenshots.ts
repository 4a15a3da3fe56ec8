import { test } from "./fixtures";
import { SCENES, writeSamples } from "./scenes";

const VARIANTS = {
    light: { colorScheme: "light", width: 1280, height: 800 },
    dark: { colorScheme: "dark", width: 1280, height: 800 },
    narrow: { colorScheme: "light", width: 340, height: 700 },
};

async function captureVariants(page, name) {
    for (const [variant, { colorScheme, ...size }] of Object.entries(VARIANTS)) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(size);
        await page.locator(`html[data-theme=${colorScheme}]`).waitFor();
        await page.screenshot({ path: `screenshots/desktop/${name}-${variant}.png`, animations: "disabled" });
    }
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
