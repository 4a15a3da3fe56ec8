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

test("the deferred checkpoint copies it to the database file", async () => {
    await addLargeItems();
    await store.checkpointLog();
    expect(readDatabaseFile().includes("zqlargezq")).toBe(true);
});

test("the log shrinks at the first commit after a checkpoint", async () => {
    await addLargeItems();
    await store.checkpointLog();
    await addItem(store, "text", "a");
    expect(statSync(`${files.path}-wal`).size).toBe(8_000_000);
});

test("a checkpoint does not write to a damaged file", async () => {
    await addLargeItems();
    await store.read(() => Promise.reject(new DatabaseDamagedError())).catch(() => undefined);
    await store.checkpointLog();
    expect(readDatabaseFile().includes("zqlargezq")).toBe(false);
});

test("after the deferred checkpoint, small commits run their own again", async () => {
    await addLargeItems();
    await store.checkpointLog();
    for (let index = 0; index < 30; index += 1) {
        await addItem(store, `zqsmallzq ${index} ${"y".repeat(90_000)}`, "a");
    }
    expect(readDatabaseFile().includes("zqsmallzq")).toBe(true);
});
