import { ExpoSpeechRecognitionModule as Speech } from "expo-speech-recognition";
import { Platform, Settings } from "react-native";

import type { SpeechHandlers, SpeechOutcome, SpeechRecognizer } from "@/services/speech-recognizer";

import { Privacy } from "../../modules/privacy";
import { decideSpeechSupport, getLanguage, type SpeechEnvironment, type SpeechSupport } from "./speech-support";

type DeviceFacts = Omit<SpeechEnvironment, "isPermissionBlocked">;

const SILENCE_ERROR_CODES = ["no-speech", "speech-timeout"];

async function readAndroidFacts(): Promise<DeviceFacts> {
    return {
        platform: {
            os: "android",
            apiLevel: Number(Platform.Version),
            hasOnDeviceRecognizer: Speech.supportsOnDeviceRecognition(),
        },
        deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
        onDeviceLocales: (await Speech.getSupportedLocales({})).installedLocales,
    };
}

async function readIosFacts(): Promise<DeviceFacts> {
    // Intl reports the app's language on iOS, not the user's.
    const [deviceLocale] = Settings.get("AppleLanguages") as [string];
    // The library lists server-only locales as installed, and uses a server for them despite the on-device option.
    const onDeviceLocales = await Privacy.getOnDeviceSpeechLocalesAsync(getLanguage(deviceLocale));
    return { platform: { os: "ios" }, deviceLocale, onDeviceLocales };
}

async function readSpeechSupport(): Promise<SpeechSupport> {
    try {
        const facts = await (Platform.OS === "android" ? readAndroidFacts() : readIosFacts());
        const { status, canAskAgain } = await Speech.getMicrophonePermissionsAsync();
        return decideSpeechSupport({ ...facts, isPermissionBlocked: status === "denied" && !canAskAgain });
    } catch (error) {
        // Some Android recognizers reject the support check, so on-device recognition cannot be confirmed.
        console.warn(error);
        return { availability: "unsupported" };
    }
}

function startRecognition(locale: string, { onTranscript, onEnd }: SpeechHandlers): void {
    let finalSegments = "";
    let hasTranscript = false;

    function finishRecognition(outcomeWithoutTranscript: SpeechOutcome): void {
        subscriptions.forEach((subscription) => subscription.remove());
        onEnd(hasTranscript ? "finished" : outcomeWithoutTranscript);
    }

    const subscriptions = [
        Speech.addListener("result", ({ results, isFinal }) => {
            const segment = results[0]?.transcript ?? "";
            if (segment.trim() === "") {
                return;
            }
            // From iOS 18, results after a final one hold only the words that follow it.
            const transcript = finalSegments + segment;
            if (isFinal) {
                finalSegments = transcript;
            }
            hasTranscript = true;
            onTranscript(transcript);
        }),
        // When the iOS recognizer cannot be created, no "end" follows the error.
        Speech.addListener("error", ({ error }) =>
            finishRecognition(SILENCE_ERROR_CODES.includes(error) ? "no-speech" : "failed"),
        ),
        Speech.addListener("end", () => finishRecognition("no-speech")),
    ];
    Speech.start({
        lang: locale,
        requiresOnDeviceRecognition: true,
        interimResults: true,
        maxAlternatives: 1,
        iosTaskHint: "search",
    });
}

/** Checks support before every recognition, because the language or its model may have changed. */
function startListening({ onTranscript, onEnd }: SpeechHandlers): () => void {
    let state: "checking" | "listening" | "ended" = "checking";

    function endListening(outcome: SpeechOutcome): void {
        state = "ended";
        onEnd(outcome);
    }

    void readSpeechSupport().then((support) => {
        if (state === "ended") {
            return;
        }
        if (support.availability !== "available") {
            endListening("failed");
            return;
        }
        state = "listening";
        startRecognition(support.locale, { onTranscript, onEnd: endListening });
    });

    return () => {
        if (state === "checking") {
            endListening("finished");
        } else if (state === "listening") {
            Speech.stop();
        }
    };
}

export const nativeSpeechRecognizer: SpeechRecognizer = {
    getAvailability: async () => (await readSpeechSupport()).availability,
    // On iOS, the separate speech permission allows recognition on Apple's servers, so it is never requested.
    requestPermission: async () => (await Speech.requestMicrophonePermissionsAsync()).granted,
    startListening,
};
