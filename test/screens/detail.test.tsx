import { waitFor } from "@testing-library/react-native";

import { startAppWithNotes } from "../support/app";

async function openNote(text, tags = "recipe") {
    const app = await startAppWithNotes(["Other", "other"], [text, tags]);
    await app.fireOnElement((await app.findAllByLabelText(new RegExp(`#${tags}`)))[0], "press");
    return app;
}

test("a web link opens", async () => {
    const app = await openNote("Curry\nSee https://example.com/curry.");

    await app.press("https://example.com/curry", "link");

    expect(app.device.services.system.openUrl).toHaveBeenCalledWith("https://example.com/curry");
});

test("a script link stays text", async () => {
    const app = await openNote("Bookmarklet\njavascript:alert(1)");

    await app.expectText("javascript:alert(1)");
    expect(app.queryByRole("link")).toBeNull();
});

test("a tag searches for itself", async () => {
    const app = await openNote("Curry");

    await app.press("Search for recipe");

    await app.expectRows(["Curry"]);
});

test("Share passes the whole text", async () => {
    const app = await openNote("Curry\n  with rice ");

    await app.press("Share");

    await waitFor(() => expect(app.device.sharedTexts).toEqual(["Curry\n  with rice "]));
});

test("an edit shows in the note and in the list", async () => {
    const app = await openNote("Curry");
    await app.press("Edit");
    await app.typeText("Text", "Green curry");
    await app.save();

    await app.expectText("Green curry");
    await app.press("Back");
    await app.expectRows(["Green curry", "Other"]);
});

test("Undo brings a deleted note back", async () => {
    const app = await openNote("Curry");
    await app.deleteOpenNote();
    await app.expectRows(["Other"]);

    await app.press("Undo");

    await app.expectRows(["Curry", "Other"]);
});
