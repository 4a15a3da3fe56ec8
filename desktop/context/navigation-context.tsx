import { useState, type PropsWithChildren, type ReactNode } from "react";

import { createRequiredContext } from "@/context/required-context";
import type { EditorRequest } from "@/hooks/use-editor-source";
import type { SearchState } from "@/hooks/use-search-results";
import type { PickedFile } from "@/services/file-system";

/** The views that show a list beside a note. The others are pages. */
const LIST_VIEW_NAMES = ["search", "due", "timeline", "deleted"] as const;

export type View =
    | { name: "search"; search?: Partial<SearchState> }
    | { name: "due" | "timeline" | "deleted" }
    | { name: "sync" | "conflicts" | "backup" | "settings" | "duplicates" | "repair" }
    | { name: "import"; file: PickedFile };

export interface NavigationState {
    view: View;
    /** A note that is shown whether or not the list has it, until a row is chosen. */
    openedItemId: string | null;
    editorRequest: EditorRequest | null;
}

export interface Navigation {
    showView(view: View): void;
    /** Shows the notes that carry `tag`. */
    searchTag(tag: string): void;
    /** Shows the note `itemId` beside the current list, or beside Recent. Null returns to the list's own row. */
    openItem(itemId: string | null): void;
    openEditor(request: EditorRequest): void;
    closeEditor(): void;
}

const INITIAL_STATE: NavigationState = { view: { name: "search" }, openedItemId: null, editorRequest: null };

const [NavigationContext, useNavigation] = createRequiredContext<Navigation>("NavigationContext");
const [NavigationStateContext, useNavigationState] = createRequiredContext<NavigationState>("NavigationStateContext");

export { useNavigation, useNavigationState };

/** Returns whether `view` shows a list beside a note. */
export function isListView(view: View): boolean {
    return LIST_VIEW_NAMES.some((name) => name === view.name);
}

/** Holds which view, note and editor are open. Nothing of it enters the address or the browser's history. */
export function NavigationProvider({ children }: PropsWithChildren): ReactNode {
    const [state, setState] = useState(INITIAL_STATE);

    function showView(view: View): void {
        setState((current) => ({ ...current, view, openedItemId: null }));
    }

    function openItem(openedItemId: string | null): void {
        setState((current) => {
            if (openedItemId === null) {
                return current.openedItemId === null ? current : { ...current, openedItemId };
            }
            const view =
                isListView(current.view) && current.view.name !== "deleted" ? current.view : INITIAL_STATE.view;
            return { ...current, openedItemId, view };
        });
    }

    const navigation: Navigation = {
        showView,
        openItem,
        searchTag: (tag) => showView({ name: "search", search: { query: `${tag} ` } }),
        openEditor: (editorRequest) => setState((current) => ({ ...current, editorRequest })),
        closeEditor: () => setState((current) => ({ ...current, editorRequest: null })),
    };
    return (
        <NavigationContext value={navigation}>
            <NavigationStateContext value={state}>{children}</NavigationStateContext>
        </NavigationContext>
    );
}
