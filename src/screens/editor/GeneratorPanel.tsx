import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useScreenProtection } from "@/actions/use-screen-protection";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { SwitchRow } from "@/components/controls/Row";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { ClassifiedText } from "@/components/note/ClassifiedText";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useVisibilityEffect } from "@/context/use-visibility-effect";
import { usePasswordGenerator } from "@/hooks/use-password-generator";
import { GENERATED_PASSWORD_LENGTHS } from "@/lock/password-generator";

const LENGTH_OPTIONS = GENERATED_PASSWORD_LENGTHS.map((length) => ({ value: length, label: String(length) }));

interface GeneratorPanelProps {
    onInsert(password: string): void;
    onClose(): void;
}

/** Generates a password where the keyboard was. It is no dialog, which on Android has a window to protect of its own. */
export function GeneratorPanel({ onInsert, onClose }: GeneratorPanelProps): ReactNode {
    const { password, options, regeneratePassword } = usePasswordGenerator();
    useScreenProtection(true);
    useVisibilityEffect("background", onClose);

    return (
        <View className="max-h-3/4 border-t border-border">
            <View className="flex-row items-center pt-1 pr-1.5 pl-4">
                <Text variant="bodyStrong" role="heading" className="flex-1">
                    New password
                </Text>
                <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
            </View>
            <ScrollView contentContainerClassName="px-4 pb-4" keyboardShouldPersistTaps="always">
                <View className="flex-row items-center rounded-lg bg-card py-1 pr-1 pl-3.5">
                    <ClassifiedText value={password} className="min-w-0 flex-1 py-2" />
                    <IconButton
                        icon="refresh"
                        label="Generate another"
                        color="accent"
                        isRepeatable
                        onPress={() => regeneratePassword()}
                    />
                </View>
                <SectionLabel label="Length" />
                <SegmentedControl
                    label="Length"
                    options={LENGTH_OPTIONS}
                    value={options.length}
                    onChange={(length) => regeneratePassword({ length })}
                />
                <View className="mt-2 rounded-lg bg-card">
                    <SwitchRow
                        label="Symbols"
                        isOn={options.hasSymbols}
                        onChange={(hasSymbols) => regeneratePassword({ hasSymbols })}
                    />
                </View>
                <Button
                    label="Insert and lock"
                    icon="lock-closed"
                    className="mt-4"
                    onPress={() => onInsert(password)}
                />
            </ScrollView>
        </View>
    );
}
