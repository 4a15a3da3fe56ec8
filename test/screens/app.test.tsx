import { waitFor } from "@testing-library/react-native";

import { PALETTES } from "@/styles/colors";

import { startApp } from "../support/app";
import { createTestDevice } from "../support/test-device";

test("the chosen theme applies again after a restart", async () => {
    const app = await startApp();
    await app.openTab("Settings");
    await app.press("Dark", "radio");
    app.unmount();
    const { applyTheme } = app.device.services.system;
    applyTheme.mockClear();

    await startApp(app.device);

    await waitFor(() => expect(applyTheme.mock.calls).toEqual([["dark", "dark", PALETTES.dark.background]]));
});

test("a database from a newer version shows an error screen", async () => {
    const device = await createTestDevice();
    await device.database.execute("PRAGMA user_version = 999");

    const app = await startApp(device);

    await app.expectText("Could not open your notes");
    await app.expectText(/newer version of Tagleaf/);
});

test("a database that failed to open can be opened on retry", async () => {
    const device = await createTestDevice();
    jest.spyOn(device.services, "openDatabase").mockRejectedValueOnce(new Error("unable to open database file"));
    const app = await startApp(device);

    await app.press("Try again");

    await app.expectText("Nothing saved yet");
});

test("a render error shows a screen from which the app recovers", async () => {
    const app = await startApp();
    jest.mocked(console.error).mockImplementation(() => undefined);
    app.device.services.datePicker.Calendar = () => {
        throw new Error("native view is missing");
    };
    await app.openTab("Timeline");
    await app.press(/^From:/);
    await app.expectText("Tagleaf ran into a problem");

    await app.press("Try again");

    await app.expectText("Nothing saved yet");
});

test.each(["Searching", "Locking", "Reminders", "Projects", "Sync", "Backup and export"])(
    "Help has the section %s",
    async (title) => {
        const app = await startApp();

        await app.openSetting("Help");

        expect(await app.findByRole("heading", { name: title })).toBeOnTheScreen();
    },
);
