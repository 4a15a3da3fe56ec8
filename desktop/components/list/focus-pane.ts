import { flushSync } from "react-dom";

const PANE_SELECTORS = {
    search: "[role=search] input",
    list: ".note-list",
    note: ".note-pane [data-main-action]",
};

/** Moves the focus to a pane. A hidden pane takes none, so the state change `showPane` is rendered first. */
export function focusPane(pane: keyof typeof PANE_SELECTORS, showPane?: () => void): void {
    if (showPane !== undefined) {
        flushSync(showPane);
    }
    const element = document.querySelector<HTMLElement>(PANE_SELECTORS[pane]);
    element?.focus();
    if (element instanceof HTMLInputElement) {
        element.select();
    }
}
