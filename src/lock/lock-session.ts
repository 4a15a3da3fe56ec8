import type { Item } from "@/models/item";

import type { LockKey } from "./cipher";

/** The secrets that are in memory between an unlock and the app's next trip to the background. */
export interface LockState {
    /** Increases each time the secrets are dropped. */
    epoch: number;
    deviceKey: LockKey | null;
    /** The text of each revealed cipher. A cipher has a random IV, so it belongs to one item. */
    revealedTexts: ReadonlyMap<string, string>;
}

export interface Secrets {
    deviceKey?: LockKey | null;
    revealed?: { cipher: string; text: string };
}

export interface LockSession {
    getState(): LockState;
    /** Returns the unsubscribe function. */
    subscribe(listener: () => void): () => void;
    /** Keeps `secrets`, unless the session was cleared since `epoch`, when the work that produced them began. */
    addSecrets(epoch: number, secrets: Secrets): void;
    clear(): void;
}

/** Returns the text of `item` if it is unlocked or revealed, or null. */
export function getVisibleText(state: LockState, item: Item): string | null {
    return item.cipher === null ? item.text : (state.revealedTexts.get(item.cipher) ?? null);
}

/** Creates an empty session. */
export function createLockSession(): LockSession {
    const listeners = new Set<() => void>();
    let state: LockState = { epoch: 0, deviceKey: null, revealedTexts: new Map() };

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
                return;
            }
            const revealedTexts = new Map(state.revealedTexts);
            if (revealed !== undefined) {
                revealedTexts.set(revealed.cipher, revealed.text);
            }
            setState({ epoch, deviceKey: deviceKey ?? state.deviceKey, revealedTexts });
        },
        clear: () => setState({ epoch: state.epoch + 1, deviceKey: null, revealedTexts: new Map() }),
    };
}
