import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useSubmission } from "@/hooks/use-submission";
import type { UnlockStep } from "@/hooks/use-unlock-prompt";

/** Offers to bring an item and this device under one password. */
export function KeyOfferView({ step }: { step: Extract<UnlockStep, { type: "offer" }> }): ReactNode {
    const acceptance = useSubmission(step.accept);
    return (
        <Screen title="Unlocked">
            <EmptyState icon="key" tone="lock" title={step.title} message={step.message}>
                {acceptance.error !== null && <Notice icon="warning-outline" tone="error" message={acceptance.error} />}
                <Button label={step.acceptLabel} disabled={acceptance.isPending} onPress={acceptance.submit} />
                <TextButton label="Not now" onPress={step.decline} />
            </EmptyState>
        </Screen>
    );
}
