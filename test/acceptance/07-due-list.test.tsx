import { startApp } from "../support/app";
import { createTestDevice } from "../support/test-device";

test("a note due this month is listed under Due until it is marked done", async () => {
    const app = await startApp(await createTestDevice({ now: "2027-03-15T09:00" }));
    await app.saveNote("Renew passport", "admin due:2027-03");

    await app.openTab("Due");
    await app.expectRows(["Renew passport"]);

    await app.press("Mark done");
    await app.expectText("Nothing is due");
    await app.expectRows([]);
});
