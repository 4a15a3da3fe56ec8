import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ErrorState } from "@/components/ui/ErrorState";
import { Text } from "@/components/ui/Text";

interface FailureScreenProps {
    title: string;
    error: unknown;
    onRetry(): void;
}

/** Replaces the whole app when the database cannot be opened or a render fails. It needs no navigator or store. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            <ErrorState {...props}>
                <Text variant="meta" color="muted" className="max-w-64 pt-3 text-center">
                    Your saved notes have not been changed. Do not uninstall Tagleaf: that would delete them.
                </Text>
            </ErrorState>
        </View>
    );
}
