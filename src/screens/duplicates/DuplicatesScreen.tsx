import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useDuplicateGroups, useMergeDuplicates } from "@/hooks/use-duplicates";
import { useRunAction } from "@/hooks/use-run-action";
import { formatCount } from "@/models/text";
import type { StackScreenProps } from "@/routing/routes";

import { DuplicateGroupCard } from "./DuplicateGroupCard";

/** Notes with the same link or text, to merge one group at a time or all at once. */
export function DuplicatesScreen({ navigation }: StackScreenProps<"Duplicates">): ReactNode {
    const groups = useDuplicateGroups();
    const mergeGroups = useMergeDuplicates();
    const runAction = useRunAction();
    const groupCount = groups.values.length;

    const mergeAllButton = (
        <Button
            label={`Merge all ${formatCount(groupCount, "group")}`}
            icon="git-merge-outline"
            className="grow"
            onPress={() => runAction(() => mergeGroups(groups.values))}
        />
    );
    return (
        <Screen title="Duplicates" footer={groupCount > 1 ? mergeAllButton : null}>
            <PagedList
                source={groups}
                data={groups.values}
                keyExtractor={(group) => group.items[0]?.id ?? ""}
                renderItem={({ item: group }) => (
                    <DuplicateGroupCard group={group} onMerge={() => runAction(() => mergeGroups([group]))} />
                )}
                ListHeaderComponent={
                    <Text variant="meta" color="muted" className="px-4.5 pb-3">
                        Merging keeps every tag and every different line in one note. The others go to Recently deleted.
                    </Text>
                }
                emptyState={
                    <EmptyState
                        icon="checkmark-done-outline"
                        title="No duplicates"
                        message="No two notes have the same link or text. Locked notes are not compared."
                    >
                        <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
