import type { ChannelOptions } from "birpc";

import type { SqlValue } from "@/services/database";
import type { DatabaseFiles } from "@/services/database-files";
import type { WifiAddress } from "@/services/network";

export const TOKEN_PARAMETER = "token";
export const SOCKET_PATH = "/socket";

/** The WebSocket close code that tells a tab that another one now holds the store. */
export const TAKEN_OVER_CODE = 4000;

/** An IPv4 address of this computer on which it can sync. */
export interface SyncAddress extends WifiAddress {
    interfaceName: string;
}

export interface DatabaseFunctions {
    openDatabase(): Promise<void>;
    execute(sql: string): Promise<void>;
    run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
    query(sql: string, parameters?: readonly SqlValue[]): Promise<unknown[]>;
    closeDatabase(): Promise<void>;
    listDatabaseFiles: DatabaseFiles["listFiles"];
    /** Returns base64. */
    readDatabaseRange(suffix: string, offset: number, byteCount: number): Promise<string>;
    createEmptyDatabaseFile: DatabaseFiles["createEmptyFile"];
    renameDatabaseFile: DatabaseFiles["renameFile"];
    deleteDatabaseFile: DatabaseFiles["deleteFile"];
}

/** The page chooses the id of each listener and outgoing connection. Bytes travel as base64. */
export interface NetworkFunctions {
    /** The preferred address comes first. */
    listSyncAddresses(): SyncAddress[];
    /** Returns the port. */
    listen(listenerId: string, host: string): Promise<number>;
    connect(connectionId: string, host: string, port: number): Promise<void>;
    writeBytes(connectionId: string, base64: string): Promise<void>;
    /** Closes the listener or the connection with `id`. */
    closeSocket(id: string): void;
}

export interface FileFunctions {
    readPreference(key: string): string | null;
    writePreference(key: string, value: string): void;
    readDesktopPage(): Promise<string>;
}

/** File operations in the backup directory, whose absolute path is `directory`. Bytes travel as base64. */
export interface BackupFunctions {
    /** Returns the path to offer when the user has chosen none. */
    getDefaultDirectory(): Promise<string>;
    /** Creates the directory at `typedPath`, which may start with `~`, and returns its absolute path. */
    prepareDirectory(typedPath: string): Promise<string>;
    listFileNames(directory: string): Promise<string[]>;
    /** Fails when `name` is in use. */
    createFile(directory: string, name: string): Promise<void>;
    appendText(directory: string, name: string, text: string): Promise<void>;
    flushFile(directory: string, name: string): Promise<void>;
    countBytes(directory: string, name: string): Promise<number>;
    readRange(directory: string, name: string, offset: number, byteCount: number): Promise<string>;
    renameFile(directory: string, name: string, newName: string): Promise<void>;
    deleteFile(directory: string, name: string): Promise<void>;
}

/** What the page calls on the host. */
export type HostFunctions = DatabaseFunctions & NetworkFunctions & FileFunctions & BackupFunctions;

/** What the host calls on the page. None has a reply. */
export interface PageEvents {
    onConnection(listenerId: string, connectionId: string): void;
    onData(connectionId: string, base64: string): void;
    onClose(connectionId: string): void;
}

/** The field of a birpc message that holds what a function threw. */
const ERROR_FIELD = "e";

/** JSON messages in which an error keeps its `message` and its `code`. */
export const JSON_CHANNEL: Pick<ChannelOptions, "serialize" | "deserialize"> = {
    serialize(message) {
        const error = message[ERROR_FIELD];
        return JSON.stringify({ ...message, [ERROR_FIELD]: error && { message: error.message, code: error.code } });
    },
    deserialize(text) {
        const message = JSON.parse(text);
        const fields = message[ERROR_FIELD];
        return { ...message, [ERROR_FIELD]: fields && Object.assign(new Error(), fields) };
    },
};

/** birpc's value for no timeout. A migration can take minutes, and a closed socket rejects every pending call. */
export const NO_TIMEOUT = -1;
