import createPlugin from "tailwindcss/plugin";

import { buildColorVariables, PALETTES } from "./src/styles/colors";
import { FONT_FAMILIES, TYPE_SCALE } from "./src/styles/typography";

const colors = Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--color-${name})`]));

/** Turns the tokens in src/styles into classes such as `bg-card`, `font-semibold` and `type-body`. */
export default createPlugin(
    ({ addBase, addUtilities }) => {
        // NativeWind inlines a variable that is defined only once, so both schemes define every color.
        addBase({
            ":root": buildColorVariables("light"),
            "@media (prefers-color-scheme: dark)": { ":root": buildColorVariables("dark") },
        });
        for (const [name, { fontSize, lineHeight }] of Object.entries(TYPE_SCALE)) {
            addUtilities({ [`.type-${name}`]: { fontSize: `${fontSize}px`, lineHeight: `${lineHeight}px` } });
        }
        // A line height misaligns a single-line TextInput on iOS.
        addUtilities({ ".type-input": { fontSize: `${TYPE_SCALE.body.fontSize}px` } });
    },
    { theme: { colors: { ...colors, transparent: "transparent" }, fontFamily: FONT_FAMILIES } },
);
