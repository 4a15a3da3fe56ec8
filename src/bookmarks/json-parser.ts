import { CHUNK_LENGTH, type Checkpoint } from "./checkpoint";
import { validateNestingDepth } from "./limits";
import { isRecord, normalizeFieldName, type FieldValue, type SourceRecord } from "./records";
import { createOffsetError, TRUNCATED_FILE_MESSAGE, UnreadableFileError } from "./unreadable-file-error";

const WHITESPACE_PATTERN = /\s*/y;
const LITERAL_PATTERN = /[\w.+-]*/y;
const NUMBER_PATTERN = /^-?\d+(?:\.\d+)?(?:e[+-]?\d+)?$/i;
const KEYWORDS = ["null", "true", "false"];

interface OpenContainer {
    value: SourceRecord | FieldValue[];
    depth: number;
    isEmpty: boolean;
}

/** Reads one value per step, with its own stack, so that parsing can pause between any two values. */
class JsonParser {
    offset = 0;
    readonly openContainers: OpenContainer[] = [];
    private readonly fieldNames = new Map<string, string>();

    constructor(private readonly text: string) {}

    /** Reads a scalar, or opens a container that later steps fill. */
    readValue(parent?: OpenContainer): FieldValue {
        const character = this.peekCharacter();
        if (character === '"') {
            return this.readString();
        }
        if (character !== "{" && character !== "[") {
            return this.readLiteral();
        }
        const value = character === "{" ? new Map<string, FieldValue>() : [];
        // An object and its array of children make one directory, and so one level.
        const depth = (parent?.depth ?? 0) + (character === "[" && isRecord(parent?.value) ? 0 : 1);
        validateNestingDepth(depth);
        this.openContainers.push({ value, depth, isEmpty: true });
        this.offset++;
        return value;
    }

    /** Reads the next member of `container`, or closes it. */
    readMember(container: OpenContainer): void {
        const { value } = container;
        if (this.peekCharacter() === (Array.isArray(value) ? "]" : "}")) {
            this.offset++;
            this.openContainers.pop();
            return;
        }
        if (!container.isEmpty) {
            this.expectCharacter(",");
        }
        container.isEmpty = false;
        if (Array.isArray(value)) {
            value.push(this.readValue(container));
        } else {
            value.set(this.readFieldName(), this.readValue(container));
        }
    }

    expectEnd(): void {
        if (this.peekCharacter() !== undefined) {
            throw this.createSyntaxError();
        }
    }

    private createSyntaxError(): UnreadableFileError {
        return this.offset >= this.text.length
            ? new UnreadableFileError(TRUNCATED_FILE_MESSAGE)
            : createOffsetError(this.text, this.offset, "This is not valid JSON.");
    }

    private readPattern(pattern: RegExp): string {
        const startOffset = this.offset;
        pattern.lastIndex = startOffset;
        pattern.test(this.text);
        this.offset = pattern.lastIndex;
        return this.text.slice(startOffset, this.offset);
    }

    /** Skips whitespace and returns the next character. */
    private peekCharacter(): string | undefined {
        if ((this.text[this.offset] ?? "") <= " ") {
            this.readPattern(WHITESPACE_PATTERN);
        }
        return this.text[this.offset];
    }

    private expectCharacter(character: string): void {
        if (this.peekCharacter() !== character) {
            throw this.createSyntaxError();
        }
        this.offset++;
    }

    private readFieldName(): string {
        const key = this.readString();
        this.expectCharacter(":");
        let name = this.fieldNames.get(key);
        if (name === undefined) {
            name = normalizeFieldName(key);
            this.fieldNames.set(key, name);
        }
        return name;
    }

    private isEscaped(index: number): boolean {
        let backslashCount = 0;
        while (this.text[index - backslashCount - 1] === "\\") {
            backslashCount++;
        }
        return backslashCount % 2 === 1;
    }

    private readString(): string {
        this.expectCharacter('"');
        let closingIndex = this.text.indexOf('"', this.offset);
        while (closingIndex !== -1 && this.isEscaped(closingIndex)) {
            closingIndex = this.text.indexOf('"', closingIndex + 1);
        }
        if (closingIndex === -1) {
            throw new UnreadableFileError(TRUNCATED_FILE_MESSAGE);
        }
        const content = this.text.slice(this.offset, closingIndex);
        const value = content.includes("\\") ? this.decodeEscapes(content) : content;
        this.offset = closingIndex + 1;
        return value;
    }

    private decodeEscapes(content: string): string {
        try {
            return JSON.parse(`"${content}"`) as string;
        } catch {
            throw this.createSyntaxError();
        }
    }

    private readLiteral(): string | null {
        const literal = this.readPattern(LITERAL_PATTERN);
        if (KEYWORDS.includes(literal)) {
            return null;
        }
        if (!NUMBER_PATTERN.test(literal)) {
            throw this.createSyntaxError();
        }
        return literal;
    }
}

/** Parses JSON in chunks. One `JSON.parse` of a large file would block the interface and name no line. */
export async function parseJson(text: string, checkpoint: Checkpoint): Promise<FieldValue> {
    const parser = new JsonParser(text);
    const root = parser.readValue();
    let checkpointOffset = CHUNK_LENGTH;
    for (let container = parser.openContainers.at(-1); container; container = parser.openContainers.at(-1)) {
        parser.readMember(container);
        if (parser.offset >= checkpointOffset) {
            checkpointOffset = parser.offset + CHUNK_LENGTH;
            await checkpoint(parser.offset / text.length);
        }
    }
    parser.expectEnd();
    return root;
}
