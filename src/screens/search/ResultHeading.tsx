import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/ui/Text";

interface ResultHeadingProps {
    label: string;
    action: { label: string; onPress(): void } | null;
}

/** The label above a group of results, with a link at its right. */
export function ResultHeading({ label, action }: ResultHeadingProps): ReactNode {
    return (
        <View className="min-h-11 flex-row items-center justify-between gap-3 px-4.5">
            <Text variant="label" color="muted" role="heading" aria-live="polite" className="shrink pt-2">
                {label}
            </Text>
            {action !== null && (
                <Touchable onPress={action.onPress} className="items-end justify-center pt-2">
                    <Text variant="smallStrong" color="accent">
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}
