import type { Item } from "@/models/item";

import type { LockKey, OpenedCipher } from "./cipher";
import type { Reencryption } from "./reencryption";

/** The secrets that are in memory between an unlock and the app's next trip to the background. */
export interface LockState {
    /** Increases each time the secrets are dropped. */
    epoch: number;
    deviceKey: LockKey | null;
    /** By cipher. A cipher has a random IV, so it belongs to one item. */
    revealedCiphers: ReadonlyMap<string, OpenedCipher>;
}

export interface Secrets {
    deviceKey?: LockKey | null;
    revealed?: OpenedCipher & { cipher: string };
}

export interface LockSession {
    getState(): LockState;
    /** Returns the unsubscribe function. */
    subscribe(listener: () => void): () => void;
    /**
     * Keeps `secrets` and returns true, unless the session was cleared since `epoch`, when the work that produced
     * them began.
     */
    addSecrets(epoch: number, secrets: Secrets): boolean;
    /** Like `addSecrets` for the new device key. What was revealed stays revealed under its new cipher. */
    applyReencryption(epoch: number, reencryption: Reencryption): boolean;
    /** Masks every item again. Masking one cipher is not enough, since the key of a revealed version opens the others. */
    hideRevealedTexts(): void;
    clear(): void;
}

/** Returns the text of `item` if it is unlocked or revealed, or null. */
export function getVisibleText(state: LockState, item: Pick<Item, "text" | "cipher">): string | null {
    return item.cipher === null ? item.text : (state.revealedCiphers.get(item.cipher)?.text ?? null);
}

/** Creates an empty session. */
export function createLockSession(): LockSession {
    const listeners = new Set<() => void>();
    let state: LockState = { epoch: 0, deviceKey: null, revealedCiphers: new Map() };

    function setState(nextState: LockState): void {
        state = nextState;
        listeners.forEach((listener) => listener());
    }

    return {
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        addSecrets(epoch, { deviceKey, revealed }) {
            if (epoch !== state.epoch) {
                return false;
            }
            const revealedCiphers = new Map(state.revealedCiphers);
            if (revealed !== undefined) {
                revealedCiphers.set(revealed.cipher, { text: revealed.text, key: revealed.key });
            }
            setState({ epoch, deviceKey: deviceKey ?? state.deviceKey, revealedCiphers });
            return true;
        },
        applyReencryption(epoch, { key, replacements }) {
            if (epoch !== state.epoch) {
                return false;
            }
            const revealedCiphers = new Map(state.revealedCiphers);
            for (const [formerCipher, { text }] of state.revealedCiphers) {
                const cipher = replacements.get(formerCipher);
                if (cipher !== undefined) {
                    revealedCiphers.set(cipher, { text, key });
                    // An action that began before the change still holds the former cipher, and must use the new key.
                    revealedCiphers.set(formerCipher, { text, key });
                }
            }
            setState({ epoch, deviceKey: key, revealedCiphers });
            return true;
        },
        hideRevealedTexts: () => setState({ ...state, revealedCiphers: new Map() }),
        clear: () => setState({ epoch: state.epoch + 1, deviceKey: null, revealedCiphers: new Map() }),
    };
}
