import { diffArrays } from "diff";

import type { Item } from "./item";
import { includesTag, removeDuplicateTags } from "./tags";
import { formatCount, truncateText } from "./text";

/** Bounds the work of a diff, which grows with the square of the number of differing lines. */
const MAX_DIFFERING_LINE_COUNT = 400;
const CONTEXT_LINE_COUNT = 3;
const MIN_FOLDED_LINE_COUNT = 6;
const MAX_PREVIEW_LENGTH = 80;

/** The readable content of a version. `text` is the plaintext, of a locked version too. */
export type VersionText = Pick<Item, "title" | "text" | "tags">;

export interface MarkedText {
    text: string;
    /** Whether the other version lacks it. */
    isDifferent: boolean;
}

/** A version, marked against another. Each of `runs` is one or more whole lines. */
export interface MarkedVersion {
    title: MarkedText;
    runs: MarkedText[];
    tags: MarkedText[];
}

/** A run of lines to show, or the number of lines left out. */
export type FoldedRun = MarkedText | { hiddenLineCount: number };

interface LineGroup {
    lines: string[];
    source: "first" | "second" | "both";
}

function diffLines(firstText: string, secondText: string): LineGroup[] {
    const firstLines = firstText.split("\n");
    const secondLines = secondText.split("\n");
    const changes = diffArrays(firstLines, secondLines, { maxEditLength: MAX_DIFFERING_LINE_COUNT });
    if (changes === undefined) {
        return [
            { lines: firstLines, source: "first" },
            { lines: secondLines, source: "second" },
        ];
    }
    return changes.map(({ value, added, removed }) => {
        if (removed) {
            return { lines: value, source: "first" };
        }
        return { lines: value, source: added ? "second" : "both" };
    });
}

function markVersion(version: VersionText, other: VersionText, groups: readonly LineGroup[]): MarkedVersion {
    return {
        title: { text: version.title, isDifferent: version.title !== other.title },
        runs: groups.map(({ lines, source }) => ({ text: lines.join("\n"), isDifferent: source !== "both" })),
        tags: version.tags.map((text) => ({ text, isDifferent: !includesTag(other.tags, text) })),
    };
}

/** Locking can move the first line to the title. Reads `version` the same way, so that the line is no difference. */
function alignTitle(version: VersionText, other: VersionText): VersionText {
    const prefix = `${other.title}\n`;
    if (version.title !== "" || other.title === "" || !version.text.startsWith(prefix)) {
        return version;
    }
    const text = other.text.startsWith(prefix) ? version.text : version.text.slice(prefix.length);
    return { ...version, title: other.title, text };
}

/** Marks, in each of two versions, the title, lines and tags that the other lacks. */
export function markDifferences(firstVersion: VersionText, secondVersion: VersionText): [MarkedVersion, MarkedVersion] {
    const first = alignTitle(firstVersion, secondVersion);
    const second = alignTitle(secondVersion, firstVersion);
    const groups = diffLines(first.text, second.text);
    const firstGroups = groups.filter((group) => group.source !== "second");
    const secondGroups = groups.filter((group) => group.source !== "first");
    return [markVersion(first, second, firstGroups), markVersion(second, first, secondGroups)];
}

/** Returns `version` with nothing marked. */
export function markNothing(version: VersionText): MarkedVersion {
    return markVersion(version, version, [{ lines: [version.text], source: "both" }]);
}

/** Returns the lines and tags of both versions, the shared ones once. Where they differ, those of `first` lead. */
export function combineVersions(first: VersionText, second: VersionText): VersionText {
    const groups = diffLines(alignTitle(first, second).text, alignTitle(second, first).text);
    const hasEmptySide = first.text === "" || second.text === "";
    const text = hasEmptySide ? first.text + second.text : groups.flatMap((group) => group.lines).join("\n");
    return { title: first.title || second.title, text, tags: removeDuplicateTags([...first.tags, ...second.tags]) };
}

/** Leaves out the middle of each long run of shared lines, so that the differences of a long note stay in view. */
export function foldSharedLines(runs: readonly MarkedText[]): FoldedRun[] {
    return runs.flatMap((run): FoldedRun[] => {
        const lines = run.text.split("\n");
        const hiddenLineCount = lines.length - 2 * CONTEXT_LINE_COUNT;
        if (run.isDifferent || hiddenLineCount < MIN_FOLDED_LINE_COUNT) {
            return [run];
        }
        return [
            { text: lines.slice(0, CONTEXT_LINE_COUNT).join("\n"), isDifferent: false },
            { hiddenLineCount },
            { text: lines.slice(-CONTEXT_LINE_COUNT).join("\n"), isDifferent: false },
        ];
    });
}

function listLinesNotIn(text: string, otherText: string): string[] {
    const otherLines = new Set(otherText.split("\n"));
    return text.split("\n").filter((line) => line.trim() !== "" && !otherLines.has(line));
}

/** Says in one line what sets `version` apart from the `newer` one that replaced it. */
export function describeVersion(version: Item, newer: Item): string {
    if (version.locked) {
        return version.title === "" ? "Locked" : `Locked · ${version.title}`;
    }
    const [ownLine] = listLinesNotIn(version.text, newer.text);
    if (ownLine !== undefined) {
        return `Had “${truncateText(ownLine.trim(), MAX_PREVIEW_LENGTH)}”`;
    }
    const addedLineCount = listLinesNotIn(newer.text, version.text).length;
    if (addedLineCount > 0) {
        return `Before ${formatCount(addedLineCount, "line")} ${addedLineCount === 1 ? "was" : "were"} added`;
    }
    return `Tagged ${version.tags.map((tag) => `#${tag}`).join(" ")}`;
}
