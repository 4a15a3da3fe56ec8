import { createCalendar } from "@/models/calendar";
import { editItem } from "@/storage/item-actions";
import { listTimelineItems } from "@/storage/timeline-queries";

import { runInTimeZone } from "../models/time-zone";
import { addItem, openTestStore } from "../support/store";
import { addManyItems, readAllPages } from "./queries";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

async function listTexts(from = null, to = null, timeZone = "UTC") {
    const range = createCalendar(timeZone).getTimestampRange({ from, to });
    const items = await readAllPages(store, (reader, cursor) => listTimelineItems(reader, range, cursor));
    return items.map((item) => item.text);
}

test("orders by creation, not by edit", async () => {
    const { id } = await addItem(store, "first", "a");
    await addItem(store, "second", "a");
    await editItem(store, id, { tags: ["b"] });
    expect(await listTexts()).toEqual(["second", "first"]);
});

test("pages through groups of items with equal creation times", async () => {
    const firstGroup = await addManyItems(store, 120, (index) => [`first ${index}`, "a"]);
    const secondGroup = await addManyItems(store, 70, (index) => [`second ${index}`, "a"]);
    expect(await listTexts()).toEqual([...firstGroup, ...secondGroup].map((item) => item.text).reverse());
});

describe.each([
    ["Pacific/Auckland", "2027-04-03", "2027-04-04", "2027-04-05"],
    ["America/Los_Angeles", "2027-03-13", "2027-03-14", "2027-03-15"],
    ["Asia/Tokyo", "2026-12-30", "2026-12-31", "2027-01-01"],
])("in %s", (timeZone, previousDay, day, nextDay) => {
    runInTimeZone(timeZone);

    test(`a range of ${day} holds exactly that local day`, async () => {
        const times = [`${previousDay}T23:59:59.999`, `${day}T00:00`, `${day}T23:59:59.999`, `${nextDay}T00:00`];
        for (const time of times) {
            store.clock.setNow(time);
            await addItem(store, time, "a");
        }
        expect(await listTexts(day, day, timeZone)).toEqual([times[2], times[1]]);
        expect(await listTexts(day, null, timeZone)).toEqual([times[3], times[2], times[1]]);
        expect(await listTexts(null, day, timeZone)).toEqual([times[2], times[1], times[0]]);
    });
});
