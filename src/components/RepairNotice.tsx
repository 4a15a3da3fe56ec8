import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";

import { useRepair } from "@/hooks/use-repair";
import { useStackNavigation } from "@/routing/routes";

import { Notice } from "./ui/Notice";

/** Says that the database needs repair, or that a damaged file is still kept. Opens a new report once. */
export function RepairNotice(): ReactNode {
    const navigation = useStackNavigation();
    const { isDamaged, report } = useRepair();
    const shouldShowReport = useIsFocused() && !isDamaged && report?.isShown === false;

    useEffect(() => {
        if (shouldShowReport) {
            navigation.navigate("Repair");
        }
    }, [shouldShowReport, navigation]);

    const onPress = (): void => navigation.navigate("Repair");
    if (isDamaged) {
        const message = "Nothing can be saved until your notes are repaired.";
        return <Notice icon="construct-outline" tone="error" message={message} action={{ label: "Repair", onPress }} />;
    }
    if (report) {
        const message = "The damaged file is still on this device.";
        return <Notice icon="construct-outline" tone="due" message={message} action={{ label: "Review", onPress }} />;
    }
    return null;
}
