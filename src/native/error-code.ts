/** Returns the `code` with which an Expo module rejected, or an empty string. */
export function getErrorCode(error: unknown): string {
    return error instanceof Error && "code" in error ? String(error.code) : "";
}
