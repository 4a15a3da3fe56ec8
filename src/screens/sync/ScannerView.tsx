import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/services-context";
import { useRunAction } from "@/hooks/use-run-action";
import { isPairingCode } from "@/sync/pairing-code";
import { FAILURE_MESSAGES } from "@/sync/sync-state";

import { SyncFailureView } from "./SyncFailureView";
import { SyncStep } from "./SyncStep";

interface ScannerViewProps {
    isPaused: boolean;
    onCode(code: string): void;
    onRestart(): void;
}

/** Four corners that show where to hold the code. They are white in both themes, over the camera's picture. */
function Viewfinder(): ReactNode {
    return (
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill} aria-hidden>
            <Path
                d="M12 28V17q0-5 5-5h11M72 12h11q5 0 5 5v11M88 72v11q0 5-5 5H72M28 88H17q-5 0-5-5V72"
                fill="none"
                stroke="white"
                strokeWidth={1.5}
                strokeLinecap="round"
            />
        </Svg>
    );
}

/** The sender's camera, or the reason why it cannot scan. */
export function ScannerView({ isPaused, onCode, onRestart }: ScannerViewProps): ReactNode {
    const { codeScanner, network, system } = useServices();
    const [hasSeenForeignCode, setHasSeenForeignCode] = useState(false);
    const [hasCameraFailed, setHasCameraFailed] = useState(false);
    const runAction = useRunAction();
    const {
        data: readiness,
        isError,
        isFetching,
        refetch,
    } = useQuery({
        queryKey: ["scanner-readiness"],
        async queryFn() {
            if ((await network.getWifiAddress()) === null) {
                return "no-wifi";
            }
            return (await codeScanner.requestPermission()) ? "ready" : "denied";
        },
    });

    function handleScan(content: string): void {
        if (isPairingCode(content)) {
            onCode(content);
        } else {
            setHasSeenForeignCode(true);
        }
    }

    if (readiness === "no-wifi") {
        return (
            <SyncFailureView
                failure={{ reason: readiness, message: FAILURE_MESSAGES[readiness] }}
                restartLabel="Try again"
                onRestart={() => void refetch()}
            />
        );
    }
    if (readiness === "denied") {
        return (
            <EmptyState
                icon="camera-outline"
                title="Camera access is off"
                message="Tagleaf uses the camera only to scan the code on your other device. Allow it in Settings, or choose Receive here and scan from there."
            >
                <Button label="Open Settings" onPress={() => runAction(() => system.openSettings())} />
                <TextButton label="Try again" disabled={isFetching} onPress={() => void refetch()} />
            </EmptyState>
        );
    }
    if (hasCameraFailed || isError) {
        return (
            <EmptyState
                icon="camera-outline"
                tone="error"
                title="The camera did not start"
                message="Close other apps that use it, or choose Receive here and scan from the other device."
            >
                <Button label="Try again" onPress={onRestart} />
            </EmptyState>
        );
    }
    return (
        <SyncStep
            title="Scan the code"
            message="Open Sync on your other device. On a phone, choose Receive. Then point this camera at its code."
            renderSquare={() =>
                readiness === "ready" &&
                !isPaused && (
                    <>
                        <codeScanner.Preview onScan={handleScan} onError={() => setHasCameraFailed(true)} />
                        <Viewfinder />
                    </>
                )
            }
        >
            {hasSeenForeignCode && (
                <Text variant="smallMedium" color="due" role="alert" className="text-center">
                    That is not a Tagleaf code.
                </Text>
            )}
        </SyncStep>
    );
}
