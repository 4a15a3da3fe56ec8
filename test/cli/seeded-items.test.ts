import { validateContent } from "@/models/item";

import { generateItems } from "../../dev/seeded-items";
import { START_TIME } from "../support/store";

const OPTIONS = { itemCount: 500, seed: 1, now: START_TIME };

test("equal options give equal items, and another seed gives others", () => {
    expect(generateItems(OPTIONS)).toEqual(generateItems(OPTIONS));
    expect(generateItems({ ...OPTIONS, seed: 2 })[0].text).not.toBe(generateItems(OPTIONS)[0].text);
});

test("items are valid, have distinct ids and date from the past", () => {
    const items = generateItems(OPTIONS);
    expect(() => items.forEach(validateContent)).not.toThrow();
    expect(new Set(items.map((item) => item.id)).size).toBe(500);
    expect(items.filter((item) => item.updatedAt < item.createdAt || Date.parse(item.updatedAt) > START_TIME)).toEqual(
        [],
    );
});
