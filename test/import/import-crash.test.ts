import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { addItem, listItems, openTestStore } from "../support/store";

const LINK_COUNT = 5000;

let directory;

beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "tagleaf-import-"));
});
afterEach(() => rmSync(directory, { recursive: true }));

test.each([
    ["halfway through the writes leaves none of the import", 0.5, 0],
    ["after the last write, before the commit, leaves none of the import", 1, 0],
    ["after the commit leaves all of the import", Infinity, LINK_COUNT],
])("a process killed %s", async (_, killFraction, expectedCount) => {
    const path = join(directory, "notes.db");
    const store = await openTestStore({ path });
    await addItem(store, "existing", "a");
    await store.close();

    const childArguments = ["test/import/import-until-killed.ts", path, String(LINK_COUNT), String(killFraction)];
    expect(spawnSync(process.execPath, ["--import", "tsx", ...childArguments]).signal).toBe("SIGKILL");

    const reopenedStore = await openTestStore({ path });
    expect(await listItems(reopenedStore)).toHaveLength(expectedCount + 1);
    await reopenedStore.close();
});
