import type { Item } from "@/models/item";

/** A row of a list whose items stand under headings. `key` is unique within the list. */
export type GroupedRow<Group> =
    { type: "heading"; key: string; group: Group } | { type: "item"; key: string; item: Item };

/** Inserts a heading before each run of `items` for which `getGroup` returns the same value. */
export function groupItems<Group extends string | number>(
    items: readonly Item[],
    getGroup: (item: Item) => Group,
): GroupedRow<Group>[] {
    const rows: GroupedRow<Group>[] = [];
    let previousGroup: Group | null = null;
    for (const item of items) {
        const group = getGroup(item);
        if (group !== previousGroup) {
            rows.push({ type: "heading", key: `heading ${group}`, group });
        }
        rows.push({ type: "item", key: item.id, item });
        previousGroup = group;
    }
    return rows;
}
