import { performAction, startApp, startAppWithNotes } from "../support/app";
import { createTestDevice } from "../support/test-device";

const shareText = (app, text) => performAction(() => app.device.receiveShare(text));

test("a share on a cold start opens New with the text, and the Tags field focused", async () => {
    const device = await createTestDevice();
    device.pendingShare = "https://example.com/article";

    const app = await startApp(device);

    expect(await app.findField("Text")).toHaveDisplayValue("https://example.com/article");
    expect(await app.findField("Tags")).toHaveProp("autoFocus", true);
});

test("a share never replaces an open draft", async () => {
    const app = await startApp();
    await app.press("New");
    await app.typeText("Text", "My draft");

    await shareText(app, "Shared text");
    await app.findByDisplayValue("Shared text");
    await app.typeText("Tags", "inbox");
    await app.press("Save");

    expect(await app.findByDisplayValue("My draft")).toBeOnTheScreen();
});

test("the tags of the link's host are suggested before recent tags", async () => {
    const app = await startAppWithNotes(["https://cooking.example.com/soup", "recipe"], ["Tax", "admin"]);

    await shareText(app, "https://www.cooking.example.com/curry");

    const suggestions = await app.findAllByLabelText(/^Suggestion/);
    expect(suggestions.map((chip) => chip.props.accessibilityLabel)).toEqual(["Suggestion recipe", "Suggestion admin"]);
});

test("a link that is already saved can be opened from the editor", async () => {
    const app = await startAppWithNotes(["Lentil soup\nhttps://cooking.example.com/soup", "recipe"]);
    await shareText(app, "https://cooking.example.com/soup/");
    await app.expectText("You already saved this link.");

    await app.press("Open");

    await app.expectText("Lentil soup");
    await app.expectLabel("Search for recipe");
});
