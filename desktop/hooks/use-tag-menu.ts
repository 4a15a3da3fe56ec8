import { useRunAction } from "@/hooks/use-run-action";
import { useTagChanges } from "@/hooks/use-tag-changes";
import { isSameTag, type TagSummary } from "@/models/tags";

import { useConfirm } from "../components/ui/confirm";
import { useOpenMenu } from "../components/ui/Menu";
import { usePromptTag } from "../components/ui/tag-prompt";

/** Returns a function that opens the tools of `tag` under `anchor`: project, rename or merge, and remove. */
export function useTagMenu(project: string | null): (tag: TagSummary, anchor: Element) => void {
    const tagChanges = useTagChanges(useConfirm());
    const openMenu = useOpenMenu();
    const promptTag = usePromptTag();
    const runAction = useRunAction();

    async function renameTag(tag: TagSummary): Promise<void> {
        const newName = await promptTag({
            title: `Rename “${tag.name}”`,
            message: "It changes on every note. The name of another tag merges the two.",
            submitLabel: "Rename",
            initialName: tag.name,
        });
        if (newName !== null && newName !== tag.name) {
            await tagChanges.renameTag(tag, newName);
        }
    }

    return (tag, anchor) => {
        const isProject = project !== null && isSameTag(project, tag.name);
        void openMenu(`Tag ${tag.name}`, anchor, [
            {
                label: isProject ? "Clear project" : "Set as project",
                icon: "project",
                onSelect: () => runAction(() => tagChanges.setProject(isProject ? null : tag.name)),
            },
            { label: "Rename or merge", icon: "edit", onSelect: () => runAction(() => renameTag(tag)) },
            {
                label: "Remove from all notes",
                icon: "remove",
                isDestructive: true,
                onSelect: () => runAction(() => tagChanges.removeTag(tag)),
            },
        ]);
    };
}
