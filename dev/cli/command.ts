import type { Store } from "@/storage/store";

export interface CommandContext {
    store: Store;
    /** Returns the positional argument at `index` after the command name. Throws `UserError` when it is missing. */
    getArgument(index: number, name: string): string;
    /** Returns the value of `--name`. Throws `UserError` when it is missing. */
    getOption(name: "tags" | "password"): string;
}

/** Returns the value to print as JSON, or undefined when the command wrote its own output. */
export type Command = (context: CommandContext) => Promise<unknown>;
