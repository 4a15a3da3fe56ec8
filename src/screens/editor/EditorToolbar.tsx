import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { SwitchIndicator } from "@/components/controls/SwitchIndicator";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

interface EditorToolbarProps {
    isMasked: boolean;
    isLocked: boolean;
    isProse: boolean;
    /** False for a secret, which the keyboard must not learn or correct. */
    canUseProse: boolean;
    onToggleChecklist(): void;
    onOpenGenerator(): void;
    onChangeProse(isProse: boolean): void;
    onChangeLock(isLocked: boolean): void;
    /** Null when there is no stored item to delete. */
    onDelete: (() => void) | null;
}

/** The row above the keyboard: checklist, password generator, prose typing, Delete and Lock. */
export function EditorToolbar(props: EditorToolbarProps): ReactNode {
    const { isMasked, isLocked, isProse, canUseProse, onDelete } = props;
    return (
        <View className="flex-row items-center border-t border-border py-0.5 pr-4 pl-1">
            <IconButton
                icon="checkbox-outline"
                label="Checklist"
                color="secondary"
                isRepeatable
                disabled={isMasked}
                onPress={props.onToggleChecklist}
            />
            <IconButton
                icon="key-outline"
                label="Generate a password"
                color="secondary"
                disabled={isMasked}
                onPress={props.onOpenGenerator}
            />
            <Touchable
                role="switch"
                aria-label="Autocorrect and capitals"
                aria-checked={isProse}
                disabled={!canUseProse}
                isRepeatable
                onPress={() => props.onChangeProse(!isProse)}
                className="items-center justify-center"
            >
                <View className={`rounded-md p-1.5 ${isProse ? "bg-accent-soft" : "bg-transparent"}`}>
                    <Icon name="text-outline" color={isProse ? "accent" : "secondary"} size={22} />
                </View>
            </Touchable>
            {onDelete !== null && <IconButton icon="trash-outline" label="Delete" color="error" onPress={onDelete} />}
            <Touchable
                role="switch"
                aria-label="Lock this note"
                aria-checked={isLocked}
                onPress={() => props.onChangeLock(!isLocked)}
                className="ml-auto flex-row items-center gap-1.5"
            >
                <Icon name="lock-closed" color="lock" size={18} />
                <Text variant="body" color="secondary" maxFontSizeMultiplier={1}>
                    Lock
                </Text>
                <SwitchIndicator isOn={isLocked} />
            </Touchable>
        </View>
    );
}
