import type { LockKey, OpenedCipher } from "./cipher";

/** Why this device's key is needed. */
export type KeyPurpose = "save" | "import" | "biometrics";

/** Why a cipher has to be opened: an item's own, the one that guards a masked draft, or the verifier. */
export type UnlockPurpose = "item" | "draft" | KeyPurpose;

export type PasswordMode = "set" | "change" | "forgot";

export interface UnlockRequest {
    type: "unlock";
    purpose: UnlockPurpose;
    cipher: string;
    /** The visible title of the item, or "". */
    title: string;
}

export interface PasswordRequest {
    type: "password";
    mode: PasswordMode;
    /** Whether a new password costs the user the text of a masked draft. */
    clearsDraft?: boolean;
}

export interface TitleRequest {
    type: "title";
    /** The text of the item that is about to be locked. */
    text: string;
}

export type LockRequest = UnlockRequest | PasswordRequest | TitleRequest | { type: "unify-passwords" };

export type PromptResult =
    | ({ status: "unlocked" } & OpenedCipher)
    | { status: "password-set"; key: LockKey }
    | { status: "title-chosen"; title: string }
    | { status: "canceled" };

/** A request that waits for the user. Its functions have no effect once it has ended. */
export interface LockPrompt<Request extends LockRequest = LockRequest> {
    id: number;
    request: Request;
    /** Aborted when the prompt ends, so that work which is still under way commits and reveals nothing. */
    signal: AbortSignal;
    finish(result: PromptResult): void;
    cancel(): void;
    /** Ends the prompt and shows `request`, whose result goes to the same caller. */
    redirect(request: LockRequest): void;
}

export interface PromptController {
    getPrompt(): LockPrompt | null;
    /** Returns the unsubscribe function. Listeners run before the caller of `openPrompt` continues. */
    subscribe(listener: () => void): () => void;
    /** Shows `request` and resolves to its result. A prompt that is still open is canceled. */
    openPrompt(request: LockRequest): Promise<PromptResult>;
}

/** Creates the holder of the one open prompt. It is in memory only, so no secret enters navigation state. */
export function createPromptController(): PromptController {
    const listeners = new Set<() => void>();
    let currentPrompt: LockPrompt | null = null;
    let nextId = 1;

    function setPrompt(prompt: LockPrompt | null): void {
        currentPrompt = prompt;
        listeners.forEach((listener) => listener());
    }

    function showRequest(request: LockRequest, resolve: (result: PromptResult) => void): void {
        const abortController = new AbortController();
        const { signal } = abortController;

        function finish(result: PromptResult): void {
            if (!signal.aborted) {
                abortController.abort();
                setPrompt(null);
                resolve(result);
            }
        }

        function redirect(nextRequest: LockRequest): void {
            if (!signal.aborted) {
                abortController.abort();
                showRequest(nextRequest, resolve);
            }
        }

        setPrompt({ id: nextId, request, signal, finish, redirect, cancel: () => finish({ status: "canceled" }) });
        nextId += 1;
    }

    return {
        getPrompt: () => currentPrompt,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        openPrompt(request) {
            currentPrompt?.cancel();
            return new Promise((resolve) => showRequest(request, resolve));
        },
    };
}
