import { useTagChanges, type TagChanges } from "@/hooks/use-tag-changes";

import { useConfirm } from "./use-action-menu";

/** Returns the tag changes, which ask their questions in an action sheet. */
export function useTagActions(): TagChanges {
    return useTagChanges(useConfirm());
}
