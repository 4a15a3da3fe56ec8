import { waitFor } from "@testing-library/react-native";

import { setAppState, startAppWithNotes, startAppWithSecret } from "../support/app";
import { PASSWORD } from "../support/locked-items";

const LOGIN = "Network: Orchard\nPassword: a1 ;B\n- [ ] Rotate it";

async function revealLogin() {
    const app = await startAppWithSecret(LOGIN);
    await app.press(/^Locked note/);
    await app.press("Show text");
    await app.enterPassword(PASSWORD);
    await app.expectText("Orchard");
    return app;
}

test("Copy on a login's row takes the password, after Unlock", async () => {
    const app = await startAppWithSecret(LOGIN);

    await app.press("Copy “Locked note”");
    await app.enterPassword(PASSWORD);

    await app.expectText("Password copied");
    expect(app.device.clipboard).toEqual({ text: "a1 ;B", isSecret: true });
});

test("any field of a revealed note is copied as a secret", async () => {
    const app = await revealLogin();

    await app.press("Copy Network");

    await waitFor(() => expect(app.device.clipboard).toEqual({ text: "Orchard", isSecret: true }));
});

test("the note screen's Copy takes the whole text", async () => {
    const app = await revealLogin();

    await app.press("Copy");

    await waitFor(() => expect(app.device.clipboard).toEqual({ text: LOGIN, isSecret: true }));
});

test("Hide masks the note", async () => {
    const app = await revealLogin();

    await app.press("Hide");

    await app.expectText("This note is locked.");
    expect(app.queryByText("Orchard")).toBeNull();
});

test("a tick in a revealed note is stored under its lock", async () => {
    const app = await revealLogin();
    await app.press("Rotate it", "checkbox");
    await app.expectText("1 of 1 done");

    await app.press("Hide");
    await app.press("Show text");
    await app.enterPassword(PASSWORD);

    await app.expectText("1 of 1 done");
});

test("large type numbers each character", async () => {
    const app = await revealLogin();

    await app.press("Show Password in large type");

    const cards = await app.findAllByLabelText(/^\d+: /);
    expect(cards.map((card) => card.props["aria-label"])).toEqual(["1: a", "2: 1", "3: space", "4: ;", "5: capital B"]);
});

test("the QR code of a network joins it", async () => {
    const app = await revealLogin();

    await app.press("Show as QR code");

    expect(await app.readCode()).toBe("WIFI:T:WPA;S:Orchard;P:a1 \\;B;;");
});

describe.each([
    ["Show Password in large type", "1: a"],
    ["Show as QR code", "QR code"],
])("%s", (buttonName, secretLabel) => {
    test("is masked by a trip to the background", async () => {
        const app = await revealLogin();
        await app.press(buttonName);
        await app.expectLabel(secretLabel);

        await setAppState("background");

        await app.expectText("This note is locked.");
        expect(app.queryByLabelText(secretLabel)).toBeNull();
    });

    test("protects the screen for an unlocked note too", async () => {
        const app = await startAppWithNotes([`Guests\n${LOGIN}`, "home"]);
        await app.press(/^Guests/);

        await app.press(buttonName);

        await app.expectLabel(secretLabel);
        expect(app.device.protectionCount).toBe(1);
    });
});
