import { startApp } from "../support/app";

test("a word that is no tag finds the note under the full-text label", async () => {
    const app = await startApp();
    await app.saveNote("ssh deploy@host", "server");
    await app.saveNote("Soup", "recipe");

    await app.typeText("Search notes", "deploy");

    await app.expectRows(["ssh deploy@host"]);
    await app.expectText("Full-text search · 1 note");
});
