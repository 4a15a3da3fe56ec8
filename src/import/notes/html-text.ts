import { emitHtmlEvents, type Attributes, type HtmlHandler } from "../readers/html-events";
import { formatCheckbox } from "./checklist";

const HEADING_ELEMENTS = ["h1", "h2", "h3", "h4", "h5", "h6"];
const BLOCK_ELEMENTS = [...HEADING_ELEMENTS, "div", "p", "li", "ul", "ol", "tr", "table", "hr", "pre", "blockquote"];
const CELL_ELEMENTS = ["td", "th"];
const ATTACHMENT_ELEMENTS = ["en-media", "en-crypt", "img"];
const HIDDEN_ELEMENTS = ["en-crypt", "style", "script", "title"];
const BULLET = "- ";

const CHECKED_STYLE_PATTERN = /--en-checked:\s*(true|false)/;
const TASK_GROUP_PATTERN = /--en-task-group:\s*true.*?--en-id:\s*([\w-]+)/;
const PREFORMATTED_STYLE_PATTERN = /-en-codeblock:\s*true/;

export interface PlainText {
    text: string;
    hasOmittedParts: boolean;
}

/** Returns the checklist lines of one of Evernote's task groups. */
export type GetTaskLines = (groupId: string) => string[];

/** An element whose content is treated differently, until as many elements of its name have closed as opened. */
interface Region {
    name: string;
    depth: number;
}

function updateRegion(region: Region | null, name: string, change: 1 | -1): Region | null {
    if (region?.name !== name) {
        return region;
    }
    const depth = region.depth + change;
    return depth === 0 ? null : { name, depth };
}

/** Builds plain text from the events of a note's HTML. */
class TextCollector implements HtmlHandler {
    readonly lines: string[] = [];
    hasOmittedParts = false;
    private line = "";
    /** The bullet, number or checkbox of the current line. It waits for the first text of a list item. */
    private marker = "";
    /** For each open list, its next number, or null when it has bullets. */
    private readonly listNumbers: (number | null)[] = [];
    private link: { url: string; text: string } | null = null;
    private hiddenRegion: Region | null = null;
    private preformattedRegion: Region | null = null;
    /** A table row is one line, whatever blocks its cells hold. */
    private isInCell = false;

    constructor(private readonly getTaskLines: GetTaskLines) {}

    isMarkup(): boolean {
        return true;
    }

    onText(text: string): void {
        if (this.hiddenRegion !== null) {
            return;
        }
        const visibleText = this.preformattedRegion === null ? text.replace(/[ \t\r\n]+/g, " ") : text;
        const dropsSpace = this.preformattedRegion === null && (this.line === "" || this.line.endsWith(" "));
        this.line += dropsSpace ? visibleText.replace(/^ /, "") : visibleText;
        if (this.link !== null) {
            this.link.text += visibleText;
        }
    }

    onOpenTag(name: string, attributes: Attributes): void {
        this.hasOmittedParts ||= ATTACHMENT_ELEMENTS.includes(name);
        if (this.hiddenRegion !== null) {
            this.hiddenRegion = updateRegion(this.hiddenRegion, name, 1);
            return;
        }
        this.separateBlock(name);
        this.openRegion(name, attributes.get("style") ?? "");
        if (name === "br") {
            this.breakLine();
        } else if (name === "ul" || name === "ol") {
            this.listNumbers.push(name === "ol" ? 1 : null);
        } else if (name === "li") {
            this.marker = this.takeListMarker(attributes.get("style") ?? "");
        } else if (name === "en-todo") {
            this.endLine();
            this.marker = formatCheckbox(attributes.get("checked") === "true");
        } else if (name === "a") {
            this.link = { url: attributes.get("href") ?? "", text: "" };
        } else if (CELL_ELEMENTS.includes(name)) {
            this.line = this.line === "" ? "" : `${this.line.trimEnd()} | `;
            this.isInCell = true;
        }
    }

    onCloseTag(name: string): void {
        if (this.hiddenRegion !== null) {
            this.hiddenRegion = updateRegion(this.hiddenRegion, name, -1);
            return;
        }
        if (name === "a") {
            this.closeLink();
        } else if (name === "ul" || name === "ol") {
            this.listNumbers.pop();
        } else if (CELL_ELEMENTS.includes(name) || name === "table") {
            this.isInCell = false;
        }
        this.separateBlock(name);
        this.preformattedRegion = updateRegion(this.preformattedRegion, name, -1);
        if (name === "li") {
            this.marker = "";
        }
    }

    /** Ends the current line, unless it is empty. */
    endLine(): void {
        if (this.line.trim() !== "") {
            const indent = this.marker === "" ? "" : "  ".repeat(Math.min(Math.max(this.listNumbers.length - 1, 0), 8));
            this.lines.push(indent + this.marker + this.line.replaceAll("\u00A0", " ").trimEnd());
            this.marker = "";
        }
        this.line = "";
    }

    private separateBlock(name: string): void {
        if (!BLOCK_ELEMENTS.includes(name)) {
            return;
        }
        if (this.isInCell) {
            this.onText(" ");
        } else {
            this.endLine();
        }
    }

    private breakLine(): void {
        if (this.isInCell) {
            this.onText(" ");
        } else if (this.line.trim() === "" && this.marker === "") {
            this.lines.push("");
        } else {
            this.endLine();
        }
    }

    private openRegion(name: string, style: string): void {
        const taskGroupId = TASK_GROUP_PATTERN.exec(style)?.[1];
        if (taskGroupId !== undefined) {
            this.lines.push(...this.getTaskLines(taskGroupId));
        }
        if (taskGroupId !== undefined || HIDDEN_ELEMENTS.includes(name)) {
            this.hiddenRegion = { name, depth: 1 };
        } else if (this.preformattedRegion !== null) {
            this.preformattedRegion = updateRegion(this.preformattedRegion, name, 1);
        } else if (name === "pre" || PREFORMATTED_STYLE_PATTERN.test(style)) {
            this.preformattedRegion = { name, depth: 1 };
        }
    }

    private takeListMarker(style: string): string {
        const checkedValue = CHECKED_STYLE_PATTERN.exec(style)?.[1];
        if (checkedValue !== undefined) {
            return formatCheckbox(checkedValue === "true");
        }
        const number = this.listNumbers.at(-1) ?? null;
        if (number === null) {
            return BULLET;
        }
        this.listNumbers[this.listNumbers.length - 1] = number + 1;
        return `${number}. `;
    }

    /** Plain text has no links, so the address follows the words that stood for it. */
    private closeLink(): void {
        const { link } = this;
        this.link = null;
        if (link !== null && /^https?:/i.test(link.url) && !link.text.includes(link.url.replace(/\/$/, ""))) {
            this.line += link.text.trim() === "" ? link.url : ` (${link.url})`;
        }
    }
}

/** Converts the HTML of a note, Evernote's ENML included, to plain text. */
export async function convertHtmlToText(html: string, getTaskLines: GetTaskLines = () => []): Promise<PlainText> {
    const collector = new TextCollector(getTaskLines);
    await emitHtmlEvents(html, collector);
    collector.endLine();
    return { text: collector.lines.join("\n"), hasOmittedParts: collector.hasOmittedParts };
}
