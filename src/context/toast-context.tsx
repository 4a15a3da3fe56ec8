import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { createRequiredContext } from "./required-context";

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;
const SHORT_MESSAGE_LENGTH = 30;

export interface ToastAction {
    label: string;
    /** A rejection is shown in a toast. */
    onPress(): unknown;
}

export interface Toast {
    message: string;
    /** Shorthand for an action labeled "Undo". */
    onUndo?(): Promise<unknown>;
    action?: ToastAction;
}

/** Returns the button of `toast`, or undefined when it has none. */
export function getToastAction({ action, onUndo }: Toast): ToastAction | undefined {
    return onUndo === undefined ? action : { label: "Undo", onPress: onUndo };
}

/** Replaces the current toast. Null hides it. */
type ShowToast = (toast: Toast | null) => void;

const [ToastContext, useToastState] = createRequiredContext<{ toast: Toast | null }>("ToastContext");
const [ShowToastContext, useShowToast] = createRequiredContext<ShowToast>("ShowToastContext");

export { useShowToast, useToastState };

/** Holds the current toast, which outlives the screen that showed it. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
    const [toast, setToast] = useState<Toast | null>(null);

    useEffect(() => {
        if (toast === null) {
            return undefined;
        }
        const isShort = getToastAction(toast) === undefined && toast.message.length <= SHORT_MESSAGE_LENGTH;
        const timer = setTimeout(() => setToast(null), isShort ? SHORT_DURATION_MS : LONG_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ShowToastContext value={setToast}>
            <ToastContext value={{ toast }}>{children}</ToastContext>
        </ShowToastContext>
    );
}
