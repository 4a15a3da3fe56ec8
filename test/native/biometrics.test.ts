import { AppState, Platform } from "react-native";

import { nativeAppLifecycle } from "@/native/app-lifecycle";
import { nativeBiometrics } from "@/native/biometrics";

const KEY = Uint8Array.from({ length: 32 }, (_, index) => index * 8);

/** The rejections of expo-secure-store's KeyChainException and AuthenticationPrompt. */
const REFUSALS = {
    ios: {
        cancel: "User canceled the operation.",
        mismatch: "Authentication failed. Provided passphrase/PIN is incorrect",
    },
    android: {
        cancel: "Could not Authenticate the user: User canceled the authentication. Cancel",
        leave: "Could not Authenticate the user: Unknown error (code: 5). Fingerprint operation canceled.",
        lockout: "Could not Authenticate the user: Lockout. Too many attempts.",
        permanentLockout: "Could not Authenticate the user: Lockout permanent. Too many attempts.",
        timeout: "Could not Authenticate the user: Timeout. Fingerprint timed out.",
    },
};

let mockPhone;

jest.mock("react-native", () => ({ Platform: {}, AppState: {} }));
jest.mock("expo-local-authentication", () => ({
    AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 },
    hasHardwareAsync: async () => mockPhone.sensors.length > 0,
    isEnrolledAsync: async () => mockPhone.enrollment !== null,
    supportedAuthenticationTypesAsync: async () => mockPhone.sensors,
}));
jest.mock("expo-secure-store", () => ({
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: "this-device-only",
    canUseBiometricAuthentication: () => mockPhone.enrollment !== null && mockPhone.isUsable,
    async setItemAsync(_name, value, options) {
        // iOS adds an entry with no prompt, and updates an existing one in place.
        const isIos = jest.requireMock("react-native").Platform.OS === "ios";
        if (!isIos) {
            await mockPhone.showPrompt();
        }
        const binding =
            isIos && mockPhone.entry !== null ? mockPhone.entry : { options, enrollment: mockPhone.enrollment };
        mockPhone.entry = { ...binding, value };
    },
    async getItemAsync() {
        if (mockPhone.entry === null || mockPhone.entry.enrollment !== mockPhone.enrollment) {
            return null;
        }
        await mockPhone.showPrompt();
        return mockPhone.entry.value;
    },
    deleteItemAsync: async () => void (mockPhone.entry = null),
}));

const appStateListeners = new Set();
const setAppState = (status) => appStateListeners.forEach((listener) => listener(status));
const refusePrompt = (message) => (mockPhone.showPrompt = () => Promise.reject(new Error(message)));

function startPhone(platform) {
    Platform.OS = platform;
    mockPhone = { sensors: [1], enrollment: "first", isUsable: true, entry: null, showPrompt: async () => undefined };
    AppState.addEventListener = (_event, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    };
}

describe.each(["ios", "android"])("on %s", (platform) => {
    beforeEach(() => startPhone(platform));

    test("a stored key is read back", async () => {
        await nativeBiometrics.storeKey(KEY, "reason");
        expect(await nativeBiometrics.readKey("reason")).toEqual({ status: "success", key: KEY });
    });

    test("the entry needs biometrics and stays on this device", async () => {
        await nativeBiometrics.storeKey(KEY, "reason");
        const expected = { requireAuthentication: true, keychainAccessible: "this-device-only" };
        expect(mockPhone.entry.options).toMatchObject(expected);
    });

    test("canceling the first prompt stores nothing", async () => {
        refusePrompt(REFUSALS[platform].cancel);
        expect(await nativeBiometrics.storeKey(KEY, "reason")).toEqual({ status: "canceled" });
        expect(mockPhone.entry).toBeNull();
    });

    test("a changed enrollment invalidates the key", async () => {
        await nativeBiometrics.storeKey(KEY, "reason");
        mockPhone.enrollment = "second";
        expect(await nativeBiometrics.readKey("reason")).toEqual({ status: "invalidated" });
    });

    test("a key that is stored again is bound to the new enrollment", async () => {
        await nativeBiometrics.storeKey(KEY, "reason");
        mockPhone.enrollment = "second";
        await nativeBiometrics.storeKey(KEY, "reason");
        expect(await nativeBiometrics.readKey("reason")).toMatchObject({ status: "success" });
    });

    test.each([
        [{ sensors: [], enrollment: null }, "no-hardware"],
        [{ enrollment: null }, "not-enrolled"],
    ])("a phone with %j reports %s", async (changes, status) => {
        Object.assign(mockPhone, changes);
        expect(await nativeBiometrics.getAvailability()).toEqual({ status });
    });
});

