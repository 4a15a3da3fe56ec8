import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { describeBlock } from "@/lock/attempt-limit";
import { BLOCK_EXPLANATION } from "@/lock/prompt-texts";

interface PromptFrameProps {
    title: string;
    /** The title of the item that the prompt is about. */
    subject?: string;
    message: string;
    /** How long password input stays blocked. */
    blockedMs?: number;
    onCancel(): void;
}

/** The frame of every lock prompt: Cancel, an explanation, and the countdown while input is blocked. */
export function PromptFrame({
    title,
    subject,
    message,
    blockedMs = 0,
    onCancel,
    children,
}: PropsWithChildren<PromptFrameProps>): ReactNode {
    return (
        <Screen title={title} leading={<TextButton label="Cancel" isInHeader onPress={onCancel} />}>
            <ScrollContent>
                <View className="items-center gap-2 pt-3 pb-2">
                    <View className="pb-2">
                        <IconTile name="lock-closed" tone="lock" isLarge />
                    </View>
                    {subject ? (
                        <Text variant="title" numberOfLines={2} className="text-center">
                            {subject}
                        </Text>
                    ) : null}
                    <Text color="secondary" className="w-full max-w-80 text-center">
                        {message}
                    </Text>
                </View>
                {blockedMs > 0 && (
                    <View className="gap-1.5 pt-2">
                        <Notice icon="time-outline" tone="due" message={describeBlock(blockedMs)} />
                        <Text variant="meta" color="muted" className="px-0.5">
                            {BLOCK_EXPLANATION}
                        </Text>
                    </View>
                )}
                {children}
            </ScrollContent>
        </Screen>
    );
}
