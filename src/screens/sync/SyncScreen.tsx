import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/services-context";

import { SyncSession, type SyncRole } from "./SyncSession";

const ROLE_OPTIONS = [
    { value: "send", label: "Send" },
    { value: "receive", label: "Receive" },
] as const;

/** Syncs with another device: one shows a code, the other scans it. */
export function SyncScreen(): ReactNode {
    const { system } = useServices();
    const [role, setRole] = useState<SyncRole | null>(null);
    const [attemptCount, setAttemptCount] = useState(0);
    useFocusEffect(useCallback(() => system.keepScreenAwake(), [system]));

    return (
        <Screen title="Sync">
            {role === null ? (
                <EmptyState
                    icon="sync-outline"
                    title="Sync two devices"
                    message="Open Sync on both phones, or on a phone and a computer, on the same Wi-Fi. One shows a code and the other scans it. Both end up with the same notes."
                >
                    <Button label="Receive" icon="qr-code-outline" onPress={() => setRole("receive")} />
                    <Button label="Send" icon="scan-outline" variant="secondary" onPress={() => setRole("send")} />
                </EmptyState>
            ) : (
                <>
                    <View className="px-4">
                        <SegmentedControl label="Sync role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
                    </View>
                    <SyncSession
                        key={`${role} ${attemptCount}`}
                        role={role}
                        onRestart={() => setAttemptCount(attemptCount + 1)}
                        onCancel={() => setRole(null)}
                    />
                </>
            )}
            <View className="flex-row items-center justify-center gap-2 px-4 py-4">
                <Icon name="shield-checkmark-outline" color="success" size={16} />
                <Text variant="meta" color="muted" maxFontSizeMultiplier={1.3} className="shrink">
                    Encrypted, device to device, over Wi-Fi
                </Text>
            </View>
        </Screen>
    );
}
