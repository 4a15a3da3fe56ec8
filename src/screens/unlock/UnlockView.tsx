import type { ReactNode } from "react";

import { TextButton } from "@/components/controls/TextButton";
import { useUnlockPrompt } from "@/hooks/use-unlock-prompt";
import type { LockPrompt, UnlockRequest } from "@/lock/prompt-controller";

import { KeyOfferView } from "./KeyOfferView";
import { PasswordEntryView } from "./PasswordEntryView";

/** Asks for what opens a cipher, then makes any offer that follows from its key. */
export function UnlockView({ prompt }: { prompt: LockPrompt<UnlockRequest> }): ReactNode {
    const step = useUnlockPrompt(prompt);
    if (step.type === "offer") {
        return <KeyOfferView step={step} />;
    }
    if (step.type === "device-password") {
        return (
            <PasswordEntryView key={step.type} message={step.message} onSubmit={step.submit} onCancel={prompt.cancel} />
        );
    }
    return (
        <PasswordEntryView
            subject={prompt.request.title}
            message={step.message}
            onSubmit={step.submit}
            onCancel={prompt.cancel}
        >
            <TextButton label="Forgot password?" onPress={step.onForgot} />
        </PasswordEntryView>
    );
}
