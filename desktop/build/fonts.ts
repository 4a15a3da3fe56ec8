import { readFileSync } from "node:fs";

const FONT_FACES = [
    { family: "Inter", weight: 400, path: "../../assets/fonts/Inter-Regular.ttf" },
    { family: "Inter", weight: 600, path: "../../assets/fonts/Inter-SemiBold.ttf" },
    {
        family: "IBM Plex Mono",
        weight: 400,
        path: "@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf",
    },
];

/** Returns the `@font-face` rules of the page, with the phone's fonts inside them. */
export function buildFontCss(): string {
    return FONT_FACES.map(({ family, weight, path }) => {
        const base64 = readFileSync(require.resolve(path), "base64");
        return `@font-face{font-family:"${family}";font-weight:${weight};src:url(data:font/ttf;base64,${base64})}`;
    }).join("");
}
