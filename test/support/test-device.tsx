import { Platform, View } from "react-native";

import { nativeAppLifecycle } from "@/native/app-lifecycle";
import { openStore } from "@/storage/store";

import { openNodeDatabase } from "../../desktop/host/database";
import { createMemoryBackupDirectory } from "../../dev/memory-backup-directory";
import { nodeCrypto } from "../../dev/node/store";
import { trackCalls } from "./activity";
import { createFakeBiometrics } from "./fake-biometrics";
import { createFakeNetwork } from "./fake-network";
import { createMemoryFile } from "./memory-file";
import { readOutputFile } from "./read-output";
import { createTestClock } from "./store";

const recordFile = async (file) => ({ name: file.name, content: await readOutputFile(file) });

/**
 * Builds a phone's stand-ins on real SQLite and real crypto. The device records what the app did with them, and its
 * `store` reads and writes the same database, for arranging and checking what is stored.
 */
export async function createTestDevice({ now = undefined, network = createFakeNetwork() } = {}) {
    const clock = createTestClock(now === undefined ? undefined : new Date(now).getTime());
    const connection = openNodeDatabase(":memory:");
    const database = { ...trackCalls(connection, ["execute", "run", "query"]), close: async () => undefined };
    const preferences = new Map();
    const device = {
        clock,
        database,
        store: await openStore(database, { clock, crypto: nodeCrypto }),
        clipboard: null,
        region: {
            locale: "en-GB",
            timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
            uses24HourClock: true,
        },
        sharedTexts: [],
        sharedFiles: [],
        shareOutcome: "saved",
        backupDirectory: createMemoryBackupDirectory(),
        savedFiles: [],
        pickedFile: null,
        disposedFileCount: 0,
        protectionCount: 0,
        awakeCount: 0,
        isCameraPermitted: true,
        speech: { availability: "available", isPermitted: true, handlers: null },
        pendingShare: null,
        receiveShare: null,
    };

    function acquireCounter(counterName) {
        device[counterName] += 1;
        return () => void (device[counterName] -= 1);
    }

    const services = {
        openDatabase: async () => database,
        databaseFiles: { listFiles: async () => [] },
        clock,
        crypto: trackCalls(nodeCrypto, ["deriveKey"]),
        network,
        appLifecycle: nativeAppLifecycle,
        backupDirectory: device.backupDirectory,
        biometrics: createFakeBiometrics(),
        directoryPicker: device.backupDirectory,
        region: { getSettings: () => device.region },
        clipboard: {
            copyText: async (text) => void (device.clipboard = { text, isSecret: false }),
            copySecret: async (text) => void (device.clipboard = { text, isSecret: true }),
        },
        codeScanner: {
            requestPermission: async () => device.isCameraPermitted,
            Preview: (props) => <View testID="camera" {...props} />,
        },
        datePicker: {
            presentation: Platform.OS === "android" ? "dialog" : "inline",
            Calendar: (props) => <View testID="calendar" {...props} />,
        },
        fileSystem: {
            async pickFile() {
                const dispose = async () => void (device.disposedFileCount += 1);
                return device.pickedFile === null ? null : { ...createMemoryFile(device.pickedFile), dispose };
            },
            saveFile: async (file) => device.savedFiles.push(await recordFile(file)) > 0,
            readDesktopPage: jest.fn(),
        },
        haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
        preferences: {
            readValue: async (key) => preferences.get(key) ?? null,
            writeValue: async (key, value) => void preferences.set(key, value),
        },
        screenProtection: { protectScreen: () => acquireCounter("protectionCount") },
        shareInbox: {
            subscribe(listener) {
                device.receiveShare = listener;
                if (device.pendingShare !== null) {
                    listener(device.pendingShare);
                }
                return () => undefined;
            },
        },
        shareSheet: {
            shareText: async (text) => void device.sharedTexts.push(text),
            async shareFile(file) {
                device.sharedFiles.push(await recordFile(file));
                return device.shareOutcome;
            },
        },
        speechRecognizer: {
            getAvailability: async () => device.speech.availability,
            async requestPermission() {
                device.speech.availability = device.speech.isPermitted ? "available" : "permission-denied";
                return device.speech.isPermitted;
            },
            startListening(handlers) {
                device.speech.handlers = handlers;
                return () => handlers.onEnd("finished");
            },
        },
        system: {
            applyTheme: jest.fn(),
            hideSplashScreen: jest.fn(),
            keepScreenAwake: () => acquireCounter("awakeCount"),
            openUrl: jest.fn(async () => undefined),
            openSettings: jest.fn(async () => undefined),
        },
    };
    return Object.assign(device, { services });
}
