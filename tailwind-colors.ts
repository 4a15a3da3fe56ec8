import createPlugin from "tailwindcss/plugin";

import { buildColorVariables, PALETTES } from "./src/styles/colors";

const colors = Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--color-${name})`]));

/** Turns the palettes in src/styles into classes such as `bg-card` and `text-muted`. */
export default createPlugin(
    // NativeWind inlines a variable that is defined only once, so both schemes define every color.
    ({ addBase }) =>
        addBase({
            ":root": buildColorVariables("light"),
            "@media (prefers-color-scheme: dark)": { ":root": buildColorVariables("dark") },
        }),
    { theme: { colors: { ...colors, transparent: "transparent" } } },
);
