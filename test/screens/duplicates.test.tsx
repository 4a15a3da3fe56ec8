import { startAppWithNotes } from "../support/app";

async function openDuplicates() {
    const app = await startAppWithNotes(["Soup", "recipe"], ["Soup", "winter"], ["Tax", "admin"], ["Tax", "money"]);
    await app.openSetting("Duplicates");
    await app.expectRows(["Tax", "Tax", "Soup", "Soup"], "duplicate-row");
    return app;
}

test("Merge merges only its own group", async () => {
    const app = await openDuplicates();

    await app.press("Merge");

    await app.expectRows(["Tax", "Tax"], "duplicate-row");
});

test("Undo reverses Merge all", async () => {
    const app = await openDuplicates();
    await app.press("Merge all 2 groups");
    await app.expectText("No duplicates");

    await app.press("Undo");

    await app.expectRows(["Tax", "Tax", "Soup", "Soup"], "duplicate-row");
});
