import { useState, type ReactNode } from "react";

import { ItemUnavailable } from "@/components/item/ItemUnavailable";
import { MaskedText } from "@/components/item/MaskedText";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useLockState } from "@/context/lock-context";
import { useItemActions } from "@/actions/use-item-actions";
import { useStoreQuery } from "@/hooks/use-store-query";
import { getVisibleText, type LockState } from "@/lock/lock-session";
import type { Item } from "@/models/item";
import type { StackScreenProps } from "@/routing/routes";
import { requireItem } from "@/storage/item-actions";
import { readSetting } from "@/storage/settings";

import type { Draft } from "./draft";
import { EditorForm } from "./EditorForm";

interface EditorSource {
    item: Item | null;
    project: string | null;
}

/** Returns null while the item is locked and not revealed. */
function buildSavedDraft({ item, project }: EditorSource, lockState: LockState): Draft | null {
    if (item === null) {
        return { text: "", tags: project === null ? [] : [project], typedTag: "", isLocked: false };
    }
    const text = getVisibleText(lockState, item);
    return text === null ? null : { text, tags: item.tags, typedTag: "", isLocked: item.locked };
}

/** New and Edit. It loads what the form starts from. */
export function EditorScreen({ route }: StackScreenProps<"Editor">): ReactNode {
    const { itemId, sharedText } = route.params;
    const title = itemId === undefined ? "New note" : "Edit note";
    const query = useStoreQuery(["editor", route.key], async (reader) => ({
        item: itemId === undefined ? null : await requireItem(reader, itemId),
        project: await readSetting(reader, "activeProject"),
    }));
    const lockState = useLockState();
    const actions = useItemActions();
    // Kept in state, so that the form stays mounted when the session forgets a locked item's text.
    const [savedDraft, setSavedDraft] = useState<Draft | null>(null);

    if (query.data === undefined) {
        return <ItemUnavailable title={title} query={query} />;
    }
    if (savedDraft !== null) {
        return <EditorForm title={title} {...query.data} savedDraft={savedDraft} sharedText={sharedText} />;
    }
    const { item } = query.data;
    const draft = buildSavedDraft(query.data, lockState);
    if (draft !== null) {
        setSavedDraft(draft);
    }
    return (
        <Screen title={title}>
            <ScrollContent>
                {item !== null && (
                    <MaskedText message="This note is locked." onUnlock={() => actions.revealItem(item)} />
                )}
            </ScrollContent>
        </Screen>
    );
}
