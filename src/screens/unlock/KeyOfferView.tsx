import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import type { KeyOffer } from "@/lock/unlock";

const OFFERS = {
    adopt: {
        title: "A password from elsewhere",
        message: "This note opened with a password that was set on another device. New locks here can use it too.",
        acceptLabel: "Use this password on this device",
    },
    relock: {
        title: "An older password",
        message: "This note opened with a password that you used before. It can use your current one instead.",
        acceptLabel: "Lock with current password",
    },
};

interface KeyOfferViewProps {
    offer: KeyOffer;
    onAccept(): void;
    onDecline(): void;
}

/** Offers to bring an item and this device under one password. */
export function KeyOfferView({ offer, onAccept, onDecline }: KeyOfferViewProps): ReactNode {
    const { title, message, acceptLabel } = OFFERS[offer];
    return (
        <Screen title="Unlocked">
            <EmptyState icon="key" tone="lock" title={title} message={message}>
                <Button label={acceptLabel} onPress={onAccept} />
                <TextButton label="Not now" onPress={onDecline} />
            </EmptyState>
        </Screen>
    );
}
