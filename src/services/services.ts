import type { Clipboard } from "./clipboard";
import type { Clock } from "./clock";
import type { CodeScanner } from "./code-scanner";
import type { Crypto } from "./crypto";
import type { Database } from "./database";
import type { DatePicker } from "./date-picker";
import type { FileSystem } from "./file-system";
import type { Haptics } from "./haptics";
import type { Network } from "./network";
import type { Preferences } from "./preferences";
import type { ScreenProtection } from "./screen-protection";
import type { ShareInbox, ShareSheet } from "./share-sheet";
import type { SpeechRecognizer } from "./speech-recognizer";
import type { System } from "./system";

/** Everything that the app needs from a device. An entry point passes it to `App`. */
export interface Services {
    openDatabase(): Promise<Database>;
    clipboard: Clipboard;
    clock: Clock;
    codeScanner: CodeScanner;
    crypto: Crypto;
    datePicker: DatePicker;
    fileSystem: FileSystem;
    haptics: Haptics;
    network: Network;
    preferences: Preferences;
    screenProtection: ScreenProtection;
    shareInbox: ShareInbox;
    shareSheet: ShareSheet;
    speechRecognizer: SpeechRecognizer;
    system: System;
}
