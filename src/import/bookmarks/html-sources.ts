export interface HtmlSource {
    name: string;
    /** Matched against the start of the file. */
    signature: RegExp;
    /** `netscape`: `DT` entries in nested `DL` lists. `list`: `li` entries under `h1` headings. */
    layout: "netscape" | "list";
    /** Matches the top-level directories that are root containers or read statuses. */
    rootPattern?: RegExp;
}

const SIGNATURE_LENGTH = 8 * 1024;

const BROWSER_ROOTS = "(?:bookmarks|favou?rites) (?:bar|toolbar|menu)|(?:other|mobile) (?:bookmarks|favou?rites)";

/** Safari marks neither of its two root containers, and localizes their names. */
const SAFARI_ROOTS = [
    "favou?rites|favoris|favoriten|favoritos|preferiti|favorieten|favoriter|ulubione|избранное|お気に入り|个人收藏",
    "menu (?:des )?signets|lesezeichenmenü|menú (?:de )?marcadores|menu segnalibri|bladwijzermenu|меню закладок",
].join("|");

function buildNamePattern(alternatives: string): RegExp {
    return new RegExp(`^(?:${alternatives})$`, "i");
}

export const BROWSER_ROOT_PATTERN = buildNamePattern(BROWSER_ROOTS);

/** The first match wins. */
const HTML_SOURCES: readonly HtmlSource[] = [
    { name: "Pocket", signature: /<title>\s*Pocket Export|\stime_added="/i, layout: "list", rootPattern: /^/ },
    {
        name: "Instapaper",
        signature: /<title>\s*Instapaper: Export/i,
        layout: "list",
        rootPattern: buildNamePattern("unread|archive|starred"),
    },
    {
        name: "Raindrop.io",
        signature: /<title>Raindrop\.io/i,
        layout: "netscape",
        rootPattern: buildNamePattern("unsorted"),
    },
    { name: "Pinboard", signature: /<title>Pinboard/i, layout: "netscape" },
    { name: "Shaarli", signature: /<(?:h1>|!--)\s*Shaarli/i, layout: "netscape" },
    { name: "Scuttle", signature: /from scuttle<\/h1>/i, layout: "netscape" },
    { name: "linkding", signature: /\[linkding-notes\]|linkding:bookmarks/, layout: "netscape" },
    {
        name: "Safari",
        signature: /NETSCAPE-Bookmark-file-1>\s*<html>/i,
        layout: "netscape",
        rootPattern: buildNamePattern(`${BROWSER_ROOTS}|${SAFARI_ROOTS}`),
    },
    {
        name: "Firefox",
        signature: /\s(?:LAST_CHARSET=|UNFILED_BOOKMARKS_FOLDER=|HREF="place:)|"Content-Security-Policy"[^]*<H1>/,
        layout: "netscape",
        rootPattern: BROWSER_ROOT_PATTERN,
    },
    {
        name: "Browser bookmarks",
        signature: /NETSCAPE-Bookmark-file|<dt>\s*<(?:a|h3)\b/i,
        layout: "netscape",
        // "Unlabeled" is from Google Bookmarks, whose files have no signature of their own.
        rootPattern: buildNamePattern(`${BROWSER_ROOTS}|unlabeled`),
    },
];

/** Returns the source that wrote `html`, or undefined for any other text. */
export function findHtmlSource(html: string): HtmlSource | undefined {
    const start = html.slice(0, SIGNATURE_LENGTH);
    return HTML_SOURCES.find((source) => source.signature.test(start));
}
