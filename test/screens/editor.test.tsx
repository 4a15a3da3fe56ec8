import { fireEvent, waitFor } from "@testing-library/react-native";

import { changeDone } from "@/models/item-changes";
import { setProject } from "@/storage/tag-actions";
import { writeItems } from "@/storage/write-items";

import { performAction, startApp, startAppWithNotes } from "../support/app";
import { addItem, listItems } from "../support/store";
import { createTestDevice } from "../support/test-device";

async function openNewNote(text = "", tags = "") {
    const app = await startAppWithNotes(["Night train", "travel"]);
    await app.press("New note");
    await app.typeText("Text", text);
    await app.typeText("Tags", tags);
    return app;
}

test.each([
    ["empty text", " \n", "a", "Write or paste something to save."],
    ["long text", "x".repeat(100_001), "a", "A note can have up to 100,000 characters. This one has 100,001."],
    ["no tag", "Soup", "", "Add at least one tag, so you can find this note again."],
    ["a long tag", "Soup", "t".repeat(65), /A tag can have up to 64 characters/],
    [
        "33 tags",
        "Soup",
        Array.from({ length: 33 }, (_, index) => `t${index}`).join(" "),
        /up to 32 tags. This one has 33/,
    ],
])("%s is explained and not saved", async (_name, text, tags, message) => {
    const app = await openNewNote(text, tags);

    await app.press("Save");

    await app.expectText(message);
    expect(await listItems(app.device.store)).toHaveLength(1);
});

test.each(["Text", "Tags"])("the %s field does not correct what is typed", async (label) => {
    const app = await openNewNote();

    expect((await app.findField(label)).props).toMatchObject({
        autoCorrect: false,
        autoCapitalize: "none",
        spellCheck: false,
    });
});

test("a suggestion becomes a chip", async () => {
    const app = await openNewNote("Passport", "admin tr");

    await app.press("Suggestion travel, 1 note");
    await app.save();

    expect((await listItems(app.device.store))[0].tags).toEqual(["admin", "travel"]);
});

test("Backspace in the empty Tags field removes the last chip", async () => {
    const app = await openNewNote("Passport", "admin travel ");

    await app.fireOnElement(app.findField("Tags"), "keyPress", { nativeEvent: { key: "Backspace" } });
    await app.save();

    expect((await listItems(app.device.store))[0].tags).toEqual(["admin"]);
});

test("the calendar button replaces the due tag", async () => {
    const app = await openNewNote("Passport", "due:2027-03 admin");

    await app.press("Set a due month");
    await app.press("Next year");
    await app.press("June 2028");
    await app.save();

    expect((await listItems(app.device.store))[0].tags).toEqual(["admin", "due:2028-06"]);
});

test("an invalid due tag gets a hint and is saved as an ordinary tag", async () => {
    const app = await openNewNote("Passport", "due:2027-13");

    await app.expectText(/“due:2027-13” is not a month/);
    await app.save();

    expect((await listItems(app.device.store))[0].tags).toEqual(["due:2027-13"]);
});

test("Keep editing returns to the draft", async () => {
    const app = await openNewNote("Passport");

    await app.press("Cancel");
    await app.chooseAction("Keep editing");

    expect(await app.findField("Text")).toHaveDisplayValue("Passport");
});

test("Discard leaves without saving", async () => {
    const app = await openNewNote("Passport", "admin");

    await app.press("Cancel");
    await app.chooseAction("Discard");

    await app.expectRows(["Night train"]);
});

test("an unchanged editor closes without a question", async () => {
    const app = await openNewNote();

    await app.press("Cancel");

    await app.expectRows(["Night train"]);
});

test("a full disk keeps the draft and says why", async () => {
    const text = "x".repeat(90_000);
    const app = await openNewNote(text, "admin");
    await app.device.database.query("PRAGMA max_page_count = 1");

    await app.press("Save");

    await app.expectText(/^Not saved. This .* is out of storage/);
    expect(await app.findField("Text")).toHaveDisplayValue(text);
});

