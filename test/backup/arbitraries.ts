import * as fc from "fast-check";

import { encodeCipher } from "@/models/cipher-layout";
import { buildItem, formatTimestamp, MAX_TIMESTAMP } from "@/models/item";
import { indexTagChanges, sortTagChanges } from "@/models/item-changes";
import { getTagsValidationError, parseTags } from "@/models/tags";
import { normalizeText } from "@/models/text";

/** A structurally valid cipher that no password opens. */
export function buildCipher(keyCreatedAt = 1, fillByte = 0) {
    const header = { iterationCount: 200_000, salt: new Uint8Array(16), keyCreatedAt };
    return encodeCipher({ header, iv: new Uint8Array(12), ciphertext: new Uint8Array(20).fill(fillByte) });
}

export const CIPHER = buildCipher();

const SYNTAX_FRAGMENTS = [
    "\n",
    "\n",
    " ",
    "\\",
    "---",
    "#",
    "locked:",
    "<!-- id=x",
    " -->",
    "<!-- end -->",
    "<!-- tagleaf format=2 -->",
    "%3E",
    "@",
    "=",
    "\u2028",
    "\uFEFF",
];
const fragmentArbitrary = fc.oneof(
    { arbitrary: fc.constantFrom(...SYNTAX_FRAGMENTS), weight: 4 },
    { arbitrary: fc.string({ unit: "binary", maxLength: 4 }), weight: 1 },
);
const timestampArbitrary = fc.integer({ min: Date.UTC(1969, 0, 1), max: MAX_TIMESTAMP }).map(formatTimestamp);

const textArbitrary = fc
    .string({ unit: fragmentArbitrary, maxLength: 16 })
    .map(normalizeText)
    .filter((text) => text.trim() !== "");

const tagsArbitrary = fc
    .string({ unit: fragmentArbitrary })
    .map(parseTags)
    .filter((tags) => getTagsValidationError(tags) === null);

const tagChangeArbitrary = fc.record(
    { name: tagsArbitrary.map(([name]) => name), isPresent: fc.boolean(), changedAt: timestampArbitrary },
    { noNullPrototype: true },
);

const bodyArbitrary = fc.oneof(
    { arbitrary: textArbitrary.map((text) => ({ text, cipher: null })), weight: 3 },
    {
        arbitrary: fc
            .string({ unit: fragmentArbitrary, maxLength: 3 })
            .map((text) => ({ title: normalizeText(text).replaceAll("\n", ""), text: "", cipher: CIPHER })),
        weight: 1,
    },
);

const itemArbitrary = fc
    .record({
        id: fc.uuid(),
        body: bodyArbitrary,
        tags: tagsArbitrary,
        createdAt: timestampArbitrary,
        // Storage orders items only from 1970 on.
        updatedAt: timestampArbitrary.filter((timestamp) => timestamp >= "1970"),
        doneAt: fc.option(timestampArbitrary),
        doneChangedAt: fc.option(timestampArbitrary),
        revisions: fc.array(fc.stringMatching(/^[0-9a-f]{10}$/), { minLength: 1, maxLength: 3 }),
        tagChanges: fc.array(tagChangeArbitrary, { maxLength: 3 }).map(indexTagChanges).map(sortTagChanges),
    })
    .map(({ id, body, tags, ...fields }) => ({ ...buildItem(id, { ...body, tags }, fields.createdAt), ...fields }));

/** Valid live items with distinct ids, whose text and tags are full of export syntax. */
export const itemsArbitrary = fc.uniqueArray(itemArbitrary, { selector: (item) => item.id, minLength: 1 });
