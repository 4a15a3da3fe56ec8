import { useEffect, type ReactNode } from "react";

import { useInitialStoredDrafts } from "@/hooks/use-stored-draft";
import { normalizeText } from "@/models/text";
import { isPairingCode } from "@/sync/pairing-code";

import { useNavigation, useNavigationState, type View } from "../context/navigation-context";
import { useDocumentEvent } from "../hooks/use-document-event";
import { isTextField, isWorkspaceCovered, useShortcuts } from "../hooks/use-shortcuts";
import { EditorDialog } from "./editor/EditorDialog";
import { ConflictsPage } from "./history/ConflictsPage";
import { BackupPage } from "./pages/BackupPage";
import { DuplicatesPage } from "./pages/DuplicatesPage";
import { ImportPage } from "./pages/ImportPage";
import { BackupNotice, ConflictNotice } from "./pages/Notices";
import { RepairNotice, RepairPage, RepairPrompt } from "./pages/RepairPage";
import { SettingsPage } from "./pages/SettingsPage";
import { DisconnectedDialog } from "./shell/Disconnected";
import { DropOverlay } from "./shell/DropOverlay";
import { SyncPage } from "./sync/SyncPage";
import { Workspace } from "./Workspace";

const NOTICES = (
    <>
        <RepairNotice />
        <ConflictNotice />
        <BackupNotice />
    </>
);

function renderPage(view: View): ReactNode {
    switch (view.name) {
        case "sync":
            return <SyncPage />;
        case "conflicts":
            return <ConflictsPage />;
        case "backup":
            return <BackupPage />;
        case "import":
            return <ImportPage file={view.file} />;
        case "settings":
            return <SettingsPage />;
        case "duplicates":
            return <DuplicatesPage />;
        case "repair":
            return <RepairPage />;
        default:
            return null;
    }
}

/** Reopens the draft that an earlier tab or run left. */
function useDraftRecovery(): void {
    const { openEditor } = useNavigation();
    const storedDraft = useInitialStoredDrafts()?.at(-1);
    useEffect(() => {
        if (storedDraft !== undefined) {
            const { id, itemId, conflictId } = storedDraft;
            openEditor({ storedDraftId: id, itemId: itemId ?? undefined, conflictId: conflictId ?? undefined });
        }
    }, [storedDraft, openEditor]);
}

/** The workspace with everything that changes notes: the editor, the pages, pasting and dropping. */
export function EditableWorkspace(): ReactNode {
    const { view, editorRequest } = useNavigationState();
    const { showView, openEditor } = useNavigation();
    useDraftRecovery();
    useShortcuts({ createNote: () => openEditor({}) });

    useDocumentEvent("paste", (event) => {
        const text = event.clipboardData?.getData("text/plain") ?? "";
        // The Sync page takes a pasted code itself.
        const isNoteText = text.trim() !== "" && !(view.name === "sync" && isPairingCode(text.trim()));
        if (isNoteText && !isTextField(event.target) && !isWorkspaceCovered()) {
            event.preventDefault();
            openEditor({ initialChanges: { text: normalizeText(text) } });
        }
    });

    return (
        <>
            <Workspace notices={NOTICES} page={renderPage(view)} />
            {editorRequest === null ? <DisconnectedDialog /> : <EditorDialog request={editorRequest} />}
            <RepairPrompt />
            <DropOverlay title="Drop to import" onDropFile={(file) => showView({ name: "import", file })} />
        </>
    );
}
