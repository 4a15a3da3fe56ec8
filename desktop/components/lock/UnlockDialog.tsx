import { useEffect, useEffectEvent, type ReactNode } from "react";

import { usePasswordEntry } from "@/hooks/use-password-entry";
import { useSubmission } from "@/hooks/use-submission";
import { useUnlockPrompt, type UnlockStep } from "@/hooks/use-unlock-prompt";
import type { LockPrompt, UnlockRequest } from "@/lock/prompt-controller";

import { useCanEdit } from "../../context/read-only-context";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { FormError, PasswordField } from "../ui/Fields";
import { PromptDialog } from "./PromptDialog";

type OfferStep = Extract<UnlockStep, { type: "offer" }>;

interface PasswordDialogProps {
    title: string;
    step: Exclude<UnlockStep, OfferStep>;
    onCancel: () => void;
    onForgot?: () => void;
}

function PasswordDialog({ step, ...props }: PasswordDialogProps): ReactNode {
    const entry = usePasswordEntry(step.submit);
    return (
        <PromptDialog {...props} message={step.message} submitLabel="Unlock" form={entry}>
            <PasswordField label="Password" readOnly={entry.blockedMs > 0} {...entry.password} />
        </PromptDialog>
    );
}

function KeyOfferDialog({ step }: { step: OfferStep }): ReactNode {
    const acceptance = useSubmission(step.accept);
    const actions = (
        <>
            <Button onClick={step.decline}>Not now</Button>
            <Button type="submit" variant="primary" aria-disabled={acceptance.isPending} data-autofocus>
                {step.acceptLabel}
            </Button>
        </>
    );
    return (
        <Dialog
            title={step.title}
            message={step.message}
            icon="key"
            tone="lock"
            actions={actions}
            onDismiss={step.decline}
            onSubmit={acceptance.submit}
        >
            <FormError message={acceptance.error} />
        </Dialog>
    );
}

/** The exported page has no password of its own to change. */
function DeclinedOffer({ step }: { step: OfferStep }): ReactNode {
    const declineOffer = useEffectEvent(step.decline);
    useEffect(() => declineOffer(), []);
    return null;
}

/** Asks for the password that opens a cipher, then makes any offer that follows from its key. */
export function UnlockDialog({ prompt }: { prompt: LockPrompt<UnlockRequest> }): ReactNode {
    const step = useUnlockPrompt(prompt);
    const canEdit = useCanEdit();
    if (step.type === "offer") {
        return canEdit ? <KeyOfferDialog step={step} /> : <DeclinedOffer step={step} />;
    }
    const { title } = prompt.request;
    return (
        <PasswordDialog
            key={step.type}
            title={title === "" ? "Unlock" : `Unlock ${title}`}
            step={step}
            onCancel={prompt.cancel}
            onForgot={canEdit && step.type === "credential" ? step.onForgot : undefined}
        />
    );
}
