import { useState } from "react";

import { useLockSession } from "@/context/lock-context";
import { useStore } from "@/context/store-context";
import type { LockKey } from "@/lock/cipher";
import { saveDraft } from "@/lock/save-draft";
import {
    changeDraftLock,
    getDraftTags,
    getDraftValidationErrors,
    INBOX_TAG,
    isSameDraft,
    type Draft,
    type DraftValidationErrors,
} from "@/models/draft";
import { replaceDueTag, type Month } from "@/models/due";
import type { Item } from "@/models/item";

import { useDraftMask } from "./use-draft-mask";
import type { EditorSource } from "./use-editor-source";
import { useLockPrompts } from "./use-lock-prompts";
import { useStoredDraft, type DraftStorage } from "./use-stored-draft";
import { useSubmission } from "./use-submission";

export interface Editor extends DraftStorage {
    draft: Draft;
    updateDraft(changes: Partial<Omit<Draft, "isLocked">>): void;
    /** Replaces the due tag. Null removes it. */
    changeDueMonth(month: Month | null): void;
    /** Asks for a password if it has to. Resolves to whether Lock changed. */
    changeLock(isLocked: boolean): Promise<boolean>;
    hasChanges: boolean;
    /** Whether the text must stay off the disk, out of queries and out of screenshots. */
    isSecret: boolean;
    /** While it is true, the view must not show `draft.text`, and offers `requestAccess`. */
    isMasked: boolean;
    requestAccess(): Promise<boolean>;
    /** The messages to show now. An empty field is an error only after Save, and an exceeded limit at once. */
    errors: DraftValidationErrors;
    save(): void;
    /** Saves with the tag `inbox`. Null unless a Save has failed for want of a tag. */
    saveToInbox: (() => void) | null;
    isSaving: boolean;
    saveError: string | null;
}

/** Holds the draft of one editor, with its rules for locking, masking and saving. */
export function useEditor(source: EditorSource, onSaved: (item: Item) => Promise<void> | void): Editor {
    const { item, lockedVersions, conflictId } = source;
    const store = useStore();
    const session = useLockSession();
    const { ensurePassword, requestKey } = useLockPrompts();
    const [draft, setDraft] = useState(source.initialDraft);
    const [hasTriedSaving, setHasTriedSaving] = useState(false);
    const hasChanges = !isSameDraft(draft, source.savedDraft);
    const isSecret = draft.isLocked || lockedVersions.length > 0;
    const draftStorage = useStoredDraft(source, draft, { hasChanges, isSecret });
    // An existing item is never moved into the project for having lost its last tag.
    const projectTag = item === null ? source.project : null;

    function updateDraft(changes: Partial<Draft>): void {
        setDraft((current) => ({ ...current, ...changes }));
    }

    const { isMasked, requestAccess } = useDraftMask({
        isLockOn: draft.isLocked,
        lockedVersions,
        onPasswordReset: () => updateDraft({ text: "" }),
    });

    /** A locked item keeps the key that opened it, which after "Forgot password" is not this device's. */
    async function requestLockKey(): Promise<LockKey | null> {
        const key = session.getState().revealedCiphers.get(item?.cipher ?? "")?.key ?? (await requestKey("save"));
        // The app may have gone to the background under the prompt, and someone else may have set a new password.
        return key !== null && (await requestAccess()) ? key : null;
    }

    const saving = useSubmission(async (fallbackTag: string | null) => {
        setHasTriedSaving(true);
        const isValid = Object.values(getDraftValidationErrors(draft, fallbackTag)).every((error) => error === null);
        if (!isValid || !(await requestAccess())) {
            return;
        }
        const key = draft.isLocked ? await requestLockKey() : null;
        if (draft.isLocked && key === null) {
            return;
        }
        const target = { itemId: item?.id ?? null, conflictId, fallbackTag };
        const savedItem = await saveDraft(store, session, draft, target, key);
        draftStorage.closeDraft();
        await onSaved(savedItem);
    });

    const errors = getDraftValidationErrors(draft, projectTag);
    const hasTags = getDraftTags(draft, projectTag).length > 0;
    return {
        ...draftStorage,
        draft,
        updateDraft,
        changeDueMonth(month) {
            const reopensReminder = month !== null && item !== null && item.doneAt !== null;
            updateDraft({ tags: replaceDueTag(getDraftTags(draft), month), typedTag: "", reopensReminder });
        },
        async changeLock(isLocked) {
            const isAllowed = (!isLocked || (await ensurePassword())) && (await requestAccess());
            if (isAllowed) {
                setDraft((current) => changeDraftLock(current, isLocked));
            }
            return isAllowed;
        },
        hasChanges,
        isSecret,
        isMasked,
        requestAccess,
        errors: {
            title: errors.title,
            text: hasTriedSaving || draft.text.trim() !== "" ? errors.text : null,
            tags: hasTriedSaving || hasTags ? errors.tags : null,
        },
        save: () => saving.submit(projectTag),
        saveToInbox: hasTriedSaving && !hasTags ? () => saving.submit(INBOX_TAG) : null,
        isSaving: saving.isPending,
        saveError: saving.error,
    };
}
