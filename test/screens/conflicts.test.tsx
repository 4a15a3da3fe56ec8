import { encryptText } from "@/lock/cipher";
import { setPassword } from "@/lock/password";
import { mergeIncomingItems } from "@/storage/merge-items";

import { decryptItems } from "../lock/keys";
import { deleteVersion, editVersion } from "../models/versions";
import { setAppState, startApp } from "../support/app";
import { PASSWORD } from "../support/locked-items";
import { addItem, listItems } from "../support/store";
import { readAllConflicts, readAllDeletedEntries } from "../support/sync";
import { createTestDevice } from "../support/test-device";

const MY_EDIT = { text: "Door codes\nGarage 9999", tags: ["home", "car"] };
const THEIR_EDIT = { text: "Door codes\nBike shed 2468" };

let device;
beforeEach(async () => (device = await createTestDevice()));

/** Stores a note with this device's edit, then merges what `buildTheirVersion` makes of the original. */
async function addConflict(myEdit = MY_EDIT, buildTheirVersion = (item) => editVersion(item, THEIR_EDIT, 20_000)) {
    const item = await addItem(device.store, "Door codes", "home");
    for (const version of [editVersion(item, myEdit, 10_000), buildTheirVersion(item)]) {
        await device.store.write((transaction) => mergeIncomingItems(transaction, [version]));
    }
}

async function openReview() {
    const app = await startApp(device);
    await app.press("Review");
    return app;
}

test("Search shows the notice until the review is over", async () => {
    await addConflict();
    const app = await startApp(device);
    await app.expectText("1 note changed on both devices");

    await app.press("Review");
    await app.press("Keep in use");
    await app.press("Done");

    await app.expectRows(["Door codes"]);
    await app.expectNoText("1 note changed on both devices");
});

test("the review marks the lines and tags that differ", async () => {
    await addConflict();
    const app = await openReview();

    const labels = (await app.findAllByLabelText(/^Only in this version/)).map(
        (element) => element.props["aria-label"],
    );

    expect(labels.map((label) => label.split(": ")[1])).toEqual(["Bike shed 2468", "Garage 9999", "#car"]);
});

test("Use other edit changes the note, and says to sync once more", async () => {
    await addConflict();
    const app = await openReview();

    await app.press("Use other edit");

    await app.expectText(/^Sync once more/);
    expect(await listItems(device.store)).toMatchObject([MY_EDIT]);
});

test("Combine in the editor starts from both, and saving ends the conflict", async () => {
    await addConflict();
    const app = await openReview();

    await app.press("Combine in the editor");
    await app.save();

    await app.expectText(/^Sync once more/);
    expect(await listItems(device.store)).toMatchObject([
        { text: "Door codes\nBike shed 2468\nGarage 9999", tags: ["home", "car"] },
    ]);
});

test("the review counts its way through several conflicts", async () => {
    await addConflict();
    await addConflict();
    const app = await openReview();
    await app.expectText("1 of 2");

    await app.press("Keep in use");

    await app.expectText("2 of 2");
});

test("Keep all in use ends the list after confirmation", async () => {
    await addConflict();
    await addConflict();
    const app = await openReview();

    await app.press("Keep all in use");
    await app.chooseAction("Keep all");

    await app.expectText(/^No note is left to review/);
});

test("an edit that lost to a deletion can be restored", async () => {
    await addConflict(MY_EDIT, (item) => deleteVersion(item, 20_000));
    const app = await openReview();

    await app.press("Restore the edit");

    await app.expectText("All reviewed");
    expect(await listItems(device.store)).toMatchObject([MY_EDIT]);
});

describe("with a locked side", () => {
    let lockContent;
    beforeEach(async () => {
        const key = await setPassword(device.store, PASSWORD);
        lockContent = async ({ text }) => ({ text: "", cipher: await encryptText(device.store.crypto, key, text) });
    });

    async function addLockedWinner(myEdit = MY_EDIT) {
        const theirEdit = await lockContent(THEIR_EDIT);
        await addConflict(myEdit, (item) => editVersion(item, theirEdit, 20_000));
    }

    async function openUnlockedReview() {
        const app = await openReview();
        await app.press("Unlock to compare");
        await app.enterPassword(PASSWORD);
        await app.expectText("Garage 9999");
        return app;
    }

    test("the notice says that an unlocked copy is on this device", async () => {
        await addLockedWinner();

        await (await startApp(device)).expectText(/An unlocked copy of a locked note is on this device/);
    });

    test("both sides are masked again after a trip to the background", async () => {
        await addLockedWinner();
        const app = await openUnlockedReview();

        await setAppState("background");
        await setAppState("active");

        await app.expectText("Unlock to compare");
        expect(app.queryAllByText(/Garage|Bike shed/)).toEqual([]);
    });

    test("one password opens two locked sides", async () => {
        await addLockedWinner(await lockContent(MY_EDIT));

        await (await openUnlockedReview()).expectText("Bike shed 2468");
    });

    test("the chosen unlocked edit is locked", async () => {
        await addLockedWinner();
        const app = await openUnlockedReview();

        await app.press("Use other edit");

        await app.expectText("All reviewed");
        expect(await decryptItems(await listItems(device.store), PASSWORD)).toEqual([MY_EDIT.text]);
    });

    test("Keep in use locks an unlocked winner", async () => {
        await addConflict(await lockContent(MY_EDIT));
        const app = await openUnlockedReview();

        await app.press("Keep in use");

        await app.expectText(/^Sync once more/);
        expect(await decryptItems(await listItems(device.store), PASSWORD)).toEqual([THEIR_EDIT.text]);
    });

    test("the result is unlocked when the user turns the lock off", async () => {
        await addLockedWinner();
        const app = await openUnlockedReview();

        await app.press(/^Lock the note/, "switch");
        await app.press("Keep in use");

        await app.expectText("All reviewed");
        expect(await listItems(device.store)).toMatchObject([{ ...THEIR_EDIT, locked: false }]);
    });

    test("Keep deleted moves the edit of a locked note to Recently deleted, with the lock off too", async () => {
        const theirEdit = await lockContent(THEIR_EDIT);
        await addConflict(MY_EDIT, (item) => deleteVersion(editVersion(item, theirEdit, 20_000), 30_000));
        const app = await openUnlockedReview();

        await app.press(/^Lock the note/, "switch");
        await app.press("Keep deleted");

        await app.expectText("All reviewed");
        const deletedItems = (await readAllDeletedEntries(device.store)).map((entry) => entry.item);
        expect(await decryptItems(deletedItems, PASSWORD)).toEqual([MY_EDIT.text]);
    });

    test("Keep in use without Unlock warns that the unlocked edit is erased", async () => {
        await addLockedWinner();
        const app = await openReview();

        await app.press("Keep in use");

        await app.expectText(/The unlocked edit of 1 locked note is erased for good/);
        expect(await readAllConflicts(device.store)).toHaveLength(1);
    });
});
