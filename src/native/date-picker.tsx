import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Platform } from "react-native";

import type { DatePicker, DatePickerProps } from "@/services/date-picker";

/** The library's own component reopens the dialog whenever a handler's identity changes, which resets the selection. */
function DateDialog({ value, onChange, onCancel }: DatePickerProps): null {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: "date",
            value,
            onValueChange: (_event, date) => onChange(date),
            onDismiss: onCancel,
            onError: () => onCancel(),
        }),
    );
    useEffect(() => {
        openDialog();
        return () => void DateTimePickerAndroid.dismiss("date").catch(console.warn);
    }, []);
    return null;
}

function InlineCalendar(props: DatePickerProps): ReactElement {
    return (
        <DateTimePicker
            mode="date"
            display="inline"
            value={props.value}
            themeVariant={props.scheme}
            accentColor={props.accentColor}
            onValueChange={(_event, date) => props.onChange(date)}
        />
    );
}

export const nativeDatePicker: DatePicker =
    Platform.OS === "android"
        ? { presentation: "dialog", Calendar: DateDialog }
        : { presentation: "inline", Calendar: InlineCalendar };
