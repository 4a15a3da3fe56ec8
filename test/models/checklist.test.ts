import { toggleCheckbox } from "@/models/checklist";

test("ticking changes one mark and nothing else", () => {
    expect(toggleCheckbox("List \n- [ ] Rice\n  * [ ] Rice\n", 2, "Rice")).toBe("List \n- [ ] Rice\n  * [x] Rice\n");
});

test("unticking leaves brackets in the entry's text alone", () => {
    expect(toggleCheckbox("- [X] Fix a[i]", 0, "Fix a[i]")).toBe("- [ ] Fix a[i]");
});

test("a line that now holds another entry is not ticked", () => {
    expect(toggleCheckbox("- [ ] Limes\n- [ ] Rice", 0, "Rice")).toBe("- [ ] Limes\n- [ ] Rice");
});

test("a line that no longer exists is not added", () => {
    expect(toggleCheckbox("- [ ] Rice", 3, "Rice")).toBe("- [ ] Rice");
});
