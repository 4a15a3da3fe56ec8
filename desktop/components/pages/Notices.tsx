import type { ReactNode } from "react";

import { usePromptController } from "@/context/lock-context";
import { useBackupAlert } from "@/hooks/use-backup";
import { useConflictCounts } from "@/hooks/use-conflicts";
import { useOtherPasswordSummary } from "@/hooks/use-other-passwords";
import { useRunAction } from "@/hooks/use-run-action";
import { describeOtherCiphers } from "@/lock/prompt-texts";
import { describeConflicts } from "@/models/conflict-text";

import { useNavigation } from "../../context/navigation-context";
import { Button, IconButton } from "../ui/Button";
import { Notice } from "../ui/Rows";

/** Counts the notes that changed on both devices, and opens their review. Renders nothing for none. */
export function ConflictNotice(): ReactNode {
    const { showView } = useNavigation();
    const counts = useConflictCounts();
    if (counts.itemCount === 0) {
        return null;
    }
    return (
        <Notice icon="conflict" tone="due" message={describeConflicts(counts)}>
            <Button variant="plain" onClick={() => showView({ name: "conflicts" })}>
                Review
            </Button>
        </Notice>
    );
}

/** Says that automatic backup has failed, or that changes have long had no copy. Renders nothing otherwise. */
export function BackupNotice(): ReactNode {
    const { showView } = useNavigation();
    const runAction = useRunAction();
    const { alert, postpone } = useBackupAlert();
    if (alert === null) {
        return null;
    }
    const isFailure = alert.kind === "failure";
    return (
        <Notice icon={isFailure ? "alert" : "backup"} tone={isFailure ? "error" : "accent"} message={alert.message}>
            <Button variant="plain" onClick={() => showView({ name: "backup" })}>
                {isFailure ? "Fix" : "Back up"}
            </Button>
            {!isFailure && <IconButton icon="close" label="Remind me later" onClick={() => runAction(postpone)} />}
        </Notice>
    );
}

/** Counts what is locked under another password, and opens the form that moves it. Renders nothing for none. */
export function OtherPasswordsNotice(): ReactNode {
    const summary = useOtherPasswordSummary();
    const { openPrompt } = usePromptController();
    if (summary.itemCount + summary.copyCount === 0) {
        return null;
    }
    return (
        <Notice icon="key" tone="lock" message={`Under another password: ${describeOtherCiphers(summary)}`}>
            <Button variant="plain" onClick={() => void openPrompt({ type: "unify-passwords" })}>
                Move
            </Button>
        </Notice>
    );
}
