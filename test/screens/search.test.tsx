import { waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { setProject } from "@/storage/tag-actions";

import { performAction, startApp, startAppWithNotes, startAppWithSecret } from "../support/app";
import { PASSWORD } from "../support/locked-items";
import { addItem } from "../support/store";
import { createTestDevice } from "../support/test-device";

const swipeRow = (translationX) =>
    performAction(() =>
        fireGestureHandler(getByGestureTestId("swipe-to-copy"), [
            { state: State.BEGAN, translationX: 0 },
            { state: State.ACTIVE, translationX },
            { state: State.END, translationX },
        ]),
    );

test("a suggestion completes the typed tag", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"], ["Tax", "admin"]);
    await app.typeText("Search notes", "rec");

    await app.press("Suggestion recipe, 1 note");

    expect(await app.findField("Search notes")).toHaveDisplayValue("recipe ");
    await app.expectRows(["Soup"]);
});

test("a full-text result highlights the match in its line", async () => {
    const app = await startAppWithNotes(["Staging\nFirst line\nAsk before you Déploy", "server"]);

    await app.typeText("Search notes", "deploy");

    expect(await app.findByTestId("match")).toHaveTextContent("Déploy");
});

test("tag results offer the notes that only mention the word", async () => {
    const app = await startAppWithNotes(["Rebase", "git"], ["Why git is slow", "reading"]);
    await app.typeText("Search notes", "git");
    await app.expectRows(["Rebase"]);

    await app.press("Search inside notes too");

    await app.expectRows(["Why git is slow", "Rebase"]);
});

async function startInProject(project, ...notes) {
    const device = await createTestDevice();
    for (const [text, tags] of notes) {
        await addItem(device.store, text, tags);
    }
    await setProject(device.store, project);
    return startApp(device);
}

test("a search with no result inside a project offers the other notes, and keeps the project", async () => {
    const app = await startInProject("work", ["Soup", "recipe"]);
    await app.typeText("Search notes", "recipe");

    await app.press("Search outside the project");

    await app.expectRows(["Soup"]);
    await app.expectLabel("Back to work, the project");
});

test("a row in Tags leads to the notes that it counts, with a project active", async () => {
    const app = await startInProject("work", ["Soup", "recipe"], ["Canteen", "recipe work"]);
    await app.openTab("Tags");

    await app.press("recipe, 2 notes");

    await app.expectRows(["Canteen", "Soup"]);
});

test("a pinned note is listed once, above Recent", async () => {
    const app = await startAppWithNotes(["Shopping", "home pinned"], ["Soup", "recipe"]);

    await app.expectRows(["Shopping", "Soup"]);
    await app.expectText("Pinned");
});

test("the first run leads to Sync", async () => {
    const app = await startApp();

    await app.press(/^Sync/);

    expect(await app.findByRole("button", { name: /^Receive/ })).toBeOnTheScreen();
});

test("a swipe copies a row", async () => {
    const app = await startAppWithNotes(["git status", "git"]);
    await app.expectRows(["git status"]);

    await swipeRow(-90);

    await waitFor(() => expect(app.device.clipboard).toEqual({ text: "git status", isSecret: false }));
});

test("of a short swipe and a full one, only the full one copies", async () => {
    const app = await startAppWithNotes(["git status", "git"]);
    await app.expectRows(["git status"]);
    const copyText = jest.spyOn(app.device.services.clipboard, "copyText");

    await swipeRow(-30);
    await swipeRow(-90);

    await app.expectText(/copied/i);
    expect(copyText).toHaveBeenCalledTimes(1);
});

test("Copy in the menu of a locked row goes through Unlock", async () => {
    const app = await startAppWithSecret("s3cret");
    await app.longPress(/^Locked note/);

    await app.chooseAction("Copy");
    await app.enterPassword(PASSWORD);

    await waitFor(() => expect(app.device.clipboard).toEqual({ text: "s3cret", isSecret: true }));
});

test("a failed read shows its cause and can be retried", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    const failure = jest.spyOn(app.device.database, "query").mockRejectedValue(new Error("disk I/O error"));
    await app.typeText("Search notes", "recipe");
    await app.expectText(/disk I\/O error/);

    failure.mockRestore();
    await app.press("Try again");

    await app.expectRows(["Soup"]);
});
