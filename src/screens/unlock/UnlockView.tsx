import type { ReactNode } from "react";

import { useUnlockPrompt } from "@/hooks/use-unlock-prompt";
import type { LockPrompt, UnlockRequest } from "@/lock/prompt-controller";

import { CredentialView } from "./CredentialView";
import { KeyOfferView } from "./KeyOfferView";
import { PasswordEntryView } from "./PasswordEntryView";

/** Asks for what opens a cipher, then makes any offer that follows from its key. */
export function UnlockView({ prompt }: { prompt: LockPrompt<UnlockRequest> }): ReactNode {
    const step = useUnlockPrompt(prompt);
    if (step.type === "offer") {
        return <KeyOfferView step={step} />;
    }
    if (step.type === "device-password") {
        return <PasswordEntryView message={step.message} onSubmit={step.submit} onCancel={prompt.cancel} />;
    }
    return <CredentialView prompt={prompt} step={step} />;
}
