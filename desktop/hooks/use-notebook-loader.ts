import { useEffect, useState } from "react";

import { describeError } from "@/models/user-error";

import { loadNotebook, type ExportSource } from "../notebook/export-source";
import type { Notebook } from "../notebook/notebook";

interface LoaderState {
    pendingSource: ExportSource | null;
    failure: { fileName: string; message: string } | null;
    /** The last file that opened. It is kept when a later one fails. */
    loaded: { fileName: string; notebook: Notebook } | null;
}

export interface NotebookLoader extends LoaderState {
    loadSource(source: ExportSource): void;
    dismissFailure(): void;
}

/** Loads `initialSource`, and each source passed to `loadSource`. The latest source wins. */
export function useNotebookLoader(initialSource: ExportSource | null): NotebookLoader {
    const [state, setState] = useState<LoaderState>({ pendingSource: initialSource, failure: null, loaded: null });
    const { pendingSource } = state;

    useEffect(() => {
        if (pendingSource === null) {
            return;
        }
        const fileName = pendingSource.name;
        const finishLoading = (result: Partial<LoaderState>): void =>
            setState((current) =>
                current.pendingSource === pendingSource ? { ...current, ...result, pendingSource: null } : current,
            );
        loadNotebook(pendingSource).then(
            (notebook) => finishLoading({ loaded: { fileName, notebook } }),
            (error) => finishLoading({ failure: { fileName, message: describeError(error) } }),
        );
    }, [pendingSource]);

    return {
        ...state,
        loadSource: (source) => setState((current) => ({ ...current, pendingSource: source, failure: null })),
        dismissFailure: () => setState((current) => ({ ...current, failure: null })),
    };
}
