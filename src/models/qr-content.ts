import { summarizeText } from "./item-summary";
import { findFieldValue } from "./note-lines";

/** A denser code is hard to scan from a phone's screen. */
const MAX_PAYLOAD_BYTE_COUNT = 800;

/** What a note's QR code holds, and the words around it. */
export interface QrContent {
    payload: string;
    title: string;
    instruction: string;
}

/** Escapes the characters that delimit the parts of a `WIFI:` payload. */
function escapeWifiValue(value: string): string {
    return value.replace(/[\\;,:"]/g, "\\$&");
}

function buildWifiPayload(network: string, password: string, security: string | null): string {
    const type = security?.trim().toUpperCase() === "WEP" ? "WEP" : "WPA";
    return `WIFI:T:${type};S:${escapeWifiValue(network)};P:${escapeWifiValue(password)};;`;
}

function chooseContent(text: string): QrContent {
    const network = findFieldValue(text, "network");
    const password = findFieldValue(text, "password");
    if (network !== null && password !== null) {
        const payload = buildWifiPayload(network, password, findFieldValue(text, "security"));
        return { payload, title: network, instruction: "Point a camera at the code to join this Wi-Fi." };
    }
    const { link } = summarizeText(text);
    if (link !== null) {
        return { payload: link.url, title: link.host, instruction: "Point a camera at the code to open the link." };
    }
    return { payload: text, title: "Text", instruction: "Point a camera at the code to read the note." };
}

/** Returns the QR code of a note: a Wi-Fi code, its link or its text. Returns null when that is too long to scan. */
export function buildQrContent(text: string): QrContent | null {
    const content = chooseContent(text);
    return new TextEncoder().encode(content.payload).length <= MAX_PAYLOAD_BYTE_COUNT ? content : null;
}
