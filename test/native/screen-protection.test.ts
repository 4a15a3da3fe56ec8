import { AppState } from "react-native";

import { createNativeScreenProtection } from "@/native/screen-protection";

const mockDevice = { isCaptureBlocked: false, isCoverEnabled: false };

jest.mock("react-native", () => ({ Platform: { OS: "ios" }, AppState: {} }));
jest.mock("expo-screen-capture", () => ({
    preventScreenCaptureAsync: async () => (mockDevice.isCaptureBlocked = true),
    allowScreenCaptureAsync: async () => (mockDevice.isCaptureBlocked = false),
}));
jest.mock("../../modules/privacy", () => ({
    Privacy: { setAppSwitcherCoverAsync: async (isEnabled) => (mockDevice.isCoverEnabled = isEnabled) },
}));

const PROTECTED = { isCaptureBlocked: true, isCoverEnabled: true };
const UNPROTECTED = { isCaptureBlocked: false, isCoverEnabled: false };

let protectScreen;

function setAppState(state) {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(() => {
    Object.assign(mockDevice, UNPROTECTED);
    Object.assign(AppState, { currentState: "active", addEventListener: jest.fn() });
    ({ protectScreen } = createNativeScreenProtection());
});

test("protection ends with the last request", () => {
    const releaseFirst = protectScreen();
    const releaseSecond = protectScreen();
    releaseFirst();
    expect(mockDevice).toEqual(PROTECTED);
    releaseSecond();
    expect(mockDevice).toEqual(UNPROTECTED);
});

test("releasing one request twice does not end another", () => {
    const release = protectScreen();
    protectScreen();
    release();
    release();
    expect(mockDevice).toEqual(PROTECTED);
});

test("a release in the background takes effect when the app is active again", () => {
    const release = protectScreen();
    setAppState("background");
    release();
    expect(mockDevice).toEqual(PROTECTED);
    setAppState("active");
    expect(mockDevice).toEqual(UNPROTECTED);
});

test("going to the background does not start protection", () => {
    setAppState("background");
    expect(mockDevice).toEqual(UNPROTECTED);
});
