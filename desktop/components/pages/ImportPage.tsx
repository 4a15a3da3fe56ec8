import { useEffect, useEffectEvent, type ReactNode } from "react";

import { UNREADABLE_TITLE } from "@/export/unreadable-file-error";
import { useImportFlow } from "@/hooks/use-import-flow";
import { useRunAction } from "@/hooks/use-run-action";
import type { ImportPreview } from "@/import/preview";
import { formatImportAction, formatProgressCount, listPreviewNotices, PHASE_LABELS } from "@/import/wording";
import type { PickedFile } from "@/services/file-system";

import { useNavigation } from "../../context/navigation-context";
import { usePickImport } from "../../hooks/use-pick-import";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconTile } from "../ui/Icon";
import { ProgressBar, SkeletonRows } from "../ui/Loading";
import { ImportDetails, ImportSummary } from "./ImportPreviewView";
import { Page } from "./Page";

function FileHeading({
    title,
    fileName,
    children,
}: {
    title: string;
    fileName: string;
    children: ReactNode;
}): ReactNode {
    return (
        <div className="file-heading">
            <IconTile name="import" />
            <div className="row-label">
                <h2>{title}</h2>
                <small>{fileName}</small>
            </div>
            <div className="button-row">{children}</div>
        </div>
    );
}

/** Previews what importing `file` would do, and ends on the notes that it brought. */
export function ImportPage({ file }: { file: PickedFile }): ReactNode {
    const { showView } = useNavigation();
    const runAction = useRunAction();
    const pickImport = usePickImport();
    const showNotes = (importId: number | null): void => showView({ name: "search", search: { importId } });
    const flow = useImportFlow(showNotes);
    const { step } = flow;

    const readFile = useEffectEvent((nextFile: PickedFile) => runAction(() => flow.readFile(nextFile)));
    useEffect(() => readFile(file), [file]);

    const cancelButton = <Button onClick={() => showView({ name: "backup" })}>Cancel</Button>;

    function renderOneNoteButton(asOneNote: ImportPreview["file"] | undefined): ReactNode {
        return (
            asOneNote && (
                <Button onClick={() => runAction(() => flow.previewAsOneNote(asOneNote))}>Import as one note</Button>
            )
        );
    }

    function renderPreview(fileName: string, preview: ImportPreview): ReactNode {
        const hasChanges = preview.changeCount > 0;
        return (
            <>
                <FileHeading title={preview.file.sourceName} fileName={fileName}>
                    {cancelButton}
                    {renderOneNoteButton(preview.file.asOneNote)}
                    <Button
                        variant="primary"
                        autoFocus
                        aria-disabled={flow.isBusy}
                        onClick={() => (hasChanges ? runAction(flow.confirm) : showNotes(null))}
                    >
                        {hasChanges ? formatImportAction(preview) : "Done"}
                    </Button>
                </FileHeading>
                <ImportSummary label="In this file" notices={listPreviewNotices(preview)} counts={preview.counts} />
                <ImportDetails preview={preview} flow={flow} />
            </>
        );
    }

    function renderStep(): ReactNode {
        switch (step.name) {
            case "idle":
                return (
                    <EmptyState icon="import" title="Choose a file" message="Or drop one anywhere on this page.">
                        <Button onClick={pickImport}>Choose a file</Button>
                    </EmptyState>
                );
            case "reading":
                return (
                    <>
                        <FileHeading title={PHASE_LABELS[step.progress.phase]} fileName={step.fileName}>
                            {cancelButton}
                        </FileHeading>
                        <div className="progress-view">
                            <ProgressBar label="Reading" {...step.progress} />
                            {formatProgressCount(step.progress)}
                        </div>
                        <SkeletonRows rowCount={2} />
                    </>
                );
            case "preview":
                return renderPreview(step.fileName, step.preview);
            case "done":
                return (
                    <>
                        <FileHeading key="done" title={step.title} fileName={step.fileName}>
                            <Button variant="primary" autoFocus onClick={() => showNotes(step.result.importId)}>
                                Show the notes
                            </Button>
                        </FileHeading>
                        <ImportSummary label="From this file" notices={step.notices} counts={step.result.counts} />
                    </>
                );
            case "unreadable":
                return (
                    <EmptyState icon="alert" tone="error" title={UNREADABLE_TITLE} message={step.explanation}>
                        <Button variant="primary" onClick={pickImport}>
                            Choose another file
                        </Button>
                        {renderOneNoteButton(step.asOneNote)}
                    </EmptyState>
                );
        }
    }

    return <Page title="Import">{renderStep()}</Page>;
}
