import { useState, type ReactNode } from "react";

import { useLockSession, useLockState } from "@/context/lock-context";
import { useStore } from "@/context/store-context";
import { useRunAction } from "@/hooks/use-run-action";
import type { LockKey } from "@/lock/cipher";
import { verifyPassword } from "@/lock/password";
import { adoptKey, relockItem, unlockCipher, type KeyOffer, type UnlockResult } from "@/lock/unlock";
import type { StackScreenProps } from "@/routing/routes";
import { requireItem } from "@/storage/item-actions";

import { KeyOfferView } from "./KeyOfferView";
import { PasswordPrompt } from "./PasswordPrompt";

const MESSAGES = {
    item: "Enter your password to open this note.",
    save: "Enter your password to lock this note.",
    draft: "Enter your password to see your draft.",
};

/** An item that opened with a password other than this device's. */
interface PendingOffer extends UnlockResult {
    offer: KeyOffer;
    itemId: string;
    epoch: number;
    needsDeviceKey: boolean;
}

/** Asks for a password and puts what it opens into the lock session. */
export function UnlockScreen({ navigation, route: { params } }: StackScreenProps<"Unlock">): ReactNode {
    const store = useStore();
    const session = useLockSession();
    const { epoch, deviceKey } = useLockState();
    const runAction = useRunAction();
    const [pending, setPending] = useState<PendingOffer | null>(null);
    if (pending !== null && pending.epoch !== epoch) {
        setPending(null);
    }

    function closeScreen(): void {
        // The user may have canceled while the key was being derived.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    async function submitPassword(password: string): Promise<void> {
        if (params.purpose !== "item") {
            session.addSecrets(epoch, { deviceKey: await verifyPassword(store, password) });
            closeScreen();
            return;
        }
        const { id: itemId, cipher } = await store.read((reader) => requireItem(reader, params.itemId));
        if (cipher !== null) {
            const result = await unlockCipher(store, cipher, password);
            session.addSecrets(epoch, { deviceKey: result.deviceKey, revealed: { cipher, text: result.text } });
            if (result.offer !== null) {
                setPending({ ...result, offer: result.offer, itemId, epoch, needsDeviceKey: false });
                return;
            }
        }
        closeScreen();
    }

    async function relockWithKey({ itemId, text }: PendingOffer, key: LockKey): Promise<void> {
        const cipher = await relockItem(store, itemId, text, key);
        session.addSecrets(epoch, { deviceKey: key, revealed: { cipher, text } });
        closeScreen();
    }

    async function acceptOffer(accepted: PendingOffer): Promise<void> {
        if (accepted.offer === "adopt") {
            await adoptKey(store, accepted.key);
            session.addSecrets(epoch, { deviceKey: accepted.key });
            closeScreen();
        } else if (deviceKey === null) {
            setPending({ ...accepted, needsDeviceKey: true });
        } else {
            await relockWithKey(accepted, deviceKey);
        }
    }

    if (pending?.needsDeviceKey) {
        return (
            <PasswordPrompt
                message="Enter your current lock password."
                onSubmit={async (password) => relockWithKey(pending, await verifyPassword(store, password))}
            />
        );
    }
    if (pending !== null) {
        return (
            <KeyOfferView
                offer={pending.offer}
                onAccept={() => runAction(() => acceptOffer(pending))}
                onDecline={closeScreen}
            />
        );
    }
    // A new password would unmask a draft for anyone who holds the phone.
    const canReset = params.purpose !== "draft";
    return (
        <PasswordPrompt
            message={MESSAGES[params.purpose]}
            onSubmit={submitPassword}
            onForgot={canReset ? () => navigation.replace("Password", { mode: "forgot" }) : undefined}
        />
    );
}
