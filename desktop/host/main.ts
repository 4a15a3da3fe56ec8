import open from "open";

import { buildAppHtml, buildExportPageHtml } from "../build/page-html";
import { startHost } from "./host";
import { acquireInstanceLock, findRunningHost } from "./instance";
import { parseOptions, USAGE, type HostOptions } from "./options";
import { createPrivateDirectory } from "./private-files";
import { listSyncAddresses } from "./sync-addresses";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

async function openBrowser(url: string, { opensBrowser }: HostOptions): Promise<void> {
    if (opensBrowser) {
        await open(url).catch(() => console.error("The browser did not open. Open the address above yourself."));
    }
}

async function runHost(options: HostOptions, releaseLock: () => void): Promise<void> {
    console.log("Building the page…");
    const pageHtml = await buildAppHtml();
    const host = await startHost({
        ...options,
        pageHtml,
        listSyncAddresses: () => listSyncAddresses(options.syncAddress),
        readDesktopPage: buildExportPageHtml,
    });
    for (const signal of STOP_SIGNALS) {
        process.once(signal, () => {
            host.stop();
            releaseLock();
            process.exit();
        });
    }
    console.log(`Tagleaf is running at ${host.url}`);
    console.log(`Your notes are in ${options.dataDirectory}. Press Ctrl+C to stop.`);
    await openBrowser(host.createTicketUrl(), options);
}

async function main(): Promise<void> {
    // npm runs scripts in the project's root, and reports the user's directory as INIT_CWD.
    const options = parseOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
    if (options.printsUsage) {
        console.log(USAGE);
        return;
    }
    createPrivateDirectory(options.dataDirectory);
    const releaseLock = acquireInstanceLock(options.dataDirectory);
    if (releaseLock !== null) {
        await runHost(options, releaseLock);
        return;
    }
    const { url, ticketUrl } = await findRunningHost(options.dataDirectory);
    console.log(`Tagleaf is already running at ${url}`);
    await openBrowser(ticketUrl, options);
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
