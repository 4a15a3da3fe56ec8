import { startApp, startAppWithNotes } from "../support/app";
import { listItems } from "../support/store";

async function openTags() {
    const app = await startAppWithNotes(["Tax", "admin"], ["Soup", "recipe Café"], ["Curry", "recipe"]);
    await app.openTab("Tags");
    return app;
}

async function renameTag(app, tag, newName) {
    await app.press(`Actions for ${tag}`);
    await app.chooseAction("Rename");
    await app.typeText("Tag", newName);
    await app.press("Rename");
}

test("an empty app has no tags yet", async () => {
    const app = await startApp();

    await app.openTab("Tags");

    await app.expectText("No tags yet");
});

test("tags sort by name or by count", async () => {
    const app = await openTags();
    await app.expectRows(["admin", "Café", "recipe"], "tag-row");

    await app.press("By count", "radio");

    await app.expectRows(["recipe", "admin", "Café"], "tag-row");
});

test("the filter ignores case and accents", async () => {
    const app = await openTags();

    await app.typeText("Filter tags", "AFE");

    await app.expectRows(["Café"], "tag-row");
});

test("a tap searches for the tag", async () => {
    const app = await openTags();

    await app.press("recipe, 2 notes");

    await app.expectRows(["Curry", "Soup"]);
});

test("a tap on the same tag searches again after the field was cleared", async () => {
    const app = await openTags();
    await app.press("admin, 1 note");
    await app.press("Clear");
    await app.openTab("Tags");

    await app.press("admin, 1 note");

    await app.expectRows(["Tax"]);
});

test("returning to Search does not repeat an earlier tag's search", async () => {
    const app = await openTags();
    await app.press("admin, 1 note");
    await app.press("Clear");
    await app.openTab("Tags");

    await app.openTab("Search");

    await app.expectRows(["Curry", "Soup", "Tax"]);
});

test("a long press sets the project", async () => {
    const app = await openTags();

    await app.longPress("admin, 1 note");

    await app.openTab("Search");
    await app.expectRows(["Tax"]);
});

test("the project follows a rename", async () => {
    const app = await openTags();
    await app.press("Actions for recipe");
    await app.chooseAction("Set as project");

    await renameTag(app, "recipe", "food");

    await app.expectLabel("food, 2 notes, project");
});

test("a rename onto an existing tag merges after confirmation", async () => {
    const app = await openTags();
    await renameTag(app, "admin", "recipe");
    expect((await listItems(app.device.store)).at(-1).tags).toEqual(["admin"]);

    await app.chooseAction("Merge tags");

    await app.expectLabel("recipe, 3 notes");
});

test("a name with a space is refused", async () => {
    const app = await openTags();

    await renameTag(app, "admin", "two words");

    await app.expectText("A tag is one word, with no spaces or commas.");
});

test("removing a tag says which notes kept it and why", async () => {
    const app = await openTags();
    await app.press("Actions for recipe");
    await app.chooseAction("Remove from all notes");

    await app.chooseAction("Remove tag");

    await app.expectText("Removed from 1 note. 1 note kept it, because a note needs at least one tag.");
});

test("the confirmation of a removal counts only the notes that will change", async () => {
    const app = await openTags();
    await app.press("Actions for recipe");

    await app.chooseAction("Remove from all notes");

    await app.expectText("Remove “recipe” from 1 note?");
});

test("a removal that would change no note says why, and asks nothing", async () => {
    const app = await openTags();
    await app.press("Actions for admin");

    await app.chooseAction("Remove from all notes");

    await app.expectText(/“admin” is the only tag of its notes/);
});

test("a merge writes the spelling that it asked about", async () => {
    const app = await startAppWithNotes(["Closures", "JavaScript"], ["Promises", "js"]);
    await app.openTab("Tags");
    await renameTag(app, "js", "javascript");
    await app.expectText("Merge “js” into “JavaScript”?");

    await app.chooseAction("Merge tags");

    await app.expectLabel("JavaScript, 2 notes");
    expect((await listItems(app.device.store)).map((item) => item.tags)).toEqual([["JavaScript"], ["JavaScript"]]);
});
