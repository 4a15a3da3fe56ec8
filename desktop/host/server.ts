import { once } from "node:events";
import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import { WebSocketServer, type WebSocket } from "ws";

import { SOCKET_PATH } from "../protocol";
import {
    buildAddress,
    buildOrigin,
    createSecret,
    hasToken,
    LOOPBACK_HOST,
    parseOwnUrl,
    TICKET_PATH,
    type HostAddress,
} from "./access";

const TICKET_PARAMETER = "ticket";
const REFUSAL_TEXT = "Run `npm run desktop:start`, and open the address that it prints.\n";

const RESPONSE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "frame-ancestors 'none'",
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
};

export interface PageServer {
    address: HostAddress;
    /**
     * Returns a URL that redirects to the address once. The browser is started with it, because other users can read
     * a process's arguments.
     */
    createTicketUrl(): string;
    close(): void;
}

interface PageServerOptions {
    port: number;
    pageHtml: string;
    onSocket(socket: WebSocket): void;
}

function sendResponse(response: ServerResponse, status: number, body: string, type = "text/plain"): void {
    response.writeHead(status, { ...RESPONSE_HEADERS, "Content-Type": `${type}; charset=utf-8` }).end(body);
}

function acceptSockets(server: Server, { port, token }: HostAddress, onSocket: (socket: WebSocket) => void): void {
    // A message is one SQL statement with its parameters, whose size the page already limits.
    const socketServer = new WebSocketServer({ noServer: true, maxPayload: 0 });
    server.on("upgrade", (request, socket, head) => {
        const url = parseOwnUrl(request, port);
        if (url?.pathname === SOCKET_PATH && hasToken(url, token)) {
            socketServer.handleUpgrade(request, socket, head, onSocket);
        } else {
            socket.on("error", () => socket.destroy());
            socket.end("HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n");
        }
    });
}

/** Serves `pageHtml` and its WebSocket on 127.0.0.1, to requests that carry a new random token. */
export async function startPageServer({ port, pageHtml, onSocket }: PageServerOptions): Promise<PageServer> {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, "listening");
    const address = { port: (server.address() as AddressInfo).port, token: createSecret() };
    const tickets = new Set<string>();

    function createTicketUrl(): string {
        const ticket = createSecret();
        tickets.add(ticket);
        return `${buildOrigin(address.port)}/?${TICKET_PARAMETER}=${ticket}`;
    }

    function handleRequest(request: IncomingMessage, response: ServerResponse): void {
        const url = parseOwnUrl(request, address.port);
        if (url !== null && tickets.delete(url.searchParams.get(TICKET_PARAMETER) ?? "")) {
            response.setHeader("Location", buildAddress(address));
            sendResponse(response, 303, "");
        } else if (url === null || !hasToken(url, address.token)) {
            sendResponse(response, 403, REFUSAL_TEXT);
        } else if (url.pathname === "/") {
            sendResponse(response, 200, pageHtml, "text/html");
        } else if (url.pathname === TICKET_PATH) {
            sendResponse(response, 200, createTicketUrl());
        } else {
            sendResponse(response, 404, "Not found\n");
        }
    }

    server.on("request", handleRequest);
    acceptSockets(server, address, onSocket);
    return {
        address,
        createTicketUrl,
        close() {
            server.close();
            server.closeAllConnections();
        },
    };
}
