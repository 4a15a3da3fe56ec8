import { getBlockedUntil, runLimitedAttempt } from "@/lock/attempt-limit";
import { changePassword, setPassword } from "@/lock/password";

import { createDatabaseFiles } from "../storage/database-files";
import { createTestClock, openTestStore } from "../support/store";

const files = createDatabaseFiles();

let store;
beforeEach(async () => (store = await openTestStore({ path: files.path, clock: createTestClock() })));

async function restartStore() {
    await store.close();
    store = await openTestStore({ path: files.path, clock: store.clock });
}

async function getWaitSeconds() {
    return (((await getBlockedUntil(store)) ?? store.clock.getNow()) - store.clock.getNow()) / 1000;
}

async function failAttempts(count) {
    for (let attempt = 0; attempt < count; attempt += 1) {
        store.clock.advance((await getWaitSeconds()) * 1000);
        await expect(runLimitedAttempt(store, async () => null)).rejects.toThrow("Wrong password");
    }
}

describe("the attempt limit", () => {
    afterEach(() => store.close());

    test("waits 30 s after 5 failures and doubles up to 15 min, across restarts", async () => {
        const waits = [];
        for (let attempt = 0; attempt < 11; attempt += 1) {
            await failAttempts(1);
            await restartStore();
            waits.push(await getWaitSeconds());
        }
        expect(waits).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 900, 900]);
    });

    test("neither checks nor counts a password during the wait", async () => {
        await failAttempts(5);
        store.clock.advance(29_000);
        const checkPassword = jest.fn();
        await expect(runLimitedAttempt(store, checkPassword)).rejects.toThrow("Too many tries. Try again in 0:01.");
        expect(checkPassword).not.toHaveBeenCalled();
        expect(await getWaitSeconds()).toBe(1);
    });

    test("counts an attempt whose check never finishes", async () => {
        await failAttempts(4);
        await new Promise((resolve) => runLimitedAttempt(store, () => new Promise(() => resolve())));
        await restartStore();
        expect(await getWaitSeconds()).toBe(30);
    });

    test("checks only 5 of many simultaneous attempts", async () => {
        const checkPassword = jest.fn(async () => null);
        await Promise.allSettled(Array.from({ length: 9 }, () => runLimitedAttempt(store, checkPassword)));
        expect(checkPassword).toHaveBeenCalledTimes(5);
    });

    test("is reset by a correct password", async () => {
        await failAttempts(4);
        expect(await runLimitedAttempt(store, async () => "opened")).toBe("opened");
        await failAttempts(4);
        expect(await getWaitSeconds()).toBe(0);
    });

    test("is not reset by time or by setting a new password", async () => {
        await failAttempts(5);
        store.clock.advance(365 * 24 * 3_600_000);
        await setPassword(store, "new password");
        await failAttempts(1);
        expect(await getWaitSeconds()).toBe(60);
    });

    test("covers the old password of a change", async () => {
        await setPassword(store, "password");
        await failAttempts(4);
        await expect(changePassword(store, "guess", "new password")).rejects.toThrow("Wrong password");
        await expect(changePassword(store, "password", "new password")).rejects.toThrow("Too many tries");
    });

    test("ends within 15 min after the clock is set back", async () => {
        await failAttempts(10);
        store.clock.setNow("2020-01-01");
        expect(await getWaitSeconds()).toBe(900);
        store.clock.advance(900_000);
        expect(await getBlockedUntil(store)).toBeNull();
    });

    test("is read without notifying subscribers", async () => {
        await failAttempts(5);
        const listener = jest.fn();
        store.subscribe(listener);
        expect(await getWaitSeconds()).toBe(30);
        expect(listener).not.toHaveBeenCalled();
    });
});
