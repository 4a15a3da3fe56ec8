import type { ReactNode } from "react";
import { View } from "react-native";

import { formatNumber } from "@/models/text";

import { RowGroup } from "./RowGroup";
import { Text } from "./Text";

export interface Count {
    label: string;
    count: number;
    /** Keeps the row when `count` is 0. */
    isAlwaysShown?: boolean;
}

/** A card of labeled counts. */
export function CountTable({ label, counts }: { label: string; counts: readonly Count[] }): ReactNode {
    return (
        <RowGroup label={label}>
            {counts
                .filter((row) => row.count > 0 || row.isAlwaysShown)
                .map((row) => (
                    <View
                        key={row.label}
                        accessible
                        role="group"
                        aria-label={`${row.label}: ${formatNumber(row.count)}`}
                        className="flex-row items-center gap-3 px-3.5 py-3"
                    >
                        <Text color="secondary" className="flex-1">
                            {row.label}
                        </Text>
                        <Text variant="bodyStrong">{formatNumber(row.count)}</Text>
                    </View>
                ))}
        </RowGroup>
    );
}
