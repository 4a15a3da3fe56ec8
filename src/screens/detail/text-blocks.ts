/** Up to 3,000 characters that end at a line end, or else at a space. A longer word, such as a link, stays whole. */
const BLOCK_PATTERN = /[\s\S]{1,3000}(?:\n|$)|[\s\S]{0,3000}\s|\S+/g;

/** Splits `text` into blocks that a list can lay out one at a time. A line end between blocks is dropped. */
export function splitIntoBlocks(text: string): string[] {
    return (text.match(BLOCK_PATTERN) ?? []).map((block) => block.replace(/\n$/, ""));
}
