import { openSetting } from "../app-page";
import { deleteNote, SAMPLE } from "../scene-steps";

export const HISTORY_SCENES = {
    deleted: [
        SAMPLE,
        (page) => deleteNote(page, /^ssh/),
        (page) => deleteNote(page, /^Weeknight/),
        (page) => openSetting(page, "Recently deleted"),
    ],
    "deleted-empty": [{}, (page) => openSetting(page, "Recently deleted")],
};