test.each([
    ["ios", "cancel", true, "canceled"],
    ["ios", "mismatch", true, "failed"],
    ["ios", "mismatch", false, "locked-out"],
    ["android", "cancel", true, "canceled"],
    ["android", "leave", true, "canceled"],
    ["android", "lockout", true, "locked-out"],
    ["android", "permanentLockout", true, "locked-out"],
    ["android", "timeout", true, "failed"],
])("on %s, the refusal %s with isUsable %s is %s", async (platform, refusal, isUsable, status) => {
    startPhone(platform);
    await nativeBiometrics.storeKey(KEY, "reason");
    refusePrompt(REFUSALS[platform][refusal]);
    mockPhone.isUsable = isUsable;
    expect(await nativeBiometrics.readKey("reason")).toEqual({ status });
});

test.each([
    ["ios", { sensors: [2] }, { status: "available", name: "Face ID" }],
    ["ios", { isUsable: false }, { status: "available", name: "Touch ID" }],
    ["android", {}, { status: "available", name: "fingerprint" }],
    ["android", { sensors: [1, 2] }, { status: "available", name: "biometrics" }],
    ["android", { sensors: [2], isUsable: false }, { status: "not-enrolled" }],
])("on %s, a phone with %j reports %j", async (platform, changes, expected) => {
    startPhone(platform);
    Object.assign(mockPhone, changes);
    expect(await nativeBiometrics.getAvailability()).toEqual(expected);
});

describe("the app's visibility", () => {
    let reports;
    let unsubscribe;

    async function readKeyOn(platform, showPrompt) {
        startPhone(platform);
        await nativeBiometrics.storeKey(KEY, "reason");
        reports = [];
        unsubscribe = nativeAppLifecycle.subscribe((visibility) => reports.push(visibility));
        mockPhone.showPrompt = showPrompt;
        await nativeBiometrics.readKey("reason");
    }

    beforeEach(() => jest.useFakeTimers());
    afterEach(() => {
        unsubscribe();
        jest.useRealTimers();
    });

    test.each([
        ["ios", "inactive"],
        ["android", "background"],
    ])("is not background for a prompt that makes %s report %s", async (platform, status) => {
        await readKeyOn(platform, async () => setAppState(status));
        setAppState("active");
        expect(reports).toEqual(["foreground"]);
    });

    test("is background at once when the user leaves an iOS prompt", async () => {
        await readKeyOn("ios", async () => setAppState("background"));
        expect(reports).toEqual(["background"]);
    });

    test("is background when leaving the app fails an Android prompt", async () => {
        await readKeyOn("android", async () => {
            setAppState("background");
            throw new Error(REFUSALS.android.leave);
        });
        expect(reports).toEqual(["background"]);
    });

    test("is background when the app does not resume after a successful Android prompt", async () => {
        await readKeyOn("android", async () => setAppState("background"));
        jest.advanceTimersByTime(2001);
        setAppState("active");
        expect(reports).toEqual(["background", "foreground"]);
    });

    test("is background again once the prompt has ended", async () => {
        await readKeyOn("android", async () => undefined);
        setAppState("background");
        expect(reports).toEqual(["background"]);
    });
});
