import { waitFor } from "@testing-library/react-native";

import { startAppWithSecret } from "../support/app";

test("five wrong passwords block input for 30 seconds", async () => {
    const app = await startAppWithSecret();
    await app.press(/^Locked note/);
    await app.press("Show text");

    for (let attempt = 1; attempt <= 5; attempt += 1) {
        await app.enterPassword(`wrong ${attempt}`);
        await app.expectText("Wrong password");
    }

    await app.expectText("Too many tries. Try again in 0:30.");
    app.device.clock.advance(29_000);
    await app.expectText("Too many tries. Try again in 0:01.");
    expect(await app.findField("Password")).toBeDisabled();
    app.device.clock.advance(1000);
    await waitFor(async () => expect(await app.findField("Password")).toBeEnabled());
});
