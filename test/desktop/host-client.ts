import { once } from "node:events";
import { request } from "node:http";
import { createConnection } from "node:net";

import { createBirpc } from "birpc";
import { WebSocket } from "ws";

import { JSON_CHANNEL, SOCKET_PATH } from "../../desktop/protocol";

/** Resolves to the response of a GET request, with its `body` as text. */
export async function requestPage(url, headers = {}) {
    const [response] = await once(request(url, { headers }).end(), "response");
    const body = Buffer.concat(await response.toArray()).toString();
    return { status: response.statusCode, headers: response.headers, body };
}

/** Opens the host's WebSocket as a tab does. Rejects with the HTTP status when the host refuses it. */
export async function openTab({ port, token }, headers = {}) {
    const socket = new WebSocket(`ws://127.0.0.1:${port}${SOCKET_PATH}?token=${token}`, { headers });
    await once(socket, "open");
    const rpc = createBirpc(
        {},
        {
            ...JSON_CHANNEL,
            post: (text) => socket.send(text),
            on: (listener) => socket.on("message", (data) => listener(data.toString())),
        },
    );
    return { socket, rpc, closeCode: once(socket, "close").then(([code]) => code) };
}

export function isPortOpen(port, host = "127.0.0.1") {
    const socket = createConnection({ port, host });
    return once(socket, "connect")
        .then(
            () => true,
            () => false,
        )
        .finally(() => socket.destroy());
}
