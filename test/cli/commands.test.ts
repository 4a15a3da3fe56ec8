import { spawnSync } from "node:child_process";

import { setPassword } from "@/lock/password";
import { editItem } from "@/storage/item-actions";
import { mergeIncomingItems } from "@/storage/merge-items";

import { addLockedItem } from "../lock/keys";
import { editVersion } from "../models/versions";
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

const prepareItem = (tags = "a") => prepareStore((store) => addItem(store, "text", tags));

test("add prints the new item", () => {
    const item = readResult(["add", "--tags", "#Café, b"], "text\r\n");
    expect(item).toMatchObject({ text: "text\n", tags: ["Café", "b"], locked: false });
});

test.each([
    [[], "new", { text: "new", tags: ["a"] }],
    [["--tags", "b c"], "new", { text: "new", tags: ["b", "c"] }],
    [["--tags", "b"], "", { text: "text", tags: ["b"] }],
])("edit %j with the input %j prints the edited item", async (options, input, expected) => {
    const { id } = await prepareItem();
    expect(readResult(["edit", id, ...options], input)).toMatchObject(expected);
});

test("delete prints the tombstone", async () => {
    const { id } = await prepareItem();
    expect(readResult(["delete", id])).toMatchObject({ id, text: "", deletedAt: expect.any(String) });
});

test("list prints the live items", async () => {
    const item = await prepareItem();
    expect(readResult(["list"])).toEqual([item]);
});

test.each([
    [["add-tag", "#c"], { tags: ["a", "b", "c"] }],
    [["remove-tag", "A"], { tags: ["b"] }],
    [["done"], { doneAt: expect.any(String) }],
])("%j prints the item, with its date unchanged", async (commandArguments, expected) => {
    const { id, updatedAt } = await prepareItem("a b");
    expect(readResult([...commandArguments, id])).toMatchObject({ ...expected, updatedAt });
});

test("conflicts prints the replaced item of each conflict", async () => {
    const replacedItem = await prepareStore(async (store) => {
        const item = await addItem(store, "text", "a");
        const edited = await editItem(store, item.id, { text: "mine" });
        await store.write((transaction) =>
            mergeIncomingItems(transaction, [editVersion(item, { text: "theirs" }, 60_000)]),
        );
        return edited;
    });
    expect(readResult(["conflicts"])).toEqual([replacedItem]);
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

test("lock erases the text from the file", async () => {
    const { id } = await prepareStore((store) => addItem(store, "hunter2", "wifi"));
    expect(readResult(["lock", id, "--password", "password"])).toMatchObject({ text: "", locked: true });
    expect(files.readAll()).not.toContain("hunter2");
});

test.each([
    ["password", { status: 0, stdout: expect.stringContaining("hunter2") }],
    ["guess", { status: 1, stdout: "", stderr: "Wrong password\n" }],
])("unlock prints the text for the right password only: %s", async (password, expected) => {
    const { id } = await prepareStore(async (store) =>
        addLockedItem(store, "hunter2", await setPassword(store, "password")),
    );
    expect(runCommand(["unlock", id, "--password", password])).toMatchObject(expected);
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
