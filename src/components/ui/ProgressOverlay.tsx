import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import Spinner from "react-native-loading-spinner-overlay";

import { useTheme } from "@/context/theme-context";
import type { Progress } from "@/context/progress-context";
import { formatNumber } from "@/models/text";

import { TextButton } from "../controls/TextButton";
import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";

function ProgressCard({ progress, onCancel }: { progress: Progress; onCancel?(): void }): ReactNode {
    const { label, completedCount, totalCount, countsItems } = progress;
    const percentage = totalCount === 0 ? 0 : Math.round((completedCount / totalCount) * 100);
    return (
        <View className="w-full max-w-72 items-center gap-3 rounded-xl border border-border bg-background p-6">
            <ActivityIndicator size="large" color={useTheme().colors.accent} aria-hidden />
            <Text variant="bodyStrong" className="text-center">
                {label}
            </Text>
            <ProgressBar label={label} percentage={percentage} />
            {totalCount > 0 && (
                <Text variant="meta" color="muted">
                    {countsItems ? `${formatNumber(completedCount)} of ${formatNumber(totalCount)}` : `${percentage}%`}
                </Text>
            )}
            {onCancel && <TextButton label="Cancel" onPress={onCancel} />}
        </View>
    );
}

/** Covers the app with a count and a bar while `progress` is not null. */
export function ProgressOverlay({ progress, onCancel }: { progress: Progress | null; onCancel?(): void }): ReactNode {
    const { colors } = useTheme();
    // Without spinnerKey, the library mounts its content anew on every render.
    return (
        <Spinner visible={progress !== null} overlayColor={colors.backdrop} spinnerKey="progress">
            <View className="flex-1 items-center justify-center px-6">
                {progress && <ProgressCard progress={progress} onCancel={onCancel} />}
            </View>
        </Spinner>
    );
}
