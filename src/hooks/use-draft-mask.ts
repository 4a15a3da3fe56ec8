import { useRef, useState } from "react";

import { useLockSession, useLockState, usePromptController } from "@/context/lock-context";
import { useStore } from "@/context/store-context";
import { createFixedKeyDeriver, decryptCipher } from "@/lock/cipher";
import { readVerifier } from "@/lock/password";
import type { Item } from "@/models/item";

import { useLockPrompts } from "./use-lock-prompts";

export interface DraftMask {
    isMasked: boolean;
    /**
     * Asks for the password while the draft is masked. Resolves to whether its text is visible afterward.
     * It must precede turning Lock on, since it records the password that guards the draft.
     */
    requestAccess(): Promise<boolean>;
}

interface DraftMaskOptions {
    isLockOn: boolean;
    /** The locked versions whose text the draft holds. Their own passwords guard it. */
    lockedVersions: readonly Item[];
    /** Called when the user replaces the password of a masked draft, whose text must then go. */
    onPasswordReset(): void;
}

/** The last time that the draft was known to be in its author's hands, and this device's verifier at that time. */
interface Access {
    epoch: number;
    verifier: string | null;
}

/**
 * Masks a secret draft when the app goes to the background. Only the password that was in force before that shows it
 * again: anyone who holds the device can set a new one through "Forgot password".
 */
export function useDraftMask({ isLockOn, lockedVersions, onPasswordReset }: DraftMaskOptions): DraftMask {
    const store = useStore();
    const session = useLockSession();
    const { epoch } = useLockState();
    const { openPrompt } = usePromptController();
    const { requestText } = useLockPrompts();
    const [accessEpoch, setAccessEpoch] = useState(epoch);
    // A save asks twice, and its second call has to see what the first one recorded.
    const accessRef = useRef<Access>({ epoch, verifier: null });
    const isSecret = isLockOn || lockedVersions.length > 0;

    async function grantAccess(): Promise<void> {
        const access = { epoch: session.getState().epoch, verifier: await readVerifier(store) };
        accessRef.current = access;
        setAccessEpoch(access.epoch);
    }

    async function unlockVersions(): Promise<boolean> {
        for (const version of lockedVersions) {
            if ((await requestText(version)) === null) {
                return false;
            }
        }
        return true;
    }

    async function unlockVerifier(cipher: string): Promise<boolean> {
        const { deviceKey } = session.getState();
        if (deviceKey !== null && (await decryptCipher(store.crypto, createFixedKeyDeriver(deviceKey.bytes), cipher))) {
            return true;
        }
        const { status } = await openPrompt({ type: "unlock", purpose: "draft", cipher, title: "" });
        if (status === "password-set") {
            onPasswordReset();
            await grantAccess();
        }
        return status === "unlocked";
    }

    async function proveAccess(): Promise<boolean> {
        if (lockedVersions.length > 0) {
            return unlockVersions();
        }
        // A draft that opened with Lock on has recorded no verifier.
        const verifier = accessRef.current.verifier ?? (await readVerifier(store));
        return verifier === null || unlockVerifier(verifier);
    }

    async function requestAccess(): Promise<boolean> {
        const isMasked = isSecret && session.getState().epoch !== accessRef.current.epoch;
        if (isMasked && !(await proveAccess())) {
            return false;
        }
        await grantAccess();
        return true;
    }

    return { isMasked: isSecret && epoch !== accessEpoch, requestAccess };
}
