import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { PresentationScreen, type Presentation } from "@/components/note/PresentationScreen";
import { QrCodeImage } from "@/components/ui/QrCodeImage";
import { Text } from "@/components/ui/Text";
import { buildQrContent, type QrContent } from "@/models/qr-content";
import type { StackScreenProps } from "@/routing/routes";

const MAX_CODE_SIZE = 320;
const HORIZONTAL_MARGIN = 24;

function QrCodeCard({ payload, title, instruction }: QrContent): ReactNode {
    const size = Math.min(useWindowDimensions().width - 2 * HORIZONTAL_MARGIN, MAX_CODE_SIZE);
    return (
        <View className="items-center gap-2">
            <QrCodeImage value={payload} label="QR code" size={size} />
            <Text variant="title" role="heading" className="w-full pt-4 text-center">
                {title}
            </Text>
            <Text color="secondary" className="w-full max-w-72 text-center">
                {instruction}
            </Text>
        </View>
    );
}

function buildPresentation(text: string): Presentation | null {
    const content = buildQrContent(text);
    return content === null ? null : { content: <QrCodeCard {...content} /> };
}

/** A note as a QR code: its Wi-Fi network, its link or its text. */
export function QrCodeScreen({ route }: StackScreenProps<"QrCode">): ReactNode {
    return <PresentationScreen itemId={route.params.itemId} title="QR code" buildPresentation={buildPresentation} />;
}
