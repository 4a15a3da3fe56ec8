import type { ReactNode } from "react";

import { useEditorSource, type EditorRequest } from "@/hooks/use-editor-source";
import { useRunAction } from "@/hooks/use-run-action";
import { describeError } from "@/models/user-error";

import { useNavigation } from "../../context/navigation-context";
import { Button } from "../ui/Button";
import { Dialog, Modal } from "../ui/Dialog";
import { EditorForm } from "./EditorForm";

function MaskedSourceDialog({ onReveal, onClose }: { onReveal: () => Promise<void>; onClose: () => void }): ReactNode {
    const runAction = useRunAction();
    const actions = (
        <Button type="submit" variant="primary" data-autofocus>
            Unlock
        </Button>
    );
    return (
        <Dialog
            title="This note is locked"
            icon="locked"
            tone="lock"
            actions={actions}
            onDismiss={onClose}
            onSubmit={() => runAction(onReveal)}
        />
    );
}

/** New, Edit and Combine. It is modal, so no sync or import runs under it. */
export function EditorDialog({ request }: { request: EditorRequest }): ReactNode {
    const state = useEditorSource(request);
    const { closeEditor } = useNavigation();
    if (state.status === "ready") {
        return <EditorForm source={state.source} isPasted={request.initialChanges !== undefined} />;
    }
    if (state.status === "masked") {
        return <MaskedSourceDialog onReveal={state.reveal} onClose={closeEditor} />;
    }
    const { error } = state.query;
    if (error !== null) {
        return <Dialog title="Could not open the note" message={describeError(error)} onDismiss={closeEditor} />;
    }
    // It takes the keyboard at once, so that the first letters of a note never act as shortcuts.
    return <Modal className="editor" aria-label="Opening the editor" onDismiss={closeEditor} />;
}
