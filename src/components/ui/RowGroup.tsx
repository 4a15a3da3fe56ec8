import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { SectionLabel } from "./SectionLabel";

/** A card of rows with dividers between them, under an optional label. */
export function RowGroup({ label, children }: PropsWithChildren<{ label?: string }>): ReactNode {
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
        </View>
    );
}
