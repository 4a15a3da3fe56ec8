import { UserError } from "@/models/user-error";
import type { AppLifecycle } from "@/services/app-lifecycle";
import { intlRegion } from "@/services/region";
import type { CoreServices } from "@/services/services";

import { webCrypto } from "./web-crypto";

/** A hidden tab counts as the background. */
const pageLifecycle: AppLifecycle = {
    subscribe(listener) {
        const reportVisibility = (): void => listener(document.hidden ? "background" : "foreground");
        document.addEventListener("visibilitychange", reportVisibility);
        return () => document.removeEventListener("visibilitychange", reportVisibility);
    },
};

/** A browser refuses the clipboard to a page that has lost the focus. */
async function copyText(text: string): Promise<void> {
    try {
        await navigator.clipboard.writeText(text);
    } catch {
        throw new UserError("copy-denied", "The browser did not allow copying. Try again.");
    }
}

/** The services that the browser itself supplies, to the app and to the exported page. */
export const PAGE_SERVICES: Pick<CoreServices, "appLifecycle" | "clipboard" | "clock" | "crypto" | "region"> = {
    appLifecycle: pageLifecycle,
    // A browser cannot mark clipboard text as sensitive.
    clipboard: { copyText, copySecret: copyText },
    clock: { getNow: () => Date.now() },
    crypto: webCrypto,
    region: intlRegion,
};
