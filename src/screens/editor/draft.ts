import { getTextValidationError } from "@/models/item";
import { getTagsValidationError, parseTags } from "@/models/tags";
import { normalizeText } from "@/models/text";

/** The editor's content. It lives only in memory. */
export interface Draft {
    text: string;
    tags: string[];
    /** The tag that is still being typed. */
    typedTag: string;
    isLocked: boolean;
}

export interface DraftProblems {
    text: string | null;
    tags: string | null;
}

/** Returns the tags to save: the chips and the tag being typed, or the project when there are none. */
export function getDraftTags(draft: Draft, project: string | null): string[] {
    const tags = parseTags([...draft.tags, draft.typedTag].join(" "));
    return tags.length === 0 && project !== null ? [project] : tags;
}

/** Returns whether two drafts would save the same item. */
export function isSameDraft(first: Draft, second: Draft): boolean {
    const hasSameTags = getDraftTags(first, null).join() === getDraftTags(second, null).join();
    return hasSameTags && first.text === second.text && first.isLocked === second.isLocked;
}

/** Returns the user's message for each field that cannot be saved. */
export function getDraftValidationErrors(draft: Draft, project: string | null): DraftProblems {
    return {
        text: getTextValidationError(normalizeText(draft.text)),
        tags: getTagsValidationError(getDraftTags(draft, project)),
    };
}
