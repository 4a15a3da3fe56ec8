import { Platform } from "react-native";

/** File contents by URI. */
export const files = new Map();

export const Paths = { cache: "cache" };
export const FileMode = { WriteOnly: "w" };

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
        return { writeBytes: (bytes) => files.set(this.uri, Buffer.concat([files.get(this.uri), bytes])), close() {} };
    }

    async bytes() {
        return files.get(this.uri);
    }

    async copy(directory) {
        const uri = joinUri([directory, this.name]);
        if (files.has(uri)) {
            throw createCodedError(Platform.OS === "android" ? "ERR_DESTINATION_ALREADY_EXISTS" : "ERR_UNEXPECTED");
        }
        files.set(uri, files.get(this.uri));
    }

    async move(directory) {
        this.relocate(joinUri([directory, this.name]));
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
