import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useLockState } from "@/context/lock-context";
import { getVisibleText, type LockState } from "@/lock/lock-session";
import { buildCombinedDraft, buildItemDraft, buildNewDraft, type Draft, type StoredDraft } from "@/models/draft";
import type { Conflict } from "@/models/history";
import type { Item } from "@/models/item";
import { readStoredDrafts } from "@/storage/drafts";
import { readConflicts } from "@/storage/history-queries";
import { requireItem } from "@/storage/item-actions";
import { readItem } from "@/storage/item-queries";
import { readSetting } from "@/storage/settings";
import type { Reader } from "@/storage/transaction";

import { useLockPrompts } from "./use-lock-prompts";
import { useStoreQuery } from "./use-store-query";

/** What an editor opens. With no field set, it is an empty new item. */
export interface EditorRequest {
    itemId?: string;
    /** Combines this conflict with its item. */
    conflictId?: number;
    /** Reopens a draft that an earlier run stored. */
    storedDraftId?: string;
    /** Fields that differ from the item's from the start, such as a shared text. */
    initialChanges?: Partial<Draft>;
}

/** What the editor's form starts from. Only `item` and `lockedVersions` change while it is open. */
export interface EditorSource {
    /** Null for a new item. */
    item: Item | null;
    /** The locked versions whose text the draft holds. */
    lockedVersions: Item[];
    conflictId: number | null;
    storedDraftId: string | null;
    project: string | null;
    /** What leaving without saving keeps. */
    savedDraft: Draft;
    initialDraft: Draft;
}

export type EditorSourceState =
    | { status: "unavailable"; query: UseQueryResult }
    | { status: "masked"; reveal(): Promise<void> }
    | { status: "ready"; source: EditorSource };

interface StoredSource {
    item: Item | null;
    conflict: Conflict | null;
    storedDraft: StoredDraft | null;
    project: string | null;
}

type StartingPoint = Omit<EditorSource, "item" | "lockedVersions">;

async function readStoredSource(reader: Reader, request: EditorRequest): Promise<StoredSource> {
    const { itemId, conflictId, storedDraftId } = request;
    const storedDrafts = storedDraftId === undefined ? [] : await readStoredDrafts(reader);
    const storedDraft = storedDrafts.find(({ id }) => id === storedDraftId) ?? null;
    // A stored draft whose item is gone becomes a new item, so that its text is not lost.
    const readEditedItem = storedDraft === null ? requireItem : readItem;
    const item = itemId === undefined ? null : await readEditedItem(reader, itemId);
    const [conflict = null] =
        item === null || conflictId === undefined ? [] : await readConflicts(reader, [conflictId]);
    return { item, conflict, storedDraft, project: await readSetting(reader, "activeProject") };
}

/** Returns null while a version that the draft needs is locked and not revealed. */
function buildSavedDraft({ item, conflict, project }: StoredSource, lockState: LockState): Draft | null {
    if (item === null) {
        return buildNewDraft(project);
    }
    const text = getVisibleText(lockState, item);
    if (text === null) {
        return null;
    }
    if (conflict === null) {
        return buildItemDraft(item, text);
    }
    const otherText = getVisibleText(lockState, conflict.item);
    return otherText === null
        ? null
        : buildCombinedDraft(buildItemDraft(item, text), buildItemDraft(conflict.item, otherText));
}

/** Loads what an editor starts from. `request` must not change while it is mounted. */
export function useEditorSource(request: EditorRequest): EditorSourceState {
    const { itemId, conflictId, storedDraftId, initialChanges } = request;
    const query = useStoreQuery(["editor", itemId, conflictId, storedDraftId], (reader) =>
        readStoredSource(reader, { itemId, conflictId, storedDraftId }),
    );
    const lockState = useLockState();
    const { requestText } = useLockPrompts();
    // Kept in state, so that the form stays mounted when the session forgets a locked item's text.
    const [startingPoint, setStartingPoint] = useState<StartingPoint | null>(null);

    if (query.data === undefined) {
        return { status: "unavailable", query };
    }
    const { item, conflict, storedDraft, project } = query.data;
    const lockedVersions = [item, conflict?.item].filter((version): version is Item => version?.locked === true);
    if (startingPoint !== null) {
        return { status: "ready", source: { ...startingPoint, item, lockedVersions } };
    }

    const savedDraft = buildSavedDraft(query.data, lockState);
    if (savedDraft !== null) {
        setStartingPoint({
            conflictId: conflict?.entryId ?? null,
            storedDraftId: storedDraft?.id ?? null,
            project,
            savedDraft,
            initialDraft: storedDraft?.draft ?? { ...savedDraft, ...initialChanges },
        });
    }
    return {
        status: "masked",
        async reveal() {
            for (const version of lockedVersions) {
                if ((await requestText(version)) === null) {
                    return;
                }
            }
        },
    };
}
