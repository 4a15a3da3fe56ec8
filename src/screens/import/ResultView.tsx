import type { ReactNode } from "react";
import { View } from "react-native";

import { ConflictNotice } from "@/components/ConflictNotice";
import { CountTable } from "@/components/ui/CountTable";
import { ScrollContent } from "@/components/ui/ScrollContent";
import type { ImportStep } from "@/hooks/use-import-flow";
import { listCountLines } from "@/import/wording";

import { FileHeading } from "./FileHeading";
import { ImportNotices } from "./ImportNotices";

/** What an import did, when something is left for the user to do. */
export function ResultView({ step }: { step: Extract<ImportStep, { name: "done" }> }): ReactNode {
    const counts = listCountLines(step.result.counts).map((line) => ({ ...line, isAlwaysShown: true }));
    return (
        <ScrollContent>
            <FileHeading icon="checkmark" tone="success" title={step.title} fileName={step.fileName} />
            <ImportNotices notices={step.notices} />
            {step.result.counts.conflictCount > 0 && (
                <View className="pt-2">
                    <ConflictNotice />
                </View>
            )}
            <CountTable label="From this file" counts={counts} />
        </ScrollContent>
    );
}
