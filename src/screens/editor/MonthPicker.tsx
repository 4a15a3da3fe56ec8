import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { TextButton } from "@/components/controls/TextButton";
import { Touchable } from "@/components/controls/Touchable";
import { Dialog } from "@/components/ui/Dialog";
import { Text } from "@/components/ui/Text";
import { useDateFormatter } from "@/context/today-context";
import type { Month } from "@/models/due";

/** At this scale the longest month name still fits half the width of a 320 pt screen. */
const MAX_MONTH_FONT_SCALE = 1.5;

interface MonthPickerProps {
    month: Month | null;
    /** Null removes the reminder. */
    onChange(month: Month | null): void;
    onClose(): void;
}

/** A dialog with the twelve months of a year. The system's date pickers have no month-only mode. */
export function MonthPicker({ month: selectedMonth, onChange, onClose }: MonthPickerProps): ReactNode {
    const dates = useDateFormatter();
    const { currentMonth } = dates;
    const [year, setYear] = useState(() => parseInt(selectedMonth ?? currentMonth, 10));
    const months = Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, "0")}`);

    return (
        <Dialog title="Remind me in" onClose={onClose}>
            <View className="flex-row items-center justify-between">
                <IconButton
                    icon="chevron-back"
                    label="Previous year"
                    color="accent"
                    isRepeatable
                    onPress={() => setYear(year - 1)}
                />
                <Text variant="bodyStrong" aria-live="polite">
                    {year}
                </Text>
                <IconButton
                    icon="chevron-forward"
                    label="Next year"
                    color="accent"
                    isRepeatable
                    onPress={() => setYear(year + 1)}
                />
            </View>
            <View className="flex-row flex-wrap gap-2">
                {months.map((month) => {
                    const isSelected = month === selectedMonth;
                    const unselectedColor = month < currentMonth ? "muted" : "foreground";
                    const borderClass = month === currentMonth ? "border-accent" : "border-transparent";
                    return (
                        <Touchable
                            key={month}
                            aria-label={`${dates.formatMonth(month)}${isSelected ? ", selected" : ""}`}
                            onPress={() => onChange(month)}
                            className={`w-[45%] grow items-center justify-center rounded-lg border py-2 ${borderClass} ${isSelected ? "bg-accent" : "bg-card"}`}
                        >
                            <Text
                                variant="smallMedium"
                                maxFontSizeMultiplier={MAX_MONTH_FONT_SCALE}
                                className="text-center"
                                color={isSelected ? "on-accent" : unselectedColor}
                            >
                                {dates.formatFullMonthName(month)}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
            <Text variant="meta" color="muted" className="pt-1 text-center">
                The note shows under Due from that month. There is no alert.
            </Text>
            {selectedMonth !== null && (
                <TextButton label="Remove reminder" color="error" onPress={() => onChange(null)} />
            )}
        </Dialog>
    );
}
