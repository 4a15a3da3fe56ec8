import { test } from "@playwright/test";

import { enlargeText, narrowViewport } from "./large-text";
import { SCENES, showScene } from "./scenes";

for (const name of Object.keys(SCENES)) {
    for (const colorScheme of ["light", "dark"] as const) {
        test(`${name} ${colorScheme}`, async ({ page }) => {
            await page.emulateMedia({ colorScheme });
            await showScene(page, name);
            await page.screenshot({ path: `screenshots/${colorScheme}/${name}.png` });
            await narrowViewport(page);
            await page.screenshot({ path: `screenshots/${colorScheme}-narrow/${name}.png` });
            await enlargeText(page);
            await page.screenshot({ path: `screenshots/${colorScheme}-large-text/${name}.png` });
        });
    }
}
