import { SAMPLE_PASSWORD } from "../../../dev/sample-items";
import { enterPassword, getButton, openSetting, pickFile, pressButton } from "../app-page";
import { buildBookmarks, SAMPLE, waitForText } from "../scene-steps";

const POCKET_FILE = `title,url,time_added,tags,status
"The long, slow history of the public library and the people who keep it open",https://essays.example.org/libraries,1790000000,history|long read,unread
Sourdough without a schedule,https://cooking.example.com/sourdough,1789000000,recipe,archive
How SQLite plans a query,https://sqlite.example.org/planner,1788000000,dev,unread
A saved search,,1787000000,,archive
`;

const PASSWORD_FILE = `folder,type,name,notes,login_uri,login_username,login_password
Work,login,Build server,,https://ci.example.com,ada,not-a-real-password
Home/Bills,login,Electricity,,https://power.example.com,ada@example.com,not-a-real-password
,login,,,https://library.example.org,48213,not-a-real-password
`;

const TRUNCATED_EXPORT = `<!-- tagleaf format=2 -->
# home
Bin days: Tuesday and Friday
<!-- id=bins created=2026-11-02T08:00:00.000Z updated=2026-11-02T08:00:00.000Z -->
---
# travel
Night train to Vie`;

const buildExport = (text, day) => `# home\n${text}\n<!-- id=gate created=2026-01-01T08:00Z updated=${day}T08:00Z -->`;

const openBackup = (page) => openSetting(page, "Backup");
const pickBookmarks = (name, content) => (page) => pickFile(page, /^Import bookmarks/, name, content);
const pickAppFile = (content) => (page) => pickFile(page, /^Import app file/, "tagleaf.txt", content);
const waitForPreview = (page) => waitForText(page, /^In this file$/i);

const PREVIEW_POCKET = [openBackup, pickBookmarks("part_000000.csv", POCKET_FILE), waitForPreview];
const IMPORT_POCKET = [
    ...PREVIEW_POCKET,
    (page) => pressButton(page, /^Import \d notes/),
    (page) => waitForText(page, /^Imported \d notes/),
];
const PREVIEW_PASSWORDS = [
    openBackup,
    (page) => pickFile(page, /^Import notes or passwords/, "bitwarden_export_20270110.csv", PASSWORD_FILE),
    waitForPreview,
];

async function cancelPicker(page) {
    const chooser = page.waitForEvent("filechooser");
    await pressButton(page, /^Import notes or passwords/);
    await (await chooser).element().dispatchEvent("cancel");
}

export const IMPORT_SCENES = {
    "import-guide": [{}, openBackup, cancelPicker],
    "import-reading": [
        {},
        openBackup,
        pickBookmarks("bookmarks.html", buildBookmarks(200_000)),
        (page) => waitForText(page, /^(Finding|Preparing|Checking) .*…$/),
    ],
    "import-preview": [SAMPLE, ...PREVIEW_POCKET],
    "import-already-saved": [
        {},
        ...IMPORT_POCKET,
        openBackup,
        pickBookmarks("links.txt", "https://sqlite.example.org/planner\nhttps://maps.example.com/trails | Trail maps"),
        waitForPreview,
    ],
    "import-nothing-new": [{}, ...IMPORT_POCKET, ...PREVIEW_POCKET],
    "import-hand-written": [
        {},
        openBackup,
        pickBookmarks("ideas.txt", "# Garden ideas\nPlant garlic in October"),
        waitForPreview,
    ],
    "import-truncated": [{}, openBackup, pickAppFile(TRUNCATED_EXPORT), waitForPreview],
    "import-older": [
        {},
        openBackup,
        pickAppFile(buildExport("Gate code 2468", "2026-12-01")),
        (page) => pressButton(page, "Import 1 note"),
        (page) => waitForText(page, "Imported 1 note"),
        openBackup,
        pickAppFile(buildExport("Gate code 1357", "2026-11-01")),
        waitForPreview,
    ],
    "import-passwords": [SAMPLE, ...PREVIEW_PASSWORDS],
    "import-passwords-done": [
        SAMPLE,
        ...PREVIEW_PASSWORDS,
        (page) => pressButton(page, "Import 3 passwords"),
        (page) => enterPassword(page, SAMPLE_PASSWORD),
        (page) => waitForText(page, /^Now delete the file/),
    ],
    "import-progress": [
        {},
        openBackup,
        pickBookmarks("bookmarks.html", buildBookmarks(100_000)),
        waitForPreview,
        (page) => pressButton(page, "Import 100,000 notes"),
        (page) => waitForText(page, "Importing…"),
    ],
    "import-finished": [SAMPLE, ...IMPORT_POCKET],
    "import-undo": [
        SAMPLE,
        ...IMPORT_POCKET,
        (page) => getButton(page, "Undo").waitFor(),
        (page) => getButton(page, "Undo").waitFor({ state: "hidden" }),
        openBackup,
        (page) => getButton(page, /^Undo import/).scrollIntoViewIfNeeded(),
    ],
    "import-unreadable": [
        {},
        openBackup,
        pickBookmarks("list.csv", "name,price\ntea,3"),
        (page) => waitForText(page, "Could not read this file"),
    ],
};
