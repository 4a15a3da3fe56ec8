import { mkdirSync } from "node:fs";
import { join } from "node:path";

import { buildDesktopFile } from "@/export/desktop-page";
import { buildExportFile } from "@/export/export-file";
import { encryptText } from "@/lock/cipher";
import { setPassword } from "@/lock/password";
import { createItem } from "@/storage/item-actions";

import { readOutputFile } from "../support/read-output";
import { openTestStore, START_TIME } from "../support/store";

const DAY_MS = 24 * 60 * 60 * 1000;

export const PASSWORD = "open sesame";
export const SECRET = "correct-horse-battery";

/** Newest first, one day apart, from 9 January 2027. */
export const NOTES = [
    { text: "Chicken curry\nhttps://cooking.example.com/curry\nFreezes well.", tags: "recipe chicken due:2027-01" },
    { text: "Soup", tags: "recipe" },
    { text: "ssh deploy@host", tags: "server" },
    { text: `Username: admin\nPassword: ${SECRET}`, tags: "wifi", title: "Router" },
    { text: "Renew passport\nAsk about the recipe for a photo.", tags: "Café due:2027-03" },
    { text: "Boiler service\n- [ ] Call\n- [ ] Pay", tags: "home due:2026-11" },
];

/** Saves `notes` in `store`. One with a `title` is locked with `PASSWORD`. */
export async function writeNotes(store, notes = NOTES) {
    const key = notes.some((note) => note.title !== undefined) ? await setPassword(store, PASSWORD) : null;
    for (const [index, { text, tags, title }] of notes.entries()) {
        store.clock.setNow(START_TIME - (index + 1) * DAY_MS);
        const cipher = title === undefined ? null : await encryptText(store.crypto, key, text);
        await createItem(store, { title, text, tags: tags.split(" "), cipher });
    }
    store.clock.setNow(START_TIME);
}

/** Returns the path of the host's database, whose directory then exists. */
export function prepareDatabasePath(dataDirectory) {
    mkdirSync(dataDirectory, { recursive: true });
    return join(dataDirectory, "tagleaf.db");
}

/** Runs `task` on the store in `dataDirectory`. No host may be writing to it. */
export async function withStoredNotes(dataDirectory, task) {
    const store = await openTestStore({ path: prepareDatabasePath(dataDirectory) });
    try {
        return await task(store);
    } finally {
        await store.close();
    }
}

/** Returns the export of `notes` as text and as the desktop page. */
export async function exportNotes(pageHtml, notes = NOTES) {
    const store = await openTestStore();
    await writeNotes(store, notes);
    const exportFile = buildExportFile(store);
    const text = await readOutputFile(exportFile);
    const html = await readOutputFile(buildDesktopFile(pageHtml, exportFile, START_TIME));
    await store.close();
    return { text, html };
}
