import { useState, type ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import type { Month } from "@/models/due";

import { Button, IconButton } from "../ui/Button";
import { Dialog } from "../ui/Dialog";

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, "0"));

interface MonthDialogProps {
    month: Month | null;
    /** Null removes the reminder. */
    onChange: (month: Month | null) => void;
    onClose: () => void;
}

/** Picks the month of a reminder. */
export function MonthDialog({ month, onChange, onClose }: MonthDialogProps): ReactNode {
    const dates = useDateFormatter();
    const initialMonth = month ?? dates.currentMonth;
    const [year, setYear] = useState(Number(initialMonth.slice(0, 4)));
    const removeButton = month !== null && <Button onClick={() => onChange(null)}>Remove reminder</Button>;
    return (
        <Dialog title="Due month" icon="due" tone="due" actions={removeButton} onDismiss={onClose}>
            <div className="section-header">
                <IconButton icon="back" label="Previous year" isRepeatable onClick={() => setYear(year - 1)} />
                <strong aria-live="polite">{year}</strong>
                <IconButton icon="forward" label="Next year" isRepeatable onClick={() => setYear(year + 1)} />
            </div>
            <div className="month-grid">
                {MONTH_NUMBERS.map((number) => `${String(year).padStart(4, "0")}-${number}`).map((candidate) => (
                    <Button
                        key={candidate}
                        variant={candidate === month ? "primary" : "secondary"}
                        title={dates.formatMonth(candidate)}
                        data-autofocus={candidate === initialMonth || undefined}
                        onClick={() => onChange(candidate)}
                    >
                        {dates.formatMonthName(candidate)}
                    </Button>
                ))}
            </div>
        </Dialog>
    );
}
