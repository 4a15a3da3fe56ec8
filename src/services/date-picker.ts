import type { ComponentType } from "react";

import type { ColorScheme } from "@/models/theme";

export interface DatePickerProps {
    value: Date;
    scheme: ColorScheme;
    accentColor: string;
    onChange(date: Date): void;
    /** Called when a dialog is dismissed without a date. */
    onCancel(): void;
}

export interface DatePicker {
    /** A `dialog` opens when mounted and calls `onChange` once. An `inline` calendar calls it on every selection. */
    presentation: "dialog" | "inline";
    Calendar: ComponentType<DatePickerProps>;
}
