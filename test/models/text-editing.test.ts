import { continueChecklist, insertPassword, toggleChecklist } from "@/models/text-editing";

/** One `|` marks a caret, and two mark a selection. */
function parseMarkedText(markedText) {
    const start = markedText.indexOf("|");
    const end = Math.max(start, markedText.lastIndexOf("|") - 1);
    return { text: markedText.replaceAll("|", ""), selection: { start, end } };
}

const formatEdit = (edit) => edit && `${edit.text.slice(0, edit.caret)}|${edit.text.slice(edit.caret)}`;

test.each([
    ["|", "- [ ] |"],
    ["|\nMilk", "- [ ] |\nMilk"],
    ["Shop\nMi|lk\nEggs", "Shop\n- [ ] Milk|\nEggs"],
    ["  - Milk|", "  - [ ] Milk|"],
    ["- [x] Mi|lk", "Milk|"],
    ["|Milk\n\n- [x] Eggs|", "- [ ] Milk\n\n- [x] Eggs|"],
    ["|- [ ] Milk\n\n- [x] Eggs|", "Milk\n\nEggs|"],
])("the checklist button turns %j into %j", (markedText, expected) => {
    const { text, selection } = parseMarkedText(markedText);
    expect(formatEdit(toggleChecklist(text, selection))).toBe(expected);
});

test.each([
    ["- [x] Milk|", "- [x] Milk\n- [ ] |"],
    ["  - [ ] Milk|\nEggs", "  - [ ] Milk\n  - [ ] |\nEggs"],
    ["- [ ] Milk|Eggs", "- [ ] Milk\n- [ ] |Eggs"],
    ["- [ ] Milk\n- [ ] |", "- [ ] Milk\n|"],
    ["- [ ] Milk\n|", null],
    ["|- [ ] Milk", null],
    ["- Milk|", null],
])("Enter in %j gives %j", (markedText, expected) => {
    const { text, selection } = parseMarkedText(markedText);
    expect(formatEdit(continueChecklist(text, markedText.replace("|", "\n"), selection.end))).toBe(expected);
});

test("Enter at the end continues a checklist when the known caret is out of date", () => {
    expect(formatEdit(continueChecklist("- [ ] Milk", "- [ ] Milk\n", 0))).toBe("- [ ] Milk\n- [ ] |");
});

test.each(["- [ ] Milks", "- [ ] Milk\nEggs\n", "- [ ] Silk\n"])("the change to %j is not Enter", (text) => {
    expect(continueChecklist("- [ ] Milk", text, 10)).toBeNull();
});

test.each([
    ["|", "Password: $&x|"],
    ["Username: ad|min\nNotes", "Username: admin\nPassword: $&x|\nNotes"],
    ["PIN:|", "PIN: $&x|"],
    ["Password: |", "Password: $&x|"],
    ["Password: |old|\nNotes", "Password: $&x|\nNotes"],
])("a generated password turns %j into %j", (markedText, expected) => {
    const { text, selection } = parseMarkedText(markedText);
    expect(formatEdit(insertPassword(text, selection, "$&x"))).toBe(expected);
});
