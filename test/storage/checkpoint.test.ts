import { readFileSync, statSync } from "node:fs";

import { DatabaseDamagedError } from "@/models/damage";

import { addItem, openTestStore } from "../support/store";
import { createDatabaseFiles } from "./database-files";
import { addManyItems } from "./queries";

const files = createDatabaseFiles();
const readDatabaseFile = () => readFileSync(files.path, "latin1");
const addLargeItems = () => addManyItems(store, 60, (index) => [`zqlargezq ${index} ${"x".repeat(90_000)}`, "a"]);

let store;

beforeEach(async () => {
    store = await openTestStore({ path: files.path });
});
afterEach(() => store.close());

test("a large commit does not wait for a checkpoint", async () => {
    await addLargeItems();
    expect(readDatabaseFile().includes("zqlargezq")).toBe(false);
});

test("a checkpoint copies the commits to the database file", async () => {
    await addItem(store, "zqsavedzq", "a");
    await store.checkpointLog();
    expect(readDatabaseFile().includes("zqsavedzq")).toBe(true);
});

test("the log shrinks at the first commit after a checkpoint", async () => {
    await addLargeItems();
    await store.checkpointLog();
    await addItem(store, "text", "a");
    expect(statSync(`${files.path}-wal`).size).toBe(4_000_000);
});

test("a checkpoint does not write to a damaged file", async () => {
    await addItem(store, "zqsavedzq", "a");
    await store.read(() => Promise.reject(new DatabaseDamagedError())).catch(() => undefined);
    await store.checkpointLog();
    expect(readDatabaseFile().includes("zqsavedzq")).toBe(false);
});
