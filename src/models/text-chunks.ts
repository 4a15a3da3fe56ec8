/** Up to 3,000 characters that end at a line end, or else at a space. A longer word, such as a link, is cut at 10,000. */
const CHUNK_PATTERN = /[\s\S]{1,3000}(?:\n|$)|[\s\S]{0,3000}\s|\S{1,10000}/gu;

/** Splits `text` into chunks that a list can lay out one at a time. A line end between chunks is dropped. */
export function splitIntoChunks(text: string): string[] {
    return (text.match(CHUNK_PATTERN) ?? []).map((chunk) => chunk.replace(/\n$/, ""));
}
