import { openSetting, pickFile, pressButton } from "../app-page";
import { buildBookmarks, waitForText } from "../scene-steps";

export const IMPORT_SCENES = {
    "backup-preview": [
        {},
        (page) => openSetting(page, "Backup"),
        (page) => pickFile(page, /^Import bookmarks/, "bookmarks.html", buildBookmarks(124)),
    ],
    "backup-progress": [
        {},
        (page) => openSetting(page, "Backup"),
        (page) => pickFile(page, /^Import bookmarks/, "bookmarks.html", buildBookmarks(100_000)),
        (page) => pressButton(page, "Import 100,000 notes"),
        (page) => waitForText(page, "Importing…"),
    ],
    "backup-unreadable": [
        {},
        (page) => openSetting(page, "Backup"),
        (page) => pickFile(page, /^Import bookmarks/, "list.csv", "name,price\ntea,3"),
    ],
};
