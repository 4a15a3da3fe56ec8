import type { ReactNode } from "react";
import { View } from "react-native";

import { BackupNotice } from "@/components/BackupNotice";
import { ConflictNotice } from "@/components/ConflictNotice";
import { RepairNotice } from "@/components/RepairNotice";

/** What needs the user's attention. It takes no room while every notice is idle. */
export function SearchNotices(): ReactNode {
    return (
        <View className="gap-2">
            {/* Puts the gap above the first notice too. */}
            <View />
            <RepairNotice />
            <ConflictNotice />
            <BackupNotice />
        </View>
    );
}
