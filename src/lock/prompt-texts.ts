import { formatCount } from "@/models/text";

import { PASSWORD_INTERVAL_DAY_COUNT } from "./biometric-unlock";
import type { OtherPasswordSummary } from "./other-passwords";
import type { PasswordMode, PasswordRequest, UnlockPurpose } from "./prompt-controller";
import type { Reencryption } from "./reencryption";
import type { KeyOffer } from "./unlock";

export interface KeyOfferTexts {
    title: string;
    message: string;
    acceptLabel: string;
}

export interface PasswordTexts {
    title: string;
    message: string;
    submitLabel: string;
}

export const UNLOCK_MESSAGES: Record<UnlockPurpose, string> = {
    item: "Enter your password to open this note.",
    draft: "Enter your password to see your draft.",
    save: "Enter your password to lock this note.",
    import: "Enter your password to lock the imported passwords.",
    biometrics: "Enter your password to turn on biometric unlock.",
};

export const KEY_OFFER_TEXTS: Record<KeyOffer, KeyOfferTexts> = {
    adopt: {
        title: "A password from elsewhere",
        message: "This note opened with a password that was set on another device. New locks here can use it too.",
        acceptLabel: "Use this password on this device",
    },
    relock: {
        title: "Another password",
        message:
            "This note opened with a password that was set before your current one, here or on another device. " +
            "It can move to your current password, with every note that was locked the same way.",
        acceptLabel: "Lock with current password",
    },
};

/** Shown with the countdown, since "Forgot password" does not end it. */
export const BLOCK_EXPLANATION = "The wait applies to every password, including a new one.";

const PASSWORD_TEXTS: Record<PasswordMode, PasswordTexts> = {
    set: {
        title: "Set lock password",
        message:
            "It opens your locked notes. A forgotten password cannot be recovered, so choose one you will remember.",
        submitLabel: "Set password",
    },
    change: {
        title: "Change password",
        message: "Your locked notes move to the new password. Your other devices get them at the next sync.",
        submitLabel: "Change password",
    },
    forgot: {
        title: "Forgot password",
        message:
            "A forgotten password cannot be recovered, and the notes locked with it stay unreadable. " +
            "They are kept, in case you remember it. You can set a new password for future notes.",
        submitLabel: "Set new password",
    },
};

/** Returns the wording of the form that `request` opens. */
export function getPasswordTexts({ mode, clearsDraft }: PasswordRequest): PasswordTexts {
    const texts = PASSWORD_TEXTS[mode];
    const draftWarning = "A new password cannot show your hidden draft, so you will have to type its text again.";
    return clearsDraft ? { ...texts, message: `${texts.message}\n\n${draftWarning}` } : texts;
}

/** Returns the user's message after a password change. */
export function describePasswordChange({ skippedCount }: Reencryption): string {
    return skippedCount === 0
        ? "Password changed"
        : `Password changed. ${formatCount(skippedCount, "note")} locked with another password did not change.`;
}

/** Returns the user's message after notes moved from another password. */
export function describeMove({ reencryptedCount, skippedCount }: Reencryption): string {
    const outcome = reencryptedCount === 0 ? "Password set" : `${formatCount(reencryptedCount, "note")} moved`;
    return skippedCount === 0
        ? outcome
        : `${outcome}. Still under another password: ${formatCount(skippedCount, "note")}.`;
}

/** Returns what is under another password, such as "3 notes and 1 deleted or earlier version". */
export function describeOtherCiphers({ itemCount, copyCount }: OtherPasswordSummary): string {
    const parts = [];
    if (itemCount > 0) {
        parts.push(formatCount(itemCount, "note"));
    }
    if (copyCount > 0) {
        parts.push(formatCount(copyCount, "deleted or earlier version"));
    }
    return parts.join(" and ");
}

export const PASSWORD_DUE_MESSAGE = `Tagleaf asks for your password every ${PASSWORD_INTERVAL_DAY_COUNT} days, so that you do not forget it.`;

/** Returns the user's message when the system did not release or store the key. `name` is the method's. */
export function describeBiometricFailure(status: "locked-out" | "invalidated" | "failed", name: string): string {
    switch (status) {
        case "locked-out":
            return `This device has paused unlocking with ${name} after too many tries.`;
        case "invalidated":
            return `The faces or fingerprints on this device changed, so unlocking with ${name} is off until you turn it on in Settings.`;
        case "failed":
            return `Unlocking with ${name} did not work.`;
    }
}
