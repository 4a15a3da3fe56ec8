import { describeTimeLeft, findDisposition } from "@/models/history";
import { buildItem, buildTombstone, deriveRevision, formatTimestamp } from "@/models/item";
import { mergeItems } from "@/models/item-merge";
import { buildTwinTombstone } from "@/models/twins";

import { START_TIME } from "../support/store";
import { buildCipher, deleteVersion, editVersion, lockVersion, ORIGINAL, retagVersion } from "./versions";

const DAY_MS = 24 * 3_600_000;
const LATER = formatTimestamp(START_TIME + 60_000);

const edited = editVersion(ORIGINAL, { text: "edited" }, 5);
const locked = lockVersion(ORIGINAL, 5);
const format1Note = buildItem("id", { text: "format 1", tags: ["a"], cipher: null }, ORIGINAL.createdAt, LATER);
const format1Tombstone = buildTombstone({ ...ORIGINAL, revisions: [deriveRevision(LATER)] }, LATER);

test.each([
    ["an equal edit", "dropped", edited, editVersion(ORIGINAL, { text: "edited" }, 9)],
    [
        "an equal edit with a tag change",
        "dropped",
        edited,
        retagVersion(editVersion(ORIGINAL, { text: "edited" }, 9), "job", 10),
    ],
    ["a tag change", "dropped", ORIGINAL, retagVersion(ORIGINAL, "job", 9)],
    ["a key change", "dropped", locked, { ...locked, cipher: buildCipher(2) }],
    ["a later edit", "earlier", ORIGINAL, editVersion(edited, { text: "again" }, 9)],
    ["a later edit of the tags", "earlier", ORIGINAL, editVersion(ORIGINAL, { tags: ["work"] }, 9)],
    ["a later edit of the title", "earlier", locked, editVersion(locked, { title: "Bank" }, 9)],
    ["a later edit under a newer key", "earlier", locked, editVersion(locked, { cipher: buildCipher(2) }, 9)],
    ["a later removal of the lock", "earlier", locked, editVersion(locked, { text: "a", cipher: null }, 9)],
    ["a later deletion", "deleted", ORIGINAL, deleteVersion(edited, 9)],
    ["the deletion of a locked note", "deleted", locked, deleteVersion(locked, 9)],
    ["a later lock", "erased", ORIGINAL, locked],
    ["a later lock and deletion", "erased", ORIGINAL, deleteVersion(locked, 9)],
    ["an edit that never saw it", "conflict", edited, editVersion(ORIGINAL, { text: "other" }, 9)],
    ["a lock that never saw it", "conflict", edited, lockVersion(ORIGINAL, 9)],
    ["a deletion that never saw it", "conflict", edited, deleteVersion(ORIGINAL, 9)],
    ["a format 1 note", "earlier", edited, format1Note],
    ["an unlocked format 1 note, when it was locked", "conflict", locked, format1Note],
    [
        "a locked format 1 note, when it was unlocked",
        "conflict",
        edited,
        { ...format1Note, locked: true, text: "", cipher: buildCipher(1) },
    ],
    ["a format 1 deletion, when it was locked", "deleted", locked, format1Tombstone],
    ["the tombstone of a twin", "dropped", ORIGINAL, buildTwinTombstone(ORIGINAL)],
    [
        "the tombstone of a twin, when it had a tag change",
        "deleted",
        retagVersion(ORIGINAL, "job", 9),
        buildTwinTombstone(ORIGINAL),
    ],
    [
        "the tombstone of a twin, when it was another version",
        "conflict",
        { ...ORIGINAL, updatedAt: formatTimestamp(0), revisions: ["t-0"] },
        buildTwinTombstone(ORIGINAL),
    ],
    ["an edit, when it was a tombstone", "dropped", deleteVersion(ORIGINAL, 1), edited],
])("a version replaced by %s is: %s", (_, expected, stored, incoming) => {
    expect(findDisposition(stored, mergeItems(stored, incoming))).toBe(expected);
});

test.each([
    [0, "30 days left"],
    [-3_600_000, "30 days left"],
    [DAY_MS - 1, "30 days left"],
    [DAY_MS, "29 days left"],
    [29 * DAY_MS - 1, "2 days left"],
    [29 * DAY_MS, "Last day"],
])("%i ms after a deletion just before a change of daylight saving time: %s", (elapsedMs, expected) => {
    const replacedAt = Date.parse("2027-03-10T23:30:00-05:00");
    expect(describeTimeLeft({ replacedAt }, replacedAt + elapsedMs)).toBe(expected);
});
