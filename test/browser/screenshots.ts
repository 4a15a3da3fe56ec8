import { test } from "@playwright/test";

import { SCENES, showScene } from "./scenes";

/** A browser has no system text size. Headers and tabs limit their scale on a phone, so they are left out. */
function doubleTextSize() {
    const selector = ':is([dir="auto"], input, textarea):not([aria-hidden], [data-testid="header"] *, [role="tab"] *)';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        Object.assign(element.style, { fontSize: `calc(${fontSize} * 2)`, lineHeight: `calc(${lineHeight} * 2)` });
    }
}

for (const name of Object.keys(SCENES)) {
    for (const colorScheme of ["light", "dark"] as const) {
        test(`${name} ${colorScheme}`, async ({ page }) => {
            await page.emulateMedia({ colorScheme });
            await showScene(page, name);
            await page.screenshot({ path: `screenshots/${colorScheme}/${name}.png` });
            await page.setViewportSize({ width: 320, height: 640 });
            await page.waitForTimeout(200);
            await page.screenshot({ path: `screenshots/${colorScheme}-narrow/${name}.png` });
            await page.evaluate(doubleTextSize);
            await page.waitForTimeout(200);
            await page.screenshot({ path: `screenshots/${colorScheme}-large-text/${name}.png` });
        });
    }
}
