import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/ui/Icon";

import type { VoiceSearch } from "./use-voice-search";

/** The microphone. When voice search is unavailable it looks disabled, and a tap shows the reason. */
export function VoiceButton({ voice }: { voice: VoiceSearch }): ReactNode {
    if (voice.isListening) {
        return (
            <Touchable
                aria-label="Stop listening"
                onPress={voice.stopListening}
                className="items-center justify-center"
            >
                <View className="h-9 w-9 items-center justify-center rounded-full bg-accent">
                    <Icon name="mic" color="on-accent" />
                </View>
            </Touchable>
        );
    }
    const isAvailable = voice.availability === "available";
    return (
        <Touchable
            aria-label={isAvailable ? "Search by voice" : "Voice search unavailable"}
            onPress={voice.startListening}
            className="items-center justify-center"
        >
            <Icon
                name={isAvailable ? "mic-outline" : "mic-off-outline"}
                color={isAvailable ? "accent" : "muted"}
                size={22}
            />
        </Touchable>
    );
}
