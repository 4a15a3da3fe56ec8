import { randomBytes, timingSafeEqual } from "node:crypto";
import type { IncomingMessage } from "node:http";

import { TOKEN_PARAMETER } from "../protocol";

export const LOOPBACK_HOST = "127.0.0.1";

/** Answers a request that has the token with a new single-use URL. */
export const TICKET_PATH = "/ticket";

const SECRET_BYTE_COUNT = 32;

export interface HostAddress {
    port: number;
    token: string;
}

/** Creates a token or a ticket. */
export function createSecret(): string {
    return randomBytes(SECRET_BYTE_COUNT).toString("base64url");
}

/** Returns the only origin that the host serves. */
export function buildOrigin(port: number): string {
    return `http://${LOOPBACK_HOST}:${port}`;
}

/** Returns the URL of `path`, with the token. */
export function buildAddress({ port, token }: HostAddress, path = "/"): string {
    return `${buildOrigin(port)}${path}?${TOKEN_PARAMETER}=${token}`;
}

/** Returns the request's URL, or null when its Host, its Origin or its target names anything but this server. */
export function parseOwnUrl({ headers, url = "" }: IncomingMessage, port: number): URL | null {
    const origin = buildOrigin(port);
    // A website reaches this port under its own name through DNS rebinding, or with its own Origin through a script.
    const isOwnHost = `http://${headers.host}` === origin;
    const isOwnOrigin = headers.origin === undefined || headers.origin === origin;
    return isOwnHost && isOwnOrigin && url.startsWith("/") ? new URL(origin + url) : null;
}

/** Returns whether `url` carries `token`, in a time that does not depend on where they differ. */
export function hasToken(url: URL, token: string): boolean {
    const actualBytes = Buffer.from(url.searchParams.get(TOKEN_PARAMETER) ?? "");
    const expectedBytes = Buffer.from(token);
    return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