test("two presses on Save within one render store one note", async () => {
    const app = await openNewNote("Passport", "admin");
    const saveButton = app.getByRole("button", { name: "Save" });

    // One action, so that the first press cannot disable the button before the second.
    await performAction(() => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
    });

    await app.expectNoText("Save");
    expect((await listItems(app.device.store)).map((item) => item.text)).toEqual(["Passport", "Night train"]);
});

test("Save with no tag offers the inbox", async () => {
    const app = await openNewNote("Passport");
    await app.press("Save");

    await app.press("Save to inbox");

    await app.expectRows(["Passport", "Night train"]);
    expect((await listItems(app.device.store))[0].tags).toEqual(["inbox"]);
});

test("an existing note that loses its last tag is not moved into the project", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    await app.press(/^Soup/);
    await setProject(app.device.store, "work");
    await app.press("Edit");
    await app.press("Remove tag recipe");

    await app.press("Save");

    await app.expectText(/^Add at least one tag/);
});

test("a saved note that the list does not show can be opened from a toast", async () => {
    const app = await startAppWithNotes(["Night train", "travel"]);
    await app.typeText("Search notes", "travel");
    await app.saveNote("Passport", "admin");

    await app.press("Open");

    await app.expectLabel("Search for admin");
});

test("a saved note that the list shows gets no toast", async () => {
    const app = await openNewNote("Passport", "admin");

    await app.save();

    expect(app.queryByText("Note saved")).toBeNull();
});

test("picking the same month reopens a done reminder", async () => {
    const device = await createTestDevice();
    const item = await addItem(device.store, "Passport", "due:2027-01");
    await device.store.write((transaction) => writeItems(transaction, [changeDone(item, true, transaction.now)]));
    const app = await startApp(device);
    await app.press(/^Passport/);
    await app.press("Edit");

    await app.press("Set a due month");
    await app.press("January 2027, selected");
    await app.save();

    expect((await listItems(device.store))[0].doneAt).toBeNull();
});

test("the checklist button starts a list that Enter continues", async () => {
    const app = await openNewNote("Milk");

    await app.press("Checklist");
    await app.typeText("Text", "- [ ] Milk\n");

    expect(await app.findField("Text")).toHaveDisplayValue("- [ ] Milk\n- [ ] ");
});

test("prose typing is remembered for the next note", async () => {
    const app = await openNewNote();
    await app.press("Autocorrect and capitals", "switch");
    await app.press("Cancel");

    await app.press("New note");

    await waitFor(async () => expect(await app.findField("Text")).toHaveProp("autoCorrect", true));
});

test("tags that the text mentions, then tags that go with the chosen one, come before recent tags", async () => {
    const app = await startAppWithNotes(["Pie", "recipe baking"], ["Walk", "autumn"], ["Tax", "admin"]);
    await app.press("New note");

    await app.typeText("Text", "An Autumn cake");
    await app.typeText("Tags", "recipe ");

    const listLabels = () => app.getAllByLabelText(/^Suggestion/).map((chip) => chip.props.accessibilityLabel);
    await waitFor(() => expect(listLabels()).toEqual(["Suggestion autumn", "Suggestion baking", "Suggestion admin"]));
});

test("Backspace that a composing keyboard reports after deleting the last letter removes no chip", async () => {
    const app = await openNewNote("Passport", "admin t");

    await app.typeText("Tags", "");
    await app.fireOnElement(app.findField("Tags"), "keyPress", { nativeEvent: { key: "Backspace" } });
    await app.save();

    expect((await listItems(app.device.store))[0].tags).toEqual(["admin"]);
});

test("the project tag counts when its chip is removed and no other tag is typed", async () => {
    const device = await createTestDevice();
    await setProject(device.store, "work");
    const app = await startApp(device);
    await app.press("New");
    await app.typeText("Text", "Standup");

    await app.press("Remove tag work");
    await app.save();

    expect((await listItems(device.store))[0].tags).toEqual(["work"]);
});

test("Delete in the editor returns to the list", async () => {
    const device = await createTestDevice();
    await addItem(device.store, "Soup", "recipe");
    const app = await startApp(device);
    await app.press(/^Soup/);
    await app.press("Edit");
    await app.typeText("Text", "Changed");

    await app.press("Delete");
    await app.chooseAction("Delete note");

    await app.expectText("Nothing saved yet");
});
