import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { QrCodeImage } from "@/components/ui/QrCodeImage";
import { Text } from "@/components/ui/Text";
import { useRemainingTime } from "@/hooks/use-remaining-time";
import { formatCountdown } from "@/models/dates";

import { SyncStep } from "./SyncStep";

function Countdown({ expiresAt }: { expiresAt: number }): ReactNode {
    return (
        <View className="flex-row items-center gap-1.5 rounded-full bg-accent-soft px-3 py-1.5">
            <Icon name="time-outline" color="accent" size={16} />
            <Text variant="smallMedium" color="accent" className="shrink" style={{ fontVariant: ["tabular-nums"] }}>
                {`Code expires in ${formatCountdown(useRemainingTime(expiresAt))}`}
            </Text>
        </View>
    );
}

/** The receiver's QR code, dark on white in both themes. The square is empty while there is no code. */
export function PairingCodeView({ pairing }: { pairing: { code: string; expiresAt: number } | null }): ReactNode {
    return (
        <SyncStep
            title="Scan with your other device"
            message="Open Sync there and choose Send. Both devices end up with the same notes."
            renderSquare={(size) => pairing && <QrCodeImage value={pairing.code} label="Sync code" size={size} />}
        >
            {pairing && <Countdown expiresAt={pairing.expiresAt} />}
        </SyncStep>
    );
}
