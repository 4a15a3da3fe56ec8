import { useState } from "react";

import { useLockSession } from "@/context/lock-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { useVisibilityEffect } from "@/context/use-visibility-effect";
import type { LockKey } from "@/lock/cipher";
import { verifyPassword } from "@/lock/password";
import type { LockPrompt, UnlockRequest } from "@/lock/prompt-controller";
import { describeMove, KEY_OFFER_TEXTS, UNLOCK_MESSAGES, type KeyOfferTexts } from "@/lock/prompt-texts";
import {
    adoptKey,
    relockCiphers,
    unlockCipher,
    type Credential,
    type KeyOffer,
    type UnlockResult,
} from "@/lock/unlock";

/** What the Unlock prompt shows now. The functions that return a promise reject with the error to show. */
export type UnlockStep =
    | { type: "credential"; message: string; submit(credential: Credential): Promise<void>; onForgot(): void }
    | ({ type: "offer"; accept(): Promise<void>; decline(): void } & KeyOfferTexts)
    | { type: "device-password"; message: string; submit(password: string): Promise<void> };

/** An item that opened with a password other than this device's. */
interface PendingOffer extends UnlockResult {
    offer: KeyOffer;
    epoch: number;
    needsDevicePassword: boolean;
}

/** Returns the current step of `prompt`. The last step finishes it with the opened text and key. */
export function useUnlockPrompt(prompt: LockPrompt<UnlockRequest>): UnlockStep {
    const { purpose, cipher } = prompt.request;
    const store = useStore();
    const session = useLockSession();
    const showToast = useShowToast();
    const [pendingOffer, setPendingOffer] = useState<PendingOffer | null>(null);
    useVisibilityEffect("background", () => setPendingOffer(null));

    function finishPrompt({ text, key }: UnlockResult): void {
        prompt.finish({ status: "unlocked", text, key });
    }

    async function submitCredential(credential: Credential): Promise<void> {
        const { epoch } = session.getState();
        const result = await unlockCipher(store, cipher, credential);
        const { text, key, deviceKey, offer } = result;
        const revealed = purpose === "item" ? { cipher, text, key } : undefined;
        if (prompt.signal.aborted || !session.addSecrets(epoch, { deviceKey, revealed })) {
            return;
        }
        if (purpose === "item" && offer !== null) {
            setPendingOffer({ ...result, offer, epoch, needsDevicePassword: false });
        } else {
            finishPrompt(result);
        }
    }

    async function relockWithKey(accepted: PendingOffer, deviceKey: LockKey): Promise<void> {
        const reencryption = await relockCiphers(store, accepted.key, deviceKey, { signal: prompt.signal });
        showToast({ message: describeMove(reencryption) });
        if (session.applyReencryption(accepted.epoch, reencryption)) {
            finishPrompt({ ...accepted, key: reencryption.key });
        } else {
            prompt.cancel();
        }
    }

    async function acceptOffer(accepted: PendingOffer): Promise<void> {
        const { deviceKey } = session.getState();
        if (accepted.offer === "adopt") {
            await adoptKey(store, accepted.key);
            if (session.addSecrets(accepted.epoch, { deviceKey: accepted.key })) {
                finishPrompt(accepted);
            }
        } else if (deviceKey === null) {
            setPendingOffer({ ...accepted, needsDevicePassword: true });
        } else {
            await relockWithKey(accepted, deviceKey);
        }
    }

    if (pendingOffer === null) {
        return {
            type: "credential",
            message: UNLOCK_MESSAGES[purpose],
            submit: submitCredential,
            onForgot: () => prompt.redirect({ type: "password", mode: "forgot", clearsDraft: purpose === "draft" }),
        };
    }
    if (pendingOffer.needsDevicePassword) {
        return {
            type: "device-password",
            message: "Enter your current lock password.",
            submit: async (password) => relockWithKey(pendingOffer, await verifyPassword(store, password)),
        };
    }
    return {
        type: "offer",
        ...KEY_OFFER_TEXTS[pendingOffer.offer],
        accept: () => acceptOffer(pendingOffer),
        decline: () => finishPrompt(pendingOffer),
    };
}
