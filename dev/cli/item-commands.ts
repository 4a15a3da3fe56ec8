import { text as readStream } from "node:stream/consumers";

import { getLocalMonth } from "@/models/due";
import type { Item } from "@/models/item";
import { parsePartialQuery } from "@/models/search-query";
import { parseTags, requireSingleTag } from "@/models/tags";
import { UserError } from "@/models/user-error";
import { listDueItems, type DueCursor } from "@/storage/due-queries";
import { listConflictIds, readConflicts } from "@/storage/history-queries";
import { createItem, deleteItems, editItem, requireItem } from "@/storage/item-actions";
import { readItemsById, scanItems } from "@/storage/item-queries";
import type { Page } from "@/storage/item-rows";
import { setItemDone, setItemTag } from "@/storage/item-tag-actions";
import { readSearchPage, searchItems } from "@/storage/search";
import { renameTag } from "@/storage/tag-actions";
import { suggestTags } from "@/storage/tag-suggestions";

import type { Command } from "./command";

async function readAllPages<Cursor>(
    firstPage: Page<Item, Cursor>,
    readPage: (cursor: Cursor) => Promise<Page<Item, Cursor>>,
): Promise<Item[]> {
    const items = [...firstPage.values];
    for (let page = firstPage; page.nextCursor !== null; items.push(...page.values)) {
        page = await readPage(page.nextCursor);
    }
    return items;
}

export const ITEM_COMMANDS: Record<string, Command> = {
    async add({ store, getOption }) {
        const tags = parseTags(getOption("tags"));
        return createItem(store, { text: await readStream(process.stdin), tags, cipher: null });
    },
    async edit({ store, getArgument, findOption }) {
        const item = await store.read((reader) => requireItem(reader, getArgument(0, "ID")));
        const tagsOption = findOption("tags");
        const tags = tagsOption === undefined ? item.tags : parseTags(tagsOption);
        const text = await readStream(process.stdin);
        if (tagsOption !== undefined && text === "") {
            return editItem(store, item.id, { tags });
        }
        if (item.locked) {
            throw new UserError("item-locked", "This note is locked. Edit it in the app.");
        }
        return editItem(store, item.id, { text, tags });
    },
    "add-tag": async ({ store, getArgument }) =>
        (await setItemTag(store, getArgument(1, "ID"), requireSingleTag(getArgument(0, "TAG")), true)).item,
    "remove-tag": async ({ store, getArgument }) =>
        (await setItemTag(store, getArgument(1, "ID"), requireSingleTag(getArgument(0, "TAG")), false)).item,
    done: async ({ store, getArgument }) => (await setItemDone(store, getArgument(0, "ID"), true)).item,
    conflicts: ({ store }) =>
        store.read(async (reader) => {
            const conflicts = await readConflicts(reader, await listConflictIds(reader));
            return conflicts.map((conflict) => conflict.item);
        }),
    async delete({ store, getArgument }) {
        const { id } = await store.read((reader) => requireItem(reader, getArgument(0, "ID")));
        await deleteItems(store, [id]);
        return (await store.read((reader) => readItemsById(reader, [id]))).get(id);
    },
    async list({ store }) {
        const items: Item[] = [];
        await store.read((reader) => scanItems(reader, (batch) => items.push(...batch)));
        return items;
    },
    search: ({ store, getArgument }) =>
        store.read(async (reader) => {
            const page = await searchItems(reader, { query: getArgument(0, "QUERY"), project: null });
            return { mode: page.mode, items: await readAllPages(page, (cursor) => readSearchPage(reader, cursor)) };
        }),
    suggest({ store, getArgument }) {
        const { prefix, completeTags } = parsePartialQuery(getArgument(0, "QUERY"));
        return store.read((reader) => suggestTags(reader, { prefix, requiredTags: completeTags }));
    },
    due: ({ store }) =>
        store.read(async (reader) => {
            const currentMonth = getLocalMonth(store.clock.getNow());
            const readPage = (cursor: DueCursor | null) =>
                listDueItems(reader, { section: "due", currentMonth }, cursor);
            return readAllPages(await readPage(null), readPage);
        }),
    async "rename-tag"({ store, getArgument }) {
        const { changedCount } = await renameTag(store, getArgument(0, "OLD"), getArgument(1, "NEW"));
        return { itemCount: changedCount };
    },
};
