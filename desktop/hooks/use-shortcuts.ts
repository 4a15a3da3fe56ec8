import { useDocumentEvent } from "./use-document-event";

export interface ShortcutActions {
    focusSearch(): void;
    moveSelection(step: 1 | -1): void;
    openSelection(): void;
    goBack(): void;
}

/** Binds `/`, the vertical arrows, Enter and Escape, except where the focused control has its own use for them. */
export function useShortcuts(actions: ShortcutActions): void {
    useDocumentEvent("keydown", (event) => {
        const isReserved =
            event.defaultPrevented || event.isComposing || event.ctrlKey || event.metaKey || event.altKey;
        if (isReserved || document.querySelector(":popover-open") !== null) {
            return;
        }
        const target = event.target as Element;
        const isListControl = target.matches("body, [role=combobox], [role=listbox]");
        const canMove = isListControl || target.matches(":not(input, .note-pane *)");
        const actionsByKey: Record<string, (() => void) | false> = {
            "/": !target.matches("input") && actions.focusSearch,
            ArrowDown: canMove && (() => actions.moveSelection(1)),
            ArrowUp: canMove && (() => actions.moveSelection(-1)),
            Enter: isListControl && actions.openSelection,
            Escape: actions.goBack,
        };
        const runAction = actionsByKey[event.key];
        if (runAction) {
            event.preventDefault();
            runAction();
        }
    });
}
