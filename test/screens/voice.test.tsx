import { fireEvent, waitFor } from "@testing-library/react-native";

import { performAction, setAppState, startApp, startAppWithNotes } from "../support/app";
import { addItem } from "../support/store";
import { createTestDevice } from "../support/test-device";

test("spoken words fill the search field without sentence punctuation", async () => {
    const app = await startAppWithNotes(["Curry", "recipe chicken"], ["Soup", "recipe"]);
    await app.press("Search by voice");
    await app.expectLabel("Stop listening");

    await performAction(() => app.device.speech.handlers.onTranscript("Recipe, chicken."));

    await app.expectRows(["Curry"]);
    expect(await app.findField("Search notes")).toHaveDisplayValue("Recipe chicken");
});

test("spoken words follow the typed query", async () => {
    const app = await startAppWithNotes(["Router", "home wifi"], ["Office", "work wifi"]);
    await app.typeText("Search notes", "home");
    await app.press("Search by voice");
    await app.expectLabel("Stop listening");

    await performAction(() => app.device.speech.handlers.onTranscript("Wi-Fi"));

    const field = await app.findField("Search notes");
    await waitFor(() => expect(field).toHaveDisplayValue("home wifi"));
});

test("typing stops the microphone, and its last words replace nothing", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"], ["Tax", "admin"]);
    await app.press("Search by voice");
    await app.expectLabel("Stop listening");

    // The transcript is still being resolved when the keystroke arrives.
    const field = await app.findField("Search notes");
    app.device.speech.handlers.onTranscript("recipe");
    fireEvent.changeText(field, "admin");

    await app.expectRows(["Tax"]);
    expect(field).toHaveDisplayValue("admin");
    await app.expectLabel("Search by voice");
});

test("a refusal that can be asked again says so, and leaves the microphone enabled", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    jest.spyOn(app.device.services.speechRecognizer, "requestPermission").mockResolvedValue(false);

    await app.press("Search by voice");

    await app.expectText(/Tap it again and allow access/);
    await app.expectLabel("Search by voice");
});

test("leaving the tab stops listening", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    await app.press("Search by voice");
    await app.expectLabel("Stop listening");

    await app.openTab("Tags");
    await app.openTab("Search");

    await app.expectLabel("Search by voice");
});

test("a refused permission disables the microphone and says why", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    app.device.speech.isPermitted = false;

    await app.press("Search by voice");

    await app.expectText(/needs permission/);
    await app.expectLabel("Voice search unavailable");
    expect(app.device.speech.handlers).toBeNull();
});

test("a phone without offline recognition never starts listening", async () => {
    const device = await createTestDevice();
    await addItem(device.store, "Soup", "recipe");
    device.speech.availability = "unsupported";
    const app = await startApp(device);

    await app.press("Voice search unavailable");

    await app.expectText(/cannot recognize speech offline/);
    expect(device.speech.handlers).toBeNull();
});

test("a permission granted in the system settings applies on return", async () => {
    const device = await createTestDevice();
    await addItem(device.store, "Soup", "recipe");
    device.speech.availability = "permission-denied";
    const app = await startApp(device);
    await app.expectLabel("Voice search unavailable");

    device.speech.availability = "available";
    await setAppState("active");

    await app.expectLabel("Search by voice");
});
