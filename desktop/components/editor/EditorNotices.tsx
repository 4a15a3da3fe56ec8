import type { ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import type { Editor } from "@/hooks/use-editor";
import { getDraftTags } from "@/models/draft";
import { getDueTagHint } from "@/models/tag-input";

import { DisconnectedNotice } from "../shell/Disconnected";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Rows";

interface EditorNoticesProps {
    editor: Editor;
    /** Set while another note holds a link of the draft. */
    onOpenDuplicate: (() => void) | null;
}

/** What stops or failed the save, then hints. */
export function EditorNotices({ editor, onOpenDuplicate }: EditorNoticesProps): ReactNode {
    const { draft, errors, saveError, saveToInbox } = editor;
    const dueTagHint = getDueTagHint(getDraftTags(draft), useDateFormatter().currentMonth);
    return (
        <div className="editor-notices" aria-live="polite">
            <DisconnectedNotice />
            {saveError !== null && <Notice icon="alert" tone="error" message={`Not saved. ${saveError}`} />}
            {errors.text !== null && <Notice icon="alert" tone="error" message={errors.text} />}
            {errors.tags !== null && (
                <Notice icon="tag" tone="error" message={errors.tags}>
                    {saveToInbox && <Button onClick={saveToInbox}>Save to inbox</Button>}
                </Notice>
            )}
            {dueTagHint !== null && <Notice icon="calendar" tone="due" message={dueTagHint} />}
            {onOpenDuplicate !== null && (
                <Notice icon="link" tone="accent" message="You already saved this link.">
                    <Button onClick={onOpenDuplicate}>Show it</Button>
                </Notice>
            )}
        </div>
    );
}
