import { describeExposingCopies, describeLocation, findBackupAlert, summarizeStatus } from "@/backup/backup-messages";
import { postponeReminder, readBackupStatus, trackExport } from "@/backup/backup-status";
import { createDateFormatter } from "@/models/date-formatter";
import { DirectoryAccessError, DirectoryFullError, DirectoryMissingError } from "@/services/backup-directory";
import { deleteItems, editItem } from "@/storage/item-actions";
import { setItemTag } from "@/storage/item-tag-actions";
import { writeSetting } from "@/storage/settings";

import { createMemoryBackupDirectory, MEMORY_LOCATION } from "../../dev/memory-backup-directory";
import { addItem, openTestStore } from "../support/store";
import { CIPHER } from "./arbitraries";
import { backUpStore, DAY_MS } from "./backup-support";

const REGION = { locale: "en-GB", timeZone: "UTC", uses24HourClock: true };
const IDLE = { isWriting: false, failure: null };

let store;
let soup;
let curry;

beforeEach(async () => {
    store = await openTestStore();
    soup = await addItem(store, "Soup", "recipe");
    curry = await addItem(store, "Curry", "recipe");
});
afterEach(() => store.close());

const readStatus = () => store.read(readBackupStatus);
const backUp = () => backUpStore(store, createMemoryBackupDirectory());
const exportWithOutcome = (outcome) => trackExport(store, async () => outcome);
const setLocation = (location) => store.write((transaction) => writeSetting(transaction, "backupLocation", location));
const readAlert = async (activity = IDLE) => findBackupAlert(await readStatus(), activity, store.clock.getNow());

async function readSummary(activity = IDLE) {
    return summarizeStatus(await readStatus(), activity, createDateFormatter(REGION, store.clock.getNow()));
}

describe("the status", () => {
    test("says that there is no copy yet", async () => {
        expect(await readSummary()).toMatchObject({ kind: "unprotected", title: "2 notes not backed up" });
    });

    test("says that there is nothing to back up", async () => {
        await deleteItems(store, [soup.id, curry.id]);
        expect(await readSummary()).toMatchObject({ kind: "empty" });
    });

    test("says when all notes were backed up", async () => {
        await backUp();
        expect(await readSummary()).toEqual({
            kind: "safe",
            title: "All 2 notes backed up",
            message: "Today, 09:41 · checked after writing",
            remedy: null,
        });
    });

    test.each([
        ["an edit", () => editItem(store, soup.id, { text: "Stew" })],
        ["a tag change", () => setItemTag(store, soup.id, "pinned", true)],
        ["a deletion", () => deleteItems(store, [soup.id])],
        ["a new note", () => addItem(store, "Stew", "recipe")],
    ])("counts %s after a backup", async (_, change) => {
        await backUp();
        await change();
        expect(await readSummary()).toMatchObject({ title: "1 note changed since the last backup" });
    });

    test("counts a note once, however often it changed", async () => {
        await editItem(store, soup.id, { text: "Stew" });
        expect(await readStatus()).toMatchObject({ changedCount: 2 });
    });

    test("offers to back up now while automatic backup is on", async () => {
        await setLocation(MEMORY_LOCATION);
        expect(await readSummary()).toMatchObject({ kind: "pending", remedy: "backUpNow" });
    });

    test("says that a backup is being written", async () => {
        expect(await readSummary({ ...IDLE, isWriting: true })).toMatchObject({ title: "Backing up 2 notes…" });
    });

    test.each([
        [new DirectoryMissingError(), "chooseDirectory"],
        [new DirectoryAccessError(), "chooseDirectory"],
        [new DirectoryFullError(), "retry"],
    ])("names the failure %s and the last good copy", async (error, remedy) => {
        await backUp();
        const message = `${error.message} Last good copy: today, 09:41.`;
        expect(await readSummary({ ...IDLE, failure: { error } })).toMatchObject({ kind: "failed", message, remedy });
    });
});

