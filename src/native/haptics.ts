import {
    AndroidHaptics,
    NotificationFeedbackType,
    notificationAsync,
    performAndroidHapticsAsync,
    selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { Haptics } from "@/services/haptics";

/** These effects follow the system's touch feedback setting, and exist on every supported API level. */
const androidHaptics: Haptics = {
    playSuccess: () => void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key).catch(console.warn),
    playSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick).catch(console.warn),
};

const iosHaptics: Haptics = {
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(console.warn),
    playSelection: () => void selectionAsync().catch(console.warn),
};

export const nativeHaptics = Platform.OS === "android" ? androidHaptics : iosHaptics;
