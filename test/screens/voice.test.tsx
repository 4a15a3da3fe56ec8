import { performAction, setAppState, startApp, startAppWithNotes } from "../support/app";
import { createTestDevice } from "../support/test-device";

test("spoken words fill the search field without sentence punctuation", async () => {
    const app = await startAppWithNotes(["Curry", "recipe chicken"], ["Soup", "recipe"]);
    await app.press("Search by voice");
    await app.expectLabel("Stop listening");

    await performAction(() => app.device.speech.handlers.onTranscript("Recipe, chicken."));

    expect(await app.findField("Search notes")).toHaveDisplayValue("Recipe chicken");
    await app.expectRows(["Curry"]);
});

test("leaving the tab stops listening", async () => {
    const app = await startApp();
    await app.press("Search by voice");
    await app.expectLabel("Stop listening");

    await app.openTab("Tags");
    await app.openTab("Search");

    await app.expectLabel("Search by voice");
});

test("a refused permission disables the microphone and says why", async () => {
    const app = await startApp();
    app.device.speech.isPermitted = false;

    await app.press("Search by voice");

    await app.expectText(/needs permission/);
    await app.expectLabel("Voice search unavailable");
    expect(app.device.speech.handlers).toBeNull();
});

test("a phone without offline recognition never starts listening", async () => {
    const device = await createTestDevice();
    device.speech.availability = "unsupported";
    const app = await startApp(device);

    await app.press("Voice search unavailable");

    await app.expectText(/cannot recognize speech offline/);
    expect(device.speech.handlers).toBeNull();
});

test("a permission granted in the system settings applies on return", async () => {
    const device = await createTestDevice();
    device.speech.availability = "permission-denied";
    const app = await startApp(device);
    await app.expectLabel("Voice search unavailable");

    device.speech.availability = "available";
    device.clock.advance(5000);
    await setAppState("active");

    await app.expectLabel("Search by voice");
});
