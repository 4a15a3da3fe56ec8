import { buildZip } from "../support/import";

export const CREATED_AT = "2024-05-01T14:00:00.000Z";
export const UPDATED_AT = "2024-06-01T09:30:00.000Z";

const formatJson = (value) => JSON.stringify(value, null, 2);

/** Builds the JSON of one Google Keep note. */
export function buildKeepNote(fields) {
    return formatJson({
        isTrashed: false,
        createdTimestampUsec: Date.parse(CREATED_AT) * 1000,
        userEditedTimestampUsec: Date.parse(UPDATED_AT) * 1000,
        ...fields,
    });
}

/** Builds an ENEX file of one note, titled "Trip". */
export function buildEvernoteFile(html, otherElements = "") {
    return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE en-export SYSTEM "evernote-export4.dtd">
<en-export><note><title> Trip </title><created>20240501T140000Z</created><updated>20240601T093000Z</updated>
<content><![CDATA[<?xml version="1.0"?><en-note>${html}</en-note>]]></content>${otherElements}</note></en-export>`;
}

/** Builds a Standard Notes backup whose first item is the note "n1", titled "Trip". */
export function buildStandardNotesFile(content, ...otherItems) {
    const note = { content_type: "Note", uuid: "n1", created_at: CREATED_AT, updated_at: UPDATED_AT };
    return formatJson({ version: "004", items: [{ ...note, content: { title: "Trip", ...content } }, ...otherItems] });
}

const FRONT_MATTER = `---\ntitle: Trip\nCreated: ${CREATED_AT}\nupdated: ${UPDATED_AT}\ntags:\n  - Travel Plans\n---\n`;

const BEAR_INFO = { "net.shinyfrog.bear": { creationDate: CREATED_AT, modificationDate: UPDATED_AT, trashed: 0 } };

/** Every sample holds one live note, created and updated at the times above. `text` and `tags` are the expected ones. */
export const NOTE_SAMPLES = [
    {
        sourceName: "Google Keep",
        content: buildKeepNote({
            title: "Trip",
            listContent: [
                { text: "Tent", isChecked: true },
                { text: "Stove", isChecked: false },
            ],
            labels: [{ name: "Travel Plans" }],
            isPinned: true,
        }),
        text: "Trip\n- [x] Tent\n- [ ] Stove",
        tags: ["travel-plans", "pinned"],
    },
    {
        sourceName: "Simplenote",
        content: formatJson({
            activeNotes: [{ content: "Trip\r\nBy train", creationDate: CREATED_AT, lastModified: UPDATED_AT }],
        }),
        text: "Trip\nBy train",
        tags: ["notes"],
    },
    {
        sourceName: "Standard Notes",
        content: buildStandardNotesFile(
            { text: "By train", appData: { "org.standardnotes.sn": { archived: true } } },
            { content_type: "Tag", uuid: "t1", content: { title: "Home", references: [] } },
            {
                content_type: "Tag",
                uuid: "t2",
                content: {
                    title: "Travel",
                    references: [{ uuid: "n1" }, { uuid: "t1", reference_type: "TagToParentTag" }],
                },
            },
            { content_type: "SN|ItemsKey", uuid: "k1", content: { itemsKey: "0123" } },
        ),
        text: "Trip\nBy train",
        tags: ["home", "travel", "archived"],
    },
    {
        sourceName: "Evernote",
        content: buildEvernoteFile(
            '<div>By train &amp; bus</div><div><en-todo checked="true"/>Tent</div>',
            "<tag>R & R</tag><note-attributes><source-url>https://e.com/</source-url></note-attributes>",
        ),
        text: "Trip\nBy train & bus\n- [x] Tent\nhttps://e.com/",
        tags: ["r-&-r"],
    },
    {
        sourceName: "AIS",
        content: `B|blobs/a.txt|16\nTrip\nA|café|x|\nC|${CREATED_AT}|0\nA|${UPDATED_AT}|Travel rail|blobs/a.txt\nD|${UPDATED_AT}|0\n`,
        text: "Trip\nA|café|x|",
        tags: ["travel", "rail"],
    },
    {
        sourceName: "Markdown",
        fileName: "note.md",
        content: `${FRONT_MATTER}\n## Packing\n* [X] Tent #gear\n`,
        text: "Trip\n## Packing\n- [x] Tent #gear",
        tags: ["travel-plans", "gear"],
    },
    {
        sourceName: "Obsidian",
        content: buildZip({
            "Vault/.obsidian/app.json": "{}",
            "Vault/Home/2024/Note.md": `${FRONT_MATTER}By train`,
            "Vault/Home/board.canvas": "{}",
            "Vault/Home/costs.csv": "url\nhttps://e.com",
        }),
        text: "Trip\nBy train",
        tags: ["home", "2024", "travel-plans"],
    },
    {
        sourceName: "Bear",
        content: buildZip({
            "Backup.bear2bk/Trip.textbundle/text.md": "# Trip\nBy train #travel plans#",
            "Backup.bear2bk/Trip.textbundle/info.json": formatJson(BEAR_INFO),
        }),
        text: "Trip\nBy train #travel plans#",
        tags: ["travel-plans"],
    },
];
