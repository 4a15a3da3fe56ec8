import type { ReactNode } from "react";

import { useConfirm } from "@/actions/use-action-menu";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useConflictQueue } from "@/hooks/use-conflicts";
import { CONFLICT_TITLE, describeFinishedReview } from "@/models/conflict-text";
import type { StackScreenProps } from "@/routing/routes";

import { ConflictView } from "./ConflictView";

/** Reviews, one at a time, the notes that changed on both devices. */
export function ConflictsScreen({ navigation, route }: StackScreenProps<"Conflicts">): ReactNode {
    const queue = useConflictQueue(useConfirm(), route.params?.entryId);
    const { conflict, error, needsSync } = queue;

    function openSync(): void {
        // The summary of the previous sync may be under this screen.
        navigation.popToTop();
        navigation.navigate("Sync");
    }

    function renderStatus(): ReactNode {
        if (error !== null) {
            return <ErrorState error={error} onRetry={queue.retry} />;
        }
        if (conflict === undefined) {
            return <Skeleton rowCount={2} />;
        }
        return (
            <EmptyState
                icon="checkmark"
                tone="success"
                title="All reviewed"
                message={describeFinishedReview(needsSync)}
            >
                {needsSync && <Button label="Sync again" icon="sync-outline" onPress={openSync} />}
                <Button
                    label="Done"
                    variant={needsSync ? "secondary" : "primary"}
                    onPress={() => navigation.goBack()}
                />
            </EmptyState>
        );
    }

    if (conflict && error === null) {
        return <ConflictView key={conflict.entryId} conflict={conflict} queue={queue} />;
    }
    return <Screen title={CONFLICT_TITLE}>{renderStatus()}</Screen>;
}
