import { getButton, openTab, pressButton, saveNote } from "../app-page";
import { deleteNote, LONG_TAG, SAMPLE, setProject, typeQuery } from "../scene-steps";

export const SEARCH_SCENES = {
    "search-empty": [{}],
    "search-recent": [SAMPLE],
    "search-suggestions": [SAMPLE, (page) => typeQuery(page, "tr")],
    "search-project": [SAMPLE, (page) => setProject(page, "work"), (page) => typeQuery(page, "server")],
    "search-tags": [SAMPLE, (page) => typeQuery(page, "recipe ")],
    "search-outside-project": [
        SAMPLE,
        (page) => setProject(page, "work"),
        (page) => openTab(page, "Tags"),
        (page) => pressButton(page, /^admin, /),
    ],
    "search-project-no-results": [SAMPLE, (page) => setProject(page, "work"), (page) => typeQuery(page, "recipe")],
    "search-project-empty": [{}, (page) => setProject(page, "thesis")],
    "search-full-text": [SAMPLE, (page) => typeQuery(page, "deploy")],
    "search-no-results": [SAMPLE, (page) => typeQuery(page, "zebra")],
    "search-overflow": [
        SAMPLE,
        (page) => saveNote(page, "מתכון לשקשוקה של יום שישי\nעגבניות, פלפל, כמון וביצים", `${LONG_TAG} מתכון`),
    ],
    "search-listening": [{ ...SAMPLE, voice: "" }, (page) => pressButton(page, "Search by voice")],
    "search-voice-denied": [{ ...SAMPLE, voice: "denied" }, (page) => pressButton(page, "Voice search unavailable")],
    "search-voice-refused": [{ ...SAMPLE, voice: "refused" }, (page) => pressButton(page, "Search by voice")],
    "search-row-menu": [SAMPLE, (page) => getButton(page, /^ssh/).click({ delay: 700 })],
    "search-selection": [
        SAMPLE,
        (page) => pressButton(page, "Select"),
        (page) => page.getByRole("checkbox").nth(1).click(),
    ],
    "search-remove-tag": [
        SAMPLE,
        (page) => pressButton(page, "Select"),
        (page) => pressButton(page, "Select all"),
        (page) => pressButton(page, "Remove tag"),
    ],
    "search-deleted": [SAMPLE, (page) => deleteNote(page, /^ssh/)],
};
