import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { KindIcon } from "@/components/item/KindIcon";
import { Text } from "@/components/ui/Text";

/** The Lock switch. The whole card is its touch target. */
export function LockToggle({
    isLocked,
    onChange,
}: {
    isLocked: boolean;
    onChange(isLocked: boolean): void;
}): ReactNode {
    return (
        <Touchable
            role="switch"
            aria-label="Lock this note"
            aria-checked={isLocked}
            onPress={() => onChange(!isLocked)}
            className="mt-2 flex-row items-center gap-3 rounded-lg bg-card p-3.5"
        >
            <KindIcon kind="locked" />
            <View className="flex-1 gap-0.5">
                <Text variant="bodyStrong">Lock this note</Text>
                <Text variant="meta" color="muted">
                    Shown only after your password. Tags stay visible.
                </Text>
            </View>
            <View className={`w-13 rounded-full p-0.75 ${isLocked ? "items-end bg-accent" : "items-start bg-muted"}`}>
                <View className="h-6 w-6 rounded-full bg-background" />
            </View>
        </Touchable>
    );
}
