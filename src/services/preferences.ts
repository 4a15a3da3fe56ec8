/** A key-value store that is readable even when the database is not. */
export interface Preferences {
    readValue(key: string): Promise<string | null>;
    writeValue(key: string, value: string): Promise<void>;
}
