import type { ReactNode } from "react";

import { useBackup } from "@/hooks/use-backup";
import { useExport, type ExportFormat } from "@/hooks/use-export";
import { useRecentImports, useUndoImport, type RecentImport } from "@/hooks/use-imports";
import { useRunAction } from "@/hooks/use-run-action";
import { IMPORT_GUIDES } from "@/import/guides";

import { useOpenDialog } from "../../context/dialog-context";
import { usePickImport } from "../../hooks/use-pick-import";
import { downloadFile } from "../../services/web-files";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/confirm";
import { Dialog } from "../ui/Dialog";
import { ErrorState } from "../ui/EmptyState";
import { Row, RowGroup } from "../ui/Rows";
import { AutomaticBackup } from "./AutomaticBackup";
import { Page } from "./Page";

const EXPORT_ROWS = [
    { format: "text", icon: "export", label: "Export", description: "Every note, as plain text" },
    { format: "desktop", icon: "desktop", label: "Export for desktop", description: "One read-only page" },
    { format: "bookmarks", icon: "globe", label: "Export links for a browser", description: "A bookmarks file" },
] as const;

function ExportRows(): ReactNode {
    const { isExporting, startExport } = useExport();

    function downloadExport(format: ExportFormat): void {
        if (!isExporting) {
            startExport(format, (file) => downloadFile(file).then(() => "handedOver"));
        }
    }

    return (
        <RowGroup label="Export" footnote="Locked notes stay encrypted. Anyone with the file can read the others.">
            {EXPORT_ROWS.map(({ format, ...row }) => (
                <Row key={format} {...row} onClick={() => downloadExport(format)} />
            ))}
        </RowGroup>
    );
}

function GuideDialog({ onClose }: { onClose: () => void }): ReactNode {
    const sections = [...IMPORT_GUIDES.bookmarks.sections, ...IMPORT_GUIDES.notes.sections];
    return (
        <Dialog title="Which files work?" isWide onDismiss={onClose}>
            <div className="columns">
                {sections.map(({ label, sources }) => (
                    <RowGroup key={label} label={label}>
                        {sources.map(({ name, steps }) => (
                            <Row key={name} label={name} description={steps} />
                        ))}
                    </RowGroup>
                ))}
            </div>
        </Dialog>
    );
}

function ImportRows(): ReactNode {
    const pickImport = usePickImport();
    const recentImports = useRecentImports();
    const undoImport = useUndoImport();
    const confirm = useConfirm();
    const openDialog = useOpenDialog();
    const runAction = useRunAction();

    async function confirmUndo({ id, confirmation }: RecentImport): Promise<void> {
        if (await confirm(confirmation)) {
            await undoImport(id);
        }
    }

    return (
        <RowGroup label="Import" footnote="You can also drop a file anywhere on the page.">
            <Row
                icon="import"
                label="Import a file"
                description="A Tagleaf export, bookmarks, notes or passwords"
                onClick={pickImport}
            />
            <Row
                icon="info"
                label="Which files work?"
                onClick={() => openDialog((close) => <GuideDialog onClose={() => close(null)} />)}
            />
            {recentImports.map((recentImport) => (
                <Row
                    key={recentImport.id}
                    icon="timeline"
                    label={recentImport.label}
                    description={recentImport.description}
                >
                    <Button
                        variant="plain"
                        aria-label={`Undo import: ${recentImport.label}`}
                        onClick={() => runAction(() => confirmUndo(recentImport))}
                    >
                        Undo
                    </Button>
                </Row>
            ))}
        </RowGroup>
    );
}

/** How safe the notes are, automatic backup, export and import. */
export function BackupPage(): ReactNode {
    const backup = useBackup();
    return (
        <Page title="Backup & Import">
            {backup.error !== null && <ErrorState error={backup.error} onRetry={backup.reload} />}
            {backup.overview && <AutomaticBackup overview={backup.overview} backup={backup} />}
            {backup.overview && backup.overview.itemCount > 0 && <ExportRows />}
            {backup.overview && <ImportRows />}
        </Page>
    );
}
