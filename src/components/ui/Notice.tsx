import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Tone } from "@/models/item-tile";

import { IconButton } from "../controls/IconButton";
import { Touchable } from "../controls/Touchable";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { SOFT_BACKGROUND_CLASSES } from "./tones";

interface NoticeProps {
    icon: IconName;
    tone: Tone;
    /** Makes the notice a status card, with `message` as its second line. */
    title?: string;
    message: string;
    action?: { label: string; onPress(): void };
    /** Adds a Dismiss button. */
    onDismiss?(): void;
}

/** At the default text size. */
const MIN_MESSAGE_WIDTH = 144;

/** A tinted line of status, with an optional action that moves under the message when the line is too narrow. */
export function Notice({ icon, tone, title, message, action, onDismiss }: NoticeProps): ReactNode {
    const hasTitle = title !== undefined;
    const messageStyle = { flexBasis: MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale };
    return (
        <View
            role={tone === "error" ? "alert" : undefined}
            className={`flex-row items-center gap-2.5 rounded-lg pl-3.5 ${onDismiss ? "" : "pr-3.5"} ${SOFT_BACKGROUND_CLASSES[tone]}`}
        >
            <Icon name={icon} color={tone} size={hasTitle ? 32 : 18} />
            <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
                <View style={messageStyle} className={`shrink grow gap-0.5 ${hasTitle ? "py-4" : "py-3"}`}>
                    {hasTitle && (
                        <Text variant="bodyStrong" color={tone}>
                            {title}
                        </Text>
                    )}
                    <Text variant={hasTitle ? "meta" : "smallMedium"} color={hasTitle ? "secondary" : tone}>
                        {message}
                    </Text>
                </View>
                {action && (
                    <Touchable onPress={action.onPress} className="shrink items-end justify-center">
                        <Text variant="smallStrong" color={tone}>
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </View>
            {onDismiss && <IconButton icon="close" label="Dismiss" color={tone} size={18} onPress={onDismiss} />}
        </View>
    );
}
