import { useEffect, useRef, useState } from "react";

import { useLockSession } from "@/context/lock-context";
import { useRunLongTask } from "@/context/progress-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { UnreadableFileError } from "@/export/unreadable-file-error";
import { applyImport, type ImportResult } from "@/import/apply";
import { hasSecrets, type ImportFile } from "@/import/import-file";
import { DEFAULT_IMPORT_OPTIONS, type ImportOptions } from "@/import/plan";
import { previewImport, type ImportPreview } from "@/import/preview";
import type { ImportProgress, ImportProgressListener } from "@/import/progress";
import { HandWrittenExportError, readImportFile } from "@/import/read-file";
import { describeResult, listResultNotices, PHASE_LABELS, type ImportNotice } from "@/import/wording";
import { describeError, UserError } from "@/models/user-error";
import type { PickedFile } from "@/services/file-system";

import { useUndoImport } from "./use-imports";
import { useLockPrompts } from "./use-lock-prompts";

/** `done` is a step only when it has `notices` for the user. */
export type ImportStep =
    | { name: "idle" }
    | { name: "reading"; fileName: string; progress: ImportProgress }
    | { name: "unreadable"; fileName: string; explanation: string; asOneNote?: ImportFile }
    | { name: "preview"; fileName: string; preview: ImportPreview }
    | { name: "done"; fileName: string; title: string; notices: ImportNotice[]; result: ImportResult };

export interface ImportFlow {
    step: ImportStep;
    /** Set while the preview is counted again or applied. Its controls are disabled meanwhile. */
    isBusy: boolean;
    /** Reads `file`, disposes of it, and shows its preview or its refusal. */
    readFile(file: PickedFile): Promise<void>;
    setOption(name: keyof ImportOptions, isOn: boolean): Promise<void>;
    /** Previews the `asOneNote` of the current file or refusal. */
    previewAsOneNote(file: ImportFile): Promise<void>;
    /** Asks for the password if the file has secrets, and imports. The preview stays on a cancel or a rejection. */
    confirm(): Promise<void>;
    /** Returns to `idle`, and stops any reading. */
    reset(): void;
}

const START_PROGRESS: ImportProgress = { phase: "reading", completedCount: 0, totalCount: 0 };

function buildUnreadableStep(fileName: string, error: unknown): ImportStep {
    const explanation = error instanceof UnreadableFileError ? error.explanation : describeError(error);
    const asOneNote = error instanceof HandWrittenExportError ? error.asOneNote : undefined;
    return { name: "unreadable", fileName, explanation, asOneNote };
}

/** Runs an import from a picked file to its toast. `onImported` shows the notes that the import brought. */
export function useImportFlow(onImported: (importId: number) => void): ImportFlow {
    const [step, setStep] = useState<ImportStep>({ name: "idle" });
    const [isBusy, setIsBusy] = useState(false);
    /** Identifies the latest reading. An earlier one stops at its next progress report. */
    const readingId = useRef(0);
    const store = useStore();
    const session = useLockSession();
    const { requestKey } = useLockPrompts();
    const runLongTask = useRunLongTask();
    const showToast = useShowToast();
    const undoImport = useUndoImport();

    useEffect(() => {
        return () => {
            readingId.current += 1;
        };
    }, []);

    function buildPreview(
        file: ImportFile,
        options: ImportOptions,
        onProgress?: ImportProgressListener,
    ): Promise<ImportPreview> {
        return previewImport(store, file, { options, onProgress, key: session.getState().deviceKey });
    }

    async function readFile(file: PickedFile): Promise<void> {
        const id = readingId.current + 1;
        readingId.current = id;
        const fileName = file.name;
        const onProgress: ImportProgressListener = (phase, completedCount, totalCount) => {
            if (readingId.current !== id) {
                throw new UserError("import-canceled", "The import was canceled.");
            }
            setStep({ name: "reading", fileName, progress: { phase, completedCount, totalCount } });
        };
        // The Undo of an earlier import would seem to belong to this one.
        showToast(null);
        setStep({ name: "reading", fileName, progress: START_PROGRESS });
        const nextStep = await readImportFile(file, store.clock.getNow(), onProgress)
            .finally(() => file.dispose())
            .then((importFile) => buildPreview(importFile, DEFAULT_IMPORT_OPTIONS, onProgress))
            .then(
                (preview): ImportStep => ({ name: "preview", fileName, preview }),
                (error: unknown) => buildUnreadableStep(fileName, error),
            );
        if (readingId.current === id) {
            setStep(nextStep);
        }
    }

    function runExclusively(action: () => Promise<void>): Promise<void> {
        if (isBusy) {
            return Promise.resolve();
        }
        setIsBusy(true);
        return action().finally(() => setIsBusy(false));
    }

    async function replacePreview(file: ImportFile, options: ImportOptions): Promise<void> {
        const id = readingId.current;
        const preview = await buildPreview(file, options);
        if (readingId.current === id && step.name !== "idle") {
            setStep({ name: "preview", fileName: step.fileName, preview });
        }
    }

    async function applyPreview(fileName: string, { file, options }: ImportPreview): Promise<void> {
        const isKeyNeeded = hasSecrets(file);
        const key = isKeyNeeded ? await requestKey("import") : null;
        if (isKeyNeeded && key === null) {
            return;
        }
        const result = await runLongTask(PHASE_LABELS.saving, (onProgress) =>
            applyImport(store, file, {
                options,
                key,
                onProgress: (phase, completedCount, totalCount) =>
                    onProgress(completedCount, totalCount, PHASE_LABELS[phase]),
            }),
        );
        const { importId } = result;
        const title = describeResult(file, result);
        const notices = listResultNotices(file, result);
        setStep(notices.length > 0 ? { name: "done", fileName, title, notices, result } : { name: "idle" });
        const canUndo = importId !== null && result.counts.addedCount > 0;
        if (canUndo || notices.length === 0) {
            showToast({ message: title, onUndo: canUndo ? () => undoAndReset(importId) : undefined });
        }
        if (importId !== null && notices.length === 0) {
            onImported(importId);
        }
    }

    async function undoAndReset(importId: number): Promise<void> {
        await undoImport(importId);
        setStep((current) => (current.name === "done" ? { name: "idle" } : current));
    }

    return {
        step,
        isBusy,
        readFile,
        setOption: (name, isOn) =>
            runExclusively(async () => {
                if (step.name === "preview") {
                    await replacePreview(step.preview.file, { ...step.preview.options, [name]: isOn });
                }
            }),
        previewAsOneNote: (file) => runExclusively(() => replacePreview(file, DEFAULT_IMPORT_OPTIONS)),
        confirm: () =>
            runExclusively(async () => {
                if (step.name === "preview") {
                    await applyPreview(step.fileName, step.preview);
                }
            }),
        reset() {
            readingId.current += 1;
            setStep({ name: "idle" });
        },
    };
}
