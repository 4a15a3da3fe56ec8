import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Gives each test of the file an empty directory. `path` is a database in it. */
export function createDatabaseFiles() {
    const files = {
        directory: "",
        path: "",
        /** Returns the bytes of the database and its log, one character per byte. */
        readAll: () =>
            readdirSync(files.directory)
                .map((name) => readFileSync(join(files.directory, name), "latin1"))
                .join(""),
    };
    beforeEach(() => {
        files.directory = mkdtempSync(join(tmpdir(), "tagleaf-test-"));
        files.path = join(files.directory, "notes.db");
    });
    afterEach(() => rmSync(files.directory, { recursive: true }));
    return files;
}
