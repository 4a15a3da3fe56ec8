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
    ["100,000 characters", `https://${"a.".repeat(49_990)}b`],
])("finds a link with %s", async (_, url) => {
    const { id } = await addItem(store, url, "a");
    expect((await findItem(url))?.id).toBe(id);
});

test("skips the item being edited", async () => {
    const item = await addItem(store, "https://a.example", "a");
    expect(await findItem("https://a.example", item.id)).toBeNull();
});

test("finds a link behind several pages of longer ones", async () => {
    const item = await addItem(store, "https://a.example", "a");
    await addManyItems(store, 120, (index) => [`https://a.example/${index}`, "a"]);
    expect(await findItem("https://a.example")).toEqual(item);
});

test("lists the tags of a host, the most used first, without due tags or those of subdomains", async () => {
    await addItem(store, "https://a.example/1", "common");
    await addItem(store, "https://www.a.example/2", "rare common due:2027-03");
    await addItem(store, "a.example is not a link", "mention");
    await addManyItems(store, 60, () => ["https://blog.a.example", "subdomain"]);
    expect(await store.read((reader) => listTagsForHost(reader, "a.example"))).toEqual(["common", "rare"]);
});
