import { expect } from "@playwright/test";

import { getButton, getField, openApp, pressButton } from "./app-page";
import { test } from "./strict-test";

test("typing continues at the caret that a checklist edit moved", async ({ page }) => {
    await openApp(page);
    await pressButton(page, "New");
    const field = getField(page, "Text");
    await field.pressSequentially("Milk\nThe end");
    await field.press("ArrowUp");

    await getButton(page, "Checklist").click();
    await page.keyboard.type("\nEggs\n\nThen", { delay: 30 });

    await expect(field).toHaveValue("- [ ] Milk\n- [ ] Eggs\nThen\nThe end");
});
