import type { SpeechAvailability } from "@/services/speech-recognizer";

/** Below this API level, the library ignores `requiresOnDeviceRecognition` and sends audio to a server. */
const MINIMUM_ANDROID_API_LEVEL = 33;

export type SpeechPlatform = { os: "ios" } | { os: "android"; apiLevel: number; hasOnDeviceRecognizer: boolean };

export interface SpeechEnvironment {
    platform: SpeechPlatform;
    /** A BCP 47 tag. */
    deviceLocale: string;
    /** The locales that can be recognized with no network. */
    onDeviceLocales: readonly string[];
    /** Whether the microphone permission was refused and the system will not prompt again. */
    isPermissionBlocked: boolean;
}

export type SpeechSupport =
    { availability: "available"; locale: string } | { availability: Exclude<SpeechAvailability, "available"> };

/** Returns the language subtag of `locale`. Android's recognizer names Mandarin `cmn`, and its settings `zh`. */
export function getLanguage(locale: string): string {
    return locale.replace(/-.*/, "").replace(/^cmn$/, "zh");
}

function getRegion(locale: string): string | undefined {
    return locale.split("-").find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
}

/** Returns an on-device locale of the device's language, preferring the device's region. */
function findRecognitionLocale({ deviceLocale, onDeviceLocales }: SpeechEnvironment): string | undefined {
    const language = getLanguage(deviceLocale);
    const candidates = onDeviceLocales.filter((locale) => getLanguage(locale) === language).sort();
    return candidates.find((locale) => getRegion(locale) === getRegion(deviceLocale)) ?? candidates[0];
}

/** Decides whether speech can be recognized without leaving the device, and in which locale. */
export function decideSpeechSupport(environment: SpeechEnvironment): SpeechSupport {
    const { platform } = environment;
    if (
        platform.os === "android" &&
        (platform.apiLevel < MINIMUM_ANDROID_API_LEVEL || !platform.hasOnDeviceRecognizer)
    ) {
        return { availability: "unsupported" };
    }
    const locale = findRecognitionLocale(environment);
    if (locale === undefined) {
        return { availability: "language-missing" };
    }
    return environment.isPermissionBlocked
        ? { availability: "permission-denied" }
        : { availability: "available", locale };
}
