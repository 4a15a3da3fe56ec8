import {
    buildCombinedDraft,
    buildNewDraft,
    changeDraftLock,
    getDraftValidationErrors,
    isSameDraft,
} from "@/models/draft";

const DRAFT = { ...buildNewDraft("wifi"), title: "Router", text: "hunter2", isLocked: true };

test("turning Lock off makes the title the first line", () => {
    expect(changeDraftLock(DRAFT, false)).toMatchObject({ title: "", text: "Router\nhunter2", isLocked: false });
});

test("turning Lock on takes no title from the text", () => {
    expect(changeDraftLock({ ...buildNewDraft(null), text: "Router\nhunter2" }, true).title).toBe("");
});

test.each([
    { title: "Modem" },
    { text: "hunter2 " },
    { typedTag: "home" },
    { isLocked: false },
    { reopensReminder: true },
])("%j is a change", (changes) => {
    expect(isSameDraft(DRAFT, { ...DRAFT, ...changes })).toBe(false);
});

test("a title of more than 100 characters is refused", () => {
    expect(getDraftValidationErrors({ ...DRAFT, title: "x".repeat(101) }, null).title).toMatch(/up to 100 characters/);
});

test.each([
    [true, false],
    [false, true],
])("a combination of drafts with Lock %s and %s is locked", (isLocked, isOtherLocked) => {
    expect(buildCombinedDraft({ ...DRAFT, isLocked }, { ...DRAFT, isLocked: isOtherLocked }).isLocked).toBe(true);
});
