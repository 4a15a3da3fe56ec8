import type { ReactNode } from "react";

import { useConflictCounts } from "@/hooks/use-conflicts";
import { describeConflicts } from "@/models/conflict-text";
import { useStackNavigation } from "@/routing/routes";

import { Notice } from "./ui/Notice";

/** Counts the notes that changed on both devices, and opens their review. Renders nothing for none. */
export function ConflictNotice(): ReactNode {
    const navigation = useStackNavigation();
    const counts = useConflictCounts();
    if (counts.itemCount === 0) {
        return null;
    }
    return (
        <Notice
            icon="git-compare-outline"
            tone="due"
            message={describeConflicts(counts)}
            action={{ label: "Review", onPress: () => navigation.navigate("Conflicts") }}
        />
    );
}
