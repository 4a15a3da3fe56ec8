import { readFileSync } from "node:fs";

import { FONT_FAMILIES } from "../../src/styles/typography";

const FONT_FACES = [
    { family: "Inter", weight: 400, path: `inter/400Regular/${FONT_FAMILIES.regular}` },
    { family: "Inter", weight: 600, path: `inter/600SemiBold/${FONT_FAMILIES.semibold}` },
    { family: "IBM Plex Mono", weight: 400, path: "ibm-plex-mono/400Regular/IBMPlexMono_400Regular" },
];

/** Returns the `@font-face` rules of the page, with the phone's fonts inside them. */
export function buildFontCss(): string {
    return FONT_FACES.map(({ family, weight, path }) => {
        const base64 = readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`), "base64");
        return `@font-face{font-family:"${family}";font-weight:${weight};src:url(data:font/ttf;base64,${base64})}`;
    }).join("");
}
