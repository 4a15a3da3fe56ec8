import { execFileSync } from "node:child_process";

import { FONT_FAMILIES } from "@/styles/typography";

const { mono, ...interFamilies } = FONT_FAMILIES;
const FONT_PATHS = [
    ...Object.values(interFamilies).map((family) => [family, `assets/fonts/${family}.ttf`]),
    [mono, require.resolve("@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf")],
];

/** The features that text engines apply unless told not to, and that join or replace whole characters. */
const JOINING_FEATURES = ["calt", "clig", "liga", "rclt", "rlig"];
const SAMPLE = "a--b != c -> d <= 2x3 12:30 (A) fi ... www ###";

/** fontkit is an ES module, which Jest cannot load, so a child process reads the font. */
const READER_SCRIPT = `
    import { openSync } from "fontkit";
    const [path, sample] = process.argv.slice(1);
    const font = openSync(path);
    console.log(JSON.stringify({
        features: font.availableFeatures,
        shapedGlyphs: font.layout(sample).glyphs.map((glyph) => glyph.id),
        plainGlyphs: font.glyphsForString(sample).map((glyph) => glyph.id),
        characters: String.fromCodePoint(...font.characterSet),
    }));`;

describe.each(FONT_PATHS)("%s", (_family, path) => {
    const output = execFileSync(process.execPath, ["--input-type=module", "-e", READER_SCRIPT, path, SAMPLE]);
    const font = JSON.parse(output.toString());

    test("has no feature that joins characters by default", () => {
        expect(font.features.filter((feature) => JOINING_FEATURES.includes(feature))).toEqual([]);
    });

    test("draws each character of a command as typed", () => {
        expect(font.shapedGlyphs).toEqual(font.plainGlyphs);
    });

    test("covers accented and Cyrillic letters", () => {
        expect([..."éßłЁж"].filter((letter) => !font.characters.includes(letter))).toEqual([]);
    });
});
