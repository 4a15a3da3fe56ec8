import { useFocusEffect } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useRef, useState } from "react";

import { useServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";
import { useVisibilityEffect } from "@/context/use-visibility-effect";
import { useRunAction } from "@/hooks/use-run-action";
import { useResolveSpokenQuery } from "@/hooks/use-spoken-query";
import type { SpeechAvailability, SpeechOutcome } from "@/services/speech-recognizer";

const OUTCOME_MESSAGES: Record<Exclude<SpeechOutcome, "finished">, string> = {
    "no-speech": "Nothing was heard. Tap the microphone and say a tag.",
    failed: "Voice search stopped. Try again, or type instead.",
};

export interface VoiceSearch {
    availability: SpeechAvailability;
    isListening: boolean;
    /** While `availability` is "available", the tooltip explains a refusal that the system will ask about again. */
    isTooltipVisible: boolean;
    /** Asks for permission on first use. Shows the tooltip instead when voice search cannot start. */
    startListening(): void;
    /** Stops, and keeps the words that the recognizer still reports. */
    stopListening(): void;
    /** Stops, and ignores every later word. Called when the user changes the query. */
    cancelListening(): void;
    hideTooltip(): void;
}

interface Recognition {
    stop(): void;
    hasEnded: boolean;
    isCanceled: boolean;
}

/** Runs on-device speech recognition. `onQuery` receives `query` as it was at the start, then the words heard so far. */
export function useVoiceSearch(query: string, onQuery: (query: string) => void): VoiceSearch {
    const { speechRecognizer } = useServices();
    const showToast = useShowToast();
    const runAction = useRunAction();
    const resolveSpokenQuery = useResolveSpokenQuery();
    const recognitionRef = useRef<Recognition | null>(null);
    const [isListening, setIsListening] = useState(false);
    const [isTooltipVisible, setIsTooltipVisible] = useState(false);
    const { data: availability = "available", refetch } = useQuery({
        queryKey: ["speech-availability"],
        queryFn: () => speechRecognizer.getAvailability(),
    });
    // The user can type while the permission is checked, after `startListening` has captured `query`.
    const queryRef = useRef(query);
    useEffect(() => {
        queryRef.current = query;
    }, [query]);

    const stopListening = useCallback(() => {
        if (recognitionRef.current?.hasEnded === false) {
            recognitionRef.current.stop();
        }
    }, []);
    useFocusEffect(useCallback(() => stopListening, [stopListening]));
    useVisibilityEffect("background", stopListening);
    // The user may have changed a permission or downloaded a language meanwhile.
    useVisibilityEffect("foreground", () => {
        setIsTooltipVisible(false);
        void refetch();
    });

    function startRecognition(): void {
        const typedQuery = queryRef.current.trim();
        const recognition: Recognition = { stop: () => undefined, hasEnded: false, isCanceled: false };

        async function applyTranscript(transcript: string): Promise<void> {
            const spokenQuery = await resolveSpokenQuery(transcript);
            if (!recognition.isCanceled) {
                onQuery(`${typedQuery} ${spokenQuery}`.trim());
            }
        }

        recognitionRef.current = recognition;
        setIsListening(true);
        recognition.stop = speechRecognizer.startListening({
            onTranscript: (transcript) => runAction(() => applyTranscript(transcript)),
            onEnd(outcome) {
                recognition.hasEnded = true;
                setIsListening(false);
                if (outcome !== "finished" && !recognition.isCanceled) {
                    showToast({ message: OUTCOME_MESSAGES[outcome] });
                }
            },
        });
    }

    async function startListening(): Promise<void> {
        const isPermitted =
            (await speechRecognizer.getAvailability()) === "available" && (await speechRecognizer.requestPermission());
        await refetch();
        setIsTooltipVisible(!isPermitted);
        if (isPermitted && recognitionRef.current?.hasEnded !== false) {
            startRecognition();
        }
    }

    function cancelListening(): void {
        setIsTooltipVisible(false);
        if (recognitionRef.current !== null) {
            recognitionRef.current.isCanceled = true;
        }
        stopListening();
    }

    return {
        availability,
        isListening,
        isTooltipVisible,
        startListening: () => runAction(startListening),
        stopListening,
        cancelListening,
        hideTooltip: () => setIsTooltipVisible(false),
    };
}
