import { writeSampleHistory } from "../../dev/sample-history";
import { SAMPLE_PASSWORD, writeSampleItems } from "../../dev/sample-items";
import { clickButton, dropFile, pressKeys, selectRow, submitPassword, typeDraft } from "./fixtures";

const BOOKMARKS = `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><H3>Dev</H3><DL>
<DT><A HREF="https://sqlite.example.org/wal">Write-ahead logging</A>
<DT><A HREF="https://react.example.dev/learn">Thinking in components</A></DL></DL>`;

export async function writeSamples(store) {
    await writeSampleItems(store);
    await writeSampleHistory(store);
}

async function openNote(page, text) {
    await selectRow(page, text);
    await page.getByRole("article").getByText(text).first().waitFor();
    // In a narrow window, the note then covers the list.
    await page.keyboard.press("Enter");
}

async function showPage(page, key, text) {
    await page.keyboard.press(key);
    await page.getByRole("main").getByText(text).first().waitFor();
}

async function typeQuery(page, query) {
    await page.keyboard.press("/");
    await page.keyboard.type(query);
    await page.getByRole("heading", { name: "Notes", exact: true }).waitFor({ state: "detached" });
}

async function revealLogin(page) {
    await openNote(page, "Grafana");
    await page.keyboard.press("l");
    await submitPassword(page, SAMPLE_PASSWORD);
    await page.getByText("Shown until you leave this tab").waitFor();
}

/** The steps that lead from the sample notes to each screen and state, for the screenshots and the accessibility check. */
export const SCENES = {
    checklist: (page) => openNote(page, "Release checklist"),
    reminder: (page) => openNote(page, "Weeknight chicken curry"),
    "tag-search": (page) => typeQuery(page, "work "),
    "text-search": (page) => typeQuery(page, "coconut"),
    "no-results": (page) => typeQuery(page, "qxq"),
    async selection(page) {
        await pressKeys(page, "x", "Shift+ArrowDown", "ArrowDown");
    },
    async "tag-prompt"(page) {
        await pressKeys(page, "x");
        await clickButton(page, "Add tag");
    },
    async project(page) {
        await pressKeys(page, "t", "ArrowDown", "m", "Enter");
        await page.getByText("Project set to").waitFor();
    },
    async menu(page) {
        await openNote(page, "Plum cake");
        await page.keyboard.press("m");
    },
    async versions(page) {
        await SCENES.menu(page);
        await page.getByRole("menuitem", { name: "Earlier versions" }).click();
        await page.getByRole("button", { name: "Restore" }).waitFor();
    },
    async "wrong-password"(page) {
        await openNote(page, "Grafana");
        await page.keyboard.press("l");
        await submitPassword(page, "not the password");
        await page.getByText("Wrong password").waitFor();
    },
    login: revealLogin,
    async "large-type"(page) {
        await revealLogin(page);
        await clickButton(page, "Show Password in large type");
    },
    editor: (page) => typeDraft(page, "Apple cake\n\n- [ ] 4 sharp apples\n200 g flour", "recipe "),
    async "editor-locked"(page) {
        await typeDraft(page, "Bank\nUsername: ada\n");
        await clickButton(page, "Generate a password");
        await clickButton(page, "Insert and lock");
        await page.getByLabel("Title").waitFor();
        await clickButton(page, "Save");
        await page.getByText("Save to inbox").waitFor();
    },
    async "month-picker"(page) {
        await typeDraft(page, "Dentist");
        await clickButton(page, "Set a due month");
    },
    due: (page) => showPage(page, "2", "This month"),
    timeline: (page) => showPage(page, "3", "Yesterday"),
    async deleted(page) {
        await pressKeys(page, "Delete", "Enter");
        await page.getByText("Note deleted").waitFor();
        await showPage(page, "4", "days left");
    },
    sync: (page) => showPage(page, "5", "Scan with your phone"),
    async conflict(page) {
        await clickButton(page, "Review");
        await page.getByText("Garage 9999").waitFor();
    },
    backup: (page) => showPage(page, "6", "Import a file"),
    async "import-preview"(page) {
        await dropFile(page, BOOKMARKS, "bookmarks.html");
        await page.getByText("In this file").waitFor();
    },
    settings: (page) => showPage(page, "7", "Lock password"),
    keys: (page) => page.keyboard.press("?"),
    async stopped(page, host) {
        await host.stop();
        await page.getByText("Tagleaf has stopped").waitFor();
    },
};

const VARIANTS = {
    light: { colorScheme: "light", width: 1280, height: 800 },
    dark: { colorScheme: "dark", width: 1280, height: 800 },
    narrow: { colorScheme: "light", width: 320, height: 700 },
};

/** Calls `visit` with the name of each theme and window size, while the page shows it. */
export async function visitVariants(page, visit) {
    for (const [variant, { colorScheme, ...size }] of Object.entries(VARIANTS)) {
        // Playwright cannot emulate a color scheme in a stock Firefox.
        if (colorScheme === "dark" && page.context().browser().browserType().name() === "firefox") {
            continue;
        }
        await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
        await page.setViewportSize(size);
        await page.locator(`html[data-theme=${colorScheme}]`).waitFor();
        await visit(variant);
    }
}
