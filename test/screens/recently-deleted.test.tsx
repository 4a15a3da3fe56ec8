import { deleteItems } from "@/storage/item-actions";

import { setAppState, startApp } from "../support/app";
import { addItem } from "../support/store";
import { createTestDevice } from "../support/test-device";

const DAY_MS = 24 * 60 * 60 * 1000;

async function openWithDeletedNotes(...texts) {
    const device = await createTestDevice();
    for (const text of texts) {
        await deleteItems(device.store, [(await addItem(device.store, text, "recipe")).id]);
    }
    device.clock.advance(3 * DAY_MS);
    const app = await startApp(device);
    await app.openSetting("Recently deleted");
    return app;
}

test("an entry shows its days left", async () => {
    const app = await openWithDeletedNotes("Soup");

    await app.expectText("27 days left");
});

test("Restore returns the note to Recent", async () => {
    const app = await openWithDeletedNotes("Soup");

    await app.press("Restore");

    await app.press("Back");
    await app.openTab("Search");
    await app.expectRows(["Soup"]);
});

test("an entry can be read in full, and restored from there", async () => {
    const app = await openWithDeletedNotes("Soup\nLeeks\nSimmer for an hour");

    await app.press(/^Soup/);
    await app.expectText(/Simmer for an hour/);
    await app.press("Restore");

    await app.expectText("Nothing deleted");
});

test("Delete forever removes one entry after confirmation", async () => {
    const app = await openWithDeletedNotes("Soup", "Curry");

    await app.press("Delete forever");
    await app.chooseAction("Delete note forever");

    await app.expectNoText("Soup");
    await app.expectText("Curry");
});

test("Empty removes every entry after confirmation", async () => {
    const app = await openWithDeletedNotes("Soup", "Curry");

    await app.press("Empty");
    await app.chooseAction("Delete all forever");

    await app.expectText("Nothing deleted");
});

test("an entry expires on return to the foreground after 30 days", async () => {
    const app = await openWithDeletedNotes("Soup");
    await app.expectText("Soup");

    app.device.clock.advance(27 * DAY_MS);
    await setAppState("active");

    await app.expectText("Nothing deleted");
});
