import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useStackNavigation } from "@/routing/routes";

import { Button } from "../controls/Button";
import { EmptyState } from "../ui/EmptyState";
import { ErrorState } from "../ui/ErrorState";
import { Screen } from "../ui/Screen";
import { Skeleton } from "../ui/Skeleton";

/** The screen in place of one whose item is loading, unreadable or deleted. */
export function ItemUnavailable({ title, query }: { title?: string; query: UseQueryResult }): ReactNode {
    const navigation = useStackNavigation();
    return (
        <Screen title={title}>
            {query.isPending && <Skeleton rowCount={1} />}
            {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
            {query.isSuccess && (
                <EmptyState icon="trash-outline" title="This note was deleted" message="You may be able to restore it.">
                    <Button label="Recently deleted" onPress={() => navigation.replace("RecentlyDeleted")} />
                </EmptyState>
            )}
        </Screen>
    );
}
