import type { ReactNode } from "react";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { getPercentage, type ImportProgress } from "@/import/progress";
import { formatProgressCount, PHASE_LABELS } from "@/import/wording";

import { FileHeading } from "./FileHeading";

/** The progress of reading a file, above the outline of its preview. */
export function ReadingView({ fileName, progress }: { fileName: string; progress: ImportProgress }): ReactNode {
    const label = PHASE_LABELS[progress.phase];
    return (
        <>
            <View className="gap-4 px-4">
                <FileHeading icon="document-outline" title={label} fileName={fileName} />
                <View className="gap-2">
                    <ProgressBar label={label} percentage={getPercentage(progress)} />
                    <Text variant="meta" color="muted">
                        {formatProgressCount(progress)}
                    </Text>
                </View>
            </View>
            <Skeleton rowCount={3} />
        </>
    );
}
