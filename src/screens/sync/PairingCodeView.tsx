import type { ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useRemainingTime } from "@/hooks/use-remaining-time";
import { formatCountdown } from "@/models/dates";

import { SyncStep } from "./SyncStep";

/** Scanners need a light margin of about four modules. */
const QUIET_ZONE = 28;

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
            renderSquare={(size) =>
                pairing && (
                    <View accessible role="img" aria-label="Sync code">
                        <QRCode
                            value={pairing.code}
                            size={size}
                            quietZone={QUIET_ZONE}
                            color="black"
                            backgroundColor="white"
                        />
                    </View>
                )
            }
        >
            {pairing && <Countdown expiresAt={pairing.expiresAt} />}
        </SyncStep>
    );
}
