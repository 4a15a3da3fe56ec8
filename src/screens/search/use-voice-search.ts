import { useFocusEffect } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useRef, useState } from "react";

import { useServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";
import { useToday } from "@/context/today-context";
import { removeSentencePunctuation } from "@/models/search-query";
import type { SpeechAvailability, SpeechOutcome } from "@/services/speech-recognizer";

import { useRunAction } from "@/hooks/use-run-action";

const OUTCOME_MESSAGES: Record<Exclude<SpeechOutcome, "finished">, string> = {
    "no-speech": "Nothing was heard. Tap the microphone and say a tag.",
    failed: "Voice search stopped. Try again, or type instead.",
};

export interface VoiceSearch {
    availability: SpeechAvailability;
    isListening: boolean;
    isTooltipVisible: boolean;
    /** Asks for permission on first use. Shows the tooltip instead when voice search is unavailable. */
    startListening(): void;
    hideTooltip(): void;
    stopListening(): void;
}

/** Runs on-device speech recognition, passing the words heard so far to `onQuery`. */
export function useVoiceSearch(onQuery: (query: string) => void): VoiceSearch {
    const { speechRecognizer } = useServices();
    const showToast = useShowToast();
    const stopRef = useRef<(() => void) | null>(null);
    const [isListening, setIsListening] = useState(false);
    const [isTooltipVisible, setIsTooltipVisible] = useState(false);
    const runAction = useRunAction();
    // The key changes on return to the foreground, when the user may have changed a permission.
    const { data: availability = "available", refetch } = useQuery({
        queryKey: ["speech-availability", useToday()],
        queryFn: () => speechRecognizer.getAvailability(),
    });

    const stopListening = useCallback(() => stopRef.current?.(), []);
    useFocusEffect(useCallback(() => stopListening, [stopListening]));

    async function startListening(): Promise<void> {
        const isPermitted =
            (await speechRecognizer.getAvailability()) === "available" && (await speechRecognizer.requestPermission());
        await refetch();
        setIsTooltipVisible(!isPermitted);
        if (!isPermitted || stopRef.current !== null) {
            return;
        }
        onQuery("");
        setIsListening(true);
        stopRef.current = speechRecognizer.startListening({
            onTranscript: (transcript) => onQuery(removeSentencePunctuation(transcript)),
            onEnd(outcome) {
                stopRef.current = null;
                setIsListening(false);
                if (outcome !== "finished") {
                    showToast({ message: OUTCOME_MESSAGES[outcome] });
                }
            },
        });
    }

    return {
        availability,
        isListening,
        isTooltipVisible,
        stopListening,
        startListening: () => runAction(startListening),
        hideTooltip: () => setIsTooltipVisible(false),
    };
}
