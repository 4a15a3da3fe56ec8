import { parse } from "yaml";

import { isObject } from "../readers/records";

const FRONT_MATTER_PATTERN = /^---[ \t]*\n(?:([^]*?)\n)??(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const MAX_FRONT_MATTER_LENGTH = 16 * 1024;

/** YAML would read the tags in `tags: #one #two` as a comment. */
const HASHTAG_VALUE_PATTERN = /^(tags?:[ \t]*|[ \t]*-[ \t]+)(#[^\s"].*)$/gim;

export interface MarkdownParts {
    /** Every scalar is a string, as it was typed. */
    properties: Record<string, unknown>;
    body: string;
}

function parseMapping(yaml: string): Record<string, unknown> | null {
    const quotedYaml = yaml.replace(
        HASHTAG_VALUE_PATTERN,
        (_, start: string, value: string) => start + JSON.stringify(value),
    );
    try {
        const value: unknown = parse(quotedYaml, { schema: "failsafe", uniqueKeys: false, logLevel: "error" });
        return isObject(value) ? value : null;
    } catch {
        return null;
    }
}

/** Splits Markdown with LF line ends. Two leading `---` lines around anything but a YAML mapping are rules. */
export function splitFrontMatter(markdown: string): MarkdownParts {
    const match = FRONT_MATTER_PATTERN.exec(markdown.slice(0, MAX_FRONT_MATTER_LENGTH));
    if (match === null) {
        return { properties: {}, body: markdown };
    }
    const [frontMatter, yaml = ""] = match;
    const properties = yaml.trim() === "" ? {} : parseMapping(yaml);
    return properties === null
        ? { properties: {}, body: markdown }
        : { properties, body: markdown.slice(frontMatter.length) };
}
