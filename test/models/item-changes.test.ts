import { deriveRevision, formatTimestamp, MAX_TIMESTAMP } from "@/models/item";
import { changeDone, reviveItem } from "@/models/item-changes";

import { START_TIME } from "../support/store";
import { createContext, deleteVersion, editVersion, lockVersion, ORIGINAL, retagVersion } from "./versions";

const formatOffset = (offsetMs) => formatTimestamp(START_TIME + offsetMs);

test("the revision of a note with no history depends only on its updatedAt", () => {
    expect(deriveRevision("1970-01-01T00:00:01.295Z")).toBe("t-zz");
});

describe("an edit", () => {
    test("puts a new revision in front of the others", () => {
        const { revisions } = editVersion(ORIGINAL, { text: "new" }, 5);
        expect(revisions).toEqual([expect.stringMatching(/^\d{10}$/), ...ORIGINAL.revisions]);
    });

    test("keeps the newest 50 revisions", () => {
        const revisions = Array.from({ length: 50 }, (_, index) => `r${index}`);
        const edited = editVersion({ ...ORIGINAL, revisions }, { text: "new" }, 5);
        expect(edited.revisions.slice(1)).toEqual(revisions.slice(0, 49));
    });

    test("never passes the latest accepted time", () => {
        const updatedAt = formatTimestamp(MAX_TIMESTAMP);
        expect(editVersion({ ...ORIGINAL, updatedAt }, { text: "new" }, 5).updatedAt).toBe(updatedAt);
    });

    test("records no tag that has no entry", () => {
        expect(editVersion(ORIGINAL, { tags: ["work", "new"] }, 5).tagChanges).toEqual([]);
    });

    test("updates the entry of a tag that it removes", () => {
        const edited = editVersion(retagVersion(ORIGINAL, "work todo pinned", 5), { tags: ["work"] }, 9);
        expect(edited.tagChanges).toEqual([{ name: "pinned", isPresent: false, changedAt: formatOffset(9) }]);
    });

    test("updates the entry of a tag that it adds again", () => {
        const edited = editVersion(retagVersion(ORIGINAL, "work", 5), { tags: ["work", "TODO"] }, 9);
        expect(edited.tagChanges).toEqual([{ name: "TODO", isPresent: true, changedAt: formatOffset(9) }]);
    });

    test("leaves the entry of a tag that it keeps", () => {
        const pinned = retagVersion(ORIGINAL, "work todo pinned", 5);
        expect(editVersion(pinned, { text: "new" }, 9).tagChanges).toEqual(pinned.tagChanges);
    });
});

describe("a tag change", () => {
    test("changes only the tags and their entries, which are in key order", () => {
        expect(retagVersion(ORIGINAL, "Zoo job todo", 5)).toEqual({
            ...ORIGINAL,
            tags: ["Zoo", "job", "todo"],
            tagChanges: [
                { name: "job", isPresent: true, changedAt: formatOffset(5) },
                { name: "work", isPresent: false, changedAt: formatOffset(5) },
                { name: "Zoo", isPresent: true, changedAt: formatOffset(5) },
            ],
        });
    });

    test("is later than the entry that it replaces, when the clock was set back", () => {
        const { tagChanges } = retagVersion(retagVersion(ORIGINAL, "work", 5), "work todo", -60_000);
        expect(tagChanges).toEqual([{ name: "todo", isPresent: true, changedAt: formatOffset(6) }]);
    });

    test("records a new spelling", () => {
        const { tagChanges } = retagVersion(retagVersion(ORIGINAL, "Work todo", 5), "WORK todo", 9);
        expect(tagChanges).toEqual([{ name: "WORK", isPresent: true, changedAt: formatOffset(9) }]);
    });
});

describe("a done reminder", () => {
    const done = changeDone({ ...ORIGINAL, tags: ["due:2027-01"] }, true, START_TIME + 5);

    test("keeps updatedAt and the revisions", () => {
        expect(done).toMatchObject({
            updatedAt: ORIGINAL.updatedAt,
            revisions: ORIGINAL.revisions,
            doneAt: formatOffset(5),
        });
    });

    test("reopens later than it was done, when the clock was set back", () => {
        expect(changeDone(done, false, 0)).toMatchObject({ doneAt: null, doneChangedAt: formatOffset(6) });
    });

    test.each([
        ["an edit", () => editVersion(done, { tags: ["due:2027-02"] }, 9)],
        ["a tag change", () => retagVersion(done, "due:2027-02", 9)],
    ])("reopens when %s gives it another month", (_, reschedule) => {
        expect(reschedule()).toMatchObject({ doneAt: null, doneChangedAt: formatOffset(9) });
    });

    test("stays done when another tag changes", () => {
        expect(retagVersion(done, "due:2027-01 home", 9).doneAt).toBe(done.doneAt);
    });
});

test("a tombstone remembers the lock, and no title, cipher or tag change", () => {
    const locked = retagVersion({ ...lockVersion(ORIGINAL, 1), title: "Bank" }, "money", 2);
    expect(deleteVersion(locked, 5)).toMatchObject({ locked: true, title: "", cipher: null, tags: [], tagChanges: [] });
});

test("a revived item follows both its tombstone and its copy", () => {
    const tombstone = deleteVersion(ORIGINAL, 5);
    const copy = editVersion(ORIGINAL, { text: "copy" }, 9);
    expect(reviveItem(tombstone, copy, createContext(0))).toMatchObject({
        text: "copy",
        updatedAt: formatOffset(10),
        revisions: [expect.any(String), tombstone.revisions[0], copy.revisions[0], ORIGINAL.revisions[0]],
    });
});

test("a revived locked copy follows every edit but the unlocked one that was deleted", () => {
    const copy = lockVersion(ORIGINAL, 1);
    const laterLocked = lockVersion(copy, 2);
    const tombstone = deleteVersion(editVersion(laterLocked, { text: "unlocked", cipher: null }, 3), 4);
    const ancestorRevisions = [tombstone, copy, laterLocked, ORIGINAL].map((item) => item.revisions[0]);
    expect(reviveItem(tombstone, copy, createContext(5)).revisions.slice(1)).toEqual(ancestorRevisions);
});
