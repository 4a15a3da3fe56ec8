import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { Dialog } from "@/components/ui/Dialog";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/services-context";
import { useTheme } from "@/context/theme-context";
import { useDateFormatter } from "@/context/today-context";
import type { Day } from "@/models/calendar";

interface DateFieldProps {
    label: string;
    value: Day | null;
    /** The day that the picker opens on while `value` is null. */
    initialDay: Day;
    onChange(day: Day | null): void;
}

/** One end of the range: a day from the system's date picker, which can be cleared. */
export function DateField({ label, value, initialDay, onChange }: DateFieldProps): ReactNode {
    const { presentation, Calendar } = useServices().datePicker;
    const { colors, scheme } = useTheme();
    const dates = useDateFormatter();
    // Null while the picker is closed.
    const [pickerDate, setPickerDate] = useState<Date | null>(null);
    const valueText = value === null ? "Any day" : dates.formatDay(dates.getDayStart(value));

    function confirmDate(date: Date): void {
        setPickerDate(null);
        onChange(dates.getDay(date));
    }

    function renderPicker(date: Date): ReactNode {
        const closePicker = (): void => setPickerDate(null);
        const calendarProps = {
            value: date,
            scheme,
            accentColor: colors.accent,
            onCancel: closePicker,
        };
        if (presentation === "dialog") {
            return <Calendar {...calendarProps} onChange={confirmDate} />;
        }
        return (
            <Dialog title={label} onClose={closePicker}>
                <Calendar {...calendarProps} onChange={setPickerDate} />
                <Button label="Done" onPress={() => confirmDate(date)} />
            </Dialog>
        );
    }

    return (
        <View className="flex-1 flex-row items-center rounded-lg border border-border bg-card">
            <Touchable
                aria-label={`${label}: ${valueText}`}
                onPress={() => setPickerDate(new Date(dates.getDayStart(value ?? initialDay)))}
                className="flex-1 flex-row items-center py-1.5 pl-2.5"
            >
                <View className="flex-1">
                    <Text variant="labelPlain" color="muted">
                        {label}
                    </Text>
                    <Text variant="smallMedium" color={value === null ? "secondary" : "foreground"}>
                        {valueText}
                    </Text>
                </View>
                {value === null && (
                    <View className="pr-3">
                        <Icon name="calendar-outline" color="accent" />
                    </View>
                )}
            </Touchable>
            {value !== null && (
                <IconButton
                    icon="close-circle"
                    label={`Clear ${label}`}
                    color="muted"
                    size={18}
                    onPress={() => onChange(null)}
                />
            )}
            {pickerDate !== null && renderPicker(pickerDate)}
        </View>
    );
}
