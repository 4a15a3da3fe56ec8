import type { Store } from "@/storage/store";

export const OPTIONS = {
    database: { type: "string" },
    format: { type: "string" },
    "new-password": { type: "string" },
    password: { type: "string" },
    tags: { type: "string" },
    title: { type: "string" },
} as const;

type OptionName = keyof typeof OPTIONS;

export interface CommandContext {
    store: Store;
    /** Returns the positional argument at `index` after the command name. Throws `UserError` when it is missing. */
    getArgument(index: number, name: string): string;
    /** Returns the value of `--name`. Throws `UserError` when it is missing. */
    getOption(name: OptionName): string;
    /** Returns the value of `--name`, or undefined. */
    findOption(name: OptionName): string | undefined;
}

/** Returns the value to print as JSON, or undefined when the command wrote its own output. */
export type Command = (context: CommandContext) => Promise<unknown>;
