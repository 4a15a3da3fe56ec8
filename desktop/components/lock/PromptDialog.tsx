import type { ReactNode } from "react";

import { describeBlock } from "@/lock/attempt-limit";
import { BLOCK_EXPLANATION } from "@/lock/prompt-texts";

import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { Notice } from "../ui/Rows";

interface PromptDialogProps {
    title: string;
    message: string;
    submitLabel: string;
    form: { canSubmit: boolean; blockedMs: number; submit(): void };
    onCancel: () => void;
    onForgot?: () => void;
    children: ReactNode;
}

/** The frame of every lock prompt, with the countdown while input is blocked. */
export function PromptDialog({
    form,
    submitLabel,
    onCancel,
    onForgot,
    children,
    ...texts
}: PromptDialogProps): ReactNode {
    const actions = (
        <>
            {onForgot && (
                <Button variant="plain" onClick={onForgot}>
                    Forgot password?
                </Button>
            )}
            <Button type="submit" variant="primary" aria-disabled={!form.canSubmit}>
                {submitLabel}
            </Button>
        </>
    );
    return (
        <Dialog {...texts} icon="locked" tone="lock" actions={actions} onDismiss={onCancel} onSubmit={form.submit}>
            {form.blockedMs > 0 && (
                <Notice icon="timeline" tone="due" title={describeBlock(form.blockedMs)} message={BLOCK_EXPLANATION} />
            )}
            {children}
        </Dialog>
    );
}
