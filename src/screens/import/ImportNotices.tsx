import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import type { ImportNotice } from "@/import/wording";
import type { Tone } from "@/models/item-tile";

const STYLES: Record<ImportNotice["tone"], { icon: IconName; tone: Tone }> = {
    success: { icon: "checkmark-circle-outline", tone: "success" },
    warning: { icon: "alert-circle-outline", tone: "due" },
    lock: { icon: "lock-closed-outline", tone: "lock" },
};

/** The notices under a `FileHeading`. */
export function ImportNotices({ notices }: { notices: readonly ImportNotice[] }): ReactNode {
    if (notices.length === 0) {
        return null;
    }
    return (
        <View className="gap-2 pt-4">
            {notices.map(({ tone, message }) => (
                <Notice key={message} {...STYLES[tone]} message={message} />
            ))}
        </View>
    );
}
