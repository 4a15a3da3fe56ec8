import { useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MOTION_TIMING } from "@/styles/motion";

import { Icon } from "../ui/Icon";

const ACTIVATION_DISTANCE = 16;
const COPY_DISTANCE = 64;
const MAX_DISTANCE = 96;

/** Copies when its child is dragged to either side and released. It always slides back, so rows can be recycled. */
export function SwipeToCopy({ onCopy, children }: PropsWithChildren<{ onCopy(): void }>): ReactNode {
    // The backdrop is mounted only during a swipe, since every keystroke of a search renders the rows.
    const [isSwiping, setIsSwiping] = useState(false);
    const offset = useSharedValue(0);
    const slidingStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offset.get() }],
    }));
    const gesture = Gesture.Pan()
        .withTestId("swipe-to-copy")
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate((event) => offset.set(Math.max(-MAX_DISTANCE, Math.min(MAX_DISTANCE, event.translationX))))
        .onEnd((event, isCompleted) => {
            offset.set(withTiming(0, MOTION_TIMING, (isFinished) => isFinished && scheduleOnRN(setIsSwiping, false)));
            if (isCompleted && Math.abs(event.translationX) >= COPY_DISTANCE) {
                scheduleOnRN(onCopy);
            }
        });

    return (
        <View>
            {isSwiping && (
                <View className="absolute inset-px flex-row items-center justify-between rounded-lg bg-accent px-5">
                    <Icon name="copy-outline" color="on-accent" size={22} />
                    <Icon name="copy-outline" color="on-accent" size={22} />
                </View>
            )}
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <Animated.View style={slidingStyle}>{children}</Animated.View>
            </GestureDetector>
        </View>
    );
}
