import { useState, type ReactNode } from "react";

import { applyImport } from "@/backup/import-apply";
import { previewImport, type ImportPreview } from "@/backup/import-preview";
import { UNREADABLE_TITLE } from "@/bookmarks/unreadable-file-error";
import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { EmptyState } from "@/components/ui/EmptyState";

import { Screen } from "@/components/ui/Screen";
import { useRunLongTask } from "@/context/progress-context";
import { useServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";

import { useRunAction } from "@/hooks/use-run-action";
import { formatCount } from "@/models/text";
import { describeError } from "@/models/user-error";
import type { StackScreenProps } from "@/routing/routes";

import { BackupMenu } from "./BackupMenu";
import { ImportPreviewView } from "./ImportPreviewView";
import { useExport } from "./use-export";

type Step =
    | { name: "menu" }
    | { name: "preview"; fileName: string; preview: ImportPreview }
    | { name: "unreadable"; cause: string };

/** Exports all notes, and imports an export file or bookmarks after a preview. */
export function BackupScreen({ navigation }: StackScreenProps<"Backup">): ReactNode {
    const [step, setStep] = useState<Step>({ name: "menu" });
    const [isBusy, setIsBusy] = useState(false);
    const { fileSystem, haptics } = useServices();
    const store = useStore();
    const showToast = useShowToast();
    const runAction = useRunAction();
    const runLongTask = useRunLongTask();
    const exportItems = useExport();
    const showMenu = (): void => setStep({ name: "menu" });

    /** Disables the buttons meanwhile: the system allows one picker or share sheet at a time. */
    function runExclusively(action: () => Promise<void>): void {
        setIsBusy(true);
        runAction(() => action().finally(() => setIsBusy(false)));
    }

    async function readPickedFile(): Promise<void> {
        const file = await fileSystem.pickFile();
        if (file !== null) {
            const preview = await runLongTask(
                "Reading the file…",
                (onProgress) => previewImport(store, file, onProgress),
                { countsItems: false },
            ).finally(() => file.dispose());
            setStep({ name: "preview", fileName: file.name, preview });
        }
    }

    function showUnreadable(error: unknown): void {
        setStep({ name: "unreadable", cause: describeError(error).replace(`${UNREADABLE_TITLE}\n`, "") });
    }

    function pickFile(): void {
        runExclusively(() => readPickedFile().catch(showUnreadable));
    }

    async function importItems(preview: ImportPreview): Promise<void> {
        const counts = await runLongTask("Importing…", (onProgress) => applyImport(store, preview, onProgress));
        haptics.playSuccess();
        showToast({
            message: `Imported ${formatCount(counts.addedCount + counts.updatedCount + counts.restoredCount, "note")}`,
        });
        showMenu();
        // A share can open an editor during a long import, and that editor must stay.
        if (navigation.isFocused()) {
            navigation.popTo("Tabs", { screen: "Search", params: { query: "" } });
        }
    }

    function renderFooter(): ReactNode {
        if (step.name !== "preview") {
            return null;
        }
        const { preview } = step;
        if (preview.changeCount === 0) {
            return <Button label="Done" className="grow" onPress={showMenu} />;
        }
        const label = `Import ${formatCount(preview.changeCount, "note")}`;
        return (
            <Button
                label={label}
                className="grow"
                disabled={isBusy}
                onPress={() => runExclusively(() => importItems(preview))}
            />
        );
    }

    return (
        <Screen
            title={step.name === "menu" ? "Backup & Import" : "Import"}
            leading={step.name === "menu" ? undefined : <TextButton label="Cancel" isInHeader onPress={showMenu} />}
            footer={renderFooter()}
        >
            {step.name === "menu" && (
                <BackupMenu
                    isBusy={isBusy}
                    onExport={(request) => runExclusively(() => exportItems(request))}
                    onImport={pickFile}
                />
            )}
            {step.name === "preview" && <ImportPreviewView fileName={step.fileName} preview={step.preview} />}
            {step.name === "unreadable" && (
                <EmptyState icon="document-outline" tone="error" title={UNREADABLE_TITLE} message={step.cause}>
                    <Button label="Choose another file" disabled={isBusy} onPress={pickFile} />
                </EmptyState>
            )}
        </Screen>
    );
}
