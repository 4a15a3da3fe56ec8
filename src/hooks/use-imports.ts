import { useRunLongTask } from "@/context/progress-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { useDateFormatter } from "@/context/today-context";
import { undoImport } from "@/import/undo";
import { describeUndo } from "@/import/wording";
import { formatCount } from "@/models/text";
import { listUndoableImports } from "@/storage/imports";

import { useStoreQuery } from "./use-store-query";

/** The row of an import that can be undone. */
export interface RecentImport {
    id: number;
    /** "Pocket · 912 notes" */
    label: string;
    /** "Imported on Saturday" */
    description: string;
    /** What to ask before undoing it. */
    confirmation: { title: string; message: string; confirmLabel: string };
}

/** Returns the imports of the last 30 days that can be undone, newest first. */
export function useRecentImports(): RecentImport[] {
    const { clock } = useStore();
    const dates = useDateFormatter();
    const { data = [] } = useStoreQuery(["imports", dates.today], (reader) =>
        listUndoableImports(reader, clock.getNow()),
    );
    return data.map(({ id, sourceName, importedAt, addedCount }) => ({
        id,
        label: `${sourceName} · ${formatCount(addedCount, "note")}`,
        description: `Imported ${dates.formatRelativeDay(importedAt)}`,
        confirmation: {
            title: `Undo the import from ${sourceName}?`,
            message: "The notes that it added move to Recently deleted. Those that you have edited since stay.",
            confirmLabel: "Undo import",
        },
    }));
}

/** Returns a function that undoes an import, and says in a toast what it removed and kept. */
export function useUndoImport(): (importId: number) => Promise<void> {
    const store = useStore();
    const runLongTask = useRunLongTask();
    const showToast = useShowToast();
    return async (importId) => {
        const result = await runLongTask("Undoing the import…", (onProgress) =>
            undoImport(store, importId, onProgress),
        );
        showToast({ message: describeUndo(result) });
    };
}
