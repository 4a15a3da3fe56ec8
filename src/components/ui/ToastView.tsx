import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { getToastAction, useShowToast, useToastState } from "@/context/toast-context";
import { useRunAction } from "@/hooks/use-run-action";
import { MOTION_TIMING } from "@/styles/motion";

import { TextButton } from "../controls/TextButton";
import { Text } from "./Text";

const ENTERING_ANIMATION = FadeInDown.duration(MOTION_TIMING.duration);

/** Shows the current toast on the focused screen. */
export function ToastView(): ReactNode {
    const { toast } = useToastState();
    const showToast = useShowToast();
    const runAction = useRunAction();
    if (!useIsFocused() || toast === null) {
        return null;
    }
    const action = getToastAction(toast);
    return (
        <Animated.View testID="toast" entering={ENTERING_ANIMATION}>
            <View className="min-h-12 flex-row items-center gap-3 rounded-lg bg-foreground px-4">
                <Text variant="small" color="background" className="flex-1 py-3">
                    {toast.message}
                </Text>
                {action && (
                    <TextButton
                        label={action.label}
                        color="background"
                        isStrong
                        onPress={() => {
                            showToast(null);
                            runAction(async () => action.onPress());
                        }}
                    />
                )}
            </View>
        </Animated.View>
    );
}
