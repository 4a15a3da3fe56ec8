import type { ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

/** Scanners need a light margin of about four modules, and the smallest code has 21. */
const QUIET_ZONE_RATIO = 0.14;

/** A QR code, `size` points square. It is dark on white in both themes, since scanners expect that. */
export function QrCodeImage({ value, label, size }: { value: string; label: string; size: number }): ReactNode {
    return (
        <View accessible role="img" aria-label={label} className="overflow-hidden rounded-xl border border-border">
            <QRCode
                value={value}
                size={size}
                quietZone={size * QUIET_ZONE_RATIO}
                color="black"
                backgroundColor="white"
            />
        </View>
    );
}
