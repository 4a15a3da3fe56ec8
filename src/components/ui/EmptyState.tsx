import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { Tone } from "@/models/item-tile";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
    icon: IconName;
    tone?: Tone;
    title: string;
    message: string;
}

/** Fills the content area with an explanation. `children` are the actions that help. */
export function EmptyState({ icon, tone, title, message, children }: PropsWithChildren<EmptyStateProps>): ReactNode {
    return (
        <ScrollView
            className="flex-1"
            contentContainerClassName="grow items-center px-6 py-4"
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
        >
            <View className="grow-2" />
            <IconTile name={icon} tone={tone} isLarge />
            <Text variant="title" role="heading" className="mt-5 text-center">
                {title}
            </Text>
            <Text color="secondary" className="mt-2 w-full max-w-80 text-center">
                {message}
            </Text>
            <View className="mt-6 max-w-full min-w-50 gap-2">{children}</View>
            {/* The actions scroll clear of the round button, also while a toast raises it. */}
            <View className="min-h-30 grow-3" />
        </ScrollView>
    );
}
