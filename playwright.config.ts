import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/node/chromium";

const PORT = 8097;

/** Set to the address of a running `npm run dev` to skip the production build. */
const runningAppUrl = process.env.TAGLEAF_URL;

const phone = {
    baseURL: runningAppUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 30_000,
};

export default defineConfig({
    reporter: "list",
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: { launchOptions: { executablePath: findChromium() } },
    projects: [
        { name: "app", testMatch: "test/browser/*.spec.ts", use: phone },
        { name: "desktop", testMatch: "test/desktop/*.spec.ts" },
        { name: "screenshots", testMatch: "test/browser/screenshots.ts", use: { ...phone, deviceScaleFactor: 2 } },
        { name: "bench", testMatch: "bench/screens.ts", use: phone },
    ],
    webServer: runningAppUrl
        ? undefined
        : {
              command: `npx expo export --platform web && npx expo serve --port ${PORT}`,
              cwd: "dev",
              port: PORT,
              timeout: 900_000,
          },
});