describe("an export", () => {
    test("that was saved counts as a copy", async () => {
        await exportWithOutcome("saved");
        expect(await readSummary()).toMatchObject({ kind: "safe", title: "All 2 notes exported" });
    });

    test("that was canceled changes nothing", async () => {
        const status = await readStatus();
        await exportWithOutcome("canceled");
        expect(await readStatus()).toEqual(status);
    });

    test("that was handed over is named, but is no copy", async () => {
        await exportWithOutcome("handedOver");
        expect(await readSummary()).toMatchObject({
            title: "2 notes not backed up",
            message: "An export was handed to another app today. Tagleaf cannot tell whether it was saved.",
        });
    });

    test("that was handed over is not named after a later backup", async () => {
        await exportWithOutcome("handedOver");
        store.clock.advance(1000);
        await backUp();
        await addItem(store, "Stew", "recipe");
        expect(await readSummary()).toMatchObject({ message: "Last backup: today, 09:41" });
    });

    test("does not cover a change that is made while its sheet is open", async () => {
        await trackExport(store, () => addItem(store, "Stew", "recipe").then(() => "saved"));
        expect(await readStatus()).toMatchObject({ changedCount: 1 });
    });
});

describe("the reminder", () => {
    const moveClock = (dayCount, offsetMs = 0) =>
        store.clock.setNow(Date.parse(soup.updatedAt) + dayCount * DAY_MS + offsetMs);

    test("is absent until the oldest change is 14 days old", async () => {
        moveClock(14, -1);
        expect(await readAlert()).toBeNull();
    });

    test("appears when the oldest change is 14 days old", async () => {
        moveClock(14);
        expect(await readAlert()).toEqual({ kind: "reminder", message: "2 notes not backed up" });
    });

    test("is not delayed by editing the same notes again", async () => {
        moveClock(14);
        await Promise.all([soup, curry].map(({ id }) => editItem(store, id, { text: "Stew" })));
        expect(await readAlert()).toMatchObject({ kind: "reminder" });
    });

    test("is absent when the last backup is old but nothing has changed", async () => {
        await backUp();
        moveClock(400);
        expect(await readAlert()).toBeNull();
    });

    test("is absent when there are no notes", async () => {
        await deleteItems(store, [soup.id, curry.id]);
        moveClock(400);
        expect(await readAlert()).toBeNull();
    });

    describe.each([
        ["postponing it", () => postponeReminder(store)],
        ["handing an export over", () => exportWithOutcome("handedOver")],
    ])("after %s", (_, postpone) => {
        beforeEach(async () => {
            moveClock(20);
            await postpone();
        });

        test("is absent for 14 days", async () => {
            moveClock(34, -1);
            expect(await readAlert()).toBeNull();
        });

        test("then returns", async () => {
            moveClock(34);
            expect(await readAlert()).toMatchObject({ kind: "reminder" });
        });
    });

    test("gives way to a failure", async () => {
        moveClock(14);
        expect(await readAlert({ ...IDLE, failure: { error: new DirectoryFullError() } })).toMatchObject({
            kind: "failure",
        });
    });
});

describe("the backup directory", () => {
    beforeEach(async () => {
        await setLocation(MEMORY_LOCATION);
        await backUp();
    });

    test("is described with its number of copies", async () => {
        expect(describeLocation(await readStatus())).toBe("Documents / Tagleaf · 1 copy");
    });

    test("is described without the copies of another one", async () => {
        await setLocation({ reference: "other", label: "Card" });
        expect(describeLocation(await readStatus())).toBe("Card");
    });

    test("has no warning while no note was locked", async () => {
        expect(describeExposingCopies(await readStatus())).toBeNull();
    });

    test.each([
        ["on", MEMORY_LOCATION, "The next copy replaces them."],
        ["off", null, "Delete them, or back up to that folder again."],
    ])("has a warning after a lock while backup is %s", async (_, location, expectedRemedy) => {
        await setLocation(location);
        await editItem(store, soup.id, { text: "", cipher: CIPHER });
        expect(describeExposingCopies(await readStatus())).toContain(expectedRemedy);
    });
});
