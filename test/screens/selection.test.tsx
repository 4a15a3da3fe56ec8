import { DeviceEventEmitter, Platform } from "react-native";

import { performAction, startAppWithNotes } from "../support/app";
import { listItems } from "../support/store";

const listTags = async (app) => (await listItems(app.device.store)).map((item) => item.tags.join(" "));

async function startSelecting() {
    const app = await startAppWithNotes(["Tax", "admin old"], ["Soup", "recipe old"], ["Curry", "recipe"]);
    await app.press("Select");
    return app;
}

test("a tag is added to the selected notes only", async () => {
    const app = await startSelecting();
    await app.press(/^Soup/, "checkbox");
    await app.press(/^Tax/, "checkbox");

    await app.press("Add tag");
    await app.typeText("Tag", "keep");
    await app.press("Add");

    await app.expectText("Added to 2 notes.");
    expect(await listTags(app)).toEqual(["recipe", "recipe old keep", "admin old keep"]);
});

test("a tag is removed from the selected notes", async () => {
    const app = await startSelecting();
    await app.press("Select all");

    await app.press("Remove tag");
    await app.press("Suggestion old");
    await app.press("Remove");

    await app.expectText("Removed from 2 notes.");
    expect(await listTags(app)).toEqual(["recipe", "recipe", "admin"]);
});

test("Undo restores a bulk delete in its former order", async () => {
    const app = await startSelecting();
    await app.press("Select all");
    await app.press("Delete");
    await app.chooseAction("Delete notes");
    await app.expectText("3 notes deleted");

    await app.press("Undo");

    await app.expectRows(["Curry", "Soup", "Tax"]);
});

test("Select all includes results that are not loaded", async () => {
    const app = await startAppWithNotes(...Array.from({ length: 130 }, (_, index) => [`Link ${index}`, "imported"]));
    await app.typeText("Search notes", "imported");
    await app.expectText("130 notes");
    await app.press("Select");

    await app.press("Select all");

    await app.expectText("130 selected");
});

test("a new query ends the selection, so no hidden note stays selected", async () => {
    const app = await startSelecting();
    await app.press("Select all");

    await app.typeText("Search notes", "admin");

    await app.expectNoText(/selected/);
});

test("setting another project in Tags ends the selection", async () => {
    const app = await startSelecting();
    await app.press(/^Soup/, "checkbox");
    await app.expectText("1 selected");
    await app.openTab("Tags");

    await app.longPress("admin, 1 note");
    await app.openTab("Search");

    await app.expectRows(["Tax"]);
    await app.expectNoText(/selected/);
});

if (Platform.OS === "android") {
    test("the Back key ends the selection", async () => {
        const app = await startSelecting();
        await app.expectText("0 selected");

        await performAction(() => DeviceEventEmitter.emit("hardwareBackPress"));

        await app.expectNoText("0 selected");
    });
}
