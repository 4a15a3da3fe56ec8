import axe from "axe-core";

import { chooseFile, expect, PASSWORD, SECRET, submitPassword, test } from "./fixtures";

async function expectNoViolations(page, stateName) {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run());
    const descriptions = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect.soft(descriptions, stateName).toEqual([]);
}

for (const colorScheme of ["light", "dark"]) {
    test.describe(`axe-core finds no violation in the ${colorScheme} theme`, () => {
        test.use({ colorScheme });

        test("before a file is open", async ({ page, pageHtml, openHtml }) => {
            await openHtml(pageHtml);
            await expectNoViolations(page, "no file");
            await chooseFile(page, "not an export");
            await page.getByRole("alert").waitFor();
            await expectNoViolations(page, "unreadable file");
        });

        test("in the lists", async ({ page, openNotes, searchBox }) => {
            await openNotes();
            for (const query of ["", "recipe ", "de", "absent"]) {
                await searchBox.fill(query);
                await searchBox.press("ArrowRight");
                await expectNoViolations(page, `query "${query}"`);
            }
            for (const name of ["Due 2", "Timeline"]) {
                await page.getByRole("button", { name }).click();
                await expectNoViolations(page, name);
            }
        });

        test("on a locked note", async ({ page, openNotes, searchBox }) => {
            await openNotes();
            await searchBox.fill("wifi");
            await submitPassword(page, "not the password");
            await page.getByText("Wrong password").waitFor();
            await expectNoViolations(page, "wrong password");
            await submitPassword(page, PASSWORD);
            await page.getByText(SECRET).waitFor();
            await expectNoViolations(page, "unlocked");
        });

        test("in a narrow window", async ({ page, openNotes, rows }) => {
            await page.setViewportSize({ width: 320, height: 640 });
            await openNotes();
            await page.getByRole("button", { name: "Show views and tags" }).click();
            await expectNoViolations(page, "sidebar");
            await page.keyboard.press("Escape");
            await rows.first().click();
            await expectNoViolations(page, "open note");
        });
    });
}
