import { readFileSync } from "node:fs";
import { deflateSync } from "node:zlib";

import { FONT_FAMILIES } from "../../src/styles/typography";

const FONT_FACES = [
    { family: "Inter", weight: 400, path: `inter/400Regular/${FONT_FAMILIES.regular}` },
    { family: "Inter", weight: 600, path: `inter/600SemiBold/${FONT_FAMILIES.semibold}` },
    { family: "JetBrains Mono", weight: 400, path: `jetbrains-mono/400Regular/${FONT_FAMILIES.mono}` },
];

const TTF_HEADER_LENGTH = 12;
const TTF_ENTRY_LENGTH = 16;
const WOFF_HEADER_LENGTH = 44;
const WOFF_ENTRY_LENGTH = 20;

function alignLength(length: number): number {
    return Math.ceil(length / 4) * 4;
}

/** Repacks a TrueType font as WOFF 1.0, which holds the same tables deflated, in half the size. */
function convertToWoff(ttf: Buffer): Buffer {
    const tableCount = ttf.readUInt16BE(4);
    const header = Buffer.alloc(WOFF_HEADER_LENGTH + tableCount * WOFF_ENTRY_LENGTH);
    const blocks = [header];
    let woffLength = header.length;
    let ttfLength = TTF_HEADER_LENGTH + tableCount * TTF_ENTRY_LENGTH;
    for (let index = 0; index < tableCount; index++) {
        const ttfEntry = ttf.subarray(TTF_HEADER_LENGTH + index * TTF_ENTRY_LENGTH);
        const table = ttf.subarray(ttfEntry.readUInt32BE(8)).subarray(0, ttfEntry.readUInt32BE(12));
        const deflatedTable = deflateSync(table);
        const storedTable = deflatedTable.length < table.length ? deflatedTable : table;
        const [tag, checksum] = [ttfEntry.readUInt32BE(0), ttfEntry.readUInt32BE(4)];
        [tag, woffLength, storedTable.length, table.length, checksum].forEach((value, fieldIndex) =>
            header.writeUInt32BE(value, WOFF_HEADER_LENGTH + index * WOFF_ENTRY_LENGTH + fieldIndex * 4),
        );
        blocks.push(Buffer.concat([storedTable], alignLength(storedTable.length)));
        woffLength += alignLength(storedTable.length);
        ttfLength += alignLength(table.length);
    }
    header.write("wOFF", 0);
    header.writeUInt32BE(ttf.readUInt32BE(0), 4);
    header.writeUInt32BE(woffLength, 8);
    header.writeUInt16BE(tableCount, 12);
    header.writeUInt32BE(ttfLength, 16);
    return Buffer.concat(blocks);
}

/** Returns the `@font-face` rules of the page, with the phone's fonts inside them. */
export function buildFontCss(): string {
    return FONT_FACES.map(({ family, weight, path }) => {
        const woff = convertToWoff(readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`)));
        const source = `url(data:font/woff;base64,${woff.toString("base64")})`;
        return `@font-face{font-family:"${family}";font-weight:${weight};src:${source}}`;
    }).join("");
}
