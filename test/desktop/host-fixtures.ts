import { test as baseTest } from "@playwright/test";

import { startHostProcess } from "./host-process";

export const test = baseTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    dataDirectory: ({}, provide, testInfo) => provide(testInfo.outputPath("data")),

    /** Starts a real host, which stops when the test ends. */
    startHost: async ({ dataDirectory }, provide) => {
        const hosts = [];
        await provide(async (directory = dataDirectory, args = []) => {
            hosts.push(await startHostProcess(directory, args));
            return hosts.at(-1);
        });
        await Promise.all(hosts.map((host) => host.stop()));
    },

    host: async ({ startHost }, provide) => provide(await startHost()),
});
