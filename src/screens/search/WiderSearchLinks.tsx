import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Search } from "@/hooks/use-search";

function SearchLink({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }): ReactNode {
    return (
        <Touchable aria-label={label} onPress={onPress} className="max-w-full flex-row items-center gap-1.5">
            <Icon name={icon} color="accent" size={16} />
            <Text variant="metaMedium" color="accent" className="shrink">
                {label}
            </Text>
        </Touchable>
    );
}

/** Offers, above the results, the searches that can find more: in the text, and outside the project. */
export function WiderSearchLinks({ search }: { search: Search }): ReactNode {
    const { mode, project = null, importId = null } = search.results.outcome ?? {};
    const canSearchText = mode === "tags" && importId === null;
    const canLeaveProject = project !== null && mode !== "recent";
    if (!canSearchText && !canLeaveProject) {
        return null;
    }
    return (
        <View className="flex-row flex-wrap gap-x-4 px-4.5">
            {canSearchText && (
                <SearchLink
                    icon="document-text-outline"
                    label="Search inside notes too"
                    onPress={search.searchInsideNotes}
                />
            )}
            {canLeaveProject && (
                <SearchLink
                    icon="albums-outline"
                    label="Search outside the project"
                    onPress={() => search.setIsOutsideProject(true)}
                />
            )}
        </View>
    );
}
