import type { ItemContent } from "@/models/item";
import { normalizeTagKey } from "@/models/tags";

/** Returns the text of `content`, or its cipher when it is locked. */
export function getBody(content: ItemContent): string {
    return content.cipher ?? content.text;
}

/** Returns what two contents with the same body must share to be duplicates: the title and the tag keys. */
function buildLabelKey({ title = "", tags }: ItemContent): string {
    return [title, ...tags.map(normalizeTagKey).sort()].join("\n");
}

/** Finds contents that equal one added earlier. */
export class ContentIndex {
    private readonly labelKeysByBody = new Map<string, Set<string>>();

    add(content: ItemContent): void {
        const body = getBody(content);
        const labelKeys = this.labelKeysByBody.get(body) ?? new Set();
        labelKeys.add(buildLabelKey(content));
        this.labelKeysByBody.set(body, labelKeys);
    }

    /** Returns whether a content with the same body, title and tag keys was added. */
    hasDuplicate(content: ItemContent): boolean {
        return this.labelKeysByBody.get(getBody(content))?.has(buildLabelKey(content)) ?? false;
    }

    /** Returns whether a content with the same body was added, under any title and tags. */
    hasBody(content: ItemContent): boolean {
        return this.labelKeysByBody.has(getBody(content));
    }

    /** Returns whether a content with the same body and title was added, under any tags. */
    hasBodyAndTitle(content: ItemContent): boolean {
        const labelKeys = this.labelKeysByBody.get(getBody(content)) ?? [];
        return [...labelKeys].some((labelKey) => labelKey.startsWith(`${content.title ?? ""}\n`));
    }
}
