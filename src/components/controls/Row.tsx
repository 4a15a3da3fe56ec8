import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/models/item-tile";

import { Icon, type IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";
import { SwitchIndicator } from "./SwitchIndicator";
import { Touchable } from "./Touchable";

interface RowTextProps {
    icon?: IconName;
    /** Puts `icon` on a tile of this color, and makes the label bold. */
    tileTone?: Tone;
    label: string;
    description?: string;
    value?: string;
}

interface RowProps extends RowTextProps {
    /** Turns the chevron into the indicator of a collapsible section. */
    isExpanded?: boolean;
    /** A control that replaces the chevron. */
    trailing?: ReactNode;
    disabled?: boolean;
    /** Without it, the row only informs, and has no chevron. */
    onPress?(): void;
}

interface SwitchRowProps extends RowTextProps {
    isOn: boolean;
    disabled?: boolean;
    onChange(isOn: boolean): void;
}

const ROW_CLASSES = "min-h-12 flex-row items-center gap-3 px-3.5 py-3";

function describeRowText({ label, value, description }: RowTextProps): string {
    return [label, value, description].filter(Boolean).join(", ");
}

function RowText({ icon, tileTone, label, description, value }: RowTextProps): ReactNode {
    return (
        <>
            {icon && (tileTone ? <IconTile name={icon} tone={tileTone} /> : <Icon name={icon} color="accent" />)}
            <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                    <Text variant={tileTone ? "bodyStrong" : "body"} numberOfLines={3} className="shrink">
                        {label}
                    </Text>
                    {value !== undefined && (
                        <Text variant="small" color="muted" className="shrink">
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
        </>
    );
}

function getChevronIcon(isExpanded: boolean | undefined): IconName {
    if (isExpanded === undefined) {
        return "chevron-forward";
    }
    return isExpanded ? "chevron-up" : "chevron-down";
}

/** A row of a `RowGroup`. */
export function Row({ isExpanded, trailing, disabled, onPress, ...textProps }: RowProps): ReactNode {
    return (
        <View className="flex-row items-center">
            {onPress === undefined ? (
                <View className={`flex-1 ${ROW_CLASSES}`}>
                    <RowText {...textProps} />
                </View>
            ) : (
                <Touchable
                    aria-label={describeRowText(textProps)}
                    aria-expanded={isExpanded}
                    disabled={disabled}
                    onPress={onPress}
                    className={`flex-1 ${ROW_CLASSES}`}
                >
                    <RowText {...textProps} />
                    {!trailing && <Icon name={getChevronIcon(isExpanded)} color="muted" size={18} />}
                </Touchable>
            )}
            {trailing ? <View className="pr-3.5">{trailing}</View> : null}
        </View>
    );
}

/** A row of a `RowGroup` that is a switch as a whole. */
export function SwitchRow({ isOn, disabled, onChange, ...textProps }: SwitchRowProps): ReactNode {
    return (
        <Touchable
            role="switch"
            aria-label={describeRowText(textProps)}
            aria-checked={isOn}
            disabled={disabled}
            onPress={() => onChange(!isOn)}
            className={ROW_CLASSES}
        >
            <RowText {...textProps} />
            <SwitchIndicator isOn={isOn} />
        </Touchable>
    );
}
