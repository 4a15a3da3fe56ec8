import type { ReactNode } from "react";

import { ImportRows } from "@/components/import/ImportRows";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { useBackup } from "@/hooks/use-backup";

import { AutomaticBackup } from "./AutomaticBackup";
import { ExportRows } from "./ExportRows";

/** Shows how safe the notes are, and offers automatic backup, exports and imports. */
export function BackupScreen(): ReactNode {
    const { overview, error, reload, backUpNow, setLocation } = useBackup();

    function renderContent(): ReactNode {
        if (overview === undefined) {
            return error === null ? <Skeleton rowCount={4} /> : <ErrorState error={error} onRetry={reload} />;
        }
        return (
            <ScrollContent>
                <AutomaticBackup overview={overview} backUpNow={backUpNow} setLocation={setLocation} />
                <ExportRows hasItems={overview.itemCount > 0} />
                <ImportRows />
            </ScrollContent>
        );
    }

    return <Screen title="Backup & Import">{renderContent()}</Screen>;
}
