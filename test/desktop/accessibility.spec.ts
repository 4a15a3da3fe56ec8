import { DARK_AXE_OPTIONS, injectAxe, listViolations } from "../support/axe";
import { dropFile, expect, test } from "./fixtures";
import { SCENES, visitVariants, writeSamples } from "./scenes";

/** Lists the panes and dialogs whose content is wider than they are. */
function listOverflowingElements() {
    const selector = "html, .note-list, .note-content, .page-content, .toolbar, .notice, .row, dialog";
    const elements = [...document.querySelectorAll(selector)];
    return elements
        .filter((element) => element.scrollWidth > element.clientWidth + 1)
        .map(({ className }) => className);
}

async function expectSoundVariants(page) {
    await injectAxe(page);
    await visitVariants(page, async (variant) => {
        expect.soft(await listViolations(page, variant === "dark" ? DARK_AXE_OPTIONS : {}), variant).toEqual([]);
        expect.soft(await page.evaluate(listOverflowingElements), variant).toEqual([]);
    });
}

for (const [name, showScene] of Object.entries(SCENES)) {
    test(`the scene ${name} has no axe-core violation and no overflow`, async ({ page, openApp }) => {
        await showScene(page, await openApp(writeSamples));
        await expectSoundVariants(page);
    });
}

test("a refused file on the exported page has no axe-core violation and no overflow", async ({
    page,
    pageHtml,
    openHtml,
}) => {
    await openHtml(pageHtml);
    await page.getByText("Choose a file").waitFor();
    await dropFile(page, "not an export");
    await page.getByRole("alert").waitFor();
    await expectSoundVariants(page);
});
