import { unlockCipher } from "@/lock/unlock";

import { PASSWORD } from "../support/locked-items";
import { listItems } from "../support/store";

/** Opens the only locked note of `app`, and shows its text. */
export async function revealSecret(app, password = PASSWORD) {
    await app.press(/^Locked note/);
    await app.press("Show text");
    await app.enterPassword(password);
    return app;
}

/** Returns the text of the newest note of an app, which must be locked with `password`. */
export async function decryptNewestItem({ device: { store } }, password = PASSWORD) {
    const [item] = await listItems(store);
    return (await unlockCipher(store, item.cipher, password)).text;
}
