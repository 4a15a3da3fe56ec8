import { addMonths } from "date-fns/addMonths";

import { encryptText } from "@/lock/cipher";
import { setPassword } from "@/lock/password";
import { getLocalMonth } from "@/models/due";
import { buildItem, formatTimestamp } from "@/models/item";
import type { Store } from "@/storage/store";
import { writeItems } from "@/storage/write-items";

/** Opens the locked sample notes. */
export const SAMPLE_PASSWORD = "tagleaf";

const HOUR_MS = 60 * 60 * 1000;

interface Sample {
    ageHours: number;
    tags: string;
    text: string;
    dueInMonths?: number;
    isLocked?: boolean;
}

const SAMPLES: Sample[] = [
    {
        ageHours: 0,
        tags: "recipe chicken",
        dueInMonths: 0,
        text: "Weeknight chicken curry\nhttps://cooking.example.com/curry\nHalve the chilli for the kids. Freezes well.",
    },
    { ageHours: 1.4, tags: "server work", text: "ssh -J bastion deploy@api-01" },
    { ageHours: 20, tags: "wifi home", isLocked: true, text: "amber-kettle-47-orchard" },
    {
        ageHours: 50,
        tags: "admin travel",
        dueInMonths: 2,
        text: "Renew passport\nTwo photos, old passport, form from the post office.",
    },
    { ageHours: 100, tags: "tax", text: "~/Documents/tax/2026/receipts" },
    { ageHours: 118, tags: "server root work", isLocked: true, text: "root / 9vQ!t2-Lm8#xw" },
    { ageHours: 190, tags: "Ёлка дом", text: "Ёлочные игрушки на чердаке" },
    { ageHours: 192, tags: "server logs work", text: "journalctl -u api --since today" },
    {
        ageHours: 310,
        tags: "dev sqlite",
        text: "How SQLite plans a query\nhttps://sqlite.example.org/queryplanner.html",
    },
    { ageHours: 520, tags: "server tls work", text: "Rotating TLS certificates\nhttps://wiki.example.com/ops/tls" },
    {
        ageHours: 700,
        tags: "Café travel",
        text: "Lisbon coffee\nThe one by the tram stop opens at seven. Ask for a bica.",
    },
    {
        ageHours: 930,
        tags: "server work",
        text: "Staging restarts every Sunday\nBetween 02:00 and 03:00, ask before you deploy.",
    },
    { ageHours: 1100, tags: "server nginx work", text: "/etc/nginx/sites-enabled/api" },
    { ageHours: 1300, tags: "home", dueInMonths: -2, text: "Book the boiler service" },
    { ageHours: 1500, tags: "serverless work", text: "Cold start checklist\nhttps://wiki.example.com/ops/cold-starts" },
    { ageHours: 1700, tags: "git dev", text: "git push --force-with-lease" },
    {
        ageHours: 2100,
        tags: "train travel",
        dueInMonths: 5,
        text: "Night train tickets go on sale\nhttps://rail.example.net/sleeper",
    },
    {
        ageHours: 2600,
        tags: "recipe soup",
        text: "Red lentil soup\nOne onion, two carrots, cumin, and lemon at the end.",
    },
];

/** Writes the sample notes, and sets `SAMPLE_PASSWORD` as the lock password. */
export async function writeSampleItems(store: Store): Promise<void> {
    const now = store.clock.getNow();
    const key = await setPassword(store, SAMPLE_PASSWORD);
    const items = await Promise.all(
        SAMPLES.map(async ({ ageHours, tags, text, dueInMonths, isLocked }) => {
            const dueTags = dueInMonths === undefined ? [] : [`due:${getLocalMonth(addMonths(now, dueInMonths))}`];
            const cipher = isLocked ? await encryptText(store.crypto, key, text) : null;
            const content = { text: isLocked ? "" : text, tags: [...tags.split(" "), ...dueTags], cipher };
            return buildItem(store.crypto.createUuid(), content, formatTimestamp(now - ageHours * HOUR_MS));
        }),
    );
    await store.write((transaction) => writeItems(transaction, items));
}
