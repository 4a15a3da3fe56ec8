import { enableBiometricUnlock, getBiometricEligibility, readBiometricKey } from "@/lock/biometric-unlock";
import { changePassword, readVerifier, setPassword } from "@/lock/password";
import { adoptKey, relockCiphers, unlockCipher } from "@/lock/unlock";

import { createFakeBiometrics } from "../support/fake-biometrics";
import { openTestStore } from "../support/store";
import { addLockedItem, createForeignKey, createRandomKey } from "./keys";

const INTERVAL_MS = 14 * 24 * 3_600_000;

let store;
let biometrics;
let key;
let item;
beforeEach(async () => {
    store = await openTestStore();
    biometrics = createFakeBiometrics();
    key = await setPassword(store, "password");
    item = await addLockedItem(store, "hunter2", key);
});
afterEach(() => store.close());

async function getEligibility(cipher = undefined) {
    const checkedCipher = cipher ?? (await readVerifier(store));
    return store.read((reader) => getBiometricEligibility(reader, checkedCipher, store.clock.getNow()));
}

test("entering the password does not turn it on", async () => {
    await unlockCipher(store, item.cipher, "password");
    expect(await getEligibility()).toBe("off");
});

test.each(["canceled", "locked-out", "failed"])("it stays off when the first prompt ends as %s", async (outcome) => {
    biometrics.outcome = outcome;
    expect(await enableBiometricUnlock(store, biometrics, key)).toBe(outcome);
    expect(await getEligibility()).toBe("off");
});

describe("when it is on", () => {
    beforeEach(() => enableBiometricUnlock(store, biometrics, key));

    test("the keystore holds the derived key, not the password", () => {
        expect(biometrics.storedKey).toEqual(key.bytes);
    });

    test.each([
        [INTERVAL_MS - 1, "eligible"],
        [INTERVAL_MS, "password-due"],
        [-1, "password-due"],
    ])("%d ms after the last password it is %s", async (elapsedMs, expected) => {
        store.clock.advance(elapsedMs);
        expect(await getEligibility()).toBe(expected);
    });

    test("the password restarts the 14 days", async () => {
        store.clock.advance(INTERVAL_MS);
        await unlockCipher(store, item.cipher, "password");
        expect(await getEligibility()).toBe("eligible");
    });

    test("the stored key does not restart the 14 days", async () => {
        store.clock.advance(INTERVAL_MS - 1);
        await unlockCipher(store, item.cipher, key.bytes);
        store.clock.advance(1);
        expect(await getEligibility()).toBe("password-due");
    });

    test("the password of another note does not restart the 14 days", async () => {
        const { cipher } = await addLockedItem(store, "theirs", await createForeignKey("their password", 1));
        store.clock.advance(INTERVAL_MS);
        await unlockCipher(store, cipher, "their password");
        expect(await getEligibility()).toBe("password-due");
    });

    test("it does not serve a note under another key", async () => {
        const { cipher } = await addLockedItem(store, "theirs", createRandomKey());
        expect(await getEligibility(cipher)).toBe("other-key");
    });

    test.each([
        ["Change password", () => changePassword(store, "password", "new password")],
        ["Forgot password", () => setPassword(store, "new password")],
        ["another device's password", () => adoptKey(store, createRandomKey())],
        [
            "a changed enrollment",
            () => readBiometricKey(store, { ...biometrics, readKey: async () => ({ status: "invalidated" }) }),
        ],
    ])("%s turns it off", async (_name, runChange) => {
        await runChange();
        expect(await getEligibility()).toBe("off");
    });

    test.each(["canceled", "locked-out", "failed"])("a prompt that ends as %s leaves it on", async (outcome) => {
        biometrics.outcome = outcome;
        await readBiometricKey(store, biometrics);
        expect(await getEligibility()).toBe("eligible");
    });

    test("moving notes to this device's key leaves it on", async () => {
        await relockCiphers(store, createRandomKey(), key);
        expect(await getEligibility()).toBe("eligible");
    });
});
