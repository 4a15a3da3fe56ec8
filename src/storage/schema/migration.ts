import type { ProgressListener } from "@/models/batches";
import type { Database } from "@/services/database";

import type { Transaction } from "../transaction";

/** A transaction that can also run scripts of several statements. */
export type SchemaTransaction = Transaction & Pick<Database, "execute">;

/** Converts the tables that hold the user's data. The caller then fills the derived tables with `rebuildIndexes`. */
export type Migration = (transaction: SchemaTransaction, onProgress: ProgressListener) => Promise<void>;
