import { startAppWithNotes } from "../support/app";
import { listItems } from "../support/store";

test("a project tags new notes and limits Recent", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    await app.openSetting("Project");
    await app.typeText("Tag", "work");
    await app.press("Set project");
    await app.openTab("Search");

    await app.press("New");
    await app.typeText("Text", "Standup notes");
    await app.save();

    await app.expectRows(["Standup notes"]);
    expect((await listItems(app.device.store))[0]).toMatchObject({ text: "Standup notes", tags: ["work"] });
});
