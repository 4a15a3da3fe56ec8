import type { ReactNode } from "react";

import { useConnectionStatus, useReconnection } from "../../hooks/use-connection";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { FormError } from "../ui/Fields";
import { Notice } from "../ui/Rows";

const TEXTS = {
    "taken-over": {
        icon: "tabs",
        title: "Tagleaf is open in another tab",
        message: "One tab at a time holds your notes.",
        actionLabel: "Use it here",
    },
    stopped: {
        icon: "offline",
        title: "Tagleaf has stopped",
        message: "Everything that you saved is safe. Start it again with “npm run desktop:start”.",
        actionLabel: "Reconnect",
    },
} as const;

/** Blocks the page while this tab does not hold the store. */
export function DisconnectedDialog(): ReactNode {
    const status = useConnectionStatus();
    const reconnection = useReconnection();
    if (status === "connected") {
        return null;
    }
    const { actionLabel, ...texts } = TEXTS[status];
    const actions = (
        <Button type="submit" variant="primary">
            {actionLabel}
        </Button>
    );
    return (
        <Dialog {...texts} tone="due" actions={actions} onSubmit={reconnection.submit}>
            <FormError message={reconnection.error} />
        </Dialog>
    );
}

/** Says the same inside the editor, whose draft can still be typed into and copied. */
export function DisconnectedNotice(): ReactNode {
    const status = useConnectionStatus();
    const reconnection = useReconnection();
    if (status === "connected") {
        return null;
    }
    const { icon, title, message, actionLabel } = TEXTS[status];
    return (
        <div role="alert">
            <Notice
                icon={icon}
                tone="due"
                title={title}
                message={`Your draft is still here. ${reconnection.error ?? message}`}
            >
                <Button onClick={() => reconnection.submit()}>{actionLabel}</Button>
            </Notice>
        </div>
    );
}
