import type { ReactNode } from "react";
import { View } from "react-native";

import { LOCKED_TEXT_MASK } from "@/models/item-summary";

import { Button } from "../controls/Button";
import { Text } from "../ui/Text";

/** Stands in for the text of a locked item until the user unlocks it. */
export function MaskedText({ message, onUnlock }: { message: string; onUnlock(): void }): ReactNode {
    return (
        <View className="items-center gap-1 rounded-lg bg-lock-soft px-4 py-6">
            <Text variant="title" color="lock" aria-hidden>
                {LOCKED_TEXT_MASK}
            </Text>
            <Text variant="small" color="secondary" className="text-center">
                {message}
            </Text>
            <Button label="Show text" icon="eye-outline" className="mt-3 min-w-44" onPress={onUnlock} />
        </View>
    );
}
