import type { Confirmation } from "@/models/confirmation";

import { useOpenDialog } from "../../context/dialog-context";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

/** Returns a function that asks a question and resolves to whether the user agreed. */
export function useConfirm(): (confirmation: Confirmation & { isDestructive?: boolean }) => Promise<boolean> {
    const openDialog = useOpenDialog();
    return async ({ title, message, confirmLabel, cancelLabel, isDestructive }) => {
        const answer = await openDialog<true>((close) => (
            <Dialog
                title={title}
                message={message}
                onDismiss={() => close(null)}
                onSubmit={() => close(true)}
                actions={
                    <>
                        <Button onClick={() => close(null)}>{cancelLabel ?? "Cancel"}</Button>
                        <Button type="submit" variant={isDestructive === false ? "primary" : "danger"} data-autofocus>
                            {confirmLabel}
                        </Button>
                    </>
                }
            />
        ));
        return answer === true;
    };
}
