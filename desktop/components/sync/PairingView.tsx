import { useState, type ReactNode, type SyntheticEvent } from "react";

import { useCoreServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";
import { useRemainingTime } from "@/hooks/use-remaining-time";
import { useRunAction } from "@/hooks/use-run-action";
import { formatCountdown } from "@/models/dates";
import { isPairingCode } from "@/sync/pairing-code";

import { useDocumentEvent } from "../../hooks/use-document-event";
import { isTextField } from "../../hooks/use-shortcuts";
import { Button, IconButton } from "../ui/Button";
import { TextField } from "../ui/Fields";
import { QrCode } from "../ui/QrCode";

interface PairingViewProps {
    code: string;
    expiresAt: number;
    /** The choice of this computer's address. */
    children: ReactNode;
}

/** This computer's one-time code, as a QR code and as text. */
export function PairingView({ code, expiresAt, children }: PairingViewProps): ReactNode {
    const { clipboard } = useCoreServices();
    const showToast = useShowToast();
    const runAction = useRunAction();
    const remainingMs = useRemainingTime(expiresAt);

    async function copyCode(): Promise<void> {
        await clipboard.copySecret(code);
        showToast({ message: "Code copied" });
    }

    return (
        <div className="pairing card">
            <QrCode content={code} label="Sync code" />
            <div className="pairing-text">
                <h2>Scan with your phone</h2>
                <p>Open Sync there and choose Send. Both devices end up with the same notes.</p>
                <div className="value-row">
                    <div className="value-text">
                        <small>Code, for another computer</small>
                        <code>{code}</code>
                    </div>
                    <IconButton icon="copy" label="Copy code" onClick={() => runAction(copyCode)} />
                </div>
                {children}
                <p className="hint">
                    Expires in {formatCountdown(remainingMs)}. If the other device cannot connect, allow Node through
                    this computer’s firewall.
                </p>
            </div>
        </div>
    );
}

/** Takes the code that another computer shows. */
export function CodeForm({ onSubmitCode }: { onSubmitCode: (code: string) => void }): ReactNode {
    const [code, setCode] = useState("");
    const [error, setError] = useState<string | null>(null);

    useDocumentEvent("paste", (event) => {
        const text = event.clipboardData?.getData("text/plain").trim() ?? "";
        if (isPairingCode(text) && !isTextField(event.target)) {
            setCode(text);
        }
    });

    function submitCode(event: SyntheticEvent): void {
        event.preventDefault();
        if (isPairingCode(code.trim())) {
            onSubmitCode(code.trim());
        } else {
            setError("Paste the whole code from the other computer’s Sync page.");
        }
    }

    function changeCode(text: string): void {
        setCode(text);
        setError(null);
    }

    return (
        <form className="code-form" onSubmit={submitCode}>
            <TextField
                label="Or paste another computer’s code"
                placeholder="tagleaf-sync:…"
                value={code}
                error={error}
                onChangeText={changeCode}
            />
            <Button type="submit" icon="sync">
                Connect
            </Button>
        </form>
    );
}
