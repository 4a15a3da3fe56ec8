import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Text as InlineText, View } from "react-native";

import { MAX_TITLE_LENGTH, type Item } from "@/models/item";
import { LOCKED_TEXT_MASK } from "@/models/item-summary";
import { formatCount } from "@/models/text";
import { foldSharedLines, type MarkedText, type MarkedVersion } from "@/models/version-diff";

import { Touchable } from "../controls/Touchable";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";

interface CardProps {
    /** Outlines the card of the version in use. */
    isInUse?: boolean;
}

interface VersionCardProps extends CardProps {
    version: MarkedVersion;
    /** Leaves out the middle of long runs of unmarked lines until the user asks for them. */
    foldsSharedLines?: boolean;
}

function Card({ isInUse = false, children }: PropsWithChildren<CardProps>): ReactNode {
    return (
        <View
            testID="version-card"
            className={`gap-0.5 rounded-lg border-2 bg-card px-3 py-2.5 ${isInUse ? "border-accent" : "border-card"}`}
        >
            {children}
        </View>
    );
}

function Lines({ run: { text, isDifferent }, isHeading = false }: { run: MarkedText; isHeading?: boolean }): ReactNode {
    const variant = isHeading ? "bodyStrong" : "body";
    if (!isDifferent) {
        // An empty line needs a character to keep its height.
        return <Text variant={variant}>{text || " "}</Text>;
    }
    return (
        <Text variant={variant} color="due" aria-label={`Only in this version: ${text}`}>
            <InlineText testID="difference" className="bg-due-soft">
                {text || " "}
            </InlineText>
        </Text>
    );
}

function Tags({ tags }: { tags: readonly MarkedText[] }): ReactNode {
    return (
        <View className="flex-row flex-wrap gap-x-1.5 gap-y-1 pt-1.5">
            {tags.map(({ text, isDifferent }) => (
                <View
                    key={text}
                    className={`max-w-full rounded-sm ${isDifferent ? "bg-due-soft px-1" : "bg-card px-0"}`}
                >
                    <Text
                        variant="metaMedium"
                        color={isDifferent ? "due" : "accent"}
                        aria-label={isDifferent ? `Only in this version: #${text}` : undefined}
                    >
                        {`#${text}`}
                    </Text>
                </View>
            ))}
        </View>
    );
}

/** Returns the heading, which is the title or else a short first line, and the runs under it. */
function splitHeading({ title, runs }: MarkedVersion): { heading: MarkedText | null; body: MarkedText[] } {
    const [firstRun, ...otherRuns] = runs;
    if (title.text !== "" || firstRun === undefined) {
        return { heading: title, body: runs };
    }
    const [firstLine = "", ...otherLines] = firstRun.text.split("\n");
    if (firstLine.length > MAX_TITLE_LENGTH) {
        return { heading: null, body: runs };
    }
    const rest = otherLines.length === 0 ? [] : [{ ...firstRun, text: otherLines.join("\n") }];
    return { heading: { ...firstRun, text: firstLine }, body: [...rest, ...otherRuns] };
}

/** One version of a note, with the lines and tags marked that the other version lacks. */
export function VersionCard({ version, isInUse, foldsSharedLines = false }: VersionCardProps): ReactNode {
    const [isExpanded, setIsExpanded] = useState(false);
    const { heading, body } = splitHeading(version);
    const runs = foldsSharedLines && !isExpanded ? foldSharedLines(body) : body;
    return (
        <Card isInUse={isInUse}>
            {heading && <Lines run={heading} isHeading />}
            {runs.map((run, index) =>
                "hiddenLineCount" in run ? (
                    <Touchable
                        key={index}
                        onPress={() => setIsExpanded(true)}
                        className="flex-row items-center gap-1.5"
                    >
                        <Icon name="chevron-expand" color="accent" size={16} />
                        <Text variant="smallMedium" color="accent" className="shrink">
                            {`Show ${formatCount(run.hiddenLineCount, "unchanged line")}`}
                        </Text>
                    </Touchable>
                ) : (
                    <Lines key={index} run={run} />
                ),
            )}
            <Tags tags={version.tags} />
        </Card>
    );
}

function StatusLine({ icon, color, label }: { icon: IconName; color: "lock" | "muted"; label: string }): ReactNode {
    return (
        <View className="flex-row items-center gap-2">
            <Icon name={icon} color={color} size={18} />
            <Text variant="bodyStrong" className="shrink">
                {label}
            </Text>
        </View>
    );
}

/** A version whose text is hidden until Unlock. */
export function MaskedVersionCard({ item, isInUse }: CardProps & { item: Item }): ReactNode {
    const fallbackTitle = item.locked ? "Locked note" : "Not locked";
    return (
        <Card isInUse={isInUse}>
            <StatusLine
                icon={item.locked ? "lock-closed" : "lock-open-outline"}
                color="lock"
                label={item.title || fallbackTitle}
            />
            <Text color="muted" aria-label="Hidden">
                {LOCKED_TEXT_MASK}
            </Text>
            <Tags tags={item.tags.map((text) => ({ text, isDifferent: false }))} />
        </Card>
    );
}

/** Stands for the version in use when the note is deleted. */
export function DeletedVersionCard(): ReactNode {
    return (
        <Card isInUse>
            <StatusLine icon="trash-outline" color="muted" label="Deleted" />
        </Card>
    );
}
