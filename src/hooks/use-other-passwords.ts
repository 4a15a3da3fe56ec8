import { useState } from "react";

import { useLockSession } from "@/context/lock-context";
import { useRunLongTask } from "@/context/progress-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import {
    summarizeOtherPasswords,
    unifyPasswords,
    type OtherPasswordSummary,
    type PasswordUnification,
} from "@/lock/other-passwords";
import type { LockPrompt } from "@/lock/prompt-controller";
import { describeMove, describeOtherCiphers } from "@/lock/prompt-texts";

import { useExistingPassword } from "./use-existing-password";
import { usePasswordAttempt, type FormField, type PasswordForm } from "./use-password-attempt";
import { useSetting } from "./use-setting";
import { useStoreQuery } from "./use-store-query";

type KeptPassword = PasswordUnification["keptPassword"];

const EMPTY_SUMMARY: OtherPasswordSummary = { itemCount: 0, copyCount: 0, hasNewerKey: false };

export interface UnifyPasswordsForm extends PasswordForm {
    message: string;
    otherPassword: FormField;
    /** Null on a device with no password, which takes the other one. */
    devicePassword: FormField | null;
    keptPassword: KeptPassword;
    setKeptPassword(keptPassword: KeptPassword): void;
}

/** Counts what is locked under a key other than this device's. The counts are 0 while they load. */
export function useOtherPasswordSummary(): OtherPasswordSummary {
    return useStoreQuery(["other-passwords"], summarizeOtherPasswords).data ?? EMPTY_SUMMARY;
}

/** Returns the state of the form that brings the notes of two passwords under one. */
export function useUnifyPasswordsForm(prompt: LockPrompt): UnifyPasswordsForm {
    const store = useStore();
    const session = useLockSession();
    const showToast = useShowToast();
    const runLongTask = useRunLongTask();
    const summary = useOtherPasswordSummary();
    const hasPassword = useSetting("lockVerifier") !== null;
    const [otherPassword, setOtherPassword] = useExistingPassword();
    const [devicePassword, setDevicePassword] = useExistingPassword();
    const [chosenPassword, setKeptPassword] = useState<KeptPassword | null>(null);
    const keptPassword = chosenPassword ?? (summary.hasNewerKey ? "other" : "device");

    async function applyPasswords(): Promise<void> {
        const { epoch } = session.getState();
        const passwords = { otherPassword, devicePassword: hasPassword ? devicePassword : null, keptPassword };
        const reencryption = await runLongTask("Moving notes…", (onProgress) =>
            unifyPasswords(store, passwords, { signal: prompt.signal, onProgress }),
        );
        showToast({ message: describeMove(reencryption) });
        const isKeyKept = session.applyReencryption(epoch, reencryption);
        prompt.finish(isKeyKept ? { status: "password-set", key: reencryption.key } : { status: "canceled" });
    }

    const isFilled = otherPassword !== "" && (!hasPassword || devicePassword !== "");
    const attempt = usePasswordAttempt(applyPasswords, { isFilled });
    const isDevicePasswordWrong = attempt.errorCode === "wrong-password";
    const otherPasswordError = isDevicePasswordWrong ? null : attempt.error;
    const devicePasswordError = isDevicePasswordWrong ? attempt.error : null;

    const advice = hasPassword
        ? "Enter it and your current one, even if they are the same, to use one for everything."
        : "Enter it to use it on this device too.";
    return {
        ...attempt.form,
        message: `A password that was set earlier or on another device locks ${describeOtherCiphers(summary)}. ${advice}`,
        otherPassword: attempt.buildField(otherPassword, setOtherPassword, otherPasswordError),
        devicePassword: hasPassword ? attempt.buildField(devicePassword, setDevicePassword, devicePasswordError) : null,
        keptPassword,
        setKeptPassword,
    };
}
