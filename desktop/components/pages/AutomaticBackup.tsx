import { useState, type ReactNode } from "react";

import { REMEDY_LABELS, RETENTION_MESSAGE, type StatusSummary } from "@/backup/backup-messages";
import type { Backup, BackupOverview } from "@/hooks/use-backup";
import { useRunAction } from "@/hooks/use-run-action";
import { useSubmission } from "@/hooks/use-submission";
import type { Tone } from "@/models/item-tile";

import { useOpenDialog } from "../../context/dialog-context";
import { useHostConnection } from "../../context/host-context";
import { prepareBackupDirectory } from "../../services/backup-directory";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { Switch, TextField } from "../ui/Fields";
import { Notice, Row, RowGroup } from "../ui/Rows";

const STATUS_TONES: Record<StatusSummary["kind"], Tone> = {
    empty: "accent",
    safe: "success",
    pending: "accent",
    unprotected: "due",
    failed: "error",
};

interface DirectoryDialogProps {
    initialPath: string;
    onClose: (path: string | null) => void;
}

/** A browser's directory picker gives no path, so the path is typed. */
function DirectoryDialog({ initialPath, onClose }: DirectoryDialogProps): ReactNode {
    const { host } = useHostConnection();
    const [path, setPath] = useState(initialPath);
    const submission = useSubmission(async () => onClose(await prepareBackupDirectory(host, path)));
    return (
        <Dialog
            title="Backup folder"
            icon="backup"
            message="A folder on another disk also survives the loss of this one."
            onDismiss={() => onClose(null)}
            onSubmit={submission.submit}
            actions={
                <Button type="submit" variant="primary">
                    Use this folder
                </Button>
            }
        >
            <TextField
                label="Full path"
                hint="Tagleaf creates the folder if it is missing."
                value={path}
                error={submission.error}
                onChangeText={setPath}
            />
        </Dialog>
    );
}

/** The status card, and the switch of automatic backup under it. */
export function AutomaticBackup({ overview, backup }: { overview: BackupOverview; backup: Backup }): ReactNode {
    const { summary, location, locationDescription, exposureWarning } = overview;
    const { host } = useHostConnection();
    const openDialog = useOpenDialog();
    const runAction = useRunAction();

    async function chooseDirectory(): Promise<void> {
        const initialPath = location?.reference ?? (await host.getDefaultDirectory());
        const path = await openDialog<string>((close) => <DirectoryDialog initialPath={initialPath} onClose={close} />);
        if (path !== null) {
            await backup.setLocation({ reference: path, label: path });
        }
    }

    return (
        <>
            <Notice
                icon={summary.kind === "failed" ? "alert" : "backup"}
                tone={STATUS_TONES[summary.kind]}
                title={summary.title}
                message={summary.message}
            >
                {summary.remedy && (
                    <Button
                        onClick={() =>
                            runAction(summary.remedy === "chooseDirectory" ? chooseDirectory : backup.backUpNow)
                        }
                    >
                        {REMEDY_LABELS[summary.remedy]}
                    </Button>
                )}
            </Notice>
            {exposureWarning !== null && <Notice icon="unlock" tone="lock" message={exposureWarning} />}
            <RowGroup
                label="Automatic backup"
                footnote={`Copies are written while this tab is open. ${RETENTION_MESSAGE}`}
            >
                <Row label="Keep a copy in a folder" description={locationDescription}>
                    <Switch
                        label="Keep a copy in a folder"
                        hidesLabel
                        isOn={location !== null}
                        onChange={(isOn) => runAction(isOn ? chooseDirectory : () => backup.setLocation(null))}
                    />
                </Row>
            </RowGroup>
        </>
    );
}
