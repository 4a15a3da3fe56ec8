import { chooseAction, openTab, pressButton } from "../app-page";
import { SAMPLE, setProject } from "../scene-steps";

export const TAGS_SCENES = {
    tags: [
        SAMPLE,
        (page) => setProject(page, "work"),
        (page) => openTab(page, "Tags"),
        (page) => page.getByRole("radio", { name: "By count" }).click(),
    ],
    "tags-empty": [{}, (page) => openTab(page, "Tags")],
    "tags-rename": [
        SAMPLE,
        (page) => openTab(page, "Tags"),
        (page) => pressButton(page, "Actions for admin"),
        (page) => chooseAction(page, "Rename"),
    ],
};
