import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/context/services-context";
import { UNREADABLE_TITLE } from "@/export/unreadable-file-error";
import { useImportFlow } from "@/hooks/use-import-flow";
import { useRunAction } from "@/hooks/use-run-action";
import type { ImportFile } from "@/import/import-file";
import type { ImportPreview } from "@/import/preview";
import { formatImportAction } from "@/import/wording";
import type { StackScreenProps } from "@/routing/routes";
import type { PickedFile } from "@/services/file-system";

import { GuideView } from "./GuideView";
import { PreviewView } from "./PreviewView";
import { ReadingView } from "./ReadingView";
import { ResultView } from "./ResultView";

/** Opens a file, previews what importing it would do, and ends on the notes that it brought. */
export function ImportScreen({ navigation, route }: StackScreenProps<"Import">): ReactNode {
    const { kind, backupFile } = route.params;
    const { backupDirectory, fileSystem, haptics } = useServices();
    const [isPicking, setIsPicking] = useState(true);
    const runAction = useRunAction();

    function showImportedItems(importId: number): void {
        navigation.popTo("Tabs", { screen: "Search", params: { importId } });
    }

    const flow = useImportFlow((importId) => {
        haptics.playSuccess();
        // A share can open an editor during a long import, and that editor must stay.
        if (navigation.isFocused()) {
            showImportedItems(importId);
        }
    });
    const { step, isBusy } = flow;

    function readChosenFile(choice: Promise<PickedFile | null>): void {
        runAction(async () => {
            const file = await choice.finally(() => setIsPicking(false));
            if (file !== null) {
                await flow.readFile(file);
            }
        });
    }

    function pickFile(): void {
        setIsPicking(true);
        readChosenFile(fileSystem.pickFile());
    }

    const openFirstFile = useEffectEvent(() =>
        readChosenFile(
            backupFile ? backupDirectory.openFile(backupFile.location, backupFile.name) : fileSystem.pickFile(),
        ),
    );
    useEffect(() => openFirstFile(), []);

    const doneButton = <Button label="Done" className="grow" onPress={() => navigation.goBack()} />;

    function renderOneNoteButton(asOneNote: ImportFile | undefined): ReactNode {
        return (
            asOneNote && (
                <Button
                    label="Import as one note"
                    variant="secondary"
                    disabled={isBusy}
                    onPress={() => runAction(() => flow.previewAsOneNote(asOneNote))}
                />
            )
        );
    }

    function renderPreviewAction(preview: ImportPreview): ReactNode {
        if (preview.changeCount === 0) {
            return doneButton;
        }
        return (
            <Button
                label={formatImportAction(preview)}
                className="grow"
                disabled={isBusy}
                onPress={() => runAction(flow.confirm)}
            />
        );
    }

    function renderResultAction(importId: number | null): ReactNode {
        if (importId === null) {
            return doneButton;
        }
        return <Button label="Show the notes" className="grow" onPress={() => showImportedItems(importId)} />;
    }

    function renderFooter(): ReactNode {
        switch (step.name) {
            case "idle":
                return <Button label="Choose a file" className="grow" disabled={isPicking} onPress={pickFile} />;
            case "reading":
                return <Button label="Cancel" variant="secondary" className="grow" onPress={flow.reset} />;
            case "preview":
                return renderPreviewAction(step.preview);
            case "done":
                return renderResultAction(step.result.importId);
            case "unreadable":
                return null;
        }
    }

    return (
        <Screen title="Import" footer={renderFooter()}>
            {step.name === "idle" && <GuideView intent={kind} />}
            {step.name === "reading" && <ReadingView fileName={step.fileName} progress={step.progress} />}
            {step.name === "preview" && (
                <PreviewView
                    fileName={step.fileName}
                    preview={step.preview}
                    isBusy={isBusy}
                    alternativeAction={renderOneNoteButton(step.preview.file.asOneNote)}
                    onChangeOption={(name, isOn) => runAction(() => flow.setOption(name, isOn))}
                />
            )}
            {step.name === "done" && <ResultView step={step} />}
            {step.name === "unreadable" && (
                <EmptyState icon="document-outline" tone="error" title={UNREADABLE_TITLE} message={step.explanation}>
                    <Button label="Choose another file" disabled={isPicking} onPress={pickFile} />
                    {renderOneNoteButton(step.asOneNote)}
                    <Button label="Which files work?" variant="secondary" onPress={flow.reset} />
                </EmptyState>
            )}
        </Screen>
    );
}
