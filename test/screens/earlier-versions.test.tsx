import { encryptText } from "@/lock/cipher";
import { verifyPassword } from "@/lock/password";
import { editItem } from "@/storage/item-actions";

import { startApp } from "../support/app";
import { addLockedItem, PASSWORD } from "../support/locked-items";
import { addItem, listItems } from "../support/store";
import { createTestDevice } from "../support/test-device";

async function openEarlierVersion() {
    const device = await createTestDevice();
    const { id } = await addItem(device.store, "Soup\n2 leeks", "recipe");
    await editItem(device.store, id, { text: "Soup\n3 leeks" });
    const app = await startApp(device);
    await app.press(/^Soup/);
    await app.press(/^Earlier versions/);
    await app.press(/Had “2 leeks”/);
    return app;
}

test("a version marks the lines that the note no longer has", async () => {
    const app = await openEarlierVersion();

    expect(await app.findByTestId("difference")).toHaveTextContent("2 leeks");
});

test("Restore returns to the note, with that text", async () => {
    const app = await openEarlierVersion();

    await app.press("Restore");

    await app.expectText("Edit");
    expect(await listItems(app.device.store)).toMatchObject([{ text: "Soup\n2 leeks" }]);
});

test("Delete forever leaves the empty list", async () => {
    const app = await openEarlierVersion();

    await app.press("Delete forever");
    await app.chooseAction("Delete version forever");

    await app.expectText("No earlier versions");
});

test("a locked version shows its text only after Unlock", async () => {
    const device = await createTestDevice();
    const { id } = await addLockedItem(device.store, "old secret", "wifi");
    const key = await verifyPassword(device.store, PASSWORD);
    await editItem(device.store, id, { cipher: await encryptText(device.store.crypto, key, "new secret") });
    const app = await startApp(device);
    await app.press(/^Locked note/);
    await app.press(/^Earlier versions/);
    await app.press(/^Saved/);
    await app.expectText("Hidden until you unlock it");
    expect(app.queryByText("old secret")).toBeNull();

    await app.press("Show");
    await app.enterPassword(PASSWORD);

    await app.expectText("old secret");
});
