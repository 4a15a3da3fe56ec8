import LinkifyIt from "linkify-it";

/** Characters that end a link in running text. linkify-it alone would take full-width punctuation into the path. */
const LINK_BOUNDARY = '\\s<>"`“”«»、。，；：！？（）【】「」『』《》〈〉〔〕［］｛｝،؛';
/** The text from a scheme or `www.` to the next boundary. An asterisk is Markdown emphasis unless the path goes on. */
const ADDRESS_SOURCE = `(?:\\b(?:https?://|mailto:)|\\b(?<![./@-])www\\.)(?:[^${LINK_BOUNDARY}*]+|\\*(?=[\\w/]))+`;
/** `user@host:path` and `user@host/path` are remote paths, not email addresses. */
const EMAIL_SOURCE = "\\b(?<![.+/-])[\\w.+-]{1,64}@[\\w.-]+(?![\\w./-]|:\\S)";
const INTERNATIONAL_NUMBER_SOURCE = "\\+[1-9](?:[ \\u00A0().-]{0,2}\\d){7,14}(?!\\d)";
/** `\b` knows only ASCII letters, so alone it would find `tel:` in "hôtel:". */
const TEL_SCHEME_SOURCE = "\\b(?<![À-ɏ])tel:";
const PHONE_SOURCE = `(?:${TEL_SCHEME_SOURCE}|\\B)${INTERNATIONAL_NUMBER_SOURCE}|${TEL_SCHEME_SOURCE}\\+?\\d[\\d().-]*\\d`;

/** Rejects most lines cheaply: linkify-it's patterns are too slow for every line of an import. */
const LINK_HINT_PATTERN = /:\/\/|@|\+\d|www\.|tel:/i;
/** Matches text that may hold a link. Group 1 is set for a phone number, which linkify-it does not know. */
const CANDIDATE_PATTERN = new RegExp(`${ADDRESS_SOURCE}|${EMAIL_SOURCE}|(${PHONE_SOURCE})`, "gi");
const HOST_SOURCE = "(?:[\\w-]+(?:\\.[\\w-]+)*\\.?|\\[[\\da-f:]+\\])(?::\\d+)?";
const WHOLE_LINK_PATTERN = new RegExp(
    `^(?:https?://|www\\.|mailto:[\\w.+-]+@)${HOST_SOURCE}(?:[/?#][^${LINK_BOUNDARY}]*)?$`,
    "i",
);
const PLAIN_HOST_SOURCE = "(?:[a-z\\d]+(?:-[a-z\\d]+)*\\.){1,8}[a-z]{2,24}";
const PLAIN_PATH_SOURCE = "/(?:[\\w/#&=%+~-]|[.?](?=\\w))*";
/** An ASCII address, then closing punctuation. Most are of this form, and need no call to linkify-it. */
const PLAIN_ADDRESS_PATTERN = new RegExp(
    `^((?:https?://|www\\.)${PLAIN_HOST_SOURCE}(?:${PLAIN_PATH_SOURCE})?)\\)?[.,;:!?]?$`,
);
/** The characters of one text that linkify-it may scan. It needs up to 20 µs for each without a JIT. */
const MAX_SCANNED_LENGTH = 4000;
/** How far linkify-it looks for the bracket that closes one in a path. */
const MAX_BRACKET_LENGTH = 1000;
/** Sentence punctuation that linkify-it leaves at the end of a path. */
const TRAILING_PUNCTUATION_PATTERN = /[:’…]$/;
const WWW_PREFIX_PATTERN = /^www\./i;
/** Common in email addresses, and missing from linkify-it's default list. */
const EXTRA_TOP_LEVEL_DOMAINS = ["app", "blog", "cloud", "dev", "email", "online", "site", "store", "tech", "xyz"];

