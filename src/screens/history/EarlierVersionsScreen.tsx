import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Row } from "@/components/controls/Row";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { useDateFormatter } from "@/context/today-context";
import { useEarlierVersions } from "@/hooks/use-history";
import { EARLIER_VERSIONS_EXPLANATION } from "@/models/history";
import type { StackScreenProps } from "@/routing/routes";

/** The versions of one note that an edit, a sync or an import replaced. */
export function EarlierVersionsScreen({ navigation, route }: StackScreenProps<"EarlierVersions">): ReactNode {
    const { data: versions, error, refetch } = useEarlierVersions(route.params.itemId);
    const dates = useDateFormatter();

    function renderContent(): ReactNode {
        if (error !== null) {
            return <ErrorState error={error} onRetry={() => void refetch()} />;
        }
        if (versions === undefined) {
            return <Skeleton rowCount={3} />;
        }
        if (versions.length === 0) {
            return (
                <EmptyState icon="time-outline" title="No earlier versions" message={EARLIER_VERSIONS_EXPLANATION}>
                    <Button label="Back to the note" variant="secondary" onPress={() => navigation.goBack()} />
                </EmptyState>
            );
        }
        return (
            <ScrollContent>
                <RowGroup footnote={EARLIER_VERSIONS_EXPLANATION}>
                    {versions.map(({ entryId, item, description }) => (
                        <Row
                            key={entryId}
                            icon={item.locked ? "lock-closed-outline" : "time-outline"}
                            label={`Saved ${dates.formatDateTime(item.updatedAt)}`}
                            description={description}
                            onPress={() => navigation.navigate("HistoryEntry", { kind: "earlier", entryId })}
                        />
                    ))}
                </RowGroup>
            </ScrollContent>
        );
    }

    return <Screen title="Earlier versions">{renderContent()}</Screen>;
}
