import { addMonths } from "date-fns/addMonths";

import { encryptText } from "@/lock/cipher";
import { setPassword } from "@/lock/password";
import { getLocalMonth } from "@/models/due";
import { buildItem, formatTimestamp } from "@/models/item";
import type { Store } from "@/storage/store";
import { writeItems } from "@/storage/write-items";

import { SAMPLES } from "./sample-notes";

/** Opens the locked sample notes. */
export const SAMPLE_PASSWORD = "tagleaf";

const HOUR_MS = 60 * 60 * 1000;

/** Writes the sample notes, and sets `SAMPLE_PASSWORD` as the lock password. */
export async function writeSampleItems(store: Store): Promise<void> {
    const now = store.clock.getNow();
    const key = await setPassword(store, SAMPLE_PASSWORD);
    const items = await Promise.all(
        SAMPLES.map(async ({ ageHours, tags, text, dueInMonths, isLocked, title }) => {
            const dueTags = dueInMonths === undefined ? [] : [`due:${getLocalMonth(addMonths(now, dueInMonths))}`];
            const cipher = isLocked ? await encryptText(store.crypto, key, text) : null;
            const content = { title, text: isLocked ? "" : text, tags: [...tags.split(" "), ...dueTags], cipher };
            return buildItem(store.crypto.createUuid(), content, formatTimestamp(now - ageHours * HOUR_MS));
        }),
    );
    await store.write((transaction) => writeItems(transaction, items));
}
