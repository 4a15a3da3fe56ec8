import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The frame of a screen that replaces the whole app. It needs no navigator or store. */
export function StartupFrame({ children }: PropsWithChildren): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            {children}
        </View>
    );
}
