import { useEffect, useEffectEvent, type ReactNode } from "react";
import { View } from "react-native";

import { useConfirm } from "@/actions/use-action-menu";
import { Row } from "@/components/controls/Row";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useShowToast } from "@/context/toast-context";
import { useDateFormatter } from "@/context/today-context";
import { useRepair } from "@/hooks/use-repair";
import { useRunAction } from "@/hooks/use-run-action";
import { DAMAGED_FILE_WARNING, describeRepair, hasLostItems } from "@/models/repair-report";
import { formatCount } from "@/models/text";
import { useStackNavigation } from "@/routing/routes";
import type { StoredRepairReport } from "@/storage/repair/repair-settings";

function RestoreRows({ backup }: Pick<StoredRepairReport, "backup">): ReactNode {
    const navigation = useStackNavigation();
    const dates = useDateFormatter();
    const backupFile = backup ? { location: backup.location, name: backup.fileName } : undefined;
    return (
        <RowGroup label="Get the rest back" footnote="You see what a backup would change before it is restored.">
            {backup && (
                <Row
                    icon="refresh-outline"
                    label="Restore the last backup"
                    description={`${formatCount(backup.itemCount, "note")}, saved ${dates.formatDateTime(backup.writtenAt)}`}
                    onPress={() => navigation.navigate("Import", { kind: "appFile", backupFile })}
                />
            )}
            <Row
                icon="document-text-outline"
                label="Choose a backup file"
                onPress={() => navigation.navigate("Import", { kind: "appFile" })}
            />
            <Row icon="sync-outline" label="Sync with your other device" onPress={() => navigation.navigate("Sync")} />
        </RowGroup>
    );
}

/** What a repair recovered, the ways to restore the rest, and the deletion of the damaged file. */
export function RepairReportView({ report }: { report: StoredRepairReport }): ReactNode {
    const navigation = useStackNavigation();
    const { markReportShown, deleteDamagedFile } = useRepair();
    const runAction = useRunAction();
    const confirm = useConfirm();
    const showToast = useShowToast();
    const { title, message, details } = describeRepair(report);
    const hasLoss = hasLostItems(report);

    const markShown = useEffectEvent(() => runAction(markReportShown));
    useEffect(() => {
        if (!report.isShown) {
            markShown();
        }
    }, [report.isShown]);

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: "Delete the damaged file?",
            message: hasLoss ? "Restore any missing notes first. This cannot be undone." : "This cannot be undone.",
            confirmLabel: "Delete the file",
            icon: "trash-outline",
        });
        if (isConfirmed) {
            await deleteDamagedFile();
            navigation.goBack();
            showToast({ message: "Damaged file deleted" });
        }
    }

    return (
        <ScrollContent>
            <View className="pt-1">
                <Notice
                    icon={hasLoss ? "alert-circle" : "checkmark-circle"}
                    tone={hasLoss ? "due" : "success"}
                    title={title}
                    message={message}
                />
            </View>
            {details.length > 0 && (
                <RowGroup label="Also affected">
                    {details.map((detail) => (
                        <Row key={detail.label} {...detail} />
                    ))}
                </RowGroup>
            )}
            {hasLoss && <RestoreRows backup={report.backup} />}
            <RowGroup label="Damaged file" footnote={DAMAGED_FILE_WARNING}>
                <Row icon="trash-outline" label="Delete the damaged file" onPress={() => runAction(confirmDeletion)} />
            </RowGroup>
        </ScrollContent>
    );
}
