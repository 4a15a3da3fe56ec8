import { useState, type ReactNode, type RefObject, type SyntheticEvent } from "react";

import { describeError } from "@/models/user-error";

import { useDocumentEvent } from "../../hooks/use-document-event";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/Icon";

const ERROR_ID = "unlock-error";

interface UnlockFormProps {
    submitLabel: string;
    passwordRef: RefObject<HTMLInputElement | null>;
    /** Rejects with the cause when the note does not open. */
    onUnlock: (password: string) => Promise<void>;
}

/** Asks for the password of a locked note. The field is uncontrolled, so the password is never an attribute. */
export function UnlockForm({ submitLabel, passwordRef, onUnlock }: UnlockFormProps): ReactNode {
    const [isPending, setIsPending] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    useDocumentEvent("visibilitychange", () => passwordRef.current?.form?.reset());

    async function submitPassword(event: SyntheticEvent): Promise<void> {
        event.preventDefault();
        const input = passwordRef.current;
        if (input === null || isPending) {
            return;
        }
        setIsPending(true);
        setErrorMessage(null);
        try {
            await onUnlock(input.value);
        } catch (error) {
            setErrorMessage(describeError(error));
            input.focus();
            input.select();
        }
        setIsPending(false);
    }

    return (
        <form className="unlock-form" onSubmit={submitPassword}>
            <IconTile name="locked" isLarge />
            <h2>This note is locked</h2>
            <p>Enter the lock password from your phone. The note locks again when you leave this tab.</p>
            <div className="unlock-controls">
                <label className="field">
                    <input
                        ref={passwordRef}
                        type="password"
                        aria-label="Password"
                        aria-invalid={errorMessage !== null}
                        aria-describedby={ERROR_ID}
                        placeholder="Password"
                        autoComplete="off"
                        required
                        onChange={() => setErrorMessage(null)}
                    />
                </label>
                <Button type="submit" variant="primary" aria-disabled={isPending}>
                    {submitLabel}
                </Button>
            </div>
            <div id={ERROR_ID} className="form-error" role="alert">
                {errorMessage}
            </div>
        </form>
    );
}
