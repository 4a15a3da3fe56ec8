import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import type { Tone } from "@/models/item-tile";
import { formatNumber } from "@/models/text";
import { MOTION_TIMING } from "@/styles/motion";

import { Touchable } from "../controls/Touchable";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { SOFT_BACKGROUND_CLASSES } from "../ui/tones";

interface ChipProps {
    name: string;
    /** Says what a press does. Read by screen readers. */
    label: string;
    tone?: Tone;
    isFilled?: boolean;
    /** For a tag that is offered but not yet chosen. */
    isOutlined?: boolean;
    icon?: IconName;
    itemCount?: number;
    isRemovable?: boolean;
    onPress(): void;
}

/** For a tag that the user has just chosen. Suggestions change with each keystroke, and do not animate. */
const ENTERING_ANIMATION = FadeIn.duration(MOTION_TIMING.duration);

/** A tag as a pill. Its touch target extends above and below the pill. */
export function Chip({
    name,
    label,
    tone = "accent",
    isFilled,
    isOutlined,
    icon,
    itemCount,
    isRemovable,
    onPress,
}: ChipProps): ReactNode {
    const color = isFilled ? "on-accent" : tone;
    const fillClass = isFilled ? "bg-accent" : SOFT_BACKGROUND_CLASSES[tone];
    const surfaceClasses = isOutlined ? "border-border bg-background" : `border-transparent ${fillClass}`;
    const pill = (
        <View
            className={`flex-row items-center justify-center gap-1.5 rounded-full border px-2.75 py-1 ${surfaceClasses}`}
        >
            {icon && <Icon name={icon} color={color} size={14} />}
            <Text variant="smallMedium" color={color} numberOfLines={1} className="shrink">
                {name}
            </Text>
            {itemCount !== undefined && (
                <Text variant="labelPlain" color="secondary">
                    {formatNumber(itemCount)}
                </Text>
            )}
            {isRemovable && <Icon name="close" color={color} size={16} />}
        </View>
    );
    return (
        <Touchable aria-label={label} onPress={onPress} className="max-w-60 shrink justify-center py-1">
            {isRemovable ? <Animated.View entering={ENTERING_ANIMATION}>{pill}</Animated.View> : pill}
        </Touchable>
    );
}
