import type { ReactNode } from "react";
import { View } from "react-native";

import { MaskedVersionCard, VersionCard } from "@/components/history/VersionCard";
import { NoteBody } from "@/components/note/NoteBody";
import { Notice } from "@/components/ui/Notice";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useDateFormatter } from "@/context/today-context";
import { useDescribeTimeLeft, type OpenedEntry } from "@/hooks/use-history";
import { useRevealVersion } from "@/hooks/use-reveal-version";
import { useRunAction } from "@/hooks/use-run-action";
import type { MarkedVersion } from "@/models/version-diff";

interface EntryProps {
    entry: OpenedEntry;
}

function EntryLabel({ entry }: EntryProps): ReactNode {
    const dates = useDateFormatter();
    const describeTimeLeft = useDescribeTimeLeft();
    return <SectionLabel label={`Saved ${dates.formatDateTime(entry.item.updatedAt)} · ${describeTimeLeft(entry)}`} />;
}

function MaskedEntry({ entry }: EntryProps): ReactNode {
    const runAction = useRunAction();
    const revealVersion = useRevealVersion();
    const revealEntry = (): void => runAction(() => revealVersion(entry.item, entry.currentItem));
    return (
        <ScrollContent>
            <EntryLabel entry={entry} />
            <View className="gap-3">
                <MaskedVersionCard item={entry.item} />
                <Notice
                    icon="lock-closed-outline"
                    tone="lock"
                    message="Hidden until you unlock it"
                    action={{ label: "Show", onPress: revealEntry }}
                />
            </View>
        </ScrollContent>
    );
}

function DeletedNote({ entry, text }: EntryProps & { text: string }): ReactNode {
    const { title, tags, locked } = entry.item;
    return (
        <NoteBody
            text={text}
            isLocked={locked}
            header={
                <View className="px-4">
                    <EntryLabel entry={entry} />
                    {title !== "" && (
                        <Text variant="title" role="heading" className="pb-2">
                            {title}
                        </Text>
                    )}
                </View>
            }
            footer={
                <Text variant="smallMedium" color="accent" className="px-4 pt-3 pb-24">
                    {tags.map((tag) => `#${tag}`).join(" ")}
                </Text>
            }
        />
    );
}

/** A deleted note as it looked, or an earlier version with its differences marked. `version` is null while masked. */
export function EntryContent({ entry, version }: EntryProps & { version: MarkedVersion | null }): ReactNode {
    if (version === null) {
        return <MaskedEntry entry={entry} />;
    }
    if (entry.currentItem === null) {
        return <DeletedNote entry={entry} text={version.runs.map((run) => run.text).join("\n")} />;
    }
    const hasMarks = [version.title, ...version.runs, ...version.tags].some((part) => part.isDifferent);
    return (
        <ScrollContent>
            <EntryLabel entry={entry} />
            <VersionCard version={version} />
            <Text variant="meta" color="muted" className="px-1 pt-3">
                {hasMarks && "What is marked is not in the note now. "}
                Restoring keeps the current text as an earlier version.
            </Text>
        </ScrollContent>
    );
}
