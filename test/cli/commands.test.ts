import { spawnSync } from "node:child_process";

import { createDatabaseFiles } from "../storage/database-files";
import { addManyItems } from "../storage/queries";
import { addItem, openTestStore } from "../support/store";

const files = createDatabaseFiles();

function runCommand(commandArguments, input = "") {
    const nodeArguments = ["--import", "tsx", "dev/cli/main.ts", "--database", files.path, ...commandArguments];
    return spawnSync(process.execPath, nodeArguments, { input, encoding: "utf8" });
}

function readResult(commandArguments, input) {
    const { status, stdout, stderr } = runCommand(commandArguments, input);
    expect({ status, stderr }).toEqual({ status: 0, stderr: "" });
    return JSON.parse(stdout);
}

async function prepareStore(task) {
    const store = await openTestStore({ path: files.path });
    const result = await task(store);
    await store.close();
    return result;
}

test("add, edit and delete print the item, and list prints the live ones", () => {
    const item = readResult(["add", "--tags", "#Café, b"], "text\r\n");
    expect(item).toMatchObject({ text: "text\n", tags: ["Café", "b"], locked: false });
    const edited = readResult(["edit", item.id], "new");
    expect([edited.text, readResult(["list"])]).toEqual(["new", [edited]]);
    expect(readResult(["delete", item.id])).toMatchObject({ id: item.id, text: "", deletedAt: expect.any(String) });
});

test("search prints the mode and every page, and -- ends the options", async () => {
    await prepareStore((store) => addManyItems(store, 60, () => ["git push --force", "git"]));
    const { mode, items } = readResult(["search", "--", "--force"]);
    expect([mode, items.length]).toEqual(["text", 60]);
});

test("suggest completes the last term of a tag that rename-tag renamed", async () => {
    await prepareStore((store) => addItem(store, "text", "recipe old"));
    expect(readResult(["rename-tag", "old", "Café"])).toEqual({ itemCount: 1 });
    expect(readResult(["suggest", "recipe CAF"])).toEqual([{ name: "Café", itemCount: 1 }]);
});

test("due prints the items that are due now", async () => {
    const items = await prepareStore((store) => addManyItems(store, 2, (index) => ["text", `due:2${index}00-01`]));
    expect(readResult(["due"])).toEqual([items[0]]);
});

test("lock erases the text from the file, and unlock prints it for the right password only", async () => {
    const { id } = await prepareStore((store) => addItem(store, "hunter2", "wifi"));
    expect(readResult(["lock", id, "--password", "password"])).toMatchObject({ text: "", locked: true });
    expect(files.readAll()).not.toContain("hunter2");
    expect(runCommand(["unlock", id, "--password", "guess"])).toMatchObject({ status: 1, stderr: "Wrong password\n" });
    expect(readResult(["unlock", id, "--password", "password"])).toEqual({ text: "hunter2" });
});

test.each([
    [["add", "--tags", "a"], "Write or paste something to save."],
    [["add"], "Missing --tags."],
    [["delete", "unknown"], "This note no longer exists."],
    [["constructor"], "Usage: "],
])("%j is refused on stderr with status 1", (commandArguments, message) => {
    expect(runCommand(commandArguments)).toMatchObject({
        status: 1,
        stdout: "",
        stderr: expect.stringContaining(message),
    });
});
