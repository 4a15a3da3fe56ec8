import { useEffect, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { AppLogo } from "@/components/ui/AppLogo";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/services-context";
import { STORAGE_PHASE_LABELS, type StorageProgress } from "@/models/storage-progress";
import { formatNumber } from "@/models/text";

import { StartupFrame } from "./StartupFrame";

const LOGO_SIZE = 84;

/** Shows a migration, or a repair at start-up, and keeps the screen awake meanwhile. */
export function StorageProgressScreen({ progress }: { progress: StorageProgress }): ReactNode {
    const { system } = useServices();
    useEffect(() => system.keepScreenAwake(), [system]);

    const { phase, completedCount, totalCount } = progress;
    const label = STORAGE_PHASE_LABELS[phase];
    const percentage = totalCount === 0 ? 0 : Math.round((completedCount / totalCount) * 100);
    const noteCounts = `${formatNumber(completedCount)} of ${formatNumber(totalCount)}`;
    return (
        <StartupFrame>
            <ScrollView contentContainerClassName="grow items-center justify-center px-6 py-8">
                <AppLogo size={LOGO_SIZE} />
                <Text variant="title" role="heading" className="mt-5 text-center">
                    {label}
                </Text>
                <Text color="secondary" className="mt-2 w-full max-w-80 text-center">
                    This happens once. Your notes are safe even if Tagleaf is closed before it ends.
                </Text>
                <View className="mt-7 w-full max-w-72 items-center gap-3">
                    <ProgressBar label={label} percentage={percentage} />
                    <Text variant="meta" color="muted">
                        {phase === "recovering" ? `${percentage}%` : noteCounts}
                    </Text>
                </View>
            </ScrollView>
        </StartupFrame>
    );
}
