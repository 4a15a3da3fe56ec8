import { writeItems } from "@/storage/write-items";

import { startApps } from "../support/app";
import { createFakeNetwork } from "../support/fake-network";
import { addItem } from "../support/store";
import { createTestDevice } from "../support/test-device";

async function editNote(app, text) {
    await app.press(/^Original/);
    await app.press("Edit");
    await app.typeText("Text", text);
    await app.save();
    await app.press("Back");
}

test.each(["A", "B"])("both devices hold the later edit when device %s sends", async (senderName) => {
    const network = createFakeNetwork();
    const [deviceA, deviceB] = [await createTestDevice({ network }), await createTestDevice({ network })];
    const item = await addItem(deviceA.store, "Original", "shared");
    await deviceB.store.write((transaction) => writeItems(transaction, [item]));

    const [appA, appB] = await startApps(deviceA, deviceB);
    deviceB.clock.advance(10_000);
    await editNote(appB, "Earlier edit on B");
    deviceA.clock.advance(20_000);

    await editNote(appA, "Later edit on A");

    const [sender, receiver] = senderName === "A" ? [appA, appB] : [appB, appA];
    await receiver.startSync("Receive");
    await sender.startSync("Send");
    await sender.scanCode(await receiver.readCode());

    for (const app of [appA, appB]) {
        await app.press("Done");
        await app.openTab("Search");
        await app.expectRows(["Later edit on A"]);
    }
});
