import type { ItemContent } from "@/models/item";
import { normalizeTagKey } from "@/models/tags";

/** Returns the text of `content`, or its cipher when it is locked. */
export function getBody(content: ItemContent): string {
    return content.cipher ?? content.text;
}

function buildVariantKey(content: ItemContent): string {
    return `${content.cipher !== null} ${content.tags.map(normalizeTagKey).sort().join("\t")}`;
}

/**
 * A set in which exact duplicates are equal: the same text or cipher, and the same tag keys. Most bodies occur
 * once, so tag keys are computed only when a body is seen again.
 */
export class ContentSet {
    private readonly variantsByBody = new Map<string, ItemContent | Set<string>>();

    has(content: ItemContent): boolean {
        return this.getVariantKeys(getBody(content))?.has(buildVariantKey(content)) ?? false;
    }

    add(content: ItemContent): void {
        const variantKeys = this.getVariantKeys(getBody(content));
        if (variantKeys === undefined) {
            this.variantsByBody.set(getBody(content), content);
        } else {
            variantKeys.add(buildVariantKey(content));
        }
    }

    private getVariantKeys(body: string): Set<string> | undefined {
        const variants = this.variantsByBody.get(body);
        if (variants === undefined || variants instanceof Set) {
            return variants;
        }
        const variantKeys = new Set([buildVariantKey(variants)]);
        this.variantsByBody.set(body, variantKeys);
        return variantKeys;
    }
}
