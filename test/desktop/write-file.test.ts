import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, utimesSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { writeFileIfChanged } from "../../desktop/build/write-file";

let directory;
let path;

beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "tagleaf-test-"));
    path = join(directory, "dist/page.html");
    writeFileIfChanged(path, "first");
});

afterEach(() => rmSync(directory, { recursive: true }));

test("equal content leaves the file untouched", () => {
    utimesSync(path, 0, 0);
    writeFileIfChanged(path, "first");
    expect(statSync(path).mtimeMs).toBe(0);
});

test("new content replaces the file and leaves no temporary file", () => {
    writeFileIfChanged(path, "second");
    expect(readFileSync(path, "utf8")).toBe("second");
    expect(readdirSync(dirname(path))).toEqual(["page.html"]);
});
