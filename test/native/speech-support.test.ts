import { decideSpeechSupport } from "@/native/speech-support";

const IOS = { os: "ios" };
const ANDROID = { os: "android", apiLevel: 33, hasOnDeviceRecognizer: true };

function decideSupport(platform, overrides = {}) {
    return decideSpeechSupport({
        platform,
        deviceLocale: "en-US",
        onDeviceLocales: ["en-US"],
        isPermissionBlocked: false,
        ...overrides,
    });
}

test("Android below API 33 is unsupported even with a model", () => {
    expect(decideSupport({ ...ANDROID, apiLevel: 32 })).toEqual({ availability: "unsupported" });
});

test("Android without an on-device recognizer is unsupported", () => {
    expect(decideSupport({ ...ANDROID, hasOnDeviceRecognizer: false })).toEqual({ availability: "unsupported" });
});

describe.each([IOS, ANDROID])("on $os", (platform) => {
    test("speech is available with a model for the device locale", () => {
        expect(decideSupport(platform)).toEqual({ availability: "available", locale: "en-US" });
    });

    test("the language is missing when there is no model", () => {
        expect(decideSupport(platform, { onDeviceLocales: [] })).toEqual({ availability: "language-missing" });
    });

    test("a model for another language is not used", () => {
        expect(decideSupport(platform, { deviceLocale: "de-US" })).toEqual({ availability: "language-missing" });
    });

    test("a blocked permission disables speech", () => {
        expect(decideSupport(platform, { isPermissionBlocked: true })).toEqual({ availability: "permission-denied" });
    });

    test("a missing model is reported before a blocked permission, since granting it would not help", () => {
        const support = decideSupport(platform, { onDeviceLocales: [], isPermissionBlocked: true });
        expect(support).toEqual({ availability: "language-missing" });
    });
});

test.each([
    ["en-GB", ["en-AU", "en-GB", "en-US"], "en-GB"],
    ["en-NL", ["de-DE", "en-US"], "en-US"],
    ["de", ["de-DE"], "de-DE"],
    ["es-419", ["es-ES", "es-419"], "es-419"],
    ["en-US-u-mu-celsius", ["en-GB", "en-US"], "en-US"],
    ["zh-Hant-TW", ["zh-CN", "zh-TW"], "zh-TW"],
    ["zh-CN", ["cmn-Hans-CN", "cmn-Hant-TW"], "cmn-Hans-CN"],
])("device locale %s with models %j uses %s", (deviceLocale, onDeviceLocales, expectedLocale) => {
    expect(decideSupport(ANDROID, { deviceLocale, onDeviceLocales }).locale).toBe(expectedLocale);
});
