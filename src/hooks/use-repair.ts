import { useSyncExternalStore } from "react";

import { useRunLongTask } from "@/context/progress-context";
import { useCoreServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { STORAGE_PHASE_LABELS } from "@/models/storage-progress";
import { finishRepair, markReportShown, repairStore } from "@/storage/repair/repair";
import type { StoredRepairReport } from "@/storage/repair/repair-settings";

import { useSetting } from "./use-setting";

export interface Repair {
    /** Whether the store has met a corruption error, and refuses writes. */
    isDamaged: boolean;
    /** Null unless a damaged file is being kept. Undefined while it loads. */
    report: StoredRepairReport | null | undefined;
    /** Repairs behind the progress overlay. Every screen stays mounted, so an open draft can be saved afterwards. */
    runRepair(): Promise<void>;
    markReportShown(): Promise<void>;
    /** Deletes the damaged file, and the report with it. */
    deleteDamagedFile(): Promise<void>;
}

/** Returns the state of the open store's database, and the actions of a repair. */
export function useRepair(): Repair {
    const store = useStore();
    const services = useCoreServices();
    const runLongTask = useRunLongTask();

    function runRepair(): Promise<void> {
        return runLongTask(
            STORAGE_PHASE_LABELS.recovering,
            (onProgress) =>
                repairStore(store, services, ({ phase, completedCount, totalCount }) =>
                    onProgress(completedCount, totalCount, STORAGE_PHASE_LABELS[phase]),
                ),
            { countsItems: false },
        );
    }

    return {
        isDamaged: useSyncExternalStore(store.subscribe, store.isDamaged),
        report: useSetting("repairReport"),
        runRepair,
        markReportShown: () => markReportShown(store),
        deleteDamagedFile: () => finishRepair(store, services),
    };
}
