import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../ui/Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange(value: Value): void;
}

/** A row of options, of which one is selected. */
export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} className="flex-row rounded-lg bg-card">
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        isRepeatable
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        className="flex-1 p-1"
                    >
                        <View
                            className={`grow items-center justify-center rounded-md px-1 py-1 ${isSelected ? "bg-accent" : "bg-transparent"}`}
                        >
                            <Text
                                variant="smallMedium"
                                color={isSelected ? "on-accent" : "secondary"}
                                maxFontSizeMultiplier={1.5}
                                numberOfLines={1}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
