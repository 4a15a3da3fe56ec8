import { resolveSpokenQuery } from "@/storage/spoken-query";

import { addItem, openTestStore } from "../support/store";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

test.each([
    ["wifi home", "Wi-Fi, home.", "wifi home"],
    ["wifi wi-fi", "Wi-Fi", "Wi-Fi"],
    ["home", "Wi-Fi", "Wi-Fi"],
])("with the tags %s, spoken %j becomes %j", async (tags, transcript, expected) => {
    await addItem(store, "Router", tags);
    expect(await store.read((reader) => resolveSpokenQuery(reader, transcript))).toBe(expected);
});
