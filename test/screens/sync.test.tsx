import { waitFor } from "@testing-library/react-native";

import { editItem } from "@/storage/item-actions";
import { writeItems } from "@/storage/write-items";
import { startReceiving } from "@/sync/receiver";

import { startApp } from "../support/app";
import { applyToWrite, createFakeNetwork, dropAfterBytes } from "../support/fake-network";
import { addLockedItem, PASSWORD } from "../support/locked-items";
import { addItem, listItems, openTestStore } from "../support/store";
import { createTestDevice } from "../support/test-device";

/** Sends from `device` to a receiver that has no screen. */
async function sendToStore(device, store, changeCode = (code) => code) {
    const app = await startApp(device);
    await app.startSync("Send");
    const code = await new Promise((resolve) =>
        startReceiving(
            { store, network: device.services.network },
            (state) => state.status === "waiting" && resolve(state.code),
        ),
    );
    await app.scanCode(changeCode(code));
    return app;
}

test.each(["Send", "Receive"])("%s without Wi-Fi shows the Wi-Fi message", async (role) => {
    const app = await startApp(await createTestDevice({ network: createFakeNetwork({ wifiAddress: null }) }));

    await app.startSync(role);

    await app.expectText("Connect both devices to the same Wi-Fi");
});

test("a denied camera links to the system settings", async () => {
    const app = await startApp();
    app.device.isCameraPermitted = false;
    await app.startSync("Send");

    await app.press("Open Settings");

    expect(app.device.services.system.openSettings).toHaveBeenCalled();
});

test("a foreign QR code is named and opens no connection", async () => {
    const app = await startApp();
    await app.startSync("Send");

    await app.scanCode("https://example.com/menu");

    await app.expectText("That is not a Tagleaf code.");
    expect(app.device.services.network.dialedHosts).toEqual([]);
});

test("the code counts down", async () => {
    const app = await startApp();
    await app.startSync("Receive");
    await app.expectText("Code expires in 5:00");

    app.device.clock.advance(28_000);

    await app.expectText("Code expires in 4:32");
});

test("leaving the screen closes the socket and lets the screen sleep", async () => {
    const app = await startApp();
    await app.startSync("Receive");
    const [, host, port] = (await app.readCode()).split(":");
    expect(app.device.awakeCount).toBe(1);

    await app.press("Back");

    await waitFor(() => expect(app.device.awakeCount).toBe(0));
    await expect(app.device.services.network.connect(host, Number(port))).rejects.toThrow();
});

test("the summary counts added and unchanged notes", async () => {
    const [device, otherStore] = [await createTestDevice(), await openTestStore()];
    await addItem(device.store, "Soup", "recipe");
    await addItem(otherStore, "Tax", "admin");
    await addItem(otherStore, "Rent", "admin");

    const app = await sendToStore(device, otherStore);

    await app.expectLabel("Added: 2");
    await app.expectLabel("Unchanged: 1");
});

test("a wrong key shows that the code is not valid", async () => {
    const wrongKey = Buffer.alloc(32).toString("base64");

    const app = await sendToStore(await createTestDevice(), await openTestStore(), (code) =>
        code.replace(/[^:]+$/, wrongKey),
    );

    await app.expectText("Code not valid, show a new code");
});

test("a lost connection offers another scan", async () => {
    const network = createFakeNetwork({ fault: applyToWrite(2, dropAfterBytes(3)) });
    const app = await sendToStore(await createTestDevice({ network }), await openTestStore());
    await app.expectText("Connection lost");

    await app.press("Scan again");

    expect(await app.findByTestId("camera")).toBeOnTheScreen();
});

test("a note that the sync unlocked can be locked again from the summary, which then asks for another sync", async () => {
    const [device, otherStore] = [await createTestDevice(), await openTestStore()];
    const item = await addLockedItem(device.store, "s3cret", "wifi");
    await otherStore.write((transaction) => writeItems(transaction, [item]));
    await editItem(otherStore, item.id, { text: "no longer secret", cipher: null });
    const app = await sendToStore(device, otherStore);

    await app.expectText("Both devices are in sync");

    await app.press("Lock again");
    await app.press("Lock note");
    await app.enterPassword(PASSWORD);

    await app.expectText("One more sync needed");
    expect(await listItems(device.store)).toMatchObject([{ locked: true }]);
});

describe("the summary after both devices edited a note", () => {
    /** Syncs from the app, whose edit is `offsetMs` after the other device's. */
    async function syncEdits(offsetMs) {
        const [device, otherStore] = [await createTestDevice(), await openTestStore()];
        const item = await addItem(device.store, "Door codes", "home");
        await otherStore.write((transaction) => writeItems(transaction, [item]));
        otherStore.clock.setNow(device.clock.getNow() + 10_000);
        device.clock.advance(10_000 + offsetMs);
        await editItem(device.store, item.id, { text: "Door codes\nmine" });
        await editItem(otherStore, item.id, { text: "Door codes\ntheirs" });
        return sendToStore(device, otherStore);
    }

    test("names the note and opens its review", async () => {
        const app = await syncEdits(-5000);

        await app.press(/Door codes/);

        await app.expectText("Combine in the editor");
    });

    test("says when the review is on the other device", async () => {
        const app = await syncEdits(5000);

        await app.expectText("The other device has 1 note to review, changed on both devices.");
    });
});

test("the summary counts the notes under another password", async () => {
    const [device, otherStore] = [await createTestDevice(), await openTestStore()];
    await addLockedItem(device.store, "mine", "wifi");
    await addLockedItem(otherStore, "theirs", "wifi", "another password");

    const app = await sendToStore(device, otherStore);

    await app.expectText(/^1 note locked with a password set/);
});
