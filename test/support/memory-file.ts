/** Returns a `PickedFile` that holds `content`, a string or bytes. */
export function createMemoryFile(content, name = "picked-file") {
    const bytes = new Uint8Array(Buffer.from(content));
    return {
        name,
        byteCount: bytes.length,
        readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
        dispose: async () => undefined,
    };
}
