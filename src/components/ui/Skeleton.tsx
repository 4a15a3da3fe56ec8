import type { ReactNode } from "react";
import { View } from "react-native";

/** The outline of a list that is loading. */
export function Skeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
    return (
        <View accessible role="progressbar" aria-label="Loading" className="flex-1 gap-2 overflow-hidden px-4 pt-10">
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} className="flex-row gap-3 rounded-lg bg-card p-3.5">
                    <View className="h-9 w-9 rounded-md bg-border" />
                    <View className="flex-1 gap-3 py-1">
                        <View className="h-3 w-[70%] rounded-sm bg-border" />
                        <View className="h-2.5 w-[40%] rounded-sm bg-border" />
                    </View>
                </View>
            ))}
        </View>
    );
}
