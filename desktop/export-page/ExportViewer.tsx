import { useEffect, useState, type ReactNode } from "react";

import { useStore } from "@/context/store-context";
import { useDateFormatter } from "@/context/today-context";
import type { ExportEnding } from "@/export/export-parser";

import { LoadingScreen } from "../components/start/LoadingScreen";
import { IconButton } from "../components/ui/Button";
import { ProgressBar } from "../components/ui/Loading";
import { Notice } from "../components/ui/Rows";
import { Workspace } from "../components/Workspace";
import type { ExportSource } from "./export-source";
import { loadExport } from "./load-export";

interface LoadState {
    exportedAt: string | null;
    percentage: number;
    /** Null while notes are still loading. */
    ending: ExportEnding | null;
}

interface ExportViewerProps {
    source: ExportSource;
    onChooseFile: () => void;
    /** Must keep its identity between renders. */
    onError: (error: unknown) => void;
}

function LoadNotice({ state: { ending, percentage } }: { state: LoadState }): ReactNode {
    if (ending === null) {
        return (
            <div className="load-progress">
                Loading older notes: {percentage}%
                <ProgressBar label="Loading notes" completedCount={percentage} totalCount={100} />
            </div>
        );
    }
    const message = "This file was cut short. Only its complete notes are here.";
    return ending === "truncated" && <Notice icon="alert" tone="due" message={message} />;
}

/** Fills the empty store from `source`, and shows the workspace as soon as the first notes are in. */
export function ExportViewer({ source, onChooseFile, onError }: ExportViewerProps): ReactNode {
    const store = useStore();
    const dates = useDateFormatter();
    const [state, setState] = useState<LoadState | null>(null);

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        async function loadSource(): Promise<void> {
            const content = await source.read();
            const { text, exportedAt } = content;
            const onProgress = (readLength: number): void =>
                setState({ exportedAt, percentage: Math.floor((100 * readLength) / text.length), ending: null });
            const ending = await loadExport(store, content, { signal, onProgress });
            setState({ exportedAt, percentage: 100, ending });
        }
        loadSource().catch((error: unknown) => signal.aborted || onError(error));
        return () => controller.abort();
    }, [store, source, onError]);

    if (state === null) {
        return <LoadingScreen />;
    }
    const footer = (
        <div className="open-file">
            <div>
                <strong title={source.name}>{source.name}</strong>
                {state.exportedAt === null ? "Read-only copy" : `Read-only, from ${dates.formatDay(state.exportedAt)}`}
            </div>
            <IconButton icon="file" label="Open another file" onClick={onChooseFile} />
        </div>
    );
    return <Workspace notices={<LoadNotice state={state} />} sidebarFooter={footer} />;
}
