import { startApp } from "../support/app";

test("a fresh install shows that nothing is saved, with a New button", async () => {
    const app = await startApp();

    expect(await app.findByText("Nothing saved yet")).toBeOnTheScreen();
    expect(app.getByRole("button", { name: "New" })).toBeOnTheScreen();
});
