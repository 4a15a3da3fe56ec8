import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { formatChecklistProgress, getChecklistProgress } from "@/models/checklist";
import {
    buildNoteLayout,
    isValueBlock,
    type CheckboxBlock,
    type NoteBlock,
    type ValueBlock,
} from "@/models/note-blocks";

import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { CheckboxRow } from "./CheckboxRow";
import { LinkedText } from "./LinkedText";
import { ValueRow } from "./ValueRow";

/** What the blocks of a note can do. */
export interface BlockActions {
    toggleCheckbox(block: CheckboxBlock): void;
    copyBlock(block: ValueBlock): void;
    showLargeType(block: ValueBlock): void;
}

interface NoteBodyProps {
    /** For a locked note, its revealed text, or "" while it is masked. */
    text: string;
    isLocked: boolean;
    header?: ReactNode;
    footer?: ReactElement;
    /** Without them, the note is only read. */
    actions?: BlockActions;
}

/** A notice that comes or goes must not scroll the note. */
const NO_POSITION_ANCHOR = { disabled: true };

function ChecklistProgress({ blocks }: { blocks: readonly NoteBlock[] }): ReactNode {
    const progress = getChecklistProgress(blocks.filter((block) => block.kind === "checkbox"));
    if (progress.totalCount === 0) {
        return null;
    }
    const label = formatChecklistProgress(progress);
    return (
        <View className="gap-1.5 px-4 pt-1 pb-2">
            <Text variant="meta" color="muted">
                {label}
            </Text>
            <ProgressBar label={label} percentage={(progress.doneCount / progress.totalCount) * 100} />
        </View>
    );
}

/** A note's text, line by line, between `header` and `footer`. A long text is laid out as it scrolls. */
export function NoteBody({ text, isLocked, header, footer, actions }: NoteBodyProps): ReactNode {
    const { heading, blocks } = buildNoteLayout(text, isLocked);
    // The system's own Copy would not mark a secret as sensitive.
    const isSelectable = !isLocked;

    function renderBlock({ item: block, index }: { item: NoteBlock; index: number }): ReactElement {
        if (block.kind === "checkbox") {
            return <CheckboxRow block={block} onToggle={actions && (() => actions.toggleCheckbox(block))} />;
        }
        const previousBlock = blocks[index - 1];
        const nextBlock = blocks[index + 1];
        if (block.kind === "text") {
            const topClass = previousBlock?.kind === "text" ? "pt-0" : "pt-1.5";
            const bottomClass = nextBlock?.kind === "text" ? "pb-0" : "pb-1.5";
            return (
                <Text color="secondary" selectable={isSelectable} className={`px-4 ${topClass} ${bottomClass}`}>
                    <LinkedText text={block.text} />
                </Text>
            );
        }
        return (
            <ValueRow
                block={block}
                isFirst={!isValueBlock(previousBlock)}
                isLast={!isValueBlock(nextBlock)}
                isSelectable={isSelectable}
                onCopy={actions && (() => actions.copyBlock(block))}
                onShowLargeType={actions && (() => actions.showLargeType(block))}
            />
        );
    }

    return (
        <FlashList
            data={blocks}
            getItemType={(block) => block.kind}
            renderItem={renderBlock}
            maintainVisibleContentPosition={NO_POSITION_ANCHOR}
            ListHeaderComponent={
                <>
                    {header}
                    {heading !== null && (
                        <Text variant="title" role="heading" selectable className="px-4 pb-2">
                            {heading}
                        </Text>
                    )}
                    <ChecklistProgress blocks={blocks} />
                </>
            }
            ListFooterComponent={footer}
        />
    );
}
