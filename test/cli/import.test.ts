import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

let directory;
let loginsPath;

beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "tagleaf-cli-import-"));
    loginsPath = join(directory, "logins.csv");
    writeFileSync(loginsPath, "name,url,username,password\nMail,https://e.com,ada,hunter2\n");
});
afterEach(() => rmSync(directory, { recursive: true }));

function runCommand(...commandArguments) {
    const nodeArguments = ["--import", "tsx", "dev/cli/main.ts", "--database", join(directory, "notes.db")];
    return spawnSync(process.execPath, [...nodeArguments, ...commandArguments], { encoding: "utf8" });
}

test("import refuses a password export without --password", () => {
    expect(runCommand("import", loginsPath)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining("--password"),
    });
});

test("undo-import removes what import added", () => {
    const { stdout } = runCommand("import", loginsPath, "--password", "correct horse");
    expect(JSON.parse(stdout)).toEqual({ addedCount: 1, updatedCount: 0, duplicateCount: 0 });
    expect(JSON.parse(runCommand("undo-import").stdout)).toEqual({ itemCount: 1 });
});
