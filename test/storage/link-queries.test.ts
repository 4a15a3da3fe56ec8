import { deleteItems, editItem } from "@/storage/item-actions";
import { findItemWithLink, listTagsForHost } from "@/storage/link-queries";

import { addItem, openTestStore } from "../support/store";
import { addManyItems } from "./queries";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

const findItem = (url, excludedId = null) => store.read((reader) => findItemWithLink(reader, url, excludedId));

test.each([
    ["https://a.example/Page", true],
    ["http://WWW.A.example/Page/", true],
    ["https://a.example/Page?utm_source=mail", true],
    ["https://a.example/Page#top", true],
    ["https://a.example/page", false],
    ["https://a.example/Pag", false],
    ["https://a.example", false],
    ["https://b.a.example/Page", false],
])("%s is already saved: %s", async (url, isSaved) => {
    const item = await addItem(store, "See (https://www.a.example/Page).", "a");
    expect(await findItem(url)).toEqual(isSaved ? item : null);
});

test.each([
    ["a user name", "https://me@a.example/x"],
    ["an IPv6 host", "http://[::1]/"],
    ["non-ASCII text", "https://例え.example/Café?q=日本"],
    ["100,000 characters", `https://a.example/${"a/".repeat(49_980)}b`],
])("finds a link with %s", async (_, url) => {
    const { id } = await addItem(store, url, "a");
    expect((await findItem(url))?.id).toBe(id);
});

test("skips the item being edited", async () => {
    const item = await addItem(store, "https://a.example", "a");
    expect(await findItem("https://a.example", item.id)).toBeNull();
});

test("stores a link that one text has twice", async () => {
    const item = await addItem(store, "https://a.example and https://a.example/", "a");
    expect(await findItem("https://a.example")).toEqual(item);
});

test.each([
    ["edited out", (id) => editItem(store, id, { text: "no link" })],
    ["deleted", (id) => deleteItems(store, [id])],
])("forgets a link that was %s", async (_, removeLink) => {
    const { id } = await addItem(store, "https://a.example", "a");
    await removeLink(id);
    expect(await store.read((reader) => reader.query("SELECT * FROM item_links"))).toEqual([]);
});

test("lists the tags of a host, the most used first, without due tags or those of subdomains", async () => {
    await addItem(store, "https://a.example/1", "common");
    await addItem(store, "https://www.a.example/2", "rare common due:2027-03");
    await addItem(store, "a.example is not a link", "mention");
    await addManyItems(store, 60, () => ["https://blog.a.example", "subdomain"]);
    expect(await store.read((reader) => listTagsForHost(reader, "a.example"))).toEqual(["common", "rare"]);
});
