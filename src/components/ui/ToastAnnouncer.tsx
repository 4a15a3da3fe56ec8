import { useEffect } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import { useToastState } from "@/context/toast-context";

/** Announces each toast to a screen reader, and closes the keyboard, which would cover it. */
export function ToastAnnouncer(): null {
    const { toast } = useToastState();
    useEffect(() => {
        if (toast !== null) {
            Keyboard.dismiss();
            AccessibilityInfo.announceForAccessibility(toast.message);
        }
    }, [toast]);
    return null;
}
