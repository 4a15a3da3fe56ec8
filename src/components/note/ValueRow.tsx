import type { ReactNode } from "react";
import { View } from "react-native";

import { canShowInLargeType, isProseField, type ValueBlock } from "@/models/note-blocks";

import { IconButton } from "../controls/IconButton";
import { Text } from "../ui/Text";
import { ClassifiedText } from "./ClassifiedText";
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

function ValueText({ block, isSelectable }: Pick<ValueRowProps, "block" | "isSelectable">): ReactNode {
    if (canShowInLargeType(block)) {
        return <ClassifiedText value={block.value} />;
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
