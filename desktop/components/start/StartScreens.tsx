import type { ReactNode } from "react";

import { BrandBar } from "../ui/BrandBar";
import { Button } from "../ui/Button";
import { Icon, IconTile } from "../ui/Icon";

function StartLayout({ children }: { children: ReactNode }): ReactNode {
    return (
        <div className="start">
            <BrandBar />
            <main>{children}</main>
            <footer>
                <Icon name="shield" />
                Works offline. Nothing is uploaded or stored.
            </footer>
        </div>
    );
}

/** Shown until a file is opened. */
export function WelcomeScreen({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
    return (
        <StartLayout>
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
    /** A title, and optionally its cause on a second line. */
    message: string;
    onChooseFile: () => void;
    /** Null when no other file is open. */
    onBack: (() => void) | null;
}

/** Says why a file did not open. */
export function UnreadableFileScreen({
    fileName,
    message,
    onChooseFile,
    onBack,
}: UnreadableFileScreenProps): ReactNode {
    const [title, cause] = message.split("\n");
    return (
        <StartLayout>
            <div className="drop-zone" role="alert">
                <IconTile name="alert" isLarge />
                <h1>{title}</h1>
                <code>{fileName}</code>
                <p>{cause}</p>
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
