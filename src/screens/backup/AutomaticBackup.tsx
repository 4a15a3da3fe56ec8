import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { REMEDY_LABELS, RETENTION_MESSAGE, type StatusSummary } from "@/backup/backup-messages";
import { Button } from "@/components/controls/Button";
import { SwitchRow } from "@/components/controls/Row";
import type { IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/services-context";
import type { Backup, BackupOverview } from "@/hooks/use-backup";
import { useRunAction } from "@/hooks/use-run-action";
import type { Tone } from "@/models/item-tile";

const LOSS_WARNING = "A folder on this phone is lost with the phone. Sync or send a copy elsewhere now and then.";

const STATUS_STYLES: Record<StatusSummary["kind"], { icon: IconName; tone: Tone }> = {
    empty: { icon: "shield-outline", tone: "accent" },
    safe: { icon: "shield-checkmark", tone: "success" },
    pending: { icon: "shield-half", tone: "accent" },
    unprotected: { icon: "shield-outline", tone: "due" },
    failed: { icon: "alert-circle", tone: "error" },
};

interface AutomaticBackupProps extends Pick<Backup, "backUpNow" | "setLocation"> {
    overview: BackupOverview;
}

/** The status card, and the switch of automatic backup under it. */
export function AutomaticBackup({ overview, backUpNow, setLocation }: AutomaticBackupProps): ReactNode {
    const { summary, location, locationDescription, exposureWarning } = overview;
    const [isPicking, setIsPicking] = useState(false);
    const { directoryPicker } = useServices();
    const runAction = useRunAction();

    async function chooseDirectory(): Promise<void> {
        setIsPicking(true);
        const pickedLocation = await directoryPicker.pickLocation().finally(() => setIsPicking(false));
        if (pickedLocation !== null) {
            await setLocation(pickedLocation);
        }
    }

    return (
        <>
            <View aria-live="polite" className="gap-2">
                <Notice {...STATUS_STYLES[summary.kind]} title={summary.title} message={summary.message} />
                {exposureWarning !== null && <Notice icon="lock-open-outline" tone="lock" message={exposureWarning} />}
                {summary.remedy !== null && (
                    <Button
                        label={REMEDY_LABELS[summary.remedy]}
                        variant={summary.kind === "failed" ? "primary" : "secondary"}
                        disabled={isPicking}
                        onPress={() => runAction(summary.remedy === "chooseDirectory" ? chooseDirectory : backUpNow)}
                    />
                )}
            </View>
            <RowGroup label="Automatic backup" footnote={LOSS_WARNING}>
                <SwitchRow
                    label="Keep a copy in a folder"
                    description={locationDescription}
                    isOn={location !== null}
                    disabled={isPicking}
                    onChange={(isOn) => runAction(isOn ? chooseDirectory : () => setLocation(null))}
                />
            </RowGroup>
            {location !== null && (
                <Text variant="meta" color="muted" className="px-1 pt-2">
                    {RETENTION_MESSAGE}
                </Text>
            )}
        </>
    );
}
