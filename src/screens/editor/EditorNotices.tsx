import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { useDateFormatter } from "@/context/today-context";
import type { Editor } from "@/hooks/use-editor";
import { getDraftTags } from "@/models/draft";
import { getDueTagHint } from "@/models/tag-input";

interface EditorNoticesProps {
    editor: Editor;
    /** Set while another item holds a link of the draft. */
    onOpenDuplicate: (() => void) | null;
}

/** What stops or failed the save, then hints. They sit above the keyboard, and scroll when they are many. */
export function EditorNotices({ editor, onOpenDuplicate }: EditorNoticesProps): ReactNode {
    const { draft, errors, saveError, saveToInbox } = editor;
    const dueTagHint = getDueTagHint(getDraftTags(draft), useDateFormatter().currentMonth);
    if ([saveError, errors.text, errors.tags, dueTagHint, onOpenDuplicate].every((value) => value === null)) {
        return null;
    }
    return (
        <ScrollView
            className="max-h-3/5 grow-0"
            contentContainerClassName="gap-2 px-4 py-2"
            keyboardShouldPersistTaps="always"
        >
            {saveError !== null && <Notice icon="warning-outline" tone="error" message={`Not saved. ${saveError}`} />}
            {errors.text !== null && <Notice icon="alert-circle-outline" tone="error" message={errors.text} />}
            {errors.tags !== null && (
                <Notice
                    icon="pricetag-outline"
                    tone="error"
                    message={errors.tags}
                    action={saveToInbox === null ? undefined : { label: "Save to inbox", onPress: saveToInbox }}
                />
            )}
            {dueTagHint !== null && <Notice icon="calendar-outline" tone="due" message={dueTagHint} />}
            {onOpenDuplicate !== null && (
                <Notice
                    icon="link-outline"
                    tone="accent"
                    message="You already saved this link."
                    action={{ label: "Open", onPress: onOpenDuplicate }}
                />
            )}
        </ScrollView>
    );
}
