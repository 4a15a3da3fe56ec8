import type { ReactNode } from "react";

import { Text, type TextColor } from "./Text";

/** The small uppercase heading above a group. */
export function SectionLabel({ label, color = "muted" }: { label: string; color?: TextColor }): ReactNode {
    return (
        <Text variant="label" color={color} role="heading" className="shrink px-0.5 pt-4 pb-2">
            {label}
        </Text>
    );
}
