import { fireEvent, waitFor } from "@testing-library/react-native";

import { startAppWithNotes } from "../support/app";

async function openNote(text, tags = "recipe") {
    const app = await startAppWithNotes(["Other", "other"], [text, tags]);
    await app.fireOnElement((await app.findAllByLabelText(new RegExp(`#${tags.split(" ")[0]}`)))[0], "press");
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

test("the main button of a link opens it", async () => {
    const app = await openNote("Curry\nhttps://example.com/curry");

    await app.press("Open");

    expect(app.device.services.system.openUrl).toHaveBeenCalledWith("https://example.com/curry");
});

test("a field's Copy takes its value alone", async () => {
    const app = await openNote("Hotel\nRoom: 412");

    await app.press("Copy Room");

    await app.expectText("Room copied");
    expect(app.device.clipboard).toEqual({ text: "412", isSecret: false });
});

test("ticks made before the first one is stored all count", async () => {
    const app = await openNote("Shopping\n- [ ] Limes\n- [ ] Rice\n- [x] Ginger");

    (await app.findAllByRole("checkbox")).forEach((checkbox) => fireEvent.press(checkbox));

    await app.expectText("2 of 3 done");
    await app.press("Share");
    await waitFor(() => expect(app.device.sharedTexts).toEqual(["Shopping\n- [x] Limes\n- [x] Rice\n- [ ] Ginger"]));
});

test("an edit adds an earlier version, and a tick does not", async () => {
    const app = await openNote("- [ ] Limes");
    await app.press("Limes", "checkbox");
    await app.expectText("1 of 1 done");

    await app.press("Edit");
    await app.typeText("Text", "- [x] Lemons");
    await app.save();

    await app.expectLabel("Earlier versions, 1");
});

test("a note of 100,000 characters renders only its start", async () => {
    const app = await openNote(`Long list\n${"- [ ] One more entry\n".repeat(4700)}`);

    await app.expectText("0 of 4700 done");
    expect(app.getAllByRole("checkbox").length).toBeLessThan(50);
});

test("Pin lists the note first", async () => {
    const app = await startAppWithNotes(["Older", "old"], ["Newer", "new"]);
    await app.longPress(/^Older/);

    await app.chooseAction("Pin");

    await app.expectRows(["Older", "Newer"]);
});

test("Mark read removes the tag, and Undo restores it", async () => {
    const app = await openNote("Essay", "unread");

    await app.press("Mark read");
    await app.expectLabel("Search for read");
    await app.press("Undo");

    await app.expectLabel("Search for unread");
});

test("Next month postpones an overdue reminder", async () => {
    const app = await openNote("Boiler", "home due:2020-01");

    await app.press("Next month");

    await app.expectText(/^Due in /);
});

test("a link's row opens the link in one tap", async () => {
    const app = await startAppWithNotes(["Curry\nhttps://example.com/curry", "recipe"]);

    await app.press("Open “Curry”");

    expect(app.device.services.system.openUrl).toHaveBeenCalledWith("https://example.com/curry");
});
