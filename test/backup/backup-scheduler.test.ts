import { setImmediate as waitForRealTurn } from "node:timers/promises";

import { createBackupScheduler } from "@/backup/backup-scheduler";

import { createMemoryBackupDirectory, MEMORY_LOCATION } from "../../dev/memory-backup-directory";
import { addItem, openTestStore } from "../support/store";
import { listBackupTexts } from "./backup-support";

const IDLE_MS = 10_000;

let store;
let directory;
let scheduler;
let stopScheduler;
let visibilityListener;

/** Lets `durationMs` pass, and the work that it starts finish. */
const passTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs + 100);

/** Turns backup on, and waits until the check after the first copy is over. */
async function turnOn() {
    void scheduler.setLocation(MEMORY_LOCATION);
    await passTime(2 * IDLE_MS);
}

/** Makes `yieldToEventLoop` wait for a timer, which runs only in `passTime`. */
const exhaustTimeSlice = () => jest.spyOn(performance, "now").mockReturnValue(Number.MAX_SAFE_INTEGER);

async function setVisibility(visibility) {
    visibilityListener(visibility);
    await passTime(0);
}

beforeEach(async () => {
    jest.useFakeTimers();
    store = await openTestStore();
    directory = createMemoryBackupDirectory();
    jest.spyOn(directory, "writeFile");
    scheduler = createBackupScheduler(store, directory, {
        subscribe(listener) {
            visibilityListener = listener;
            return () => undefined;
        },
    });
    stopScheduler = scheduler.start();
    await addItem(store, "first", "a");
});
afterEach(async () => {
    await store.close();
    jest.restoreAllMocks();
    jest.useRealTimers();
});

test("nothing is written while backup is off", async () => {
    await passTime(IDLE_MS);
    await setVisibility("background");
    expect(directory.files.size).toBe(0);
});

test("turning it on writes the first copy at once", async () => {
    void scheduler.setLocation(MEMORY_LOCATION);
    await passTime(0);
    expect(listBackupTexts(directory)).toEqual([["first"]]);
});

test("two requests at once write one copy", async () => {
    await turnOn();
    await addItem(store, "second", "a");
    void Promise.all([scheduler.backUpIfNeeded(), scheduler.backUpIfNeeded()]);
    await passTime(0);
    expect(directory.writeFile).toHaveBeenCalledTimes(2);
});

describe("after a change", () => {
    beforeEach(async () => {
        await turnOn();
        await addItem(store, "second", "a");
    });

    test("no copy is written before the store is idle", async () => {
        await passTime(IDLE_MS / 2);
        expect(listBackupTexts(directory)).toEqual([["first"]]);
    });

    test("a copy is written when the store is idle", async () => {
        await passTime(IDLE_MS);
        expect(listBackupTexts(directory)).toEqual([["second", "first"]]);
    });

    test("a copy is written in the background, where timers do not run", async () => {
        exhaustTimeSlice();
        visibilityListener("background");
        await scheduler.backUpIfNeeded();
        expect(listBackupTexts(directory)).toEqual([["second", "first"]]);
    });

    test("a copy that waits for a timer continues when the app goes to the background", async () => {
        exhaustTimeSlice();
        const backup = scheduler.backUpIfNeeded();
        await waitForRealTurn();
        visibilityListener("background");
        await backup;
        expect(listBackupTexts(directory)).toEqual([["second", "first"]]);
    });

    test("a change from before a restart is copied when the store is first idle", async () => {
        stopScheduler();
        createBackupScheduler(store, directory, { subscribe: () => () => undefined }).start();
        await passTime(IDLE_MS);
        expect(listBackupTexts(directory)).toEqual([["second", "first"]]);
    });

    test("going to the background starts the copy", async () => {
        await setVisibility("background");
        expect(listBackupTexts(directory)).toEqual([["second", "first"]]);
    });

    test("the system is asked for time until the copy is written", async () => {
        const fileCounts = [];
        const recordFileCount = () => fileCounts.push(directory.writeFile.mock.calls.length);
        directory.beginBackgroundTask = () => (recordFileCount(), recordFileCount);
        await setVisibility("background");
        expect(fileCounts).toEqual([1, 2]);
    });

    test("a damaged database is not backed up", async () => {
        await store.read(() => Promise.reject(new Error("database disk image is malformed"))).catch(() => undefined);
        await setVisibility("background");
        expect(directory.writeFile).toHaveBeenCalledTimes(1);
    });

    test("a stopped scheduler writes nothing", async () => {
        stopScheduler();
        await passTime(IDLE_MS);
        expect(listBackupTexts(directory)).toEqual([["first"]]);
    });

    test("subscribers see the writing start and end", async () => {
        const states = [];
        scheduler.subscribe(() => states.push(scheduler.getActivity().isWriting));
        await passTime(IDLE_MS);
        expect(states).toEqual([true, false]);
    });
});

describe("with no change", () => {
    beforeEach(turnOn);

    test("no further copy is written", async () => {
        await setVisibility("background");
        expect(directory.writeFile).toHaveBeenCalledTimes(1);
    });

    test("the store is left idle", async () => {
        jest.spyOn(store, "read");
        await passTime(10 * IDLE_MS);
        expect(store.read).not.toHaveBeenCalled();
    });

    test("a copy that was deleted is written again on return to the app", async () => {
        directory.files.clear();
        await setVisibility("foreground");
        expect(listBackupTexts(directory)).toEqual([["first"]]);
    });

    test("choosing the folder again after it was moved writes a copy there", async () => {
        void scheduler.setLocation({ reference: "moved", label: "Moved" });
        await passTime(0);
        expect(directory.writeFile).toHaveBeenLastCalledWith({ reference: "moved", label: "Moved" }, expect.anything());
    });

    test("turning it off deletes no copy", async () => {
        await scheduler.setLocation(null);
        expect(directory.files.size).toBe(1);
    });
});

describe("a directory that went missing", () => {
    beforeEach(async () => {
        await turnOn();
        directory.fault = "missing";
        await setVisibility("foreground");
    });

    test("is reported, even with no change", () => {
        expect(scheduler.getActivity().failure.error).toMatchObject({ code: "backup-directory-missing" });
    });

    test("is no longer reported once it is back", async () => {
        directory.fault = null;
        await setVisibility("foreground");
        expect(scheduler.getActivity().failure).toBeNull();
    });

    test("is no longer reported once backup is off", async () => {
        await scheduler.setLocation(null);
        expect(scheduler.getActivity().failure).toBeNull();
    });
});
