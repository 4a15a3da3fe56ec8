import { useEffect, useEffectEvent, type ReactNode } from "react";

import { useActionMenu } from "@/actions/use-action-menu";
import { useRepair } from "@/hooks/use-repair";
import { useRunAction } from "@/hooks/use-run-action";
import { REPAIR_OFFER } from "@/models/repair-report";

/** Offers Repair over whichever screen is open at the first corruption error. */
export function RepairPrompt(): ReactNode {
    const { isDamaged, runRepair } = useRepair();
    const showMenu = useActionMenu();
    const runAction = useRunAction();

    const offerRepair = useEffectEvent(() =>
        showMenu({
            ...REPAIR_OFFER,
            actions: [{ label: "Repair", icon: "construct-outline", onSelect: () => runAction(runRepair) }],
            cancelLabel: "Not now",
        }),
    );
    useEffect(() => {
        if (isDamaged) {
            offerRepair();
        }
    }, [isDamaged]);

    return null;
}
