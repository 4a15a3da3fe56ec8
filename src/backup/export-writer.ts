import type { Item } from "@/models/item";

import { escapeLine, LOCKED_PREFIX, SEPARATOR } from "./export-syntax";

function formatItem({ id, text, tags, cipher, createdAt, updatedAt, doneAt }: Item): string {
    const body = cipher === null ? text.split("\n").map(escapeLine).join("\n") : LOCKED_PREFIX + cipher;
    const doneField = doneAt === null ? "" : ` done=${doneAt}`;
    return `# ${tags.join(" ")}\n${body}\n<!-- id=${id} created=${createdAt} updated=${updatedAt}${doneField} -->\n`;
}

/** Formats live `items` as export text. With `isContinuation`, the result can be appended to an earlier one. */
export function formatExportText(items: readonly Item[], { isContinuation = false } = {}): string {
    return items
        .map((item, index) => (index > 0 || isContinuation ? `${SEPARATOR}\n` : "") + formatItem(item))
        .join("");
}
