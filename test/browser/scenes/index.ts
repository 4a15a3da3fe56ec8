import { openApp } from "../app-page";
import { BACKUP_SCENES } from "./backup";
import { DETAIL_SCENES } from "./detail";
import { DUE_SCENES } from "./due";
import { DUPLICATES_SCENES } from "./duplicates";
import { EDITOR_SCENES } from "./editor";
import { HISTORY_SCENES } from "./history";
import { IMPORT_SCENES } from "./import";
import { LOCK_SCENES } from "./lock";
import { REPAIR_SCENES } from "./repair";
import { SEARCH_SCENES } from "./search";
import { SETTINGS_SCENES } from "./settings";
import { SYNC_SCENES } from "./sync";
import { TAGS_SCENES } from "./tags";
import { TIMELINE_SCENES } from "./timeline";

/** Every screen and state, as the query parameters and the steps that reach it. */
export const SCENES = {
    ...BACKUP_SCENES,
    ...DETAIL_SCENES,
    ...DUE_SCENES,
    ...DUPLICATES_SCENES,
    ...EDITOR_SCENES,
    ...HISTORY_SCENES,
    ...IMPORT_SCENES,
    ...LOCK_SCENES,
    ...REPAIR_SCENES,
    ...SEARCH_SCENES,
    ...SETTINGS_SCENES,
    ...SYNC_SCENES,
    ...TAGS_SCENES,
    ...TIMELINE_SCENES,
};

/** Takes `page` to the scene `name`, and waits for its animations to end. */
export async function showScene(page, name) {
    const [parameters, ...steps] = SCENES[name];
    await openApp(page, parameters);
    for (const step of steps) {
        await step(page);
    }
    await page.waitForTimeout(400);
}
