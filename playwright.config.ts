import { parseArgs } from "node:util";

import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/chromium";

const PORT = 8097;

/** Set to the address of a running `npm run dev` to skip the production build. */
const runningAppUrl = process.env.TAGLEAF_URL;

const { values: options } = parseArgs({ options: { project: { type: "string", multiple: true } }, strict: false });

/** Playwright starts `webServer` for every project, and the desktop's projects do not use the phone's preview. */
const isDesktopRun = options.project?.every((name) => String(name).startsWith("desktop")) ?? false;

/** Minifying is a third of the build's time, and matters only to the benchmark. */
const exportFlags = options.project?.includes("bench") ? "" : "--no-minify";

const chromium = {
    launchOptions: { executablePath: findChromium() },
    permissions: ["clipboard-read", "clipboard-write"],
};

/** A test's page closes before an optimizing compiler has paid off. The benchmark keeps them on. */
const V8_TEST_FLAGS = "--no-maglev --no-turbofan --no-wasm-tier-up --no-wasm-dynamic-tiering";

const testChromium = {
    ...chromium,
    launchOptions: { ...chromium.launchOptions, args: ["--disable-gpu", `--js-flags=${V8_TEST_FLAGS}`] },
};

/** A stock Firefox, driven over WebDriver BiDi. */
const firefox = {
    browserName: "firefox",
    channel: "moz-firefox",
    launchOptions: {
        executablePath: process.env.FIREFOX_PATH,
        firefoxUserPrefs: { "dom.events.testing.asyncClipboard": true },
    },
} as const;

const phone = {
    ...chromium,
    locale: "en-GB",
    baseURL: runningAppUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
};

const desktop = { timezoneId: "UTC", locale: "en-GB", viewport: { width: 1280, height: 800 }, actionTimeout: 20_000 };

const previewServer = {
    command: `npx expo export --platform web ${exportFlags} && npx expo serve --port ${PORT}`,
    cwd: "dev",
    port: PORT,
    timeout: 900_000,
};

export default defineConfig({
    reporter: "list",
    fullyParallel: true,
    workers: "100%",
    timeout: 120_000,
    expect: { timeout: 15_000 },
    projects: [
        { name: "app", testMatch: "test/browser/*.spec.ts", use: { ...phone, ...testChromium } },
        { name: "desktop", testMatch: "test/desktop/*.spec.ts", use: { ...desktop, ...testChromium } },
        { name: "desktop-firefox", testMatch: "test/desktop/*.spec.ts", use: { ...desktop, ...firefox } },
        { name: "desktop-screenshots", testMatch: "test/desktop/screenshots.ts", use: { ...desktop, ...chromium } },
        { name: "screenshots", testMatch: "test/browser/screenshots.ts", use: { ...phone, deviceScaleFactor: 2 } },
        { name: "bench", testMatch: "bench/screens.ts", use: phone },
    ],
    webServer: runningAppUrl || isDesktopRun ? undefined : previewServer,
});
