import { useEffect, useEffectEvent, type ReactNode } from "react";

import { useCoreServices } from "@/context/services-context";
import { useDateFormatter } from "@/context/today-context";
import { useRepair, type Repair } from "@/hooks/use-repair";
import { useRunAction } from "@/hooks/use-run-action";
import { useSubmission } from "@/hooks/use-submission";
import { DAMAGED_FILE_WARNING, describeRepair, hasLostItems, REPAIR_OFFER } from "@/models/repair-report";
import { formatCount } from "@/models/text";

import { useNavigation } from "../../context/navigation-context";
import { usePickImport } from "../../hooks/use-pick-import";
import { RepairOffer } from "../start/StartupScreen";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/confirm";
import { FormError } from "../ui/Fields";
import { Notice, Row, RowGroup } from "../ui/Rows";
import { Page } from "./Page";

type Report = NonNullable<Repair["report"]>;

function RestoreRows({ backup }: Pick<Report, "backup">): ReactNode {
    const { backupDirectory } = useCoreServices();
    const { showView } = useNavigation();
    const dates = useDateFormatter();
    const pickImport = usePickImport();
    const runAction = useRunAction();

    async function previewBackup({ location, fileName }: NonNullable<Report["backup"]>): Promise<void> {
        showView({ name: "import", file: await backupDirectory.openFile(location, fileName) });
    }

    return (
        <RowGroup label="Get the rest back" footnote="You see what a backup would change before it is restored.">
            {backup && (
                <Row
                    icon="refresh"
                    label="Restore the last backup"
                    description={`${formatCount(backup.itemCount, "note")}, saved ${dates.formatDateTime(backup.writtenAt)}`}
                    onClick={() => runAction(() => previewBackup(backup))}
                />
            )}
            <Row icon="file" label="Choose a backup file" onClick={pickImport} />
            <Row icon="sync" label="Sync with your other device" onClick={() => showView({ name: "sync" })} />
        </RowGroup>
    );
}

function ReportView({ report }: { report: Report }): ReactNode {
    const { deleteDamagedFile } = useRepair();
    const { showView } = useNavigation();
    const confirm = useConfirm();
    const runAction = useRunAction();
    const { title, message, details } = describeRepair(report);
    const hasLoss = hasLostItems(report);

    async function confirmDeletion(): Promise<void> {
        const warning = "Restore any missing notes first. This cannot be undone.";
        if (await confirm({ title: "Delete the damaged file?", message: warning, confirmLabel: "Delete the file" })) {
            await deleteDamagedFile();
            showView({ name: "search" });
        }
    }

    return (
        <>
            <Notice
                icon={hasLoss ? "alert" : "check"}
                tone={hasLoss ? "due" : "success"}
                title={title}
                message={message}
            />
            {details.length > 0 && (
                <RowGroup label="Also affected">
                    {details.map((detail) => (
                        <Row key={detail.label} {...detail} />
                    ))}
                </RowGroup>
            )}
            {hasLoss && <RestoreRows backup={report.backup} />}
            <RowGroup label="Damaged file" footnote={DAMAGED_FILE_WARNING}>
                <Row icon="delete" label="Delete the damaged file" onClick={() => runAction(confirmDeletion)} />
            </RowGroup>
        </>
    );
}

/** Offers to repair a damaged database, and then reports what the repair could and could not read. */
export function RepairPage(): ReactNode {
    const { isDamaged, report, runRepair } = useRepair();
    const submission = useSubmission(runRepair);
    return (
        <Page title="Repair">
            {isDamaged ? <RepairOffer onRepair={submission.submit} /> : report && <ReportView report={report} />}
            <FormError message={submission.error} />
        </Page>
    );
}

/** Says that the database needs repair, or that a damaged file is still kept. */
export function RepairNotice(): ReactNode {
    const { showView } = useNavigation();
    const { isDamaged, report } = useRepair();
    if (!isDamaged && !report) {
        return null;
    }
    const message = isDamaged ? REPAIR_OFFER.title : "The damaged file is still on this computer.";
    return (
        <Notice icon="repair" tone={isDamaged ? "error" : "due"} message={message}>
            <Button variant="plain" onClick={() => showView({ name: "repair" })}>
                Review
            </Button>
        </Notice>
    );
}

/** Offers Repair over whatever is open at the first corruption error, and opens each new report once. */
export function RepairPrompt(): ReactNode {
    const { isDamaged, report, runRepair, markReportShown } = useRepair();
    const { showView } = useNavigation();
    const confirm = useConfirm();
    const runAction = useRunAction();
    const hasNewReport = !isDamaged && report?.isShown === false;

    const offerRepair = useEffectEvent(() =>
        runAction(async () => {
            if (
                await confirm({ ...REPAIR_OFFER, confirmLabel: "Repair", cancelLabel: "Not now", isDestructive: false })
            ) {
                await runRepair();
            }
        }),
    );
    const showReport = useEffectEvent(() => {
        showView({ name: "repair" });
        runAction(markReportShown);
    });
    useEffect(() => {
        if (isDamaged) {
            offerRepair();
        } else if (hasNewReport) {
            showReport();
        }
    }, [isDamaged, hasNewReport]);

    return null;
}
