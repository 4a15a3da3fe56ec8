import { EventEmitter } from "node:events";
import { setImmediate as waitForPendingWork } from "node:timers/promises";

import { ExpoSpeechRecognitionModule as Speech } from "expo-speech-recognition";

import { nativeSpeechRecognizer } from "@/native/speech-recognizer";

import { Privacy } from "../../modules/privacy";

jest.mock("react-native", () => ({ Platform: { OS: "ios" }, Settings: { get: () => ["de-AT", "en-US"] } }));
jest.mock("../../modules/privacy", () => ({ Privacy: {} }));
jest.mock("expo-speech-recognition", () => ({ ExpoSpeechRecognitionModule: {} }));

let events;
let handlers;

beforeEach(() => {
    events = new EventEmitter();
    handlers = { onTranscript: jest.fn(), onEnd: jest.fn() };
    Privacy.getOnDeviceSpeechLocalesAsync = async (language) => (language === "de" ? ["de-DE"] : []);
    Object.assign(Speech, {
        start: jest.fn(),
        stop: jest.fn(),
        getMicrophonePermissionsAsync: async () => ({ status: "granted", canAskAgain: true }),
        addListener(name, listener) {
            events.on(name, listener);
            return { remove: () => events.off(name, listener) };
        },
    });
});

async function startListening() {
    const stopListening = nativeSpeechRecognizer.startListening(handlers);
    await waitForPendingWork();
    return stopListening;
}

function emitResult(transcript, isFinal) {
    events.emit("result", { results: [{ transcript }], isFinal });
}

test("recognition starts on the device in a locale that has a model", async () => {
    await startListening();
    expect(Speech.start).toHaveBeenCalledWith(
        expect.objectContaining({ lang: "de-DE", requiresOnDeviceRecognition: true }),
    );
});

test("recognition does not start without a model", async () => {
    Privacy.getOnDeviceSpeechLocalesAsync = async () => [];
    await startListening();
    expect(Speech.start).not.toHaveBeenCalled();
    expect(handlers.onEnd.mock.calls).toEqual([["failed"]]);
});

test("stopping during the support check never opens the microphone", async () => {
    nativeSpeechRecognizer.startListening(handlers)();
    await waitForPendingWork();
    expect(Speech.start).not.toHaveBeenCalled();
    expect(handlers.onEnd.mock.calls).toEqual([["finished"]]);
});

test("an interim result replaces the previous one, and a final result is kept", async () => {
    await startListening();
    emitResult("res", false);
    emitResult("recipe", true);
    emitResult(" chicken", false);
    expect(handlers.onTranscript.mock.calls.flat()).toEqual(["res", "recipe", "recipe chicken"]);
});

test("an empty final result keeps the transcript", async () => {
    await startListening();
    emitResult("recipe", false);
    events.emit("result", { results: [], isFinal: true });
    expect(handlers.onTranscript.mock.calls.flat()).toEqual(["recipe"]);
});

test.each([
    ["no-speech", "no-speech"],
    ["speech-timeout", "no-speech"],
    ["audio-capture", "failed"],
])("the error %s ends recognition once, as %s", async (error, expectedOutcome) => {
    await startListening();
    events.emit("error", { error });
    events.emit("end");
    expect(handlers.onEnd.mock.calls).toEqual([[expectedOutcome]]);
});

test("an error after a transcript ends recognition as finished", async () => {
    await startListening();
    emitResult("recipe", false);
    events.emit("error", { error: "client" });
    expect(handlers.onEnd.mock.calls).toEqual([["finished"]]);
});

test("stopping reaches the recognizer only while it is listening", async () => {
    const stopListening = await startListening();
    stopListening();
    events.emit("end");
    stopListening();
    expect(Speech.stop).toHaveBeenCalledTimes(1);
});
