export interface Shortcut {
    label: string;
    /** Values of `KeyboardEvent.key`, after `Mod+` (Ctrl or ⌘), `Alt+` and, for a named key, `Shift+`. */
    keys: readonly string[];
}

/** Every keyboard shortcut, by the section of the `?` dialog that lists it. */
export const SHORTCUT_GROUPS = {
    Everywhere: {
        focusSearch: { label: "Search", keys: ["/"] },
        createNote: { label: "New note", keys: ["n"] },
        focusTags: { label: "Filter tags", keys: ["t"] },
        undo: { label: "Undo", keys: ["u", "Mod+z"] },
        goBack: { label: "Back", keys: ["Escape"] },
        showKeys: { label: "List the keys", keys: ["?"] },
    },
    "Go to": {
        showNotes: { label: "Notes", keys: ["1"] },
        showDue: { label: "Due", keys: ["2"] },
        showTimeline: { label: "Timeline", keys: ["3"] },
        showDeleted: { label: "Recently deleted", keys: ["4"] },
        showSync: { label: "Sync", keys: ["5"] },
        showBackup: { label: "Backup & Import", keys: ["6"] },
        showSettings: { label: "Settings", keys: ["7"] },
    },
    List: {
        selectNext: { label: "Next note", keys: ["ArrowDown", "j"] },
        selectPrevious: { label: "Previous note", keys: ["ArrowUp", "k"] },
        openNote: { label: "Go to the note", keys: ["Enter"] },
        toggleChecked: { label: "Select or unselect", keys: ["x"] },
        checkNext: { label: "Select downward", keys: ["Shift+ArrowDown"] },
        checkPrevious: { label: "Select upward", keys: ["Shift+ArrowUp"] },
        checkAll: { label: "Select all", keys: ["Mod+a"] },
    },
    Note: {
        copyNote: { label: "Copy", keys: ["c"] },
        openLink: { label: "Open the link", keys: ["o"] },
        editNote: { label: "Edit", keys: ["e"] },
        togglePin: { label: "Pin or unpin", keys: ["p"] },
        toggleReveal: { label: "Lock, show or hide", keys: ["l"] },
        toggleDone: { label: "Mark done or reopen", keys: ["d"] },
        restoreNote: { label: "Restore a deleted note", keys: ["r"] },
        showMenu: { label: "More actions", keys: ["m"] },
        deleteNote: { label: "Delete", keys: ["Delete", "Backspace"] },
    },
    Editor: {
        saveDraft: { label: "Save", keys: ["Mod+Enter", "Mod+s"] },
        toggleChecklist: { label: "Checklist", keys: ["Mod+k"] },
    },
} as const satisfies Record<string, Record<string, Shortcut>>;

type Groups = typeof SHORTCUT_GROUPS;

export type ShortcutName = { [Group in keyof Groups]: keyof Groups[Group] }[keyof Groups];

/** The shortcuts that the exported page has too. */
export const READ_ONLY_SHORTCUTS: ReadonlySet<string> = new Set<ShortcutName>([
    "focusSearch",
    "focusTags",
    "goBack",
    "showKeys",
    "showNotes",
    "showDue",
    "showTimeline",
    "selectNext",
    "selectPrevious",
    "openNote",
    "copyNote",
    "openLink",
    "toggleReveal",
    "showMenu",
]);

const SHORTCUTS: Record<ShortcutName, Shortcut> = Object.assign({}, ...Object.values(SHORTCUT_GROUPS));

const KEY_LABELS: Record<string, string> = { ArrowDown: "↓", ArrowUp: "↑", Escape: "Esc", Backspace: "⌫" };

type KeyEvent = Pick<KeyboardEvent, "key" | "code" | "ctrlKey" | "metaKey" | "altKey" | "shiftKey">;

/** On a Cyrillic or Greek layout, a letter stands for the Latin one on the same key. */
function getCharacter({ key, code }: KeyEvent): string {
    const isOtherScript = /\p{L}/u.test(key) && !/\p{Script=Latin}/u.test(key);
    return (isOtherScript ? code.replace("Key", "") : key).toLowerCase();
}

/** Returns whether `event` is one of the keys of the shortcut `name`. */
export function matchesShortcut(event: KeyEvent, name: ShortcutName): boolean {
    // Shift is part of typing a character such as "?", and a keyboard layout decides which.
    const isCharacter = event.key.length === 1;
    const parts = [
        (event.ctrlKey || event.metaKey) && "Mod",
        event.altKey && "Alt",
        event.shiftKey && !isCharacter && "Shift",
        isCharacter ? getCharacter(event) : event.key,
    ];
    return SHORTCUTS[name].keys.includes(parts.filter(Boolean).join("+"));
}

/** Returns the key caps of one entry of `Shortcut.keys`. */
export function listKeyCaps(key: string): string[] {
    const modifierLabel = /Mac|iPad/.test(navigator.userAgent) ? "⌘" : "Ctrl";
    return key.split("+").map((part) => {
        const label = part === "Mod" ? modifierLabel : (KEY_LABELS[part] ?? part);
        return label.length === 1 ? label.toUpperCase() : label;
    });
}

/** Returns the first key of the shortcut `name`, for a tooltip: "Ctrl+Enter". */
export function formatShortcut(name: ShortcutName): string {
    return listKeyCaps(SHORTCUTS[name].keys[0] ?? "").join("+");
}
