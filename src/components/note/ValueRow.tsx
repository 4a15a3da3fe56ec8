import type { ReactNode } from "react";
import { Text as InlineText, View } from "react-native";

import { CHARACTER_CLASS_COLORS, classifyCharacters } from "@/models/character-classes";
import { canShowInLargeType, isProseField, type ValueBlock } from "@/models/note-blocks";

import { IconButton } from "../controls/IconButton";
import { Text, TEXT_COLOR_CLASSES } from "../ui/Text";
import { LinkedText } from "./LinkedText";

interface ValueRowProps {
    block: ValueBlock;
    /** Whether the row starts its card. */
    isFirst: boolean;
    /** Whether the row ends its card. */
    isLast: boolean;
    isSelectable: boolean;
    onCopy?(): void;
    onShowLargeType?(): void;
}

function renderCharacters(value: string): ReactNode {
    return classifyCharacters(value).map(({ text, characterClass }, index) => (
        <InlineText key={index} className={TEXT_COLOR_CLASSES[CHARACTER_CLASS_COLORS[characterClass]]}>
            {text}
        </InlineText>
    ));
}

function ValueText({ block, isSelectable }: Pick<ValueRowProps, "block" | "isSelectable">): ReactNode {
    if (canShowInLargeType(block)) {
        return <Text variant="codeLarge">{renderCharacters(block.value)}</Text>;
    }
    if (isProseField(block)) {
        return (
            <Text selectable={isSelectable}>
                <LinkedText text={block.value} />
            </Text>
        );
    }
    return (
        <Text variant={block.kind === "field" ? "codeLarge" : "code"} selectable={isSelectable}>
            {block.value}
        </Text>
    );
}

/** Returns the name by which the row's buttons refer to it. A secret's value is never its name. */
function getBlockName(block: ValueBlock): string {
    if (block.kind === "field") {
        return block.label;
    }
    return block.kind === "secret" ? `line ${block.lineIndex + 1}` : block.value;
}

/** A field, command, path or secret, with its own Copy. Neighboring rows form one card. */
export function ValueRow({ block, isFirst, isLast, isSelectable, onCopy, onShowLargeType }: ValueRowProps): ReactNode {
    const name = getBlockName(block);
    return (
        <View className={`px-4 ${isFirst ? "pt-1.5" : "pt-0"} ${isLast ? "pb-1.5" : "pb-0"}`}>
            {!isFirst && <View className="h-px bg-border" />}
            <View
                className={`min-h-11 flex-row items-center bg-card pr-0.5 pl-3.5 ${isFirst ? "rounded-t-lg" : "rounded-t-none"} ${isLast ? "rounded-b-lg" : "rounded-b-none"}`}
            >
                <View className="flex-1 py-2.75">
                    {block.kind === "field" && (
                        <Text variant="meta" color="muted">
                            {block.label}
                        </Text>
                    )}
                    <ValueText block={block} isSelectable={isSelectable} />
                </View>
                {onShowLargeType && canShowInLargeType(block) && (
                    <IconButton
                        icon="expand-outline"
                        label={`Show ${name} in large type`}
                        color="accent"
                        size={20}
                        onPress={onShowLargeType}
                    />
                )}
                {onCopy && (
                    <IconButton icon="copy-outline" label={`Copy ${name}`} color="accent" size={20} onPress={onCopy} />
                )}
            </View>
        </View>
    );
}
