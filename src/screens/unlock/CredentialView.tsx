import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { getBiometricIcon } from "@/components/lock/biometric-icon";
import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/context/services-context";
import { useBiometricUnlock } from "@/hooks/use-biometric-unlock";
import type { UnlockStep } from "@/hooks/use-unlock-prompt";
import type { LockPrompt, UnlockRequest } from "@/lock/prompt-controller";

import { PasswordEntryView } from "./PasswordEntryView";

interface CredentialViewProps {
    prompt: LockPrompt<UnlockRequest>;
    step: Extract<UnlockStep, { type: "credential" }>;
}

/** Tries biometrics when they are on, and always takes the password. */
export function CredentialView({ prompt, step }: CredentialViewProps): ReactNode {
    const { biometrics } = useServices();
    const { isPending, notice, retryName, retry } = useBiometricUnlock(biometrics, prompt, step.submit);

    return (
        <PasswordEntryView
            subject={prompt.request.title}
            message={step.message}
            notice={
                notice !== null && (
                    <View className="pt-2">
                        <Notice icon="information-circle-outline" tone="lock" message={notice} />
                    </View>
                )
            }
            shouldFocus={!isPending}
            onSubmit={step.submit}
            onCancel={prompt.cancel}
        >
            {retryName !== null && (
                <Button
                    label={`Use ${retryName}`}
                    icon={getBiometricIcon(retryName)}
                    variant="secondary"
                    disabled={isPending}
                    onPress={retry}
                />
            )}
            <TextButton label="Forgot password?" onPress={step.onForgot} />
        </PasswordEntryView>
    );
}
