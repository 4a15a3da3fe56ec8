import { eraseExpiredEntries } from "./history";
import { hasExpiredEntries } from "./history-queries";
import type { Store } from "./store";

/** Removes the deleted items and earlier versions whose time is up. Commits nothing when there are none. */
export async function expireHistory(store: Store): Promise<void> {
    if (!store.isDamaged() && (await store.read((reader) => hasExpiredEntries(reader, store.clock.getNow())))) {
        await store.write(eraseExpiredEntries);
    }
}
