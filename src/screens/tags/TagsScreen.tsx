import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { NewButton } from "@/components/controls/NewButton";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { TextButton } from "@/components/controls/TextButton";
import { TextField } from "@/components/controls/TextField";
import { TagPrompt } from "@/components/tag/TagPrompt";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useServices } from "@/context/services-context";
import { useActionMenu } from "@/actions/use-action-menu";
import { useRunAction } from "@/hooks/use-run-action";
import { useSetting } from "@/hooks/use-setting";
import { useTagActions } from "@/actions/use-tag-actions";
import { useTagList, type TagOrder } from "@/hooks/use-tag-list";
import { isSameTag, type TagSummary } from "@/models/tags";
import { formatCount } from "@/models/text";
import { useStackNavigation } from "@/routing/routes";

import { TagRow } from "./TagRow";

const ORDER_OPTIONS = [
    { value: "name", label: "By name" },
    { value: "count", label: "By count" },
] as const;

/** Every tag with its count. */
export function TagsScreen(): ReactNode {
    const [filter, setFilter] = useState("");
    const [order, setOrder] = useState<TagOrder>("name");
    const [renamedTag, setRenamedTag] = useState<TagSummary | null>(null);
    const { haptics } = useServices();
    const navigation = useStackNavigation();
    const tags = useTagList(filter, order);
    const project = useSetting("activeProject") ?? null;
    const tagActions = useTagActions();
    const runAction = useRunAction();
    const showMenu = useActionMenu();
    const isProject = (tag: TagSummary): boolean => project !== null && isSameTag(project, tag.name);

    function setProject(name: string | null): void {
        haptics.playSelection();
        runAction(() => tagActions.setProject(name));
    }

    /** A row counts the whole app, so its search leaves the project. */
    function openTag(tag: TagSummary): void {
        const params = { query: `${tag.name} `, isOutsideProject: project !== null && !isProject(tag) };
        navigation.navigate("Tabs", { screen: "Search", params });
    }

    function showTagMenu(tag: TagSummary): void {
        showMenu({
            title: tag.name,
            message: formatCount(tag.itemCount, "note"),
            actions: [
                isProject(tag)
                    ? { label: "Clear project", icon: "close-circle-outline", onSelect: () => setProject(null) }
                    : { label: "Set as project", icon: "briefcase-outline", onSelect: () => setProject(tag.name) },
                { label: "Rename", icon: "create-outline", onSelect: () => setRenamedTag(tag) },
                {
                    label: "Remove from all notes",
                    icon: "trash-outline",
                    isDestructive: true,
                    onSelect: () => runAction(() => tagActions.removeTag(tag)),
                },
            ],
        });
    }

    const emptyState =
        filter === "" ? (
            <EmptyState
                icon="pricetags-outline"
                title="No tags yet"
                message="Every tag that you put on a note shows here, with its count."
            >
                <NewButton />
            </EmptyState>
        ) : (
            <EmptyState
                icon="search-outline"
                title="No tags match"
                message="Check the spelling, or type fewer letters."
            >
                <TextButton label="Clear filter" onPress={() => setFilter("")} />
            </EmptyState>
        );

    return (
        <Screen title="Tags">
            <View className="gap-2 px-4 pb-1">
                <TextField
                    aria-label="Filter tags"
                    placeholder="Filter tags"
                    icon="filter-outline"
                    isClearable
                    value={filter}
                    onChangeText={setFilter}
                />
                <SegmentedControl label="Sort tags" options={ORDER_OPTIONS} value={order} onChange={setOrder} />
            </View>
            <PagedList
                source={tags}
                data={tags.values}
                emptyState={emptyState}
                scrollResetKey={tags.listKey}
                keyExtractor={(tag) => tag.name}
                ListHeaderComponent={
                    <View className="px-4">
                        <SectionLabel label={formatCount(tags.tagCount, "tag")} />
                    </View>
                }
                renderItem={({ item: tag, index }) => (
                    <TagRow
                        tag={tag}
                        isProject={isProject(tag)}
                        isFirst={index === 0}
                        isLast={index === tags.values.length - 1}
                        onPress={() => openTag(tag)}
                        onLongPress={() => setProject(tag.name)}
                        onShowMenu={() => showTagMenu(tag)}
                    />
                )}
            />
            {renamedTag !== null && (
                <TagPrompt
                    title="Rename tag"
                    message={`It changes on ${formatCount(renamedTag.itemCount, "note")}. Use the name of another tag to merge the two.`}
                    submitLabel="Rename"
                    initialName={renamedTag.name}
                    onSubmit={(name) => tagActions.renameTag(renamedTag, name)}
                    onClose={() => setRenamedTag(null)}
                />
            )}
        </Screen>
    );
}
