import Sqlite from "better-sqlite3";

/**
 * Stands in for a connection of expo-sqlite, on real SQLite. As there, a statement has one cursor, a failed one fails
 * again when it is finalized, and the connection closes only after every statement is finalized.
 */
export function openFakeConnection() {
    const connection = new Sqlite(":memory:");
    const openStatements = new Set();

    function createStatement(source) {
        const compiled = connection.prepare(source);
        let rows = [];
        let failure;
        const statement = {
            async executeAsync(parameters) {
                expect(openStatements).toContain(statement);
                try {
                    if (compiled.reader) {
                        rows = compiled.all(parameters);
                    } else {
                        compiled.run(parameters);
                    }
                } catch (error) {
                    failure = error;
                    throw error;
                }
                return { getAllAsync: async () => rows };
            },
            async finalizeAsync() {
                openStatements.delete(statement);
                if (failure !== undefined) {
                    throw new Error("finalize failed");
                }
            },
        };
        openStatements.add(statement);
        return statement;
    }

    return {
        openStatements,
        execAsync: async (source) => void connection.exec(source),
        prepareAsync: jest.fn(async (source) => createStatement(source)),
        async closeAsync() {
            if (openStatements.size > 0) {
                throw new Error("unable to close due to unfinalized statements");
            }
            connection.close();
        },
    };
}
