import { Platform } from "react-native";

/** File contents by URI. */
export const files = new Map();

export const Paths = { cache: "cache" };
export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join("/");

/** Returns an error as Expo modules throw it. */
export function createCodedError(code) {
    return Object.assign(new Error(code), { code });
}

/** The part of expo-file-system's `Directory` that the app uses, in memory. */
export class Directory {
    exists = true;

    constructor(...parts) {
        this.uri = joinUri(parts);
    }

    create() {}

    delete() {
        [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).forEach((uri) => files.delete(uri));
    }
}

/** The part of expo-file-system's `File` that the app uses, in memory. */
export class File {
    constructor(...parts) {
        this.uri = joinUri(parts);
    }

    get name() {
        return this.uri.split("/").at(-1);
    }

    get exists() {
        return files.has(this.uri);
    }

    get size() {
        return files.get(this.uri).length;
    }

    create() {
        files.set(this.uri, Buffer.alloc(0));
    }

    open() {
        const { uri } = this;
        return {
            offset: 0,
            readBytes(length) {
                return files.get(uri).subarray(this.offset, this.offset + length);
            },
            writeBytes: (bytes) => files.set(uri, Buffer.concat([files.get(uri), bytes])),
            close() {},
        };
    }

    getDestinationUri(destination) {
        return destination instanceof Directory ? joinUri([destination, this.name]) : destination.uri;
    }

    async copy(destination) {
        const uri = this.getDestinationUri(destination);
        if (!this.exists) {
            throw createCodedError("ERR_UNABLE_TO_COPY");
        }
        if (files.has(uri)) {
            throw createCodedError(Platform.OS === "android" ? "ERR_DESTINATION_ALREADY_EXISTS" : "ERR_UNEXPECTED");
        }
        files.set(uri, files.get(this.uri));
    }

    async move(destination) {
        this.relocate(this.getDestinationUri(destination));
    }

    rename(name) {
        this.relocate(this.uri.replace(/[^/]+$/, name));
    }

    relocate(uri) {
        files.set(uri, files.get(this.uri));
        files.delete(this.uri);
        this.uri = uri;
    }
}

/** Returns the text of every file, by URI. */
export function readAllFiles() {
    return Object.fromEntries([...files].map(([uri, bytes]) => [uri, bytes.toString()]));
}

/** Returns an `OutputFile` of `chunks`, which then throws `error` if there is one. */
export function createOutputFile(chunks, error = undefined) {
    return {
        name: "notes.txt",
        mimeType: "text/plain",
        async writeContent(appendText) {
            chunks.forEach((text) => appendText(text));
            if (error !== undefined) {
                throw error;
            }
        },
    };
}
