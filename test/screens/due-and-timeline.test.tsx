import { setProject } from "@/storage/tag-actions";

import { setAppState, startAppWithNotes } from "../support/app";

async function openDue() {
    const app = await startAppWithNotes(
        ["Passport", "due:2027-02"],
        ["Curry", "due:2027-01"],
        ["Boiler", "due:2026-11"],
    );
    await app.openTab("Due");
    return app;
}

test("Due lists the oldest month first and marks it overdue", async () => {
    const app = await openDue();

    await app.expectRows(["Boiler", "Curry"]);
    await app.expectText("November 2026 · Overdue");
});

test("the tab counts the due notes", async () => {
    const app = await openDue();

    expect(await app.findByRole("tab", { name: "Due, 2" })).toBeSelected();
});

test("Later expands to the future notes", async () => {
    const app = await openDue();

    await app.press("Later, 1");

    await app.expectRows(["Boiler", "Curry", "Passport"]);
});

test("Undo reopens a reminder that was marked done", async () => {
    const app = await openDue();
    await app.press("Mark done");
    await app.expectRows(["Boiler"]);

    await app.press("Undo");

    await app.expectRows(["Boiler", "Curry"]);
});

test("Mark done on the note removes it from Due", async () => {
    const app = await openDue();
    await app.press(/^Boiler/);
    await app.expectText("Overdue since November 2026");

    await app.press("Mark done");
    await app.press("Back");

    await app.expectRows(["Curry"]);
});

test("Due takes in a new month on return to the foreground", async () => {
    const app = await openDue();

    app.device.clock.setNow("2027-02-01T00:00");
    await setAppState("active");

    await app.expectRows(["Boiler", "Curry", "Passport"]);
});

test("a project hides no reminder", async () => {
    const app = await startAppWithNotes(["Boiler", "due:2026-11"]);
    await setProject(app.device.store, "work");

    await app.openTab("Due");

    await app.expectRows(["Boiler"]);
});

test("an empty range says so until its date is cleared", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    await app.openTab("Timeline");
    await app.pickDay("To", "2026-06-01");
    await app.expectText("Nothing saved in this range");

    await app.press("Clear To");

    await app.expectRows(["Soup"]);
});

test("From cannot be set after To", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    await app.openTab("Timeline");
    await app.pickDay("To", "2026-06-01");

    await app.pickDay("From", "2026-09-09");

    await app.expectLabel("From: 1 Jun 2026");
});
