import { useDeferredValue, type ReactNode } from "react";

import { useShowToast } from "@/context/toast-context";
import { useDuplicateLink } from "@/hooks/use-duplicate-link";
import { useEditor } from "@/hooks/use-editor";
import type { EditorSource } from "@/hooks/use-editor-source";
import { useRunAction } from "@/hooks/use-run-action";
import { insertPassword, toggleChecklist } from "@/models/text-editing";
import { splitFirstLine } from "@/models/title";

import { useOpenDialog } from "../../context/dialog-context";
import { useNavigation } from "../../context/navigation-context";
import { useDraftProtection } from "../../hooks/use-draft-protection";
import { useTextArea } from "../../hooks/use-text-area";
import { matchesShortcut } from "../../shortcuts";
import { TitleField } from "../lock/TitleField";
import { Button, IconButton } from "../ui/Button";
import { useConfirm } from "../ui/confirm";
import { Modal } from "../ui/Dialog";
import { EmptyState } from "../ui/EmptyState";
import { PLAIN_INPUT_PROPS, Switch } from "../ui/Fields";
import { EditorNotices } from "./EditorNotices";
import { GeneratorDialog } from "./GeneratorDialog";
import { TagsField } from "./TagsField";

const DISCARD_QUESTION = { title: "Discard your changes?", confirmLabel: "Discard", cancelLabel: "Keep editing" };

function getEditorTitle({ item, conflictId }: EditorSource): string {
    if (conflictId !== null) {
        return "Combine edits";
    }
    return item === null ? "New note" : "Edit note";
}

/** The text of a note, with its tags and tools. `isPasted` starts in Tags, since the text is already there. */
export function EditorForm({ source, isPasted }: { source: EditorSource; isPasted: boolean }): ReactNode {
    const { closeEditor, openItem } = useNavigation();
    const showToast = useShowToast();
    const openDialog = useOpenDialog();
    const confirm = useConfirm();
    const runAction = useRunAction();
    const editor = useEditor(source, (savedItem) => {
        closeEditor();
        showToast({ message: "Saved" });
        if (source.conflictId === null) {
            openItem(savedItem.id);
        }
    });
    const { draft, updateDraft, isMasked } = editor;
    const { textAreaRef, handleChange, editText } = useTextArea(draft.text, (text) => updateDraft({ text }));
    const deferredText = useDeferredValue(draft.text);
    const publicText = editor.isSecret ? draft.title : deferredText;
    const duplicateId = useDuplicateLink(publicText, source.item?.id ?? null);
    const firstLineSplit = draft.isLocked && !isMasked ? splitFirstLine(draft.text) : null;
    const title = getEditorTitle(source);
    useDraftProtection(editor);

    async function leaveEditor(nextItemId?: string): Promise<void> {
        if (!editor.hasChanges || (await confirm(DISCARD_QUESTION))) {
            editor.closeDraft();
            closeEditor();
            if (nextItemId !== undefined) {
                openItem(nextItemId);
            }
        }
    }

    async function generatePassword(): Promise<void> {
        const password = await openDialog<string>((close) => <GeneratorDialog onClose={close} />);
        if (password !== null && (await editor.changeLock(true))) {
            editText((text, selection) => insertPassword(text, selection, password));
        }
    }

    function handleKeyDown(event: KeyboardEvent): void {
        if (matchesShortcut(event, "saveDraft")) {
            event.preventDefault();
            editor.save();
        } else if (matchesShortcut(event, "toggleChecklist") && !isMasked) {
            event.preventDefault();
            editText(toggleChecklist);
        }
    }

    return (
        <Modal className="editor" aria-label={title} onDismiss={() => void leaveEditor()} onKey={handleKeyDown}>
            <div className="toolbar">
                <h2 className="name">{title}</h2>
                <Button shortcut="goBack" onClick={() => void leaveEditor()}>
                    Cancel
                </Button>
                <Button variant="primary" shortcut="saveDraft" aria-disabled={editor.isSaving} onClick={editor.save}>
                    Save
                </Button>
            </div>
            {draft.isLocked && (
                <TitleField
                    title={draft.title}
                    firstLine={firstLineSplit?.title}
                    onChangeTitle={(nextTitle) => updateDraft({ title: nextTitle })}
                    onAcceptFirstLine={() => updateDraft({ ...firstLineSplit })}
                />
            )}
            {isMasked ? (
                <EmptyState
                    icon="locked"
                    tone="lock"
                    title="Your draft is safe"
                    message="It is hidden until you unlock it."
                >
                    <Button variant="primary" autoFocus onClick={() => runAction(editor.requestAccess)}>
                        Unlock
                    </Button>
                </EmptyState>
            ) : (
                <textarea
                    ref={textAreaRef}
                    aria-label="Note text"
                    placeholder="A link, a command, a note or a password"
                    dir="auto"
                    data-autofocus={!isPasted || undefined}
                    {...PLAIN_INPUT_PROPS}
                    value={draft.text}
                    onChange={handleChange}
                />
            )}
            <EditorNotices
                editor={editor}
                onOpenDuplicate={duplicateId === null ? null : () => void leaveEditor(duplicateId)}
            />
            <TagsField editor={editor} publicText={publicText} isAutofocused={isPasted} />
            <div className="editor-tools">
                <IconButton
                    icon="checklist"
                    label="Checklist"
                    shortcut="toggleChecklist"
                    disabled={isMasked}
                    onClick={() => editText(toggleChecklist)}
                />
                <IconButton
                    icon="key"
                    label="Generate a password"
                    disabled={isMasked}
                    onClick={() => runAction(generatePassword)}
                />
                <Switch
                    label="Lock"
                    isOn={draft.isLocked}
                    onChange={(isOn) => runAction(() => editor.changeLock(isOn))}
                />
            </div>
        </Modal>
    );
}
