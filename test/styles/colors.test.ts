import { PALETTES } from "@/styles/colors";

function computeLuminance(color) {
    const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
        const channel = parseInt(hex, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TONES = ["accent", "due", "lock", "error", "success", "teal", "rose"];
const PAIRS = [
    ...["foreground", "secondary", "muted", ...TONES].flatMap((text) => [
        [text, "background"],
        [text, "card"],
    ]),
    ...TONES.map((tone) => [tone, `${tone}-soft`]),
    ...TONES.map((tone) => ["secondary", `${tone}-soft`]),
    ["muted", "accent-soft"],
    ["background", "due"],
    ["on-accent", "accent"],
];

describe.each(Object.entries(PALETTES))("the %s palette", (_scheme, palette) => {
    test.each(PAIRS)("%s on %s has a contrast of at least 4.5", (text, background) => {
        const luminances = [palette[text], palette[background]].map((color) => computeLuminance(color) + 0.05);

        expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
    });
});
