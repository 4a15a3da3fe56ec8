import { activateControl, openApp, openSetting, openTab, pressButton, saveNote } from "../app-page";
import { SAMPLE, waitForText } from "../scene-steps";

const openBackup = (page) => openSetting(page, "Backup");

async function turnOnBackup(page) {
    await openBackup(page);
    await activateControl(page.getByRole("switch", { name: /^Keep a copy/ }));
}

async function returnToSearch(page) {
    await pressButton(page, "Back");
    await openTab(page, "Search");
}

const expectText = (text) => (page) => waitForText(page, text);

export const BACKUP_SCENES = {
    backup: [SAMPLE, turnOnBackup, expectText(/^All \d+ notes backed up/)],
    "backup-off": [SAMPLE, openBackup, expectText(/not backed up/)],
    "backup-empty": [{}, openBackup, expectText("Nothing to back up yet")],
    "backup-writing": [{ ...SAMPLE, backup: "slow" }, turnOnBackup, expectText(/^Backing up/)],
    "backup-pending": [
        SAMPLE,
        turnOnBackup,
        expectText(/backed up$/),
        returnToSearch,
        (page) => saveNote(page, "Stew", "recipe"),
        openBackup,
        expectText("Back up now"),
    ],
    "backup-missing": [{ ...SAMPLE, backup: "missing" }, turnOnBackup, expectText("Choose folder")],
    "backup-full": [{ ...SAMPLE, backup: "full" }, turnOnBackup, expectText("Try again")],
    "backup-handed-over": [
        { ...SAMPLE, sheet: "handedOver" },
        openBackup,
        (page) => pressButton(page, "Export"),
        expectText(/^An export was handed/),
    ],
    "backup-links-menu": [SAMPLE, openBackup, (page) => pressButton(page, "Export links for a browser")],
    "search-backup-failed": [
        { ...SAMPLE, backup: "denied" },
        turnOnBackup,
        returnToSearch,
        expectText(/^Backup failed/),
    ],
    "search-backup-reminder": [
        SAMPLE,
        (page) => openApp(page, { ...SAMPLE, now: "2027-01-25T09:41" }),
        expectText(/not backed up/),
    ],
};
