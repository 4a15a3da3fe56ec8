import { Fragment, useState, type PropsWithChildren, type ReactNode } from "react";
import { flushSync } from "react-dom";

import { createRequiredContext } from "@/context/required-context";

/** Shows what `render` returns until it calls `close`, and resolves to that call's result. */
type OpenDialog = <Result>(render: (close: (result: Result | null) => void) => ReactNode) => Promise<Result | null>;

interface OpenedDialog {
    id: string;
    element: ReactNode;
}

const [OpenDialogContext, useOpenDialog] = createRequiredContext<OpenDialog>("OpenDialogContext");
const [DialogsContext, useDialogs] = createRequiredContext<OpenedDialog[]>("DialogsContext");

export { useOpenDialog };

/** Holds the stack of dialogs that code opens and awaits. `DialogOutlet` shows it. */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
    const [dialogs, setDialogs] = useState<OpenedDialog[]>([]);

    const openDialog: OpenDialog = (render) =>
        new Promise((resolve) => {
            const id = crypto.randomUUID();
            const element = render((result) => {
                // The caller continues with the dialog gone and the focus restored.
                queueMicrotask(() => {
                    flushSync(() => setDialogs((current) => current.filter((dialog) => dialog.id !== id)));
                    resolve(result);
                });
            });
            setDialogs((current) => [...current, { id, element }]);
        });

    return (
        <OpenDialogContext value={openDialog}>
            <DialogsContext value={dialogs}>{children}</DialogsContext>
        </OpenDialogContext>
    );
}

/** Renders the open dialogs. It goes inside every provider that they use. */
export function DialogOutlet(): ReactNode {
    return useDialogs().map(({ id, element }) => <Fragment key={id}>{element}</Fragment>);
}
