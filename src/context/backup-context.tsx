import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from "react";

import { createBackupScheduler, type BackupScheduler } from "@/backup/backup-scheduler";

import { createRequiredContext } from "./required-context";
import { useCoreServices } from "./services-context";
import { useStore } from "./store-context";

const [BackupContext, useBackupScheduler] = createRequiredContext<BackupScheduler>("BackupContext");

export { useBackupScheduler };

/** Runs automatic backups of the store for as long as it is mounted. */
export function BackupProvider({ children }: PropsWithChildren): ReactNode {
    const { appLifecycle, backupDirectory } = useCoreServices();
    const store = useStore();
    const scheduler = useMemo(
        () => createBackupScheduler(store, backupDirectory, appLifecycle),
        [store, backupDirectory, appLifecycle],
    );

    useEffect(() => scheduler.start(), [scheduler]);

    return <BackupContext value={scheduler}>{children}</BackupContext>;
}
