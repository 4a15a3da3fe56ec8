import { formatTimestamp, MAX_TIMESTAMP } from "@/models/item";
import { changeDone } from "@/models/item-changes";
import { mergeItems } from "@/models/item-merge";
import { computeItemHash } from "@/storage/item-hash";

import { nodeCrypto } from "../../dev/node/store";
import { START_TIME } from "../support/store";
import { buildCipher, deleteVersion, editVersion, lockVersion, ORIGINAL, retagVersion } from "./versions";

/** Merges in both orders, which must agree. */
function mergeBothWays(first, second) {
    const merged = mergeItems(first, second);
    expect(mergeItems(second, first)).toEqual(merged);
    return merged;
}

const mergeTags = (first, second) => mergeBothWays(first, second).tags.join(" ");

describe("the winner is", () => {
    test("the later edit, whole", () => {
        const later = editVersion(ORIGINAL, { text: "a", tags: ["a"] }, 9);
        expect(mergeBothWays(later, editVersion(ORIGINAL, { text: "b", tags: ["b"] }, 5))).toEqual(later);
    });

    test("an edit over an earlier deletion", () => {
        const edited = editVersion(ORIGINAL, { text: "a" }, 9);
        expect(mergeBothWays(edited, deleteVersion(ORIGINAL, 5))).toEqual(edited);
    });

    test("the deletion, at equal times", () => {
        const tombstone = deleteVersion(ORIGINAL, 5);
        expect(mergeBothWays(tombstone, lockVersion(ORIGINAL, 5))).toEqual(tombstone);
    });

    test("the newer key, for one edit", () => {
        const locked = lockVersion(ORIGINAL, 5);
        const rekeyed = { ...locked, cipher: buildCipher(2) };
        expect(mergeBothWays(locked, rekeyed)).toEqual(rekeyed);
    });

    test("a later edit over a newer key", () => {
        const locked = lockVersion(ORIGINAL, 5);
        const edited = editVersion(locked, { title: "Bank" }, 9);
        expect(mergeBothWays(edited, { ...locked, cipher: buildCipher(2) })).toEqual(edited);
    });

    test("the greater revision, at equal times", () => {
        const lesser = editVersion(ORIGINAL, { text: "z" }, 5);
        const greater = editVersion(ORIGINAL, { text: "a" }, 5);
        expect(mergeBothWays(lesser, greater)).toEqual(greater);
    });

    test("the greater content, for two format 1 notes of one time", () => {
        expect(mergeBothWays({ ...ORIGINAL, text: "a" }, { ...ORIGINAL, text: "b" }).text).toBe("b");
    });

    test("the descendant, where the time cannot advance", () => {
        const ancestor = { ...ORIGINAL, updatedAt: formatTimestamp(MAX_TIMESTAMP) };
        expect(mergeBothWays(ancestor, editVersion(ancestor, { text: "new" }, 5)).text).toBe("new");
    });
});

test("a winning tombstone takes no tag change and no done state", () => {
    const tombstone = deleteVersion(ORIGINAL, 5);
    const changed = changeDone(retagVersion(ORIGINAL, "job", 9), true, START_TIME + 9);
    expect(mergeBothWays(tombstone, changed)).toEqual(tombstone);
});

