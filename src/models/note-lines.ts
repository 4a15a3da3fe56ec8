/** What one line of a note is. It is derived from the text and never stored. */
export type NoteLine = TextLine | CheckboxLine | CodeLine | FieldLine;

export interface TextLine {
    kind: "text";
    text: string;
}

export interface CheckboxLine {
    kind: "checkbox";
    text: string;
    isChecked: boolean;
    isIndented: boolean;
}

export interface CodeLine {
    kind: "command" | "path";
    /** What Copy takes: the line without its indentation and its `$` prompt. */
    value: string;
}

export interface FieldLine {
    kind: "field";
    label: string;
    /** Everything after the colon and one space. It is not trimmed, since a space can be part of a password. */
    value: string;
    role: FieldRole | null;
}

/** The meaning of a well-known label. */
export type FieldRole = "password" | "code" | "username" | "network" | "security";

const FIELD_ROLES = new Map<string, FieldRole>([
    ["password", "password"],
    ["passphrase", "password"],
    ["wi-fi password", "password"],
    ["wifi password", "password"],
    ["passcode", "code"],
    ["pin", "code"],
    ["token", "code"],
    ["api key", "code"],
    ["username", "username"],
    ["user", "username"],
    ["login", "username"],
    ["network", "network"],
    ["ssid", "network"],
    ["wi-fi", "network"],
    ["wifi", "network"],
    ["security", "security"],
]);

const PROGRAM_NAMES = new Set(
    (
        "adb ansible apt apt-get awk aws bash brew cargo cd chmod chown cp crontab curl df dig dnf docker du ffmpeg " +
        "gcloud gh git gpg grep helm journalctl kubectl ln ls lsof mkdir mv mysql nc npm npx openssl pacman pip pnpm " +
        "ps psql python python3 rm rsync scp sed ssh ssh-keygen sqlite3 sudo systemctl tar terraform tmux vim wget yarn"
    ).split(" "),
);

/** A longer line is always text, which a screen can lay out in chunks. */
export const MAX_BLOCK_LENGTH = 3000;

const MAX_LABEL_WORD_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 4;
const PROMPT = "$ ";

/** Captures the indentation, the mark between the brackets, and the text. */
const CHECKBOX_PATTERN = /^([ \t]*)[-*] \[([ xX])\](?:[ \t](.*))?$/s;
/** Captures the label and the value. An ASCII colon needs a space after it, which rules out links and times. */
const FIELD_PATTERN = /^[ \t]*(\p{L}[\p{L}\p{M}\p{N} '’/&()_-]{0,31})(?::[ \t]|： ?)(.+)$/su;
const PATH_PATTERN = /^(?:~?\/[^\s/*]|\.{1,2}\/|[A-Za-z]:[\\/]|\\\\\S|file:\/\/|%\w+%\\|\$HOME\/)/;
const PROGRAM_PATTERN = /^[a-z.~/][\w./-]* /;
const OPTION_OR_PIPE_PATTERN = / (?:--?[A-Za-z]|\| [a-z]|&& [a-z])/;
const SENTENCE_END_PATTERN = /\p{L}[.!?]$/u;
const LOWERCASE_WORD_PATTERN = /^\p{Ll}+[,;]?$/u;

function splitWords(text: string): string[] {
    return text.trim().split(/\s+/);
}

/** Returns whether `text` reads as prose: it ends like a sentence, or has several plain lowercase words. */
export function isSentence(text: string): boolean {
    const words = splitWords(text);
    const hasSentenceEnd = text.endsWith("。") || (words.length > 1 && SENTENCE_END_PATTERN.test(text.trimEnd()));
    const lowercaseWords = words.filter((word) => LOWERCASE_WORD_PATTERN.test(word));
    return hasSentenceEnd || lowercaseWords.length >= MIN_SENTENCE_WORD_COUNT;
}

function isCommand(line: string): boolean {
    if (!PROGRAM_PATTERN.test(line)) {
        return false;
    }
    const program = line.slice(0, line.indexOf(" "));
    return OPTION_OR_PIPE_PATTERN.test(line) || (PROGRAM_NAMES.has(program) && !SENTENCE_END_PATTERN.test(line));
}

function parseCode(line: string): CodeLine | null {
    const value = line.trim();
    if (value.startsWith(PROMPT) && !/^\$ \d/.test(value)) {
        return { kind: "command", value: value.slice(PROMPT.length) };
    }
    if (isCommand(value)) {
        return { kind: "command", value };
    }
    return PATH_PATTERN.test(value) ? { kind: "path", value } : null;
}

/** Returns `line` as a checkbox, or null when it is not one. */
export function parseCheckbox(line: string): CheckboxLine | null {
    const match = CHECKBOX_PATTERN.exec(line);
    if (match === null) {
        return null;
    }
    const [, indentation, mark, text = ""] = match;
    return { kind: "checkbox", text, isChecked: mark !== " ", isIndented: indentation !== "" };
}

function parseField(line: string): FieldLine | null {
    const [, spacedLabel, value] = FIELD_PATTERN.exec(line) ?? [];
    if (spacedLabel === undefined || value === undefined || value.trim() === "") {
        return null;
    }
    const label = spacedLabel.trim();
    const role = FIELD_ROLES.get(label.toLowerCase()) ?? null;
    // A passphrase or the name of a network can read like a sentence.
    const isProse =
        role !== "password" &&
        role !== "network" &&
        (splitWords(label).length > MAX_LABEL_WORD_COUNT || isSentence(value));
    return isProse ? null : { kind: "field", label, value, role };
}

/** Classifies one line, given without its line end. */
export function parseLine(line: string): NoteLine {
    const textLine: TextLine = { kind: "text", text: line };
    if (line === "" || line.length > MAX_BLOCK_LENGTH) {
        return textLine;
    }
    return parseCheckbox(line) ?? parseCode(line) ?? parseField(line) ?? textLine;
}

/** Returns the value of the first field of `text` that has `role`, or null. */
export function findFieldValue(text: string, role: FieldRole): string | null {
    for (const line of text.split("\n")) {
        const field = parseField(line);
        if (field?.role === role) {
            return field.value;
        }
    }
    return null;
}
