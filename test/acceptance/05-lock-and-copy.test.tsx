import { startApp } from "../support/app";

test("Copy on a locked note opens Unlock, then copies the text", async () => {
    const app = await startApp();
    await app.openSetting("Lock password");
    await app.chooseNewPassword("correct horse");
    await app.openTab("Search");
    await app.press("New");
    await app.typeText("Text", "hunter2 ");
    await app.typeText("Tags", "wifi");
    await app.press("Lock this note", "switch");
    await app.save();

    await app.press(/^Locked note/);
    await app.press("Copy");
    await app.findField("Password");
    expect(app.device.clipboard).toBeNull();
    await app.enterPassword("correct horse");

    await app.expectText("Copied");
    expect(app.device.clipboard).toEqual({ text: "hunter2 ", isSecret: true });
});
