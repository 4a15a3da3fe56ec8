import type { AppLifecycle } from "./app-lifecycle";
import type { BackupDirectory, DirectoryPicker } from "./backup-directory";
import type { Biometrics } from "./biometrics";
import type { Clipboard } from "./clipboard";
import type { Clock } from "./clock";
import type { CodeScanner } from "./code-scanner";
import type { Crypto } from "./crypto";
import type { Database } from "./database";
import type { DatabaseFiles } from "./database-files";
import type { DatePicker } from "./date-picker";
import type { FileSystem } from "./file-system";
import type { Haptics } from "./haptics";
import type { Network } from "./network";
import type { Preferences } from "./preferences";
import type { Region } from "./region";
import type { ScreenProtection } from "./screen-protection";
import type { ShareInbox, ShareSheet } from "./share-sheet";
import type { SpeechRecognizer } from "./speech-recognizer";
import type { System } from "./system";

/** What the contexts and data hooks need. The phone and the desktop both supply it. */
export interface CoreServices {
    openDatabase(): Promise<Database>;
    databaseFiles: DatabaseFiles;
    appLifecycle: AppLifecycle;
    backupDirectory: BackupDirectory;
    clipboard: Clipboard;
    clock: Clock;
    crypto: Crypto;
    fileSystem: FileSystem;
    network: Network;
    preferences: Preferences;
    region: Region;
}

/** Everything that the phone's screens need from a device. An entry point passes it to `App`. */
export interface Services extends CoreServices {
    biometrics: Biometrics;
    codeScanner: CodeScanner;
    datePicker: DatePicker;
    directoryPicker: DirectoryPicker;
    haptics: Haptics;
    screenProtection: ScreenProtection;
    shareInbox: ShareInbox;
    shareSheet: ShareSheet;
    speechRecognizer: SpeechRecognizer;
    system: System;
}
