/** `available` includes the case where permission has not been requested yet. */
export type SpeechAvailability = "available" | "permission-denied" | "unsupported" | "language-missing";

export type SpeechOutcome = "finished" | "no-speech" | "failed";

export interface SpeechHandlers {
    /** Called with the whole transcript so far. */
    onTranscript(transcript: string): void;
    /** Called once per recognition. */
    onEnd(outcome: SpeechOutcome): void;
}

/** Speech recognition that never leaves the device. */
export interface SpeechRecognizer {
    getAvailability(): Promise<SpeechAvailability>;
    /** Prompts on first use. Returns whether recognition is permitted. */
    requestPermission(): Promise<boolean>;
    /** Returns the function that stops listening. */
    startListening(handlers: SpeechHandlers): () => void;
}
