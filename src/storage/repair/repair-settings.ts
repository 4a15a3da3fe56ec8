import type { RepairReport } from "@/models/repair-report";

import type { BackupRecord } from "../backup-settings";

export interface StoredRepairReport extends RepairReport {
    /** The last automatic backup before a repair that lost items. It is not deleted while the report is stored. */
    backup: BackupRecord | null;
}

/** The setting that a repair leaves. */
export interface RepairSettings {
    repairReport: StoredRepairReport;
}
