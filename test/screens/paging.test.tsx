import { FlashList } from "@shopify/flash-list";
import { fireEvent, waitFor } from "@testing-library/react-native";

import { performAction, startApp, startAppWithNotes } from "../support/app";
import { addItem } from "../support/store";
import { createTestDevice } from "../support/test-device";

async function searchManyNotes() {
    const app = await startAppWithNotes(...Array.from({ length: 130 }, (_, index) => [`Link ${index}`, "imported"]));
    await app.typeText("Search notes", "imported");
    await app.expectText("130 notes");
    const getList = () => app.UNSAFE_getAllByType(FlashList)[0].props;
    return {
        app,
        getLoadedCount: () => getList().data.filter((row) => row.type === "item").length,
        reachEnd: () => performAction(getList().onEndReached),
    };
}

test("start-up reads one page of notes", async () => {
    const device = await createTestDevice();
    await addItem(device.store, "Soup", "recipe");
    const query = jest.spyOn(device.database, "query");

    const app = await startApp(device);

    await app.expectRows(["Soup"]);
    expect(query.mock.calls.filter(([sql]) => sql.includes("text, tags"))).toHaveLength(1);
});

test("a keystroke does not re-render the list before its results arrive", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"], ["Tax", "admin"]);
    await app.expectRows(["Tax", "Soup"]);
    const field = await app.findField("Search notes");
    const propsBefore = app.UNSAFE_getByType(FlashList).props;

    fireEvent.changeText(field, "recipe");
    const propsAfter = app.UNSAFE_getByType(FlashList).props;

    await app.expectRows(["Soup"]);
    expect(Object.keys(propsAfter).filter((name) => propsAfter[name] !== propsBefore[name])).toEqual([]);
});

test("reaching the end of a list loads one more page", async () => {
    const { getLoadedCount, reachEnd } = await searchManyNotes();
    expect(getLoadedCount()).toBe(50);

    await reachEnd();

    await waitFor(() => expect(getLoadedCount()).toBe(100));
});

test("a list on a hidden tab loads no further page", async () => {
    const { app, getLoadedCount, reachEnd } = await searchManyNotes();
    await app.openTab("Settings");

    await reachEnd();
    // Reads are answered in order, so a page would have arrived before the tags do.
    await app.openTab("Tags");
    await app.expectLabel("imported, 130 notes");
    await app.openTab("Search");

    expect(getLoadedCount()).toBe(50);
});
