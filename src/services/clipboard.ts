export interface Clipboard {
    copyText(text: string): Promise<void>;
    /** Copies `text` marked as sensitive (Android), or local-only with a 60 s expiry (iOS). */
    copySecret(text: string): Promise<void>;
}
