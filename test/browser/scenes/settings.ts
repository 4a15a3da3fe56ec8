import { openSetting, openTab } from "../app-page";
import { SAMPLE, setProject } from "../scene-steps";

export const SETTINGS_SCENES = {
    settings: [SAMPLE, (page) => setProject(page, "work"), (page) => openTab(page, "Settings")],
    help: [{}, (page) => openSetting(page, "Help")],
};
