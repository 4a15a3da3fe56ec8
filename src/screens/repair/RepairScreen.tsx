import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useRepair } from "@/hooks/use-repair";
import { useSubmission } from "@/hooks/use-submission";
import { REPAIR_OFFER } from "@/models/repair-report";
import { useStackNavigation } from "@/routing/routes";

import { RepairReportView } from "./RepairReportView";

function RepairOffer(): ReactNode {
    const { submit, isPending, error } = useSubmission(useRepair().runRepair);
    return (
        <EmptyState icon="construct-outline" tone="due" title={REPAIR_OFFER.title} message={REPAIR_OFFER.message}>
            <Button label="Repair" icon="construct-outline" disabled={isPending} onPress={submit} />
            {error !== null && <Notice icon="alert-circle-outline" tone="error" message={error} />}
        </EmptyState>
    );
}

/** Offers to repair a damaged database, and then reports what the repair could and could not read. */
export function RepairScreen(): ReactNode {
    const navigation = useStackNavigation();
    const { isDamaged, report } = useRepair();
    if (isDamaged) {
        return (
            <Screen title="Repair">
                <RepairOffer />
            </Screen>
        );
    }
    return (
        <Screen title="Repair" footer={<Button label="Done" className="grow" onPress={() => navigation.goBack()} />}>
            {report && <RepairReportView report={report} />}
        </Screen>
    );
}
