import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { describeBlock } from "@/lock/attempt-limit";
import { useStackNavigation } from "@/routing/routes";

import { TextButton } from "../controls/TextButton";
import { IconTile } from "../ui/IconTile";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ScrollContent } from "../ui/ScrollContent";
import { Text } from "../ui/Text";

interface PasswordFormProps {
    title: string;
    message: string;
    /** How long input stays blocked. */
    blockedMs?: number;
}

/** The frame of the password screens: Cancel, an explanation, and the countdown while input is blocked. */
export function PasswordForm({
    title,
    message,
    blockedMs = 0,
    children,
}: PropsWithChildren<PasswordFormProps>): ReactNode {
    const navigation = useStackNavigation();
    return (
        <Screen title={title} leading={<TextButton label="Cancel" isInHeader onPress={() => navigation.goBack()} />}>
            <ScrollContent>
                <View className="items-center gap-4 pt-3 pb-2">
                    <IconTile name="lock-closed" tone="lock" isLarge />
                    <Text color="secondary" className="w-full max-w-80 text-center">
                        {message}
                    </Text>
                </View>
                {blockedMs > 0 && (
                    <View className="pt-2">
                        <Notice icon="time-outline" tone="due" message={describeBlock(blockedMs)} />
                    </View>
                )}
                {children}
            </ScrollContent>
        </Screen>
    );
}
