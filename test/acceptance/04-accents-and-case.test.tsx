import { startApp } from "../support/app";

test("an accented tag is suggested and found in either case", async () => {
    const app = await startApp();
    await app.saveNote("Flat white", "Café");
    await app.saveNote("Soup", "recipe");

    await app.typeText("Search notes", "CAF");
    await app.expectLabel("Suggestion Café, 1 note");

    await app.typeText("Search notes", "café");
    await app.expectRows(["Flat white"]);
    await app.expectText("1 note");
});
