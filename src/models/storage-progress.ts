/** The state of a migration or a repair. Each phase counts from zero. */
export interface StorageProgress {
    phase: "converting" | "recovering" | "indexing";
    completedCount: number;
    totalCount: number;
}

export type StorageProgressListener = (progress: StorageProgress) => void;

/** What the user reads during each phase. */
export const STORAGE_PHASE_LABELS: Record<StorageProgress["phase"], string> = {
    converting: "Updating your notes",
    recovering: "Copying your notes",
    indexing: "Preparing search",
};
