import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useItemActions } from "@/actions/use-item-actions";
import { useTagActions } from "@/actions/use-tag-actions";
import { Touchable } from "@/components/controls/Touchable";
import { TagPrompt } from "@/components/tag/TagPrompt";
import { Text } from "@/components/ui/Text";
import { useRunAction } from "@/hooks/use-run-action";
import type { TagSummary } from "@/models/tags";
import { CHROME_FONT_SCALE } from "@/styles/typography";

type Prompt = { type: "add" } | { type: "remove"; tags: TagSummary[] };

interface BarButtonProps {
    label: string;
    color?: "accent" | "error";
    disabled: boolean;
    onPress(): void;
}

/** Scales like the tab bar's labels, so that the three buttons keep to one line and leave room for the list. */
function BarButton({ label, color = "accent", disabled, onPress }: BarButtonProps): ReactNode {
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            className="shrink grow items-center justify-center rounded-lg bg-card px-1.5"
        >
            <Text variant="smallStrong" color={color} maxFontSizeMultiplier={CHROME_FONT_SCALE} className="text-center">
                {label}
            </Text>
        </Touchable>
    );
}

/** The actions on the selected items. Calls `onFinish` after one of them succeeds. */
export function SelectionBar({ ids, onFinish }: { ids: string[]; onFinish(): void }): ReactNode {
    const [prompt, setPrompt] = useState<Prompt | null>(null);
    const itemActions = useItemActions();
    const tagActions = useTagActions();
    const runAction = useRunAction();
    const disabled = ids.length === 0;

    async function openRemovePrompt(): Promise<void> {
        setPrompt({ type: "remove", tags: await tagActions.listTagsOfItems(ids) });
    }

    return (
        <View className="flex-1 flex-row gap-2">
            <BarButton label="Add tag" disabled={disabled} onPress={() => setPrompt({ type: "add" })} />
            <BarButton label="Remove tag" disabled={disabled} onPress={() => runAction(openRemovePrompt)} />
            <BarButton
                label="Delete"
                color="error"
                disabled={disabled}
                onPress={() => itemActions.deleteItems(ids, onFinish)}
            />
            {prompt?.type === "add" && (
                <TagPrompt
                    title="Add a tag"
                    message="It is added to each selected note that does not have it."
                    submitLabel="Add"
                    onSubmit={(name) => tagActions.addTagToItems(ids, name, onFinish)}
                    onClose={() => setPrompt(null)}
                />
            )}
            {prompt?.type === "remove" && (
                <TagPrompt
                    title="Remove a tag"
                    message="It is removed from each selected note that has another tag too."
                    submitLabel="Remove"
                    choices={prompt.tags}
                    onSubmit={(name) => tagActions.removeTagFromItems(ids, name, onFinish)}
                    onClose={() => setPrompt(null)}
                />
            )}
        </View>
    );
}
