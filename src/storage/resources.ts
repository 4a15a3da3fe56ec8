import type { Database, SqlValue } from "@/services/database";

/** The tables that a task read or wrote. `settings/NAME` stands for one row of `settings`. */
export type Resources = Set<string>;

const WORD_PATTERN = /\w+/g;
const WRITTEN_TABLE_PATTERN = /\b(?:INTO|UPDATE(?:\s+OR\s+\w+)?|DELETE\s+FROM)\s+(\w+)/gi;
const SINGLE_SETTING_PATTERN = /\bsettings (?:WHERE name = \?|\(name, value\) VALUES \(\?, \?\))$/;
const SETTING_PREFIX = "settings/";

type StatementListener = (resources: Resources, sql: string, parameters?: readonly SqlValue[]) => void;

/** Finds the tables that SQL statements name, so that no caller has to declare what it reads or writes. */
export interface ResourceTracker {
    addReadResources: StatementListener;
    addWrittenResources: StatementListener;
}

/** A row of `sqlite_schema`. */
export interface SchemaRow {
    type: string;
    tbl_name: string;
    sql: string | null;
}

function listWrittenTables(sql: string): string[] {
    return Array.from(sql.matchAll(WRITTEN_TABLE_PATTERN), (match) => match[1] as string);
}

/** Creates the tracker of a database whose schema is `schemaRows`. A write includes what its triggers write. */
export function createResourceTracker(schemaRows: readonly SchemaRow[]): ResourceTracker {
    const tableNames = new Set(schemaRows.map((row) => row.tbl_name));
    const triggers = schemaRows.filter((row) => row.type === "trigger");

    function addWrittenTable(resources: Resources, table: string): void {
        if (!tableNames.has(table) || resources.has(table)) {
            return;
        }
        resources.add(table);
        for (const trigger of triggers.filter((row) => row.tbl_name === table)) {
            listWrittenTables(trigger.sql ?? "").forEach((name) => addWrittenTable(resources, name));
        }
    }

    return {
        addReadResources(resources, sql, parameters = []) {
            if (SINGLE_SETTING_PATTERN.test(sql)) {
                resources.add(SETTING_PREFIX + parameters[0]);
                return;
            }
            // A column that shares a table's name causes only a needless refresh.
            const words = sql.match(WORD_PATTERN) ?? [];
            words.filter((word) => tableNames.has(word)).forEach((table) => resources.add(table));
        },
        addWrittenResources(resources, sql, parameters = []) {
            const tables = listWrittenTables(sql);
            if (tables.length > 0 && SINGLE_SETTING_PATTERN.test(sql)) {
                resources.add(SETTING_PREFIX + parameters[0]);
                return;
            }
            tables.forEach((table) => addWrittenTable(resources, table));
        },
    };
}

/** Returns the `query` and `run` of `database`, which first let `addResources` add to `resources`. */
export function observeStatements(
    database: Database,
    resources: Resources,
    addResources: StatementListener,
): Pick<Database, "query" | "run"> {
    return {
        query(sql, parameters) {
            addResources(resources, sql, parameters);
            return database.query(sql, parameters);
        },
        run(sql, parameters) {
            addResources(resources, sql, parameters);
            return database.run(sql, parameters);
        },
    };
}

function isOverlapping(first: string, second: string): boolean {
    return first === second || first.startsWith(`${second}/`) || second.startsWith(`${first}/`);
}

/** Returns whether a commit that wrote `writtenResources` can change a result that read `readResources`. */
export function isAffected(readResources: Resources, writtenResources: Resources): boolean {
    return [...readResources].some((read) => [...writtenResources].some((written) => isOverlapping(read, written)));
}
