import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/node/chromium";

export default defineConfig({
    testDir: "test",
    testMatch: "**/*.spec.ts",
    reporter: "list",
    workers: 2,
    timeout: 90_000,
    use: { launchOptions: { executablePath: findChromium() } },
});
