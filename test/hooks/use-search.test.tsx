import { act, renderHook, waitFor } from "@testing-library/react-native";

import { CoreServicesContext } from "@/context/services-context";
import { StoreProvider } from "@/context/store-context";
import { ToastProvider } from "@/context/toast-context";
import { useSearch } from "@/hooks/use-search";
import { useSelection } from "@/hooks/use-selection";
import { setProject } from "@/storage/tag-actions";

import { addManyItems } from "../storage/queries";
import { addItem } from "../support/store";
import { createTestDevice } from "../support/test-device";

let store;
let services;
beforeEach(async () => ({ store, services } = await createTestDevice()));

/** Renders a search with its selection. `shownQueries` records each query whose results were rendered. */
async function renderSearch() {
    const shownQueries = new Set();
    const wrapper = ({ children }) => (
        <CoreServicesContext value={services}>
            <ToastProvider>
                <StoreProvider store={store}>{children}</StoreProvider>
            </ToastProvider>
        </CoreServicesContext>
    );
    function useRecordedSearch() {
        const search = useSearch();
        if (search.results.outcome !== undefined) {
            shownQueries.add(search.results.outcome.query);
        }
        return { ...search, selection: useSelection(search.results.outcome?.listKey ?? "") };
    }
    const { result } = renderHook(useRecordedSearch, { wrapper });
    const waitForQuery = (query) => waitFor(() => expect(result.current.results.outcome?.query).toBe(query));
    await waitForQuery("");

    return {
        result,
        shownQueries,
        getTexts: () => result.current.results.values.map((item) => item.text),
        async typeQuery(query) {
            act(() => result.current.setQuery(query));
            await waitForQuery(query);
        },
    };
}

test("a late reply to an earlier keystroke does not replace newer results", async () => {
    await addItem(store, "Soup", "a");
    const { result, shownQueries, typeQuery } = await renderSearch();
    // The store's queue keeps reads in order, so the replies are delayed after they leave it.
    let releaseReplies;
    const release = new Promise((resolve) => (releaseReplies = resolve));
    const { read } = store;
    const delayedRead = jest.spyOn(store, "read").mockImplementation(async (...parameters) => {
        const reply = await read(...parameters);
        await release;
        return reply;
    });
    act(() => result.current.setQuery("a"));
    await waitFor(() => expect(delayedRead).toHaveBeenCalled());
    const lateReplies = delayedRead.mock.results.map(({ value }) => value);
    delayedRead.mockRestore();
    await typeQuery("b");

    releaseReplies();
    await act(() => Promise.all(lateReplies));
    await typeQuery("c");

    expect([...shownQueries]).toEqual(["", "b", "c"]);
});

describe("in a project of 120 notes", () => {
    beforeEach(async () => {
        await addItem(store, "Soup", "recipe");
        await addManyItems(store, 120, (index) => [`Note ${index}`, "work"]);
        await setProject(store, "work");
    });

    test("Recent stops at 50", async () => {
        const { result } = await renderSearch();

        expect(result.current.results).toMatchObject({ isTruncated: true, hasNextPage: false, values: { length: 50 } });
    });

    test("Show all loads the next page at once", async () => {
        const { result, getTexts } = await renderSearch();

        act(() => result.current.showAll());

        await waitFor(() => expect(getTexts()).toHaveLength(100));
        expect(result.current.results.label).toBe("Recent · 120 notes");
    });

    test("Select all takes only the 50 that Recent shows", async () => {
        const { result } = await renderSearch();

        expect(await result.current.results.listAllIds()).toHaveLength(50);
    });

    test("Select all takes the whole project after Show all", async () => {
        const { result, getTexts } = await renderSearch();
        act(() => result.current.showAll());
        await waitFor(() => expect(getTexts()).toHaveLength(100));

        expect(await result.current.results.listAllIds()).toHaveLength(120);
    });

    test("a search outside the project suggests the tags outside it", async () => {
        const { result, typeQuery } = await renderSearch();
        await typeQuery("rec");

        act(() => result.current.setIsOutsideProject(true));

        await waitFor(() => expect(result.current.suggestions).toEqual([{ name: "recipe", itemCount: 1 }]));
    });

    test("emptying the field returns to the project", async () => {
        const { result, typeQuery } = await renderSearch();
        await typeQuery("recipe");
        act(() => result.current.setIsOutsideProject(true));

        await typeQuery("");

        expect(result.current.results.outcome.project).toBe("work");
    });

    test("a change of project ends the selection", async () => {
        const { result } = await renderSearch();
        act(() => result.current.selection.start([result.current.results.values[0].id]));

        await act(() => setProject(store, "recipe"));

        await waitFor(() => expect(result.current.selection.ids).toBeNull());
    });
});

test("Pinned holds only the project's notes", async () => {
    await addItem(store, "Shopping", "home pinned");
    await addItem(store, "Standup", "work pinned");
    await setProject(store, "work");

    const { result } = await renderSearch();

    expect(result.current.results.outcome.pinnedItems).toMatchObject([{ text: "Standup" }]);
});

test.each([
    ["recipe", true],
    ["admin", false],
])("a search for recipe includes a new note tagged %s: %s", async (tag, expected) => {
    await addItem(store, "Soup", "recipe");
    const { result, typeQuery } = await renderSearch();
    await typeQuery("recipe");

    const item = await act(() => addItem(store, "New", tag));

    expect(await result.current.includesItem(item)).toBe(expected);
});
