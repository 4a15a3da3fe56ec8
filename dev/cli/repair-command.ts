import { existsSync } from "node:fs";

import { UserError } from "@/models/user-error";
import { repairDatabase } from "@/storage/repair/repair";

import { createNodeServices } from "../node/store";

/** Runs `repair`. Unlike the other commands it needs no open store, which a damaged file may not allow. */
export async function runRepairCommand(databasePath: string): Promise<{ itemCount: number }> {
    if (!existsSync(databasePath)) {
        throw new UserError("file-not-found", `There is no database at ${databasePath}.`);
    }
    const { itemCount } = await repairDatabase(createNodeServices(databasePath));
    return { itemCount };
}
