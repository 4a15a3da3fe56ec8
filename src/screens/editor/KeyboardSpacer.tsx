import type { ReactNode } from "react";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Takes the room that the keyboard covers, frame by frame, so that whatever precedes it rides on the keyboard. */
export function KeyboardSpacer(): ReactNode {
    const { height } = useReanimatedKeyboardAnimation();
    const bottomInset = useSafeAreaInsets().bottom;
    // The library's `height` is a translation, so it is negative. `Screen` already pads the bottom inset.
    const style = useAnimatedStyle(() => ({ height: Math.max(0, -height.value - bottomInset) }));
    return <Animated.View style={style} />;
}
