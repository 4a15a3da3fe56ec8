/** `background` means that the user has left the app. A system prompt over the app does not count. */
export type AppVisibility = "foreground" | "background";

export interface AppLifecycle {
    /** Calls `listener` when the app leaves or returns. Returns the unsubscribe function. */
    subscribe(listener: (visibility: AppVisibility) => void): () => void;
}
