import jsQR from "jsqr";

import { editItem } from "@/storage/item-actions";
import { decodePairingCode } from "@/sync/pairing-code";
import { startReceiving } from "@/sync/receiver";
import { startSending } from "@/sync/sender";

import { nodeNetwork } from "../../dev/node/network";
import { addItem, listItems, openTestStore } from "../support/store";
import { clickButton, expect, getRows, saveDraft, selectRow, submitPassword, test } from "./fixtures";
import { isPortOpen } from "./host-client";
import { PASSWORD, SECRET, writeNotes } from "./notes";

const LAPTOP_NOTE = { text: "Written on the laptop", tags: "laptop" };

async function showCode(page) {
    await page.keyboard.press("5");
    return page.locator(".pairing code").textContent();
}

async function pasteCode(page, code) {
    await page.keyboard.press("5");
    await page.getByLabel("Or paste another computer’s code").fill(code);
    await page.keyboard.press("Enter");
}

/** Does what the phone's Send does after it scans the page's code. */
async function sendFromPhone(page, store) {
    const code = await showCode(page);
    const state = await new Promise((resolve) =>
        startSending({ store, network: nodeNetwork }, code, (next) => /done|failed/.test(next.status) && resolve(next)),
    );
    expect(state.status).toBe("done");
    await page.getByRole("heading", { name: "Both devices are in sync" }).waitFor();
}

test("the QR code holds the code that is shown as text", async ({ page, openApp }) => {
    await openApp([]);
    const code = await showCode(page);
    const pixels = await page.getByRole("img", { name: "Sync code" }).evaluate((svg) => {
        const context = new OffscreenCanvas(400, 400).getContext("2d");
        context.fillStyle = "white";
        context.fillRect(0, 0, 400, 400);
        context.fillStyle = "black";
        context.scale(400 / svg.viewBox.baseVal.width, 400 / svg.viewBox.baseVal.width);
        context.fill(new Path2D(svg.firstElementChild.getAttribute("d")));
        return context.getImageData(0, 0, 400, 400).data.join();
    });
    expect(jsQR(Uint8ClampedArray.from(pixels.split(",")), 400, 400).data).toBe(code);
});

test("a phone that scans the code ends with the same notes, locked ones included", async ({ page, openApp, note }) => {
    await openApp([LAPTOP_NOTE]);
    const phone = await openTestStore();
    await writeNotes(phone);
    await sendFromPhone(page, phone);
    expect((await listItems(phone)).map(({ text }) => text)).toContain(LAPTOP_NOTE.text);

    await clickButton(page, "Done");
    await selectRow(page, "Router");
    await page.keyboard.press("l");
    await submitPassword(page, PASSWORD);
    await clickButton(page, "Use this password on this device");
    await expect(note).toContainText(SECRET);
});

test("a pasted code syncs with a device that is receiving", async ({ page, openApp }) => {
    await openApp();
    const phone = await openTestStore();
    const code = await new Promise((resolve) =>
        startReceiving({ store: phone, network: nodeNetwork }, (state) => state.code && resolve(state.code)),
    );
    await pasteCode(page, ` ${code} `);
    await page.getByRole("heading", { name: "Both devices are in sync" }).waitFor();
    expect(await listItems(phone)).toContainEqual(expect.objectContaining({ title: "Router", locked: true, text: "" }));
});

test("two computers sync", async ({ page, context, openApp, rows }, testInfo) => {
    await openApp([LAPTOP_NOTE]);
    const otherTab = await context.newPage();
    await openApp([{ text: "Written at the desk", tags: "desk" }], {
        tab: otherTab,
        directory: testInfo.outputPath("desk"),
    });
    await pasteCode(otherTab, await showCode(page));
    await clickButton(otherTab, "Done");
    await clickButton(page, "Done");
    await expect(rows).toHaveCount(2);
    await expect(getRows(otherTab)).toHaveCount(2);
});

test("a note that changed on both devices is combined, and the result reaches the phone", async ({
    page,
    openApp,
    draft,
}) => {
    await openApp([]);
    const phone = await openTestStore();
    const { id } = await addItem(phone, "Door codes", "home");
    await sendFromPhone(page, phone);
    await clickButton(page, "Done");
    await selectRow(page, "Door codes");
    await page.keyboard.press("e");
    await draft.fill("Door codes\nGarage 9999");
    await saveDraft(page);
    await editItem(phone, id, { text: "Door codes\nShed 2468" });

    await sendFromPhone(page, phone);
    await clickButton(page, "Review");
    await expect(page.locator("mark")).toHaveText(["Shed 2468", "Garage 9999"]);
    await clickButton(page, "Combine in the editor");
    await draft.waitFor();
    await saveDraft(page);
    await page.getByText("All reviewed").waitFor();
    await sendFromPhone(page, phone);
    expect(await listItems(phone)).toMatchObject([{ text: "Door codes\nShed 2468\nGarage 9999" }]);
});

test("the sync port is open only while the code is shown", async ({ page, openApp }) => {
    await openApp([]);
    const { port } = decodePairingCode(await showCode(page));
    expect(await isPortOpen(port)).toBe(true);
    await page.keyboard.press("1");
    await expect.poll(() => isPortOpen(port)).toBe(false);
});

test("a code that no longer listens gives a failure that mentions a firewall", async ({ page, openApp }) => {
    await openApp([]);
    // Connecting ends this page's own session, which closes the port that the code names.
    await pasteCode(page, await showCode(page));
    await expect(page.getByRole("main")).toContainText(/Could not connect.*firewall/);
});

test("text that is not a code is refused in place", async ({ page, openApp }) => {
    await openApp([]);
    await pasteCode(page, "hello");
    await expect(page.getByRole("alert")).toContainText("Paste the whole code");
});

test("choosing another address gives a code for it", async ({ page, openApp }) => {
    await openApp([], { syncHosts: ["127.0.0.1", "127.0.0.2"] });
    expect(decodePairingCode(await showCode(page)).host).toBe("127.0.0.1");
    await page.getByLabel("Network").selectOption("127.0.0.2");
    await expect(page.locator(".pairing code")).toContainText(":127.0.0.2:");
    await expect(page.getByLabel("Network")).toHaveValue("127.0.0.2");
});

test("a computer with no network says to connect", async ({ page, openApp }) => {
    await openApp([], { syncHosts: [] });
    await page.keyboard.press("5");
    await expect(page.getByRole("main")).toContainText("Connect both devices to the same Wi-Fi");
});

test("opening the editor closes the sync port", async ({ page, openApp }) => {
    await openApp([]);
    const { port } = decodePairingCode(await showCode(page));
    await page.keyboard.press("n");
    await expect.poll(() => isPortOpen(port)).toBe(false);
});
