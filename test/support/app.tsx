import { act, fireEvent, render, waitFor, within } from "@testing-library/react-native";
import { AppState, Platform, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { App } from "@/App";

import { waitForIdle } from "./activity";
import { addLockedItem } from "./locked-items";
import { addItem } from "./store";
import { createTestDevice } from "./test-device";

const appStateListeners = new Set<(status: string) => void>();

beforeEach(() => {
    jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

/** Runs `action`, then waits for the database calls, key derivations and renders that it starts. */
export function performAction(action) {
    return act(async () => {
        await action();
        await waitForIdle();
    });
}

export const setAppState = (status) =>
    performAction(() => [...appStateListeners].forEach((listener) => listener(status)));

async function chooseMenuOption(view, label) {
    const listOptions = () => view.queryAllByTestId(`menu-option ${label}`);
    await waitFor(() => expect(listOptions()).toHaveLength(1));
    // The sheet ignores presses while it slides in or out, so the press repeats until the option is gone.
    await waitFor(() => {
        listOptions().forEach((option) => fireEvent.press(option));
        expect(listOptions()).toHaveLength(0);
    });
    await performAction(() => undefined);
}

/** Returns the queries of one running app, and the actions of its user. */
function buildDriver(view, device) {
    const fireOnControl = async (role, name, event) => {
        // The lookup and the event share one tick, so that a render in between cannot unmount the control.
        await waitFor(() => void fireEvent(view.getAllByRole(role, { name, disabled: false }).at(-1), event));
        await performAction(() => undefined);
    };
    const fireOnElement = async (element, event, ...values) => {
        fireEvent(await element, event, ...values);
        await performAction(() => undefined);
    };

    const app = {
        ...view,
        device,
        fireOnElement,
        press: (name, role = "button") => fireOnControl(role, name, "press"),
        longPress: (name) => fireOnControl("button", name, "longPress"),
        typeText: (label, text) => fireOnElement(app.findField(label), "changeText", text),
        findField: (label) => waitFor(() => getOnlyField(view, label)),
        openTab: (name) => app.press(new RegExp(`^${name}`), "tab"),
        chooseAction: (label) => chooseMenuOption(view, label),
        /** Returns the first part of the label of each visible row, in list order. */
        getRowTitles: (testId = "item-row") =>
            view
                .queryAllByTestId(testId)
                .map((row) => ({ title: row.props.accessibilityLabel.split(", ")[0], index: getListIndex(row) }))
                .sort((first, second) => first.index - second.index)
                .map((row) => row.title),
        expectRows: (titles, testId = "item-row") => waitFor(() => expect(app.getRowTitles(testId)).toEqual(titles)),
        async openSetting(name) {
            await app.openTab("Settings");
            await app.press(new RegExp(`^${name}`));
        },
        async saveNote(text, tags) {
            await app.press(/^New( note)?$/);
            await app.typeText("Text", text);
            await app.typeText("Tags", tags);
            await app.save();
        },
        async save() {
            await app.press("Save");
            await app.expectNoText("Save");
            device.clock.advance(1000);
        },
        async deleteOpenNote() {
            await app.press("More actions");
            await app.chooseAction("Delete");
            await app.chooseAction("Delete note");
            await view.findByText("Note deleted");
        },
        async pickFile(buttonName, content) {
            device.pickedFile = content;
            await app.openSetting("Backup & Import");
            await app.press(new RegExp(`^${buttonName}`));
        },
        expectText: async (text) => expect((await view.findAllByText(text))[0]).toBeOnTheScreen(),
        expectNoText: (text) => waitFor(() => expect(view.queryAllByText(text)).toHaveLength(0)),
        expectLabel: async (label) => expect((await view.findAllByLabelText(label))[0]).toBeOnTheScreen(),
        async enterPassword(password) {
            await app.typeText("Password", password);
            await app.press("Unlock");
            await app.expectNoText("Unlocking…");
        },
        async chooseNewPassword(password, submitLabel = "Set password") {
            await app.typeText("New password", password);
            await app.typeText("Confirm password", password);
            await app.press(submitLabel);
            await app.expectNoText("Saving…");
        },
        async startSync(role) {
            await app.openSetting("Sync");
            await app.press(role);
        },
        /** Returns the content of the QR code on the screen. */
        readCode: () => waitFor(() => view.UNSAFE_getByType(QRCode).props.value),
        scanCode: (code) => fireOnElement(view.findByTestId("camera"), "scan", code),
        async pickDay(label, day) {
            await app.press(new RegExp(`^${label}:`));
            await fireOnElement(view.findByTestId("calendar"), "change", new Date(`${day}T12:00`));
            if (Platform.OS === "ios") {
                await app.press("Done");
            }
        },
    };
    return app;
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getListIndex(element) {
    return element.props.index ?? getListIndex(element.parent);
}

/** A tab can have the same label as a field. */
function getOnlyField(view, label) {
    const fields = view.getAllByLabelText(label).filter((element) => element.type === "TextInput");
    expect(fields).toHaveLength(1);
    return fields[0];
}

/** Starts one app on each of `devices`. They share a tree, because events reach only the latest render. */
export async function startApps(...devices) {
    const { getAllByTestId, unmount } = render(
        <View>
            {devices.map((device, index) => (
                <View key={index} testID="device">
                    <App services={device.services} />
                </View>
            ))}
        </View>,
    );
    await waitFor(() =>
        devices.forEach((device) => expect(device.services.system.hideSplashScreen).toHaveBeenCalled()),
    );
    await performAction(() => undefined);
    return getAllByTestId("device").map((root, index) => buildDriver({ ...within(root), unmount }, devices[index]));
}

/** Starts the app on `device`, or on a fresh install. */
export async function startApp(device = undefined) {
    const [app] = await startApps(device ?? (await createTestDevice()));
    return app;
}

/** Starts the app on a device that holds `notes`, given oldest first as `[text, tags]`. */
export async function startAppWithNotes(...notes) {
    const device = await createTestDevice();
    for (const [text, tags] of notes) {
        await addItem(device.store, text, tags);
    }
    return startApp(device);
}

/** Starts the app on a device that holds one item locked with `PASSWORD`. */
export async function startAppWithSecret(text = "s3cret") {
    const device = await createTestDevice();
    await addLockedItem(device.store, text, "wifi");
    return startApp(device);
}
