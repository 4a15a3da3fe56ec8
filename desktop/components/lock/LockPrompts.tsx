import { useState, type ReactNode } from "react";

import { useOpenPrompt } from "@/context/lock-context";
import { useNewPasswordForm } from "@/hooks/use-new-password-form";
import { useUnifyPasswordsForm } from "@/hooks/use-other-passwords";
import { MIN_PASSWORD_LENGTH } from "@/lock/password";
import type { LockPrompt, PasswordRequest, TitleRequest } from "@/lock/prompt-controller";
import { getTitleValidationError } from "@/models/item";
import { splitFirstLine } from "@/models/title";

import { PasswordField, Segments } from "../ui/Fields";
import { PromptDialog } from "./PromptDialog";
import { TitleField } from "./TitleField";
import { UnlockDialog } from "./UnlockDialog";

const KEPT_PASSWORD_OPTIONS = [
    { value: "device", label: "Keep the current one" },
    { value: "other", label: "Keep the other one" },
] as const;

function NewPasswordDialog({ prompt }: { prompt: LockPrompt<PasswordRequest> }): ReactNode {
    const form = useNewPasswordForm(prompt);
    return (
        <PromptDialog
            title={form.title}
            message={form.message}
            submitLabel={form.submitLabel}
            form={form}
            onCancel={prompt.cancel}
            onForgot={form.oldPassword === null ? undefined : form.onForgot}
        >
            {form.oldPassword !== null && (
                <PasswordField label="Current password" readOnly={form.blockedMs > 0} {...form.oldPassword} />
            )}
            <PasswordField
                label="New password"
                placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
                {...form.newPassword}
            />
            <PasswordField label="Confirm password" {...form.confirmation} />
        </PromptDialog>
    );
}

function TitleDialog({ prompt }: { prompt: LockPrompt<TitleRequest> }): ReactNode {
    const [title, setTitle] = useState("");
    const canSubmit = getTitleValidationError(title) === null;
    const firstLine = splitFirstLine(prompt.request.text)?.title;

    function submitTitle(): void {
        if (canSubmit) {
            prompt.finish({ status: "title-chosen", title });
        }
    }

    return (
        <PromptDialog
            title="Lock note"
            message="Its text will show only after your password. A title helps you find it again."
            submitLabel="Lock note"
            form={{ canSubmit, blockedMs: 0, submit: submitTitle }}
            onCancel={prompt.cancel}
        >
            <TitleField
                title={title}
                firstLine={firstLine}
                onChangeTitle={setTitle}
                onAcceptFirstLine={() => setTitle(firstLine ?? "")}
            />
        </PromptDialog>
    );
}

function UnifyPasswordsDialog({ prompt }: { prompt: LockPrompt }): ReactNode {
    const form = useUnifyPasswordsForm(prompt);
    const isBlocked = form.blockedMs > 0;
    return (
        <PromptDialog
            title="Another password"
            message={form.message}
            submitLabel={form.devicePassword === null ? "Use this password on this device" : "Move notes"}
            form={form}
            onCancel={prompt.cancel}
        >
            <PasswordField label="Other password" readOnly={isBlocked} {...form.otherPassword} />
            {form.devicePassword !== null && (
                <>
                    <PasswordField label="Current password" readOnly={isBlocked} {...form.devicePassword} />
                    <Segments
                        label="Password to keep"
                        options={KEPT_PASSWORD_OPTIONS}
                        value={form.keptPassword}
                        onChange={form.setKeptPassword}
                    />
                </>
            )}
        </PromptDialog>
    );
}

/** Shows the open lock prompt, if there is one. */
export function LockPrompts(): ReactNode {
    const prompt = useOpenPrompt();
    if (prompt === null) {
        return null;
    }
    const { id, request } = prompt;
    switch (request.type) {
        case "unlock":
            return <UnlockDialog key={id} prompt={{ ...prompt, request }} />;
        case "password":
            return <NewPasswordDialog key={id} prompt={{ ...prompt, request }} />;
        case "title":
            return <TitleDialog key={id} prompt={{ ...prompt, request }} />;
        case "unify-passwords":
            return <UnifyPasswordsDialog key={id} prompt={prompt} />;
    }
}
