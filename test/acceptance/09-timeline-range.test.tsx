import { startApp } from "../support/app";
import { createTestDevice } from "../support/test-device";

test("a range of one day shows only that day's notes", async () => {
    const app = await startApp(await createTestDevice({ now: "2027-03-01T23:59" }));
    await app.saveNote("Monday note", "diary");
    app.device.clock.setNow("2027-03-02T00:00");
    await app.saveNote("Tuesday note", "diary");
    await app.openTab("Timeline");
    await app.expectRows(["Tuesday note", "Monday note"]);

    await app.pickDay("From", "2027-03-01");
    await app.pickDay("To", "2027-03-01");

    await app.expectRows(["Monday note"]);
});
