import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { MOTION_TIMING } from "@/styles/motion";

const THUMB_TRAVEL = 20;

/** The picture of a switch. The `Touchable` around it has the role, the label and the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, MOTION_TIMING) }],
    }));
    return (
        <View className={`h-7 w-12 rounded-full p-0.5 ${isOn ? "bg-accent" : "bg-muted"}`} style={{ direction: "ltr" }}>
            <Animated.View style={thumbStyle}>
                <View className="h-6 w-6 rounded-full bg-background" />
            </Animated.View>
        </View>
    );
}
