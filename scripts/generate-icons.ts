import { readFileSync } from "node:fs";
import { join } from "node:path";

import { chromium } from "@playwright/test";

import { PALETTES } from "@/styles/colors";

import { findChromium } from "./chromium";

interface IconVariant {
    fileName: string;
    /** Width and height, in pixels. */
    size: number;
    /** Rules applied to icon.svg. */
    css: string;
}

const ASSET_DIRECTORY = join(__dirname, "..", "assets");
const WITHOUT_BACKGROUND = "#background { display: none }";
/** Android shows the middle 72 of an adaptive icon's 108 units. */
const ADAPTIVE_CSS = `${WITHOUT_BACKGROUND} svg { scale: calc(72 / 108) }`;

const VARIANTS: IconVariant[] = [
    { fileName: "icon.png", size: 1024, css: "" },
    { fileName: "adaptive-icon.png", size: 1024, css: ADAPTIVE_CSS },
    { fileName: "monochrome-icon.png", size: 432, css: ADAPTIVE_CSS },
    { fileName: "splash-icon.png", size: 1024, css: WITHOUT_BACKGROUND },
    { fileName: "favicon.png", size: 96, css: "#background { rx: 228px }" },
];

async function generateIcons(): Promise<void> {
    const svg = readFileSync(join(ASSET_DIRECTORY, "icon.svg"), "utf8");
    const baseCss = `body { margin: 0 } svg { display: block } #background { fill: ${PALETTES.light.accent} }`;
    const browser = await chromium.launch({ executablePath: findChromium() });
    try {
        const page = await browser.newPage();
        for (const { fileName, size, css } of VARIANTS) {
            await page.setViewportSize({ width: size, height: size });
            await page.setContent(`<style>${baseCss} ${css}</style>${svg}`);
            await page.screenshot({ path: join(ASSET_DIRECTORY, fileName), omitBackground: true });
        }
    } finally {
        await browser.close();
    }
}

void generateIcons();
