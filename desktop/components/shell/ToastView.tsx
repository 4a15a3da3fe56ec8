import type { ReactNode } from "react";

import { getToastAction, useShowToast, useToastState } from "@/context/toast-context";
import { useRunAction } from "@/hooks/use-run-action";

import { useShortcuts } from "../../hooks/use-shortcuts";
import { Button } from "../ui/Button";

/** A popover joins the top layer last, so it shows above any dialog that is open. */
function showPopover(element: HTMLElement | null): void {
    element?.showPopover();
}

/** The current toast. The Undo key presses its button. */
export function ToastView(): ReactNode {
    const { toast } = useToastState();
    const showToast = useShowToast();
    const runAction = useRunAction();
    const action = toast === null ? undefined : getToastAction(toast);

    function pressAction(): void {
        showToast(null);
        runAction(async () => action?.onPress());
    }

    useShortcuts({ undo: action !== undefined && pressAction });

    return (
        <div role="status">
            {toast !== null && (
                <div key={toast.message} ref={showPopover} className="toast" popover="manual">
                    {toast.message}
                    {action && (
                        <Button variant="plain" shortcut="undo" onClick={pressAction}>
                            {action.label}
                        </Button>
                    )}
                </div>
            )}
        </div>
    );
}
