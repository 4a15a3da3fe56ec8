import type { ReactNode } from "react";

import { useVisibilityEffect } from "@/context/use-visibility-effect";
import { usePasswordGenerator } from "@/hooks/use-password-generator";
import { GENERATED_PASSWORD_LENGTHS } from "@/lock/password-generator";

import { ClassifiedText } from "../note/NoteBody";
import { Button, IconButton } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { Segments, Switch } from "../ui/Fields";

const LENGTH_OPTIONS = GENERATED_PASSWORD_LENGTHS.map((length) => ({ value: length, label: String(length) }));

/** Generates a password. `onClose` receives it, or null when the user cancels. */
export function GeneratorDialog({ onClose }: { onClose: (password: string | null) => void }): ReactNode {
    const { password, options, regeneratePassword } = usePasswordGenerator();
    const cancelDialog = (): void => onClose(null);
    useVisibilityEffect("background", cancelDialog);

    const actions = (
        <Button type="submit" variant="primary" icon="locked" data-autofocus>
            Insert and lock
        </Button>
    );
    return (
        <Dialog
            title="New password"
            icon="key"
            tone="lock"
            actions={actions}
            onDismiss={cancelDialog}
            onSubmit={() => onClose(password)}
        >
            <div className="value-row">
                <div className="value-text">
                    <code>
                        <ClassifiedText value={password} />
                    </code>
                </div>
                <IconButton icon="refresh" label="Generate another" isRepeatable onClick={() => regeneratePassword()} />
            </div>
            <div className="section-header">
                <Segments
                    label="Length"
                    options={LENGTH_OPTIONS}
                    value={options.length}
                    onChange={(length) => regeneratePassword({ length })}
                />
                <Switch
                    label="Symbols"
                    isOn={options.hasSymbols}
                    onChange={(hasSymbols) => regeneratePassword({ hasSymbols })}
                />
            </div>
        </Dialog>
    );
}
