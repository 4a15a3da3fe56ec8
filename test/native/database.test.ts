import { wrapConnection } from "@/native/sqlite-connection";

import { openNodeDatabase } from "../../desktop/host/database";
import { openFakeConnection } from "./fake-sqlite";

describe.each([
    ["better-sqlite3", () => openNodeDatabase(":memory:")],
    ["expo-sqlite", () => wrapConnection(openFakeConnection())],
])("Database on %s", (_, openDatabase) => {
    let database;

    beforeEach(async () => {
        database = openDatabase();
        await database.execute("CREATE TABLE entries (id INTEGER PRIMARY KEY, content UNIQUE)");
    });

    afterEach(() => database.close());

    test("execute runs every statement", async () => {
        await database.execute("INSERT INTO entries VALUES (1, 'a'); INSERT INTO entries VALUES (2, 'b')");
        expect(await database.query("SELECT * FROM entries")).toEqual([
            { id: 1, content: "a" },
            { id: 2, content: "b" },
        ]);
    });

    test("query returns an empty array when no row matches", async () => {
        expect(await database.query("SELECT * FROM entries")).toEqual([]);
    });

    test.each([null, "", "\uFEFFЁлка 🎄 '\"\n", 0, -1.5, Number.MAX_SAFE_INTEGER])("%j round-trips", async (value) => {
        await database.run("INSERT INTO entries (content) VALUES (?)", [value]);
        expect(await database.query("SELECT content FROM entries")).toEqual([{ content: value }]);
    });

    test("a number is accepted as a row id and as a limit", async () => {
        await database.run("INSERT INTO entries (id) VALUES (?), (?)", [7, 8]);
        expect(await database.query("SELECT id FROM entries LIMIT ?", [1])).toEqual([{ id: 7 }]);
    });

    test("an integer above 2^53 keeps its precision when passed as text", async () => {
        await database.run("INSERT INTO entries (id) VALUES (?)", ["1799574060000000001"]);
        expect(await database.query("SELECT CAST(id AS TEXT) AS id FROM entries")).toEqual([
            { id: "1799574060000000001" },
        ]);
    });

    test("methods work when called unbound", async () => {
        const { execute, run, query } = database;
        await execute("INSERT INTO entries (id) VALUES (1)");
        await run("INSERT INTO entries (id) VALUES (2)");
        expect(await query("SELECT count(*) AS count FROM entries")).toEqual([{ count: 2 }]);
    });

    test("a failed statement rejects with SQLite's message", async () => {
        await expect(database.run("INSERT INTO entries (content) VALUES ('a'), ('a')")).rejects.toMatchObject({
            message: expect.stringContaining("UNIQUE constraint failed"),
        });
    });

    test("a statement that has failed runs again", async () => {
        const sql = "INSERT INTO entries (id) VALUES (?)";
        await expect(database.run(sql, ["not an integer"])).rejects.toBeDefined();
        await database.run(sql, [1]);
        expect(await database.query("SELECT id FROM entries")).toEqual([{ id: 1 }]);
    });

    test("two overlapping calls of one statement each get their own rows", async () => {
        const sql = "SELECT ? AS value";
        await database.query(sql, ["earlier"]);
        const results = await Promise.all([database.query(sql, ["first"]), database.query(sql, ["second"])]);
        expect(results).toEqual([[{ value: "first" }], [{ value: "second" }]]);
    });

    test("a repeated statement sees a change of the schema", async () => {
        await database.run("INSERT INTO entries VALUES (1, 'a')");
        await database.query("SELECT * FROM entries");
        await database.execute("ALTER TABLE entries ADD COLUMN size DEFAULT 2");
        expect(await database.query("SELECT * FROM entries")).toEqual([{ id: 1, content: "a", size: 2 }]);
    });

    test("a transaction spans calls", async () => {
        await database.execute("BEGIN IMMEDIATE");
        await database.run("INSERT INTO entries (id) VALUES (1)");
        await database.execute("ROLLBACK");
        expect(await database.query("SELECT * FROM entries")).toEqual([]);
    });

    test("FTS5 is available", async () => {
        await database.execute(
            "CREATE VIRTUAL TABLE search USING fts5 (text); INSERT INTO search VALUES ('ssh deploy')",
        );
        expect(await database.query("SELECT rowid FROM search WHERE search MATCH ?", ["dep*"])).toEqual([{ rowid: 1 }]);
    });

    test("JSON functions are available", async () => {
        expect(await database.query("SELECT value ->> 1 AS tag FROM json_each(?)", ['[[1, "é"]]'])).toEqual([
            { tag: "é" },
        ]);
    });
});

describe("the prepared statements of expo-sqlite", () => {
    test("are reused", async () => {
        const connection = openFakeConnection();
        const database = wrapConnection(connection);
        await database.query("SELECT ?", [1]);
        await database.query("SELECT ?", [2]);
        expect(connection.prepareAsync).toHaveBeenCalledTimes(1);
    });

    test("are limited in number", async () => {
        const connection = openFakeConnection();
        const database = wrapConnection(connection);
        for (let index = 0; index < 100; index += 1) {
            await database.query(`SELECT ${index}`);
        }
        expect(connection.openStatements.size).toBe(64);
    });
});
