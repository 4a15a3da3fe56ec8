import type { SpeechAvailability, SpeechRecognizer } from "@/services/speech-recognizer";

const SPEAKING_DURATION_MS = 2000;

const AVAILABILITIES: Record<string, SpeechAvailability> = { unavailable: "unsupported", denied: "permission-denied" };

/**
 * Stands in for the microphone. `voice` is `unavailable`, `denied`, `refused` (the system would ask again), or the
 * words that it hears after a pause.
 */
export function createScriptedRecognizer(voice: string): SpeechRecognizer {
    const availability = AVAILABILITIES[voice] ?? "available";
    return {
        getAvailability: async () => availability,
        requestPermission: async () => availability === "available" && voice !== "refused",
        startListening({ onTranscript, onEnd }) {
            const timer = setTimeout(() => {
                onTranscript(voice);
                onEnd("finished");
            }, SPEAKING_DURATION_MS);
            return () => {
                clearTimeout(timer);
                onEnd("finished");
            };
        },
    };
}
