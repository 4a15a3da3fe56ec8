import { setProject } from "@/storage/tag-actions";

import { setAppState, startApp, startAppWithNotes } from "../support/app";
import { addItem } from "../support/store";
import { createTestDevice } from "../support/test-device";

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

test("Next month moves a due reminder to Later", async () => {
    const app = await openDue();

    await app.press("Next month");

    await app.expectRows(["Boiler"]);
    await app.expectLabel("Later, 2");
});

test("Done expands to the finished reminders", async () => {
    const app = await openDue();
    await app.press("Mark done");
    await app.expectRows(["Boiler"]);

    await app.press("Done, 1");

    await app.expectRows(["Boiler", "Curry"]);
    await app.expectText("Done today");
});

test("Reopen makes a finished reminder due again", async () => {
    const app = await startAppWithNotes(["Boiler", "due:2026-11"]);
    await app.openTab("Due");
    await app.press("Mark done");
    await app.press("Done, 1");

    await app.press("Reopen");

    await app.expectText("November 2026 · Overdue");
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
    const device = await createTestDevice();
    await addItem(device.store, "Boiler", "due:2026-11");
    await setProject(device.store, "work");
    const app = await startApp(device);
    await app.expectLabel("Clear project work");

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

test("moving From past To moves both", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    await app.openTab("Timeline");
    await app.pickDay("To", "2026-06-01");

    await app.pickDay("From", "2026-10-09");

    await app.expectLabel("From: 9 Oct 2026");
    await app.expectLabel("To: 9 Oct 2026");
});

test("Timeline regroups its days after a time zone change", async () => {
    const device = await createTestDevice({ now: "2027-01-10T01:00Z" });
    device.region.timeZone = "UTC";
    await addItem(device.store, "Soup", "recipe");
    device.clock.setNow("2027-01-10T12:00Z");
    const app = await startApp(device);
    await app.openTab("Timeline");
    await app.expectText("Today");

    device.region = { ...device.region, timeZone: "America/Los_Angeles" };
    await setAppState("active");

    await app.expectText("Yesterday");
    await app.expectText("17:00");
});

test("month names follow the phone's region", async () => {
    const app = await openDue();

    app.device.region = { ...app.device.region, locale: "fr-FR" };
    await setAppState("active");

    await app.expectText("novembre 2026 · Overdue");
});