const HOST_PATTERN = /^(?:https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?|www\.)(\[[^\]]+\]|[^/?#:\\]+)/i;
const PATH_QUERY_FRAGMENT_PATTERN = /^([^?#]*)\??([^#]*)(.*)$/;
const TRACKING_PARAMETER_PATTERN = /^(?:utm_[^=]*|fbclid|gclid)(?:=|$)/i;
const YOUTUBE_HOST_PATTERN = /(?:^|\.)(?:youtube\.com|youtu\.be)$/;
const ROUTING_FRAGMENT_PATTERN = /^#[/!]./;
/** `%00` stays encoded, since SQLite ends a string at NUL. */
const PERCENT_ENCODED_PATTERN = /(?:%(?!00)[\da-f]{2})+/gi;

export interface Link {
    /** The link as written. */
    text: string;
    /** What a tap opens: an `http`, `https`, `mailto` or `tel` URL. */
    url: string;
    /** Index of the first character in the text. */
    index: number;
}

export interface TextSegment {
    text: string;
    /** Null for the text between links. */
    url: string | null;
}

let linkify: LinkifyIt | null = null;

/** Compiles linkify-it's patterns on first use, which keeps them out of start-up. */
function getLinkify(): LinkifyIt {
    linkify ??= new LinkifyIt({ "www.": { validate: measureWwwAddress } }, { fuzzyLink: false })
        .add("ftp:", null)
        .add("//", null)
        .tlds(EXTRA_TOP_LEVEL_DOMAINS, true);
    return linkify;
}

/** Returns the length of the address that follows `www.` at `index`, or 0, by linkify-it's rule for `http:`. */
function measureWwwAddress(text: string, index: number, self: LinkifyIt): number {
    const slashes = "//";
    return Math.max(0, self.testSchemaAt(slashes + text.slice(index), "http:", 0) - slashes.length);
}

function addWebScheme(address: string): string {
    return WWW_PREFIX_PATTERN.test(address) ? `https://${address}` : address;
}

function buildPhoneUrl(number: string): string {
    // "(0)" marks the trunk prefix, which is not dialled after a country code.
    return `tel:${number.replace("(0)", "").replace(/[^+\d]/g, "")}`;
}

function buildWebLink(address: string, index: number): Link {
    return { text: address, url: addWebScheme(address), index };
}

/** Returns the links that linkify-it finds in the first `maxLength` characters of `candidate`, which starts at `index`. */
function scanCandidate(candidate: string, index: number, maxLength: number): Link[] {
    const matches = getLinkify().match(candidate.slice(0, maxLength)) ?? [];
    const isTruncated = candidate.length > maxLength;
    // A match that ends near the truncation may be only the start of an address.
    const wholeMatches = matches.filter((match) => !isTruncated || match.lastIndex < maxLength - MAX_BRACKET_LENGTH);
    return wholeMatches.map((match) => ({
        text: match.raw.replace(TRAILING_PUNCTUATION_PATTERN, ""),
        url: addWebScheme(match.url.replace(TRAILING_PUNCTUATION_PATTERN, "")),
        index: index + match.index,
    }));
}

/**
 * Finds the web addresses, email addresses and phone numbers in `text`. A link alone on its line is taken whole.
 * After `MAX_SCANNED_LENGTH` characters of other links, only those, plain addresses and phone numbers are found.
 */
export function findLinks(text: string): Link[] {
    const links: Link[] = [];
    let remainingScanLength = MAX_SCANNED_LENGTH;

    function addCandidate([candidate, phoneNumber]: RegExpExecArray, index: number): void {
        const plainAddress = PLAIN_ADDRESS_PATTERN.exec(candidate)?.[1];
        if (phoneNumber !== undefined) {
            links.push({ text: phoneNumber, url: buildPhoneUrl(phoneNumber), index });
        } else if (plainAddress !== undefined) {
            links.push(buildWebLink(plainAddress, index));
        } else if (remainingScanLength > 0) {
            links.push(...scanCandidate(candidate, index, remainingScanLength));
            remainingScanLength -= candidate.length;
        }
    }

    function addLine(line: string, lineIndex: number): void {
        const trimmedLine = line.trim();
        if (WHOLE_LINK_PATTERN.test(trimmedLine)) {
            links.push(buildWebLink(trimmedLine, lineIndex + line.indexOf(trimmedLine)));
            return;
        }
        for (const match of line.matchAll(CANDIDATE_PATTERN)) {
            addCandidate(match, lineIndex + match.index);
        }
    }

    let lineIndex = 0;
    for (const line of text.split("\n")) {
        if (LINK_HINT_PATTERN.test(line)) {
            addLine(line, lineIndex);
        }
        lineIndex += line.length + 1;
    }
    return links;
}

/** Returns the lowercase host of a web link without `www.`, or null for another scheme. */
export function getLinkHost(url: string): string | null {
    return HOST_PATTERN.exec(url)?.[1]?.toLowerCase() ?? null;
}

/** Returns the URLs of the `http`, `https` and `www.` links in `text`. */
export function findWebLinks(text: string): string[] {
    return findLinks(text)
        .map((link) => link.url)
        .filter((url) => HOST_PATTERN.test(url));
}

/** Returns the URL of the first web link in `text`, or null. */
export function findWebLink(text: string): string | null {
    return findWebLinks(text)[0] ?? null;
}

function decodeEscapes(escapes: string): string {
    try {
        return decodeURIComponent(escapes);
    } catch {
        // The bytes are not UTF-8, as in a Latin-1 address.
        return escapes.toUpperCase();
    }
}

function removeTrackingParameters(query: string, host: string): string {
    const isYouTube = YOUTUBE_HOST_PATTERN.test(host);
    return query
        .split("&")
        .filter((parameter) => !TRACKING_PARAMETER_PATTERN.test(parameter))
        .filter((parameter) => !(isYouTube && parameter.startsWith("si=")))
        .join("&");
}

/**
 * Returns the form in which two addresses of one page are equal: without the scheme, `www.`, the host's case, a
 * trailing slash, percent-encoding, tracking parameters and a plain anchor. Any other `url` is returned unchanged.
 */
export function normalizeWebLink(url: string): string {
    const [origin, writtenHost] = HOST_PATTERN.exec(url) ?? [];
    if (origin === undefined || writtenHost === undefined) {
        return url;
    }
    const host = writtenHost.toLowerCase();
    const [, path = "", query = "", fragment = ""] = PATH_QUERY_FRAGMENT_PATTERN.exec(url.slice(origin.length)) ?? [];
    const parameters = query === "" ? "" : removeTrackingParameters(query, host);

    let link = host + path.replace(/\/$/, "");
    if (parameters !== "") {
        link += `?${parameters}`;
    }
    if (ROUTING_FRAGMENT_PATTERN.test(fragment)) {
        link += fragment;
    }
    return link.replace(PERCENT_ENCODED_PATTERN, decodeEscapes);
}

/** Splits `text` into links and the text between them. */
export function splitTextAtLinks(text: string): TextSegment[] {
    const segments: TextSegment[] = [];
    let offset = 0;
    for (const link of findLinks(text)) {
        segments.push({ text: text.slice(offset, link.index), url: null }, { text: link.text, url: link.url });
        offset = link.index + link.text.length;
    }
    segments.push({ text: text.slice(offset), url: null });
    return segments.filter((segment) => segment.text !== "");
}
