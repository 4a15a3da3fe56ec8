import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";

import { Text } from "../ui/Text";

interface FieldFrameProps {
    isFocused: boolean;
    error?: string | null;
}

/** The box around an input, with the input's error beneath it. */
export function FieldFrame({ isFocused, error, children }: PropsWithChildren<FieldFrameProps>): ReactNode {
    useEffect(() => {
        // iOS has no live regions.
        if (Platform.OS === "ios" && error) {
            AccessibilityInfo.announceForAccessibility(error);
        }
    }, [error]);

    const borderClass = isFocused ? "border-accent" : "border-border";
    const backgroundClass = isFocused ? "bg-background" : "bg-card";
    return (
        <View>
            <View
                className={`min-h-12 flex-row items-center rounded-lg border ${backgroundClass} ${error ? "border-error" : borderClass}`}
            >
                {children}
            </View>
            {error ? (
                <Text variant="metaMedium" color="error" role="alert" aria-live="polite" className="px-0.5 pt-1.5">
                    {error}
                </Text>
            ) : null}
        </View>
    );
}
