import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { ICON_FILE_NAMES } from "../icons";

const SVG_DIRECTORY = join(dirname(require.resolve("ionicons/package.json")), "dist/svg");

/** Returns one CSS rule for each icon, with its picture inside. */
export function buildIconCss(): string {
    const rules = Object.entries(ICON_FILE_NAMES).map(([name, fileName]) => {
        const base64 = readFileSync(join(SVG_DIRECTORY, `${fileName}.svg`), "base64");
        return `[data-icon=${name}]{mask-image:url(data:image/svg+xml;base64,${base64})}`;
    });
    return rules.join("");
}
