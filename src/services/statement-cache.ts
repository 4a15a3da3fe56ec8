/** More than the distinct statements of one search and one save together. */
const MAX_STATEMENT_COUNT = 64;

/** The idle prepared statements of one connection. A statement in use is not in it, so no two calls share one. */
export interface StatementCache<Statement> {
    /** Removes and returns the statement for `sql`, if there is one. */
    takeStatement(sql: string): Statement | undefined;
    /** Adds `statement`. Returns one to finalize: the least recently used when the cache is full, or a duplicate. */
    putStatement(sql: string, statement: Statement): Statement | undefined;
    /** Removes and returns every statement. */
    takeAllStatements(): Statement[];
}

/** Creates an empty cache. Preparing each statement again would put a save over its budget. */
export function createStatementCache<Statement>(): StatementCache<Statement> {
    const statements = new Map<string, Statement>();

    function takeStatement(sql: string): Statement | undefined {
        const statement = statements.get(sql);
        statements.delete(sql);
        return statement;
    }

    return {
        takeStatement,
        putStatement(sql, statement) {
            if (statements.has(sql)) {
                return statement;
            }
            statements.set(sql, statement);
            const [oldestSql = sql] = statements.keys();
            return statements.size > MAX_STATEMENT_COUNT ? takeStatement(oldestSql) : undefined;
        },
        takeAllStatements() {
            const allStatements = [...statements.values()];
            statements.clear();
            return allStatements;
        },
    };
}
