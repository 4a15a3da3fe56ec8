import type { ReactNode } from "react";

import { UNREADABLE_TITLE, UnreadableFileError } from "@/export/unreadable-file-error";
import { describeError } from "@/models/user-error";

import { Button } from "../ui/Button";
import { Icon, IconTile } from "../ui/Icon";
import { StartLayout } from "./StartLayout";

const PRIVACY_NOTE = (
    <>
        <Icon name="backup" />
        Works offline. Nothing is uploaded or stored.
    </>
);

/** Shown until a file is opened. */
export function WelcomeScreen({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
    return (
        <StartLayout footer={PRIVACY_NOTE}>
            <div className="drop-zone">
                <IconTile name="tags" isLarge />
                <h1>Your notes, on the big screen</h1>
                <p>Drop a Tagleaf export here to search, read and copy your notes.</p>
                <Button variant="primary" icon="file" autoFocus onClick={onChooseFile}>
                    Choose a file
                </Button>
            </div>
            <ol className="steps">
                <li>
                    <strong>Export</strong> On your phone, open Settings, then Backup &amp; Import.
                </li>
                <li>
                    <strong>Send</strong> Bring the file to this computer any way you like.
                </li>
                <li>
                    <strong>Open</strong> Locked notes stay locked until you enter your password.
                </li>
            </ol>
        </StartLayout>
    );
}

interface UnreadableFileScreenProps {
    fileName: string;
    error: unknown;
    onChooseFile: () => void;
    /** Null when no other file is open. */
    onBack: (() => void) | null;
}

/** Says why a file did not open. */
export function UnreadableFileScreen({ fileName, error, onChooseFile, onBack }: UnreadableFileScreenProps): ReactNode {
    return (
        <StartLayout footer={PRIVACY_NOTE}>
            <div className="drop-zone" role="alert">
                <IconTile name="alert" tone="error" isLarge />
                <h1>{UNREADABLE_TITLE}</h1>
                <code>{fileName}</code>
                <p>{error instanceof UnreadableFileError ? error.explanation : describeError(error)}</p>
                <Button variant="primary" icon="file" autoFocus onClick={onChooseFile}>
                    Choose another file
                </Button>
                {onBack && (
                    <Button variant="plain" onClick={onBack}>
                        Back to my notes
                    </Button>
                )}
            </div>
        </StartLayout>
    );
}
