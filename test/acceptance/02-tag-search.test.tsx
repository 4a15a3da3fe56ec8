import { startApp } from "../support/app";

test("each further tag narrows the results", async () => {
    const app = await startApp();
    await app.saveNote("Chicken curry link", "recipe chicken");
    await app.saveNote("Soup", "recipe");
    await app.saveNote("Tax return", "admin");

    await app.typeText("Search notes", "recipe");
    await app.expectRows(["Soup", "Chicken curry link"]);

    await app.typeText("Search notes", "recipe chicken");
    await app.expectRows(["Chicken curry link"]);
});
