import { openSetting } from "../app-page";
import { SAMPLE } from "../scene-steps";

export const BACKUP_SCENES = {
    backup: [SAMPLE, (page) => openSetting(page, "Backup")],
};
