import { expect } from "@playwright/test";

import { DARK_AXE_OPTIONS, injectAxe, listViolations } from "../support/axe";
import { enlargeText, narrowViewport } from "./large-text";
import { listLayoutFaults } from "./layout-faults";
import { SCENES, showScene } from "./scenes";
import { test } from "./strict-test";

const MIN_TARGET_SIZE = 44;

/** A phone screen is not a web document: it has no landmarks, and its lists scroll by touch. */
const AXE_OPTIONS = {
    runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"],
    rules: { "scrollable-region-focusable": { enabled: false }, "target-size": { enabled: false } },
};

/** A site's initial is an icon, which axe would take for a word missing from its row's label. */
const HIDDEN_INITIALS_CSS = '[data-testid="site-initial"] { visibility: hidden }';

function listSmallTargets(page) {
    const controls = page.locator(
        ":is([role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]):visible",
    );
    return controls.evaluateAll(
        (elements, minimumSize) =>
            elements
                .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minimumSize)
                .map((element) => `target-size: ${element.ariaLabel ?? element.textContent}`),
        MIN_TARGET_SIZE,
    );
}

// One page load serves every check of a scene.
for (const name of Object.keys(SCENES)) {
    test(`${name} is accessible in both themes, and holds at 200% text on 320 pt`, async ({ page }) => {
        await showScene(page, name);
        await page.addStyleTag({ content: HIDDEN_INITIALS_CSS });
        await injectAxe(page);
        const problems = [...(await listSmallTargets(page)), ...(await listViolations(page, AXE_OPTIONS))];
        await page.emulateMedia({ colorScheme: "dark" });
        await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
        problems.push(...(await listViolations(page, DARK_AXE_OPTIONS)));
        await narrowViewport(page);
        problems.push(...(await page.evaluate(listLayoutFaults)));
        await enlargeText(page);
        problems.push(...(await page.evaluate(listLayoutFaults)).map((fault) => `at 200%, ${fault}`));

        expect(problems).toEqual([]);
    });
}
