import { useEffect, useEffectEvent, useState } from "react";

import { useStore } from "@/context/store-context";
import { getBiometricEligibility, readBiometricKey } from "@/lock/biometric-unlock";
import type { LockPrompt, UnlockRequest } from "@/lock/prompt-controller";
import { describeBiometricFailure, PASSWORD_DUE_MESSAGE } from "@/lock/prompt-texts";
import { describeError } from "@/models/user-error";
import type { Biometrics } from "@/services/biometrics";

interface BiometricState {
    /** True until the password is needed, so that the keyboard does not open under the system's prompt. */
    isPending: boolean;
    /** The method that can be tried again, or null. */
    retryName: string | null;
    /** Why the password is needed, when the user would expect biometrics. */
    notice: string | null;
}

export interface BiometricUnlock extends BiometricState {
    retry(): void;
}

const PASSWORD_ONLY: BiometricState = { isPending: false, retryName: null, notice: null };

/** Tries biometric unlock once when `prompt` opens, if it may serve, and passes the stored key to `submitKey`. */
export function useBiometricUnlock(
    biometrics: Biometrics,
    prompt: LockPrompt<UnlockRequest>,
    submitKey: (key: Uint8Array) => Promise<void>,
): BiometricUnlock {
    const store = useStore();
    const [state, setState] = useState<BiometricState>({ ...PASSWORD_ONLY, isPending: true });

    async function attemptUnlock(): Promise<BiometricState> {
        const { cipher, purpose } = prompt.request;
        const eligibility = await store.read((reader) => getBiometricEligibility(reader, cipher, store.clock.getNow()));
        if (purpose === "biometrics" || eligibility === "off" || eligibility === "other-key") {
            return PASSWORD_ONLY;
        }
        if (eligibility === "password-due") {
            return { ...PASSWORD_ONLY, notice: PASSWORD_DUE_MESSAGE };
        }
        const availability = await biometrics.getAvailability();
        if (availability.status === "no-hardware" || prompt.signal.aborted) {
            return PASSWORD_ONLY;
        }
        // With nothing enrolled any more, the keystore reports the key as invalidated, which turns the setting off.
        const name = availability.status === "available" ? availability.name : "biometrics";
        const result = await readBiometricKey(store, biometrics);
        if (result.status === "success") {
            await submitKey(result.key);
        }
        if (result.status === "success" || result.status === "canceled") {
            return { ...PASSWORD_ONLY, retryName: name };
        }
        const notice = describeBiometricFailure(result.status, name);
        return { ...PASSWORD_ONLY, retryName: result.status === "failed" ? name : null, notice };
    }

    function runAttempt(): void {
        attemptUnlock().then(setState, (error: unknown) =>
            setState({ ...PASSWORD_ONLY, notice: describeError(error) }),
        );
    }

    const runFirstAttempt = useEffectEvent(runAttempt);
    useEffect(() => runFirstAttempt(), []);

    return {
        ...state,
        retry() {
            if (!state.isPending) {
                setState({ ...state, isPending: true });
                runAttempt();
            }
        },
    };
}
