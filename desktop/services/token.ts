import { TOKEN_PARAMETER } from "../protocol";

const CHANNEL_NAME = "tagleaf-token";

/** Returns the token that this tab's address carries. */
export function readToken(): string {
    return new URLSearchParams(location.search).get(TOKEN_PARAMETER) ?? "";
}

/**
 * Gives this tab's token to the older tabs of the same origin, and takes that of any newer one. Each run of the host
 * has a new token, and a tab that outlived a run may still hold a draft.
 */
export function shareToken(): void {
    const channel = new BroadcastChannel(CHANNEL_NAME);
    channel.onmessage = ({ data }) => history.replaceState(null, "", `?${TOKEN_PARAMETER}=${data}`);
    channel.postMessage(readToken());
}
