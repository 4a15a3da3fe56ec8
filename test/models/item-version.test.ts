import { buildItem, buildTombstone } from "@/models/item";
import { compareItemVersions, computeItemVersion } from "@/models/item-version";

import { nodeCrypto } from "../../dev/node/store";

const EARLIER = "2027-01-10T09:41:00.000Z";
const LATER = "2027-01-10T09:41:00.001Z";
const BASE_VERSION = { updatedAt: EARLIER, isDeleted: false, keyCreatedAt: 0, contentHash: "a" };
const ITEM = buildItem("id", { text: "text", tags: ["a", "b"], cipher: null }, EARLIER);

const computeVersion = (changes) => computeItemVersion({ ...ITEM, ...changes }, nodeCrypto);

test.each([
    ["updatedAt", { updatedAt: LATER }, { isDeleted: true, keyCreatedAt: 9, contentHash: "z" }],
    ["isDeleted", { isDeleted: true }, { keyCreatedAt: 9, contentHash: "z" }],
    ["keyCreatedAt", { keyCreatedAt: 1 }, { contentHash: "z" }],
    ["contentHash", { contentHash: "b" }, {}],
])("%s outranks the fields after it", (_, winnerFields, loserFields) => {
    const winner = { ...BASE_VERSION, ...winnerFields };
    const loser = { ...BASE_VERSION, ...loserFields };
    expect(compareItemVersions(winner, loser)).toBeGreaterThan(0);
    expect(compareItemVersions(loser, winner)).toBeLessThan(0);
});

test("equal items have equal versions", () => {
    expect(compareItemVersions(computeVersion({}), computeVersion({}))).toBe(0);
});

test.each([{ text: "text " }, { tags: ["b", "a"] }, { tags: ["A", "b"] }, { tags: ["ab"] }, { doneAt: LATER }])(
    "the content hash changes with %j",
    (changes) => {
        expect(computeVersion(changes).contentHash).not.toBe(computeVersion({}).contentHash);
    },
);

test("a tombstone has no content hash", () => {
    expect(computeVersion(buildTombstone(ITEM, LATER))).toEqual({
        updatedAt: LATER,
        isDeleted: true,
        keyCreatedAt: 0,
        contentHash: "",
    });
});
