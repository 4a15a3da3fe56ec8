import type { ReactNode } from "react";
import { View } from "react-native";

import { TextButton } from "../controls/TextButton";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { SOFT_BACKGROUND_CLASSES, type Tone } from "./tones";

interface NoticeProps {
    icon: IconName;
    tone: Tone;
    message: string;
    action?: { label: string; onPress(): void };
}

/** A tinted line of status, with an optional action. */
export function Notice({ icon, tone, message, action }: NoticeProps): ReactNode {
    return (
        <View
            role={tone === "error" ? "alert" : undefined}
            className={`min-h-13 flex-row items-center gap-2.5 rounded-lg px-3.5 ${SOFT_BACKGROUND_CLASSES[tone]}`}
        >
            <Icon name={icon} color={tone} size={18} />
            <Text variant="smallMedium" color={tone} className="flex-1 py-3">
                {message}
            </Text>
            {action && <TextButton label={action.label} color={tone} isStrong onPress={action.onPress} />}
        </View>
    );
}
