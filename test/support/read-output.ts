/** Returns the whole content of an `OutputFile`. */
export async function readOutputFile(file) {
    const chunks = [];
    await file.writeContent((text) => chunks.push(text));
    return chunks.join("");
}
