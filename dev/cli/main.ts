import { parseArgs } from "node:util";

import { describeError, UserError } from "@/models/user-error";

import { openNodeStore } from "../node/store";
import { BACKUP_COMMANDS } from "./backup-commands";
import { OPTIONS, type Command } from "./command";
import { IMPORT_COMMANDS } from "./import-commands";
import { ITEM_COMMANDS } from "./item-commands";
import { LOCK_COMMANDS } from "./lock-commands";
import { runRepairCommand } from "./repair-command";
import { SYNC_COMMANDS } from "./sync-commands";

const COMMANDS = new Map<string, Command>(
    Object.entries({ ...ITEM_COMMANDS, ...LOCK_COMMANDS, ...BACKUP_COMMANDS, ...IMPORT_COMMANDS, ...SYNC_COMMANDS }),
);

function requireValue(value: string | undefined, name: string): string {
    if (value === undefined) {
        throw new UserError("missing-argument", `Missing ${name}.`);
    }
    return value;
}

async function runCommandLine(): Promise<void> {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: OPTIONS,
    });
    const [commandName = "", ...commandArguments] = positionals;
    if (commandName === "repair") {
        console.log(JSON.stringify(await runRepairCommand(requireValue(values.database, "--database FILE"))));
        return;
    }
    const command = COMMANDS.get(commandName);
    if (command === undefined) {
        throw new UserError(
            "unknown-command",
            `Usage: cli --database FILE COMMAND\nCommands: ${[...COMMANDS.keys(), "repair"].join(", ")}`,
        );
    }
    const store = await openNodeStore(requireValue(values.database, "--database FILE"));
    try {
        const result = await command({
            store,
            getArgument: (index, name) => requireValue(commandArguments[index], `argument ${name}`),
            getOption: (name) => requireValue(values[name], `--${name}`),
            findOption: (name) => values[name],
        });
        if (result !== undefined) {
            console.log(JSON.stringify(result));
        }
    } finally {
        await store.close();
    }
}

runCommandLine().catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
});
