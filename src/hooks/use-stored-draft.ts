import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { useVisibilityEffect } from "@/context/use-visibility-effect";
import type { Draft, StoredDraft } from "@/models/draft";
import { describeError } from "@/models/user-error";
import { deleteStoredDraft, readStoredDrafts, writeStoredDraft } from "@/storage/drafts";
import { scheduleErasure } from "@/storage/erasure";

import type { EditorSource } from "./use-editor-source";
import { useRunAction } from "./use-run-action";

export interface DraftStorage {
    /** Stores the draft now, unless it is secret or unchanged. The background does this too. */
    storeDraft(): void;
    /** Gives the draft up and deletes its stored copy. A save does this too. */
    closeDraft(): void;
    /** A function, since the view leaves in the same tick in which the draft closes. */
    isDraftClosed(): boolean;
}

/** Returns the drafts that were stored when the component mounted, or null while they load. */
export function useInitialStoredDrafts(): StoredDraft[] | null {
    const store = useStore();
    const showToast = useShowToast();
    const [drafts, setDrafts] = useState<StoredDraft[] | null>(null);
    useEffect(() => {
        store.read(readStoredDrafts).then(setDrafts, (error: unknown) => {
            showToast({ message: describeError(error) });
            setDrafts([]);
        });
    }, [store, showToast]);
    return drafts;
}

/** Keeps a copy of `draft` on disk from the time that the app goes to the background. A secret is never stored. */
export function useStoredDraft(
    source: EditorSource,
    draft: Draft,
    { hasChanges, isSecret }: { hasChanges: boolean; isSecret: boolean },
): DraftStorage {
    const store = useStore();
    const runAction = useRunAction();
    const [id] = useState(() => source.storedDraftId ?? store.crypto.createUuid());
    // A deleted copy stays in the database's log until an erasure.
    const statusRef = useRef<"absent" | "stored" | "deleted">(source.storedDraftId === null ? "absent" : "stored");
    const isClosedRef = useRef(false);

    function storeDraft(): void {
        if (hasChanges && !isSecret && !isClosedRef.current) {
            statusRef.current = "stored";
            const storedDraft = { id, itemId: source.item?.id ?? null, conflictId: source.conflictId, draft };
            runAction(() => store.write((transaction) => writeStoredDraft(transaction, storedDraft)));
        }
    }

    function deleteCopy(): void {
        if (statusRef.current === "stored") {
            statusRef.current = "deleted";
            runAction(() => store.write((transaction) => deleteStoredDraft(transaction, id)));
        }
    }

    function eraseCopy(): void {
        if (statusRef.current !== "absent") {
            statusRef.current = "absent";
            runAction(() =>
                store.write(async (transaction) => {
                    await deleteStoredDraft(transaction, id);
                    await scheduleErasure(transaction);
                }),
            );
        }
    }

    const removeOutdatedCopy = useEffectEvent(() => (isSecret ? eraseCopy() : deleteCopy()));
    useEffect(() => {
        if (isSecret || !hasChanges) {
            removeOutdatedCopy();
        }
    }, [isSecret, hasChanges]);
    useVisibilityEffect("background", storeDraft);

    return {
        storeDraft,
        isDraftClosed: () => isClosedRef.current,
        closeDraft() {
            isClosedRef.current = true;
            deleteCopy();
        },
    };
}
