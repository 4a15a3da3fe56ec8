import type { ReactNode } from "react";

import { usePromptController } from "@/context/lock-context";
import { useServices } from "@/context/services-context";
import { useBiometricSetting } from "@/hooks/use-biometric-setting";
import { useOtherPasswordSummary } from "@/hooks/use-other-passwords";
import { useRunAction } from "@/hooks/use-run-action";
import { useSetting } from "@/hooks/use-setting";
import { PASSWORD_INTERVAL_DAY_COUNT } from "@/lock/biometric-unlock";
import { describeOtherCiphers } from "@/lock/prompt-texts";

import { Row, SwitchRow } from "../controls/Row";
import { RowGroup } from "../ui/RowGroup";
import { getBiometricIcon } from "./biometric-icon";

/** The Lock group of Settings. */
export function LockSettings(): ReactNode {
    const { openPrompt } = usePromptController();
    const verifier = useSetting("lockVerifier");
    const summary = useOtherPasswordSummary();
    const runAction = useRunAction();
    const { availability, isOn, changeSetting } = useBiometricSetting(useServices().biometrics);
    const methodName = availability?.status === "available" ? availability.name : "biometrics";
    const biometricRow = { icon: getBiometricIcon(methodName), label: `Unlock with ${methodName}` };

    return (
        <RowGroup label="Lock">
            <Row
                icon="lock-closed-outline"
                label="Lock password"
                value={verifier === null ? "Not set" : verifier && "Set"}
                onPress={() => void openPrompt({ type: "password", mode: verifier === null ? "set" : "change" })}
            />
            {!isOn && availability?.status === "not-enrolled" && (
                <Row {...biometricRow} description="First add a face or fingerprint in this device’s settings" />
            )}
            {(isOn || availability?.status === "available") && (
                <SwitchRow
                    {...biometricRow}
                    description={`Asks for your password every ${PASSWORD_INTERVAL_DAY_COUNT} days`}
                    isOn={isOn}
                    onChange={(shouldBeOn) => runAction(() => changeSetting(shouldBeOn))}
                />
            )}
            {summary.itemCount + summary.copyCount > 0 && (
                <Row
                    icon="key-outline"
                    label="Notes under another password"
                    description={describeOtherCiphers(summary)}
                    onPress={() => void openPrompt({ type: "unify-passwords" })}
                />
            )}
        </RowGroup>
    );
}
