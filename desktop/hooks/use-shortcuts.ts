import { matchesShortcut, type ShortcutName } from "../shortcuts";
import { useDocumentEvent } from "./use-document-event";

/** A shortcut whose handler is false or missing keeps its usual effect in the browser. */
export type ShortcutHandlers = Partial<Record<ShortcutName, (() => unknown) | false | null>>;

/** Holding these keys repeats them. Holding Delete must not empty a list. */
const REPEATABLE_SHORTCUTS: ShortcutName[] = ["selectNext", "selectPrevious", "checkNext", "checkPrevious"];

/** The keys that leave the search field for the list. */
const SEARCH_FIELD_KEYS = ["ArrowDown", "ArrowUp", "Enter"];

/** Returns whether `target` takes typed text. */
export function isTextField(target: EventTarget | null): boolean {
    return target instanceof Element && target.matches("input:not([type=checkbox], [type=radio]), textarea, select");
}

/** Returns whether a dialog or the drawer covers the workspace. */
export function isWorkspaceCovered(): boolean {
    return document.querySelector("dialog[open], .sidebar:popover-open") !== null;
}

function isHandledByTarget({ target, key }: KeyboardEvent): boolean {
    const element = target as Element;
    if (key === "Escape") {
        return false;
    }
    if (isTextField(element)) {
        return !(element.matches("[role=search] input") && SEARCH_FIELD_KEYS.includes(key));
    }
    if (key === "Enter") {
        return element.matches("button, a, input, summary");
    }
    // In a note that has the focus, the arrows scroll it and "Select all" takes its text.
    return (key.startsWith("Arrow") || key === "a") && element.closest(".note-pane") !== null;
}

/** Binds `handlers` while the component is mounted, except under a dialog and where the focused control uses the key. */
export function useShortcuts(handlers: ShortcutHandlers): void {
    useDocumentEvent("keydown", (event) => {
        if (event.defaultPrevented || event.isComposing || isWorkspaceCovered() || isHandledByTarget(event)) {
            return;
        }
        const name = (Object.keys(handlers) as ShortcutName[]).find((candidate) => matchesShortcut(event, candidate));
        const handler = name && handlers[name];
        if (handler) {
            event.preventDefault();
            if (!event.repeat || REPEATABLE_SHORTCUTS.includes(name)) {
                handler();
            }
        }
    });
}
