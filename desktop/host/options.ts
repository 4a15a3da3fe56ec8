import { resolve } from "node:path";
import { parseArgs } from "node:util";

import envPaths from "env-paths";

import { listSyncAddresses } from "./sync-addresses";

const MAX_PORT = 65_535;

export const USAGE = `Usage: npm run desktop:start -- [options]

  --data-directory PATH   Where the notes are kept
  --port NUMBER           The page's port on 127.0.0.1. 0 picks a free one
  --sync-address ADDRESS  The IPv4 address of this computer to sync on
  --no-open               Print the address without opening the browser
  --help                  Print this text`;

export interface HostOptions {
    dataDirectory: string;
    /** Null takes the port of the previous run, or a free one. */
    port: number | null;
    /** Null offers every network address. */
    syncAddress: string | null;
    opensBrowser: boolean;
    printsUsage: boolean;
}

function parsePort(text: string): number {
    if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
        throw new Error(`--port must be a number from 0 to ${MAX_PORT}, but is "${text}".`);
    }
    return Number(text);
}

/** Parses the command line. A relative path starts at `workingDirectory`. Throws on an invalid option. */
export function parseOptions(args: string[], workingDirectory: string): HostOptions {
    const { values } = parseArgs({
        args,
        options: {
            "data-directory": { type: "string", default: envPaths("tagleaf", { suffix: "" }).data },
            port: { type: "string" },
            "sync-address": { type: "string" },
            "no-open": { type: "boolean", default: false },
            help: { type: "boolean", default: false },
        },
    });
    if (values["data-directory"] === "") {
        throw new Error("--data-directory must not be empty.");
    }
    const syncAddress = values["sync-address"] ?? null;
    if (syncAddress !== null && listSyncAddresses(syncAddress).length === 0) {
        throw new Error(`--sync-address must be an IPv4 address of this computer, but is "${syncAddress}".`);
    }
    return {
        dataDirectory: resolve(workingDirectory, values["data-directory"]),
        port: values.port === undefined ? null : parsePort(values.port),
        syncAddress,
        opensBrowser: !values["no-open"],
        printsUsage: values.help,
    };
}
