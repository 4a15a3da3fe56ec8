import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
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
import { useToday } from "@/context/today-context";
import { formatDay } from "@/models/dates";

interface DateFieldProps {
    label: string;
    value: Date | null;
    minimumDate?: Date | null;
    maximumDate?: Date | null;
    onChange(date: Date | null): void;
}

/** One end of the range: a day from the system's date picker, which can be cleared. */
export function DateField({ label, value, minimumDate, maximumDate, onChange }: DateFieldProps): ReactNode {
    const { presentation, Calendar } = useServices().datePicker;
    const { colors, scheme } = useTheme();
    const today = useToday();
    // Null while the picker is closed.
    const [pickerDate, setPickerDate] = useState<Date | null>(null);
    const start = minimumDate ? startOfDay(minimumDate) : undefined;
    const end = maximumDate ? endOfDay(maximumDate) : undefined;
    const valueText = value === null ? "Any day" : formatDay(value);

    function clampDate(date: Date | number): Date {
        return new Date(Math.min(Math.max(Number(date), Number(start ?? -Infinity)), Number(end ?? Infinity)));
    }

    function confirmDate(date: Date): void {
        setPickerDate(null);
        onChange(clampDate(date));
    }

    function renderPicker(date: Date): ReactNode {
        const closePicker = (): void => setPickerDate(null);
        const calendarProps = {
            value: date,
            minimumDate: start,
            maximumDate: end,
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
                onPress={() => setPickerDate(clampDate(value ?? today))}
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
