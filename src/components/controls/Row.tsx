import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "./Touchable";

interface RowProps {
    icon: IconName;
    label: string;
    description?: string;
    value?: string;
    /** Turns the chevron into the indicator of a collapsible section. */
    isExpanded?: boolean;
    /** A control that replaces the chevron. */
    trailing?: ReactNode;
    disabled?: boolean;
    onPress(): void;
}

/** A row of a `RowGroup`. */
export function Row({ icon, label, description, value, isExpanded, trailing, disabled, onPress }: RowProps): ReactNode {
    const collapsibleIcon = isExpanded ? "chevron-up" : "chevron-down";
    return (
        <View className="flex-row items-center">
            <Touchable
                aria-label={[label, value, description].filter(Boolean).join(", ")}
                aria-expanded={isExpanded}
                disabled={disabled}
                onPress={onPress}
                className="flex-1 flex-row items-center gap-3 px-3.5 py-3.5"
            >
                <Icon name={icon} color="accent" size={22} />
                <View className="flex-1 gap-0.5">
                    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                        <Text numberOfLines={2} className="shrink">
                            {label}
                        </Text>
                        {value !== undefined && (
                            <Text variant="small" color="muted">
                                {value}
                            </Text>
                        )}
                    </View>
                    {description !== undefined && (
                        <Text variant="meta" color="muted">
                            {description}
                        </Text>
                    )}
                </View>
                {!trailing && (
                    <Icon
                        name={isExpanded === undefined ? "chevron-forward" : collapsibleIcon}
                        color="muted"
                        size={18}
                    />
                )}
            </Touchable>
            {trailing ? <View className="pr-3.5">{trailing}</View> : null}
        </View>
    );
}
