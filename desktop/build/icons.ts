import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { PUSHPIN_PATH } from "@/styles/icon-names";

import { ICON_FILE_NAMES } from "../icons";

const SVG_DIRECTORY = join(dirname(require.resolve("ionicons/package.json")), "dist/svg");

function buildPushpinSvg(fill: string): string {
    const stroke = 'stroke="black" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"';
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${PUSHPIN_PATH}" fill="${fill}" ${stroke}/></svg>`;
}

function buildIconRule(name: string, svg: string): string {
    return `[data-icon=${name}]{mask-image:url(data:image/svg+xml;base64,${Buffer.from(svg).toString("base64")})}`;
}

/** Returns one CSS rule for each icon, with its picture inside. */
export function buildIconCss(): string {
    const rules = Object.entries(ICON_FILE_NAMES).map(([name, fileName]) =>
        buildIconRule(name, readFileSync(join(SVG_DIRECTORY, `${fileName}.svg`), "utf8")),
    );
    rules.push(buildIconRule("pin", buildPushpinSvg("none")), buildIconRule("pinned", buildPushpinSvg("black")));
    return rules.join("");
}
