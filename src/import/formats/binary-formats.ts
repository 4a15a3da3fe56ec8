const WRONG_FILE = "not an export of notes, bookmarks or passwords.";
const PHOTO = `It is a photo or a picture, ${WRONG_FILE}`;
const MEDIA = `It is a video or a sound file, ${WRONG_FILE}`;
const ARCHIVE = "It is an archive that Tagleaf cannot unpack. Export it as a .zip file, or unpack it first.";

/** The longest signature ends here. */
export const SIGNATURE_BYTE_COUNT = 262;

interface BinaryFormat {
    /** One character per byte. */
    signature: string;
    offset?: number;
    explanation: string;
}

/** The first match wins. */
const UNREADABLE_FORMATS: readonly BinaryFormat[] = [
    { signature: "\xFF\xD8\xFF", explanation: PHOTO },
    { signature: "\x89PNG", explanation: PHOTO },
    { signature: "GIF87a", explanation: PHOTO },
    { signature: "GIF89a", explanation: PHOTO },
    { signature: "II*\0", explanation: PHOTO },
    { signature: "MM\0*", explanation: PHOTO },
    { signature: "WEBPVP8", offset: 8, explanation: PHOTO },
    ...["ftyphei", "ftypmif1", "ftypavif"].map((signature) => ({ signature, offset: 4, explanation: PHOTO })),
    { signature: "ftyp", offset: 4, explanation: MEDIA },
    { signature: "WAVEfmt", offset: 8, explanation: MEDIA },
    { signature: "OggS\0", explanation: MEDIA },
    { signature: "ID3\x03", explanation: MEDIA },
    { signature: "ID3\x04", explanation: MEDIA },
    { signature: "%PDF-", explanation: `It is a PDF document, ${WRONG_FILE}` },
    { signature: "SQLite format 3\0", explanation: `It is another app’s database, ${WRONG_FILE}` },
    { signature: "{\\rtf", explanation: "It is a rich text document. Save it as plain text." },
    { signature: "\xD0\xCF\x11\xE0", explanation: "It is an Office document. Save it as CSV or plain text." },
    { signature: "bplist0", explanation: "It is an Apple property list. In Safari, use File, Export." },
    {
        signature: "mozLz40\0",
        explanation: "It is a compressed Firefox backup. In Firefox, use Export Bookmarks to HTML.",
    },
    {
        signature: "\x03\xD9\xA2\x9A",
        explanation: "It is an encrypted KeePass database. In KeePassXC, export it as a CSV file.",
    },
    {
        signature: "-----BEGIN PGP MESSAGE",
        explanation: "It is an encrypted export. Export it again as CSV, without encryption.",
    },
    { signature: "\x1F\x8B", explanation: ARCHIVE },
    { signature: "7z\xBC\xAF", explanation: ARCHIVE },
    { signature: "Rar!\x1A", explanation: ARCHIVE },
    {
        signature: "ustar\0",
        offset: 257,
        explanation: "It is a TAR or JEX archive. In Joplin, export as Markdown with front matter, and zip the folder.",
    },
];

function hasSignature(start: Uint8Array, signature: string, offset = 0): boolean {
    return [...signature].every((character, index) => start[offset + index] === character.charCodeAt(0));
}

/** Returns whether a file that begins with the bytes `start` is a ZIP file, an empty one included. */
export function isZipFile(start: Uint8Array): boolean {
    return hasSignature(start, "PK\x03\x04") || hasSignature(start, "PK\x05\x06");
}

/** Says what a file that begins with the bytes `start` is, when that is something the app cannot read. */
export function describeUnreadableFormat(start: Uint8Array): string | undefined {
    return UNREADABLE_FORMATS.find(({ signature, offset }) => hasSignature(start, signature, offset))?.explanation;
}