describe("tag changes", () => {
    test("of one device arrive in that device's order", () => {
        const changed = retagVersion(ORIGINAL, "b work todo a", 5);
        expect(mergeBothWays(changed, ORIGINAL)).toEqual(changed);
    });

    test("apply to a later edit, the added tags last and in key order", () => {
        const edited = editVersion(ORIGINAL, { tags: ["work", "todo", "x"] }, 9);
        const changed = retagVersion(retagVersion(ORIGINAL, "work todo B a", 4), "work B a", 5);
        expect(mergeTags(edited, changed)).toBe("work x a B");
    });

    test("keep the position of each renamed tag", () => {
        expect(mergeTags(retagVersion(ORIGINAL, "job todo", 5), retagVersion(ORIGINAL, "work next", 9))).toBe(
            "job next",
        );
    });

    test.each([
        ["an addition", 5, 9, "work todo x"],
        ["a removal", 9, 5, "work todo"],
        ["the addition, at equal times", 5, 5, "work todo x"],
    ])("of one tag end in the later one: %s", (_, removalOffset, additionOffset, expected) => {
        const removed = retagVersion(retagVersion(ORIGINAL, "work todo x", 1), "work todo", removalOffset);
        expect(mergeTags(removed, retagVersion(ORIGINAL, "work todo x", additionOffset))).toBe(expected);
    });

    test("of one time converge on one spelling", () => {
        expect(mergeTags(retagVersion(ORIGINAL, "work todo X", 5), retagVersion(ORIGINAL, "work todo x", 5))).toBe(
            "work todo x",
        );
    });

    test("respell a tag of a later edit", () => {
        expect(mergeTags(retagVersion(ORIGINAL, "Work todo", 5), editVersion(ORIGINAL, { text: "a" }, 9))).toBe(
            "Work todo",
        );
    });

    test("that would leave no tag leave the winner's", () => {
        expect(mergeTags(retagVersion(ORIGINAL, "work", 5), retagVersion(ORIGINAL, "todo", 9))).toBe("todo");
    });

    test("that were set aside do not return after the next tag change", () => {
        const merged = mergeItems(retagVersion(ORIGINAL, "work", 5), retagVersion(ORIGINAL, "todo", 9));
        expect(mergeTags(retagVersion(merged, "todo x", 20), merged)).toBe("todo x");
    });

    test.each([
        [31, 32],
        [32, 32],
    ])("add to %i tags only up to the limit", (tagCount, expectedCount) => {
        const tags = Array.from({ length: tagCount }, (_, index) => `tag${index}`);
        const merged = mergeBothWays(editVersion(ORIGINAL, { tags }, 9), retagVersion(ORIGINAL, "work todo x", 5));
        expect(merged.tags).toEqual([...tags, "x"].slice(0, expectedCount));
    });

    test.each(["__proto__", "constructor"])("carry the tag %s", (tag) => {
        const changed = retagVersion(ORIGINAL, `work todo ${tag}`, 5);
        expect(mergeTags(changed, editVersion(ORIGINAL, { text: "a" }, 9))).toBe(`work todo ${tag}`);
    });
});

describe("the done state", () => {
    const reminder = { ...ORIGINAL, tags: ["due:2027-01"] };
    const done = changeDone(reminder, true, START_TIME + 5);

    test("joins a later edit", () => {
        expect(mergeBothWays(done, editVersion(reminder, { text: "a" }, 9))).toMatchObject({
            text: "a",
            doneAt: done.doneAt,
        });
    });

    test("follows the later change", () => {
        expect(mergeBothWays(done, changeDone(done, false, START_TIME + 9)).doneAt).toBeNull();
    });

    test("is done, at equal times", () => {
        expect(mergeBothWays(done, changeDone(reminder, false, START_TIME + 5)).doneAt).toBe(done.doneAt);
    });

    test("does not complete a reminder that was postponed later", () => {
        expect(mergeBothWays(done, retagVersion(reminder, "due:2027-02", 9)).doneAt).toBeNull();
    });
});

test.each([
    { id: "other" },
    { title: "other" },
    { text: "other" },
    { tags: ["todo", "work"] },
    { locked: true },
    { cipher: buildCipher(1) },
    { createdAt: formatTimestamp(0) },
    { updatedAt: formatTimestamp(0) },
    { deletedAt: formatTimestamp(0) },
    { doneAt: formatTimestamp(0) },
    { doneChangedAt: formatTimestamp(0) },
    { revisions: ["other"] },
    { tagChanges: [{ name: "x", isPresent: false, changedAt: formatTimestamp(0) }] },
])("the hash covers %j", (changes) => {
    expect(computeItemHash({ ...ORIGINAL, ...changes }, nodeCrypto)).not.toBe(computeItemHash(ORIGINAL, nodeCrypto));
});
