import { buildNetscapeFile } from "../support/import";

/** Every sample holds one bookmark: "Title", at this link, saved at this time. */
export const LINK = "https://e.com/?a=1&copy=2";
export const SAVED_AT = "2024-05-01T14:00:00.000Z";

const SECONDS = 1714572000;
const buildEntry = (attributes = "") => `<DT><A HREF="${LINK}" ADD_DATE="${SECONDS}" ${attributes}>Title</A>`;
const buildDirectory = (name, body, attributes = "") =>
    `<DT><H3 ${attributes}>${name}</H3>\n<DL><p>\n${body}\n</DL><p>`;
const formatJson = (value) => JSON.stringify(value, null, 2);

/** `tags` and `note` are the expected ones. `isUndated` marks a format with no dates. */
export const SAMPLE_FILES = [
    {
        sourceName: "XBEL bookmarks",
        content: `<?xml version="1.0"?>\n<!DOCTYPE xbel>\n<xbel version="1.0"><folder><title>Bookmarks Bar</title>
            <folder><title>Dev</title><separator/><bookmark href="${LINK.replace("&", "&amp;")}" added="${SAVED_AT}">
            <title>Title</title><desc>Note</desc></bookmark></folder></folder></xbel>`,
        tags: ["dev"],
        note: "Note",
    },
    {
        sourceName: "Browser bookmarks",
        content: buildNetscapeFile(
            buildDirectory("Leiste", buildDirectory("Dev, Ops", buildEntry()), 'PERSONAL_TOOLBAR_FOLDER="true"'),
        ),
        tags: ["dev-ops"],
    },
    {
        sourceName: "Firefox",
        content: buildNetscapeFile(
            `<DT><H3>Dev</H3>\n<DD>About\n<DL><p>${buildEntry('LAST_CHARSET="UTF-8" TAGS="a, B c"')}\n<DD>Note\n</DL>`,
        ),
        tags: ["dev", "a", "b-c"],
        note: "Note",
    },
    {
        sourceName: "Safari",
        content: `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<HTML>${buildDirectory("Favoris", "")}
            ${buildDirectory("Liste", `<DT><A HREF="${LINK}">Title</A>`, 'id="com.apple.ReadingList"')}</HTML>`,
        tags: ["bookmarks"],
        isUndated: true,
    },
    {
        sourceName: "Raindrop.io",
        content: buildNetscapeFile(
            buildDirectory("Unsorted", `${buildEntry()}<DD>Note<DD><blockquote COLOR="red">Quote</blockquote>`),
            "<TITLE>Raindrop.io Bookmarks</TITLE>",
        ),
        tags: ["bookmarks"],
        note: "Note\nQuote",
    },
    {
        sourceName: "linkding",
        content: buildNetscapeFile(
            `${buildEntry('TAGS="a,linkding:bookmarks.archived"')}\n<DD>Page[linkding-notes]Mine[/linkding-notes]`,
        ),
        tags: ["a"],
        note: "Page\nMine",
    },
    {
        sourceName: "Shaarli",
        content: `<H1>Shaarli export</H1>\n${buildEntry()}\n<DD>See <a href="https://other.com">this</a>`,
        tags: ["bookmarks"],
        note: "See this",
    },
    {
        sourceName: "Scuttle",
        content: `<H1>Bookmarks from scuttle</H1><DL>${buildEntry('description="Note" tags="a"')}</DL>`,
        tags: ["a"],
        note: "Note",
    },
    {
        sourceName: "Pocket",
        content: `<title>Pocket Export</title><h1>Read Archive</h1>
            <ul><li><a href="${LINK}" time_added="${SECONDS}" tags="a,b">Title</a></li></ul>`,
        tags: ["a", "b"],
    },
    {
        sourceName: "Instapaper",
        content: `<title>Instapaper: Export</title><h1>Unread</h1><ol></ol><h1>Dev</h1><ol><li><a href="${LINK}">Title</a></ol>`,
        tags: ["dev"],
        isUndated: true,
    },
    {
        sourceName: "Pocket",
        content: `title,url,time_added,tags,status\nTitle,${LINK},${SECONDS},a|b c,archive`,
        tags: ["a", "b-c"],
    },
    {
        sourceName: "Instapaper",
        content: `URL,Title,Selection,Folder,Timestamp,Tags\n${LINK},Title,Note,Starred,${SECONDS},"[""caf\\u00e9"",""b""]"`,
        tags: ["café", "b"],
        note: "Note",
    },
    {
        sourceName: "Raindrop.io",
        content: `id,title,note,excerpt,url,folder,tags,created\n1,Title,,Summary,${LINK},Dev / Web,"a, b",${SAVED_AT}`,
        tags: ["dev", "web", "a", "b"],
        note: "Summary",
    },
    {
        sourceName: "Readwise Reader",
        content: `Title,URL,ID,Document tags,Saved date,Location
Title,${LINK},1,"['a, b', ""it's"", 'favorite']",2024-05-01 16:00:00.000000+02:00,later`,
        tags: ["a-b", "it's"],
    },
    {
        sourceName: "Matter",
        content: `Title,Author,Publisher,URL,Tags,Last Interaction Date\nTitle,Me,Us,${LINK},a;b,2024-05-01 14:00:00`,
        tags: ["a", "b"],
        isLocalTime: true,
    },
    {
        sourceName: "Diigo",
        content: `title,url,tags,description,comments,annotations,created_at
Title,${LINK},no_tag,Note,,Highlight: Quote,2024-05-01 14:00:00`,
        tags: ["bookmarks"],
        note: "Note\nHighlight: Quote",
        isLocalTime: true,
    },
    {
        sourceName: "wallabag",
        content: `Title;URL;Content;Tags;"MIME Type";Language;"Creation date"
Title;${LINK};"<p>Article;\n\nbody</p>";"a, b";text/html;en;"01/05/2024 14:00:00"`,
        tags: ["a", "b"],
        isLocalTime: true,
    },
    {
        sourceName: "Chrome",
        content: formatJson({
            roots: {
                sync_transaction_version: "1",
                other: {
                    name: "Other",
                    children: [
                        { name: "Dev", children: [{ name: "Title", url: LINK, date_added: "13359045600000000" }] },
                    ],
                },
            },
        }),
        tags: ["dev"],
    },
    {
        sourceName: "Firefox",
        content: formatJson({
            type: "text/x-moz-place-container",
            children: [
                { root: "tagsFolder", children: [{ title: "a", children: [{ uri: LINK }] }] },
                { root: "mobileFolder", type: "text/x-moz-place-container" },
                {
                    root: "toolbarFolder",
                    title: "toolbar",
                    children: [
                        { type: "text/x-moz-place-separator" },
                        {
                            title: "Title",
                            uri: LINK,
                            dateAdded: SECONDS * 1e6,
                            tags: "b",
                            annos: [{ name: "bookmarkProperties/description", value: "Note" }],
                        },
                    ],
                },
            ],
        }),
        tags: ["b", "a"],
        note: "Note",
    },
    {
        sourceName: "Pinboard",
        content: formatJson([
            { href: LINK, description: "Title", extended: 'A "note"\\', time: SAVED_AT, tags: "a b" },
        ]),
        tags: ["a", "b"],
        note: 'A "note"\\',
    },
    {
        sourceName: "Delicious",
        content: formatJson([
            { url: LINK, title: "Title", tags: [""], created: String(SECONDS), others: 1, owner: "me" },
        ]),
        tags: ["bookmarks"],
    },
    {
        sourceName: "wallabag",
        content: formatJson([
            {
                is_archived: 1,
                url: LINK,
                title: "Title",
                content: "<p>Article</p>",
                tags: ["a"],
                annotations: [{ quote: "Quote", text: "Note" }],
                created_at: "2024-05-01T16:00:00+0200",
            },
        ]),
        tags: ["a"],
        note: "Quote\nNote",
    },
    {
        sourceName: "wallabag",
        content: formatJson([{ 0: "1", is_read: "1", is_fav: "0", url: LINK, title: "Title", tags: "a,b" }]),
        tags: ["a", "b"],
        isUndated: true,
    },
    {
        sourceName: "Omnivore",
        content: formatJson([
            { slug: "s", url: LINK, title: "Title", description: null, labels: ["A"], savedAt: SAVED_AT },
        ]),
        tags: ["a"],
    },
    {
        sourceName: "GoodLinks",
        content: formatJson([
            { url: LINK, title: "Title", summary: "Note", tags: [], addedAt: SECONDS, starred: false },
        ]),
        tags: ["bookmarks"],
        note: "Note",
    },
    {
        sourceName: "Linkwarden",
        content: formatJson({
            pinnedLinks: [{ url: LINK }],
            collections: [
                { id: 1, name: "Dev", parentId: null, links: [] },
                {
                    id: 2,
                    name: "Web",
                    parentId: 1,
                    links: [
                        {
                            url: LINK,
                            name: "Titl&#101;",
                            tags: [{ name: "a" }],
                            importDate: SAVED_AT,
                            createdAt: "2026",
                        },
                    ],
                },
            ],
        }),
        tags: ["dev", "web", "a"],
    },
    {
        sourceName: "Karakeep",
        content: formatJson({
            lists: [
                { id: "x", name: "Dev", parentId: null },
                { id: "y", name: "Web", parentId: "x" },
                { id: "z", name: "Query", type: "smart" },
            ],
            bookmarks: [
                {
                    title: "Title",
                    note: "Note",
                    tags: ["a"],
                    lists: ["y", "z"],
                    createdAt: SECONDS,
                    content: { url: LINK },
                },
            ],
        }),
        tags: ["dev", "web", "a"],
        note: "Note",
    },
];
