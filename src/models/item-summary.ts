import type { Item } from "./item";
import { findLinks, findWebLink, getLinkHost } from "./links";
import { truncateText } from "./text";

export type ItemKind = "link" | "command" | "path" | "note" | "locked";

/** What a list row shows of an item. Derived from the text and never stored. */
export interface ItemSummary {
    kind: ItemKind;
    title: string;
    /** A link's host, or the second line. */
    subtitle: string | null;
}

/** Has a fixed length, so that it does not disclose the length of the secret. */
export const LOCKED_TEXT_MASK = "••••••••••••";

const KIND_LABELS: Record<ItemKind, string> = {
    link: "Link",
    command: "Command",
    path: "Path",
    note: "Note",
    locked: "Locked note",
};

const MAX_HEADING_LENGTH = 140;
const SUMMARY_SOURCE_LENGTH = 2000;
const MAX_LINE_LENGTH = 200;
const PATH_PATTERN = /^(?:~?\/[^\s/]|\.{1,2}\/|[A-Za-z]:[\\/]|\\\\\S|file:\/\/|%\w+%\\|\$HOME\/)/;
const SHELL_SYNTAX_PATTERN = /^\$ \S|^[a-z.~/][\w./-]*(?: \S+)* (?:--?[A-Za-z]|\| [a-z]|&& [a-z])/;
const PROGRAM_NAMES = new Set(
    (
        "adb ansible apt apt-get awk aws bash brew cargo cd chmod chown cp crontab curl df dig dnf docker du ffmpeg " +
        "gcloud gh git gpg grep helm journalctl kubectl ln ls lsof mkdir mv mysql nc npm npx openssl pacman pip pnpm " +
        "ps psql python python3 rm rsync scp sed ssh ssh-keygen sqlite3 sudo systemctl tar terraform tmux vim wget yarn"
    ).split(" "),
);

function isCommand(line: string): boolean {
    const [program = "", argument] = line.split(" ", 2);
    return (argument !== undefined && PROGRAM_NAMES.has(program)) || SHELL_SYNTAX_PATTERN.test(line);
}

/** Returns whether text of this kind is shown in the monospaced font. */
export function isMonospaced(kind: ItemKind): boolean {
    return kind === "command" || kind === "path";
}

/** Summarizes unlocked text. */
export function summarizeText(text: string): ItemSummary {
    const lines = text
        .trimStart()
        .slice(0, SUMMARY_SOURCE_LENGTH)
        .split("\n")
        .map((line) => line.trim())
        .filter((line) => line !== "");
    const [title = "", subtitle = null] = lines.slice(0, 2).map((line) => truncateText(line, MAX_LINE_LENGTH));
    if (isCommand(title)) {
        return { kind: "command", title, subtitle };
    }
    if (PATH_PATTERN.test(title)) {
        return { kind: "path", title, subtitle };
    }
    const link = findWebLink(lines.slice(0, 2).join("\n"));
    return link === null ? { kind: "note", title, subtitle } : { kind: "link", title, subtitle: getLinkHost(link) };
}

/** Summarizes `item`, masking it when it is locked. */
export function summarizeItem(item: Pick<Item, "text" | "locked">): ItemSummary {
    return item.locked ? { kind: "locked", title: LOCKED_TEXT_MASK, subtitle: null } : summarizeText(item.text);
}

/** Returns the caption above an open item: a link's host, or the name of its kind. */
export function describeKind({ kind, subtitle }: ItemSummary): string {
    return (kind === "link" ? subtitle : null) ?? KIND_LABELS[kind];
}

/** Separates the first line of prose as a heading, unless it is long or holds a link. */
export function splitHeading(text: string): { heading: string | null; body: string } {
    const [firstLine = ""] = text.split("\n", 1);
    const isHeading =
        firstLine.trim() !== "" && firstLine.length <= MAX_HEADING_LENGTH && findLinks(firstLine).length === 0;
    return isHeading ? { heading: firstLine, body: text.slice(firstLine.length + 1) } : { heading: null, body: text };
}
