import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/services-context";
import { useRunAction } from "@/hooks/use-run-action";
import type { SpeechAvailability } from "@/services/speech-recognizer";

import type { VoiceSearch } from "./use-voice-search";

const REASONS: Record<SpeechAvailability, string> = {
    available: "Voice search needs the microphone. Tap it again and allow access. Your voice stays on this phone.",
    "permission-denied": "Voice search needs permission to use the microphone and speech recognition.",
    "language-missing": "Voice search needs your language downloaded for offline speech, in the phone’s settings.",
    unsupported: "This phone cannot recognize speech offline, and Tagleaf never sends your voice anywhere.",
};

/** Says, under the microphone, why voice search did not start. At a large text size the reason scrolls above OK. */
export function VoiceTooltip({ voice }: { voice: VoiceSearch }): ReactNode {
    const { system } = useServices();
    const runAction = useRunAction();
    return (
        <View className="items-end px-4 py-1.5" style={{ maxHeight: "55%" }}>
            <View className="mr-4.5 -mb-1.5 h-3 w-3 bg-foreground" style={{ transform: [{ rotate: "45deg" }] }} />
            <View className="max-w-80 shrink rounded-lg bg-foreground px-4 pt-3">
                <ScrollView className="grow-0">
                    <Text variant="small" color="background" role="alert" aria-live="polite">
                        {REASONS[voice.availability]}
                    </Text>
                </ScrollView>
                <View className="flex-row flex-wrap justify-end gap-x-4">
                    {voice.availability === "permission-denied" && (
                        <TextButton
                            label="Open Settings"
                            color="background"
                            isStrong
                            onPress={() => runAction(() => system.openSettings())}
                        />
                    )}
                    <TextButton label="OK" color="background" isStrong onPress={voice.hideTooltip} />
                </View>
            </View>
        </View>
    );
}
