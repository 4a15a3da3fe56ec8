import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";

import type { DatePicker, DatePickerProps } from "@/services/date-picker";
import { FONT_FAMILIES } from "@/styles/typography";

const INPUT_STYLE = {
    padding: 12,
    border: "1px solid var(--color-border)",
    borderRadius: 12,
    background: "var(--color-card)",
    color: "var(--color-foreground)",
    font: `16px ${FONT_FAMILIES.regular}`,
};

/** The browser's own date input. */
function Calendar({ value, onChange }: DatePickerProps): ReactNode {
    return (
        <input
            type="date"
            aria-label="Day"
            style={INPUT_STYLE}
            defaultValue={format(value, "yyyy-MM-dd")}
            onChange={({ target }) => target.value !== "" && onChange(parseISO(target.value))}
        />
    );
}

export const browserDatePicker: DatePicker = { presentation: "inline", Calendar };
