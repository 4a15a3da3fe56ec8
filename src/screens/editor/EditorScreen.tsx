import type { ReactNode } from "react";

import { ItemUnavailable } from "@/components/item/ItemUnavailable";
import { MaskedText } from "@/components/item/MaskedText";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useEditorSource } from "@/hooks/use-editor-source";
import { useRunAction } from "@/hooks/use-run-action";
import type { StackRoutes, StackScreenProps } from "@/routing/routes";

import { EditorForm } from "./EditorForm";

function getScreenTitle({ itemId, conflictId }: StackRoutes["Editor"]): string {
    if (conflictId !== undefined) {
        return "Combine edits";
    }
    return itemId === undefined ? "New note" : "Edit note";
}

/** New, Edit and Combine. It loads what the form starts from. */
export function EditorScreen({ route }: StackScreenProps<"Editor">): ReactNode {
    const { sharedText, ...request } = route.params;
    const isShared = sharedText !== undefined;
    const state = useEditorSource({ ...request, initialChanges: isShared ? { text: sharedText } : undefined });
    const runAction = useRunAction();
    const title = getScreenTitle(route.params);

    if (state.status === "unavailable") {
        return <ItemUnavailable title={title} query={state.query} />;
    }
    if (state.status === "ready") {
        return <EditorForm title={title} source={state.source} isShared={isShared} />;
    }
    return (
        <Screen title={title}>
            <ScrollContent>
                <MaskedText message="This note is locked." onUnlock={() => runAction(state.reveal)} />
            </ScrollContent>
        </Screen>
    );
}
