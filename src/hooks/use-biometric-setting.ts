import { useEffect, useState } from "react";

import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { useVisibilityEffect } from "@/context/use-visibility-effect";
import { disableBiometricUnlock, enableBiometricUnlock } from "@/lock/biometric-unlock";
import { describeBiometricFailure } from "@/lock/prompt-texts";
import { describeError } from "@/models/user-error";
import type { BiometricAvailability, Biometrics } from "@/services/biometrics";

import { useLockPrompts } from "./use-lock-prompts";
import { useSetting } from "./use-setting";

export interface BiometricSetting {
    /** Null while it loads. */
    availability: BiometricAvailability | null;
    isOn: boolean;
    /** Turning it on asks for the password, then shows the system's prompt. */
    changeSetting(isOn: boolean): Promise<void>;
}

/** Returns what the device offers, or null while it loads. It is read again when the user returns from its settings. */
function useBiometricAvailability(biometrics: Biometrics): BiometricAvailability | null {
    const [availability, setAvailability] = useState<BiometricAvailability | null>(null);
    useEffect(() => {
        void biometrics.getAvailability().then(setAvailability);
    }, [biometrics]);
    useVisibilityEffect("foreground", () => void biometrics.getAvailability().then(setAvailability));
    return availability;
}

/** Returns the state of the biometric unlock switch. */
export function useBiometricSetting(biometrics: Biometrics): BiometricSetting {
    const store = useStore();
    const showToast = useShowToast();
    const { requestKey } = useLockPrompts();
    const availability = useBiometricAvailability(biometrics);
    const isOn = Boolean(useSetting("biometricUnlock"));

    async function enableBiometrics(): Promise<void> {
        const key = await requestKey("biometrics");
        if (key === null || availability?.status !== "available") {
            return;
        }
        const status = await enableBiometricUnlock(store, biometrics, key);
        if (status === "locked-out" || status === "failed") {
            showToast({ message: describeBiometricFailure(status, availability.name) });
        }
    }

    return {
        availability,
        isOn,
        changeSetting: (shouldBeOn) => (shouldBeOn ? enableBiometrics() : disableBiometricUnlock(store)),
    };
}

/**
 * Deletes the stored key whenever biometric unlock is off. The setting ends in the transaction of a new password, so
 * this also covers a crash after that commit, and an iOS keychain entry that outlived a reinstall.
 */
export function useBiometricKeyCleanup(biometrics: Biometrics): void {
    const showToast = useShowToast();
    const isOff = useSetting("biometricUnlock") === null;
    useEffect(() => {
        if (isOff) {
            biometrics.deleteKey().catch((error: unknown) => showToast({ message: describeError(error) }));
        }
    }, [isOff, biometrics, showToast]);
}
