import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { SectionLabel } from "./SectionLabel";
import { Text } from "./Text";

interface RowGroupProps {
    label?: string;
    /** Small print under the card. */
    footnote?: string;
}

/** A card of rows with dividers between them, under an optional label. */
export function RowGroup({ label, footnote, children }: PropsWithChildren<RowGroupProps>): ReactNode {
    return (
        <View>
            {label !== undefined && <SectionLabel label={label} />}
            <View className="overflow-hidden rounded-lg bg-card">
                {Children.toArray(children).map((row, index) => (
                    <View key={index} className={index === 0 ? "" : "border-t border-border"}>
                        {row}
                    </View>
                ))}
            </View>
            {footnote !== undefined && (
                <Text variant="meta" color="muted" className="px-1 pt-2">
                    {footnote}
                </Text>
            )}
        </View>
    );
}
