import { buildColorVariables, PALETTES } from "../../src/styles/colors";
import { TYPE_SCALE } from "../../src/styles/typography";

const ROOT_FONT_SIZE = 16;

function buildRule(selector: string, declarations: Record<string, string>): string {
    const body = Object.entries(declarations).map(([name, value]) => `${name}:${value}`);
    return `${selector}{${body.join(";")}}`;
}

/** `data-tone` selects a color that has a soft counterpart, as `--tone` and `--tone-soft`. */
function buildToneRules(): string[] {
    const tones = Object.keys(PALETTES.light).filter((name) => `${name}-soft` in PALETTES.light);
    return tones.map((tone) =>
        buildRule(`[data-tone=${tone}]`, {
            "--tone": `var(--color-${tone})`,
            "--tone-soft": `var(--color-${tone}-soft)`,
        }),
    );
}

/** Returns the phone's colors and type scale as CSS custom properties. Sizes follow the browser's font size. */
export function buildTokenCss(): string {
    const typeVariables = Object.entries(TYPE_SCALE).map(([name, { fontSize, lineHeight }]) => [
        `--font-${name}`,
        `${fontSize / ROOT_FONT_SIZE}rem/${lineHeight / ROOT_FONT_SIZE}rem var(--family-sans)`,
    ]);
    const lightVariables = { "color-scheme": "light", ...buildColorVariables("light") };
    const darkVariables = { "color-scheme": "dark", ...buildColorVariables("dark") };
    return [
        buildRule(":root", { ...Object.fromEntries(typeVariables), ...lightVariables }),
        ...buildToneRules(),
        buildRule(":root[data-theme=dark]", darkVariables),
        `@media (prefers-color-scheme:dark){${buildRule(":root:not([data-theme])", darkVariables)}}`,
    ].join("");
}
