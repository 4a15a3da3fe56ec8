import type { ReactNode } from "react";
import { View } from "react-native";

interface ProgressBarProps {
    /** Read by screen readers. */
    label: string;
    /** From 0 to 100. */
    percentage: number;
}

/** A thin bar that fills from its start. */
export function ProgressBar({ label, percentage }: ProgressBarProps): ReactNode {
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percentage)}
            className="h-1.5 w-full overflow-hidden rounded-full bg-border"
        >
            <View className="h-1.5 rounded-full bg-accent" style={{ width: `${percentage}%` }} />
        </View>
    );
}
