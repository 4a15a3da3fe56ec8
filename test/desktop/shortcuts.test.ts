import { matchesShortcut, SHORTCUT_GROUPS } from "../../desktop/shortcuts";

test("no key belongs to two shortcuts", () => {
    const keys = Object.values(SHORTCUT_GROUPS).flatMap((group) => Object.values(group).flatMap(({ keys }) => keys));
    expect(new Set(keys).size).toBe(keys.length);
});

test("a letter with Ctrl stays the browser's", () => {
    expect(matchesShortcut({ key: "c", code: "KeyC", ctrlKey: true }, "copyNote")).toBe(false);
});

test("a character that is typed with Shift matches", () => {
    expect(matchesShortcut({ key: "?", code: "Slash", shiftKey: true }, "showKeys")).toBe(true);
});

test("a Cyrillic layout has the same letter keys", () => {
    expect(matchesShortcut({ key: "т", code: "KeyN" }, "createNote")).toBe(true);
});
