import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/ui/Text";
import type { SearchOutcome } from "@/hooks/use-search-results";

interface WiderSearchLinksProps {
    outcome: SearchOutcome | undefined;
    onSearchText(): void;
    onLeaveProject(): void;
}

function SearchLink({ label, onPress }: { label: string; onPress(): void }): ReactNode {
    return (
        <Touchable aria-label={label} onPress={onPress} className="max-w-full justify-center">
            <Text variant="metaStrong" color="accent">
                {label}
            </Text>
        </Touchable>
    );
}

/** Offers, above the results, the searches that can find more: in the text, and outside the project. */
export function WiderSearchLinks({ outcome, onSearchText, onLeaveProject }: WiderSearchLinksProps): ReactNode {
    const { mode, project = null, importId = null } = outcome ?? {};
    const canSearchText = mode === "tags" && importId === null;
    const canLeaveProject = project !== null && mode !== "recent";
    if (!canSearchText && !canLeaveProject) {
        return null;
    }
    return (
        <View className="flex-row flex-wrap gap-x-5 px-4.5">
            {canSearchText && <SearchLink label="Search inside notes too" onPress={onSearchText} />}
            {canLeaveProject && <SearchLink label="Search outside the project" onPress={onLeaveProject} />}
        </View>
    );
}
