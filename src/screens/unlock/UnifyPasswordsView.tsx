import { useRef, type ReactNode } from "react";
import type { TextInput } from "react-native";

import { Button } from "@/components/controls/Button";
import { PasswordField } from "@/components/controls/PasswordField";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useUnifyPasswordsForm } from "@/hooks/use-other-passwords";
import type { LockPrompt } from "@/lock/prompt-controller";

import { PromptFrame } from "./PromptFrame";

const KEPT_PASSWORD_OPTIONS = [
    { value: "device", label: "Current" },
    { value: "other", label: "Other" },
] as const;

/** Brings the notes under another password, and this device, under one password. */
export function UnifyPasswordsView({ prompt }: { prompt: LockPrompt }): ReactNode {
    const form = useUnifyPasswordsForm(prompt);
    const devicePasswordRef = useRef<TextInput>(null);
    const isOnlyField = form.devicePassword === null;
    const submitLabel = isOnlyField ? "Use this password on this device" : "Move notes";

    return (
        <PromptFrame title="Move notes" message={form.message} blockedMs={form.blockedMs} onCancel={prompt.cancel}>
            <PasswordField
                label="Other password"
                autoComplete="current-password"
                returnKeyType={isOnlyField ? "done" : "next"}
                editable={form.blockedMs === 0}
                onSubmitEditing={isOnlyField ? form.submit : () => devicePasswordRef.current?.focus()}
                {...form.otherPassword}
            />
            {form.devicePassword !== null && (
                <>
                    <PasswordField
                        ref={devicePasswordRef}
                        label="Current password"
                        autoComplete="current-password"
                        returnKeyType="done"
                        editable={form.blockedMs === 0}
                        onSubmitEditing={form.submit}
                        {...form.devicePassword}
                    />
                    <SectionLabel label="Password to keep" />
                    <SegmentedControl
                        label="Password to keep"
                        options={KEPT_PASSWORD_OPTIONS}
                        value={form.keptPassword}
                        onChange={form.setKeptPassword}
                    />
                </>
            )}
            <Button
                label={form.isPending ? "Saving…" : submitLabel}
                disabled={!form.canSubmit}
                className="mt-5"
                onPress={form.submit}
            />
        </PromptFrame>
    );
}
