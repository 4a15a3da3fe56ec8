import type { ReactNode } from "react";

import { classifyCharacters } from "@/models/character-classes";
import { formatChecklistProgress, getChecklistProgress } from "@/models/checklist";
import { splitTextAtLinks } from "@/models/links";
import {
    buildNoteLayout,
    canShowInLargeType,
    isProseField,
    isValueBlock,
    type CheckboxBlock,
    type NoteBlock,
    type ValueBlock,
} from "@/models/note-blocks";

import { IconButton } from "../ui/Button";
import { ProgressBar } from "../ui/Loading";

/** A block with no handler is shown without its control. */
export interface BlockHandlers {
    onToggleCheckbox?(block: CheckboxBlock): void;
    onCopyValue?(block: ValueBlock): void;
    onEnlargeValue?(block: ValueBlock): void;
}

function LinkedText({ text }: { text: string }): ReactNode {
    return splitTextAtLinks(text).map((segment, index) =>
        segment.url === null ? (
            segment.text
        ) : (
            <a key={index} href={segment.url} target="_blank" rel="noreferrer">
                {segment.text}
            </a>
        ),
    );
}

/** A secret whose digits and symbols have colors of their own. */
export function ClassifiedText({ value }: { value: string }): ReactNode {
    return classifyCharacters(value).map(({ text, characterClass }, index) => (
        <span key={index} data-class={characterClass}>
            {text}
        </span>
    ));
}

function ValueRow({ block, onCopyValue, onEnlargeValue }: BlockHandlers & { block: ValueBlock }): ReactNode {
    const name = block.kind === "field" ? block.label : block.kind;
    const isClassified = canShowInLargeType(block);
    const isProse = isProseField(block);
    let value: ReactNode = block.value;
    if (isClassified) {
        value = <ClassifiedText value={block.value} />;
    } else if (isProse) {
        value = <LinkedText text={block.value} />;
    }
    return (
        <div className="value-row">
            <div className="value-text">
                {block.kind === "field" && <small>{block.label}</small>}
                {isProse ? <p>{value}</p> : <code>{value}</code>}
            </div>
            {isClassified && onEnlargeValue && (
                <IconButton icon="expand" label={`Show ${name} in large type`} onClick={() => onEnlargeValue(block)} />
            )}
            {onCopyValue && <IconButton icon="copy" label={`Copy ${name}`} onClick={() => onCopyValue(block)} />}
        </div>
    );
}

function Block({ block, ...handlers }: BlockHandlers & { block: NoteBlock }): ReactNode {
    if (isValueBlock(block)) {
        return <ValueRow block={block} {...handlers} />;
    }
    if (block.kind === "text") {
        return (
            <p className="prose">
                <LinkedText text={block.text} />
            </p>
        );
    }
    return (
        <label className="checkbox-row" dir="auto">
            <input
                type="checkbox"
                checked={block.isChecked}
                disabled={handlers.onToggleCheckbox === undefined}
                onChange={() => handlers.onToggleCheckbox?.(block)}
            />
            <span>
                <LinkedText text={block.text} />
            </span>
        </label>
    );
}

interface NoteBodyProps extends BlockHandlers {
    /** For a locked note, its revealed text. */
    text: string;
    isLocked: boolean;
}

/** The text of a note, line by line: its heading, checkboxes, fields, commands and prose. */
export function NoteBody({ text, isLocked, ...handlers }: NoteBodyProps): ReactNode {
    const { heading, blocks } = buildNoteLayout(text, isLocked);
    const progress = getChecklistProgress(blocks.filter((block) => block.kind === "checkbox"));
    return (
        <div className="note-text">
            {heading !== null && <h2 dir="auto">{heading}</h2>}
            {progress.totalCount > 0 && (
                <div className="checklist-progress">
                    {formatChecklistProgress(progress)}
                    <ProgressBar
                        label="Checklist"
                        completedCount={progress.doneCount}
                        totalCount={progress.totalCount}
                    />
                </div>
            )}
            {blocks.map((block, index) => (
                <Block key={index} block={block} {...handlers} />
            ))}
        </div>
    );
}
