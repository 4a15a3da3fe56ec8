import { createLockSession, getVisibleText } from "@/lock/lock-session";

import { createRandomKey } from "./keys";

const key = createRandomKey();
const buildItem = (cipher) => ({ text: "", cipher });

let session;
beforeEach(() => {
    session = createLockSession();
    session.addSecrets(0, { deviceKey: key, revealed: { cipher: "first", text: "hunter2", key } });
});

test("revealing one item reveals no other", () => {
    const texts = ["first", "second"].map((cipher) => getVisibleText(session.getState(), buildItem(cipher)));
    expect(texts).toEqual(["hunter2", null]);
});

test.each(["first", "edited"])("Hide masks the version %s of an edited item", (cipher) => {
    session.addSecrets(0, { revealed: { cipher: "edited", text: "hunter3", key } });
    session.hideRevealedTexts();
    expect(getVisibleText(session.getState(), buildItem(cipher))).toBeNull();
});

test("clearing drops every text and key", () => {
    session.clear();
    expect(session.getState()).toEqual({ epoch: 1, deviceKey: null, revealedCiphers: new Map() });
});

test.each([
    ["an unlock", () => session.addSecrets(0, { deviceKey: key })],
    ["a re-encryption", () => session.applyReencryption(0, { key, replacements: new Map() })],
])("%s that began before the session was cleared adds nothing", (_name, addSecrets) => {
    session.clear();
    expect(addSecrets()).toBe(false);
    expect(session.getState().deviceKey).toBeNull();
});

test.each(["first", "moved"])("after a re-encryption, the cipher %s is revealed with the new key", (cipher) => {
    const newKey = createRandomKey();
    session.applyReencryption(0, { key: newKey, replacements: new Map([["first", "moved"]]) });
    expect(session.getState().revealedCiphers.get(cipher)).toEqual({ text: "hunter2", key: newKey });
});
