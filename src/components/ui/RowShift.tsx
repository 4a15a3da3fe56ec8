import { useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";

import { MOTION_TIMING } from "@/styles/motion";

/** About half a row: enough to show the direction, whatever the height of the row that came or went. */
const SHIFT_DISTANCE = 44;

/**
 * Slides a row into place when one above it comes or goes. A layout transition would also run each time the list
 * recycles the cell for another `rowKey`.
 */
export function RowShift({
    rowKey,
    index,
    children,
}: PropsWithChildren<{ rowKey: unknown; index: number }>): ReactNode {
    const previousRef = useRef({ rowKey, index });
    const offset = useSharedValue(0);
    const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

    useLayoutEffect(() => {
        const previous = previousRef.current;
        previousRef.current = { rowKey, index };
        if (previous.rowKey === rowKey && previous.index !== index) {
            const startOffset = Math.sign(previous.index - index) * SHIFT_DISTANCE;
            offset.set(withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, MOTION_TIMING)));
        }
    }, [rowKey, index, offset]);

    return <Animated.View style={style}>{children}</Animated.View>;
}
