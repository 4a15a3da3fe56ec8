import type { Database } from "@/services/database";
import { countItems } from "@/storage/item-queries";
import { openStore, type Store } from "@/storage/store";
import { writeItems } from "@/storage/write-items";

import { writeSampleItems } from "../sample-items";
import { generateItems } from "../seeded-items";

const LARGE_ITEM_COUNT = 50_000;

/** Fills `database` with the `sample` or `large` notes, unless it already has notes. Leaves it open. */
export async function seedDatabase(
    database: Database,
    seed: string,
    services: Pick<Store, "clock" | "crypto">,
): Promise<void> {
    const store = await openStore({ ...database, close: async () => undefined }, services);
    if ((await store.read(countItems)) === 0) {
        if (seed === "large") {
            const items = generateItems({ itemCount: LARGE_ITEM_COUNT, seed: 1, now: services.clock.getNow() });
            await store.write((transaction) => writeItems(transaction, items));
        } else {
            await writeSampleItems(store);
        }
    }
    await store.close();
}
