import type { ReactNode } from "react";

import { useBackupAlert } from "@/hooks/use-backup";
import { useRunAction } from "@/hooks/use-run-action";
import { useStackNavigation } from "@/routing/routes";

import { Notice } from "./ui/Notice";

/** Says that automatic backup has failed, or that changes have long had no copy. Renders nothing otherwise. */
export function BackupNotice(): ReactNode {
    const navigation = useStackNavigation();
    const runAction = useRunAction();
    const { alert, postpone } = useBackupAlert();
    const openBackup = (): void => navigation.navigate("Backup");

    if (alert === null) {
        return null;
    }
    if (alert.kind === "failure") {
        const action = { label: "Fix", onPress: openBackup };
        return <Notice icon="alert-circle-outline" tone="error" message={alert.message} action={action} />;
    }
    return (
        <Notice
            icon="shield-outline"
            tone="accent"
            message={alert.message}
            action={{ label: "Back up", onPress: openBackup }}
            onDismiss={() => runAction(postpone)}
        />
    );
}
