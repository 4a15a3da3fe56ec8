import { useId, useLayoutEffect, useRef, type ComponentProps, type ReactNode, type SyntheticEvent } from "react";
import { createPortal } from "react-dom";

import type { Tone } from "@/models/item-tile";

import { useDocumentEvent } from "../../hooks/use-document-event";
import type { DesktopIconName } from "../../icons";
import { IconButton } from "./Button";
import { IconTile } from "./Icon";

interface ModalProps extends ComponentProps<"dialog"> {
    /** Called for Escape. The modal stays open until it is unmounted. */
    onDismiss?: () => void;
    /** Called for every other key while this is the topmost modal. */
    onKey?: (event: KeyboardEvent) => void;
}

/** A modal that is open while it is mounted. It focuses its `data-autofocus` control, or else its first input. */
export function Modal({ onDismiss, onKey, ...props }: ModalProps): ReactNode {
    const dialogRef = useRef<HTMLDialogElement>(null);

    useLayoutEffect(() => {
        const dialog = dialogRef.current;
        dialog?.showModal();
        const control = dialog?.querySelector("[data-autofocus]") ?? dialog?.querySelector("input");
        (control as HTMLElement | null)?.focus();
        return () => dialog?.close();
    }, []);

    // The focus falls to the body when a focused button goes away, so the keys are read on the document.
    useDocumentEvent("keydown", (event) => {
        const isTopmost = [...document.querySelectorAll("dialog[open]")].at(-1) === dialogRef.current;
        if (!isTopmost || event.defaultPrevented || event.isComposing) {
            return;
        }
        if (event.key === "Escape") {
            // A browser lets a page refuse only one `cancel` event in a row, so the key itself is stopped.
            event.preventDefault();
            onDismiss?.();
        } else {
            onKey?.(event);
        }
    });

    // Inside a hidden pane, a modal would block the page without being seen.
    return createPortal(
        <dialog ref={dialogRef} onCancel={(event) => event.preventDefault()} {...props} />,
        document.body,
    );
}

interface DialogProps {
    title: string;
    icon?: DesktopIconName;
    tone?: Tone;
    message?: ReactNode;
    isWide?: boolean;
    /** Without it, the dialog has no Close button and ignores Escape. */
    onDismiss?: () => void;
    /** Called for Enter in a field, and for a button of type `submit`. */
    onSubmit?: () => void;
    actions?: ReactNode;
    children?: ReactNode;
}

/** A titled modal form. */
export function Dialog(props: DialogProps): ReactNode {
    const { title, icon, tone, message, isWide = false, onDismiss, onSubmit, actions, children } = props;
    const titleId = useId();

    function handleSubmit(event: SyntheticEvent): void {
        event.preventDefault();
        onSubmit?.();
    }

    return (
        <Modal className={isWide ? "dialog wide" : "dialog"} aria-labelledby={titleId} onDismiss={onDismiss}>
            <form onSubmit={handleSubmit}>
                <div className="dialog-header">
                    {icon && <IconTile name={icon} tone={tone} />}
                    <h2 id={titleId}>{title}</h2>
                    {onDismiss && <IconButton icon="close" label="Close" onClick={onDismiss} />}
                </div>
                {message && <p className="dialog-message">{message}</p>}
                {children}
                {actions && <div className="dialog-actions">{actions}</div>}
            </form>
        </Modal>
    );
}
