import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { pickValue } from "../../dev/seeded-items";
import { listItems } from "../support/store";
import { readAllDeletedEntries, readAllItems, syncStores } from "../support/sync";
import { ACTIONS, openSimulation, readStoredBytes, readText } from "./simulated-devices";

const SEEDS = Array.from({ length: 8 }, (_, index) => index + 1);
const STEP_COUNT = 120;
const ACTION_NAMES = [...Object.keys(ACTIONS), "edit", "edit", "toggleLock", "sync", "sync"];

/** Returns each live item and Recently deleted copy of `device`, with its readable `text`. */
async function readVersions(simulation, { store }) {
    const deletedItems = (await readAllDeletedEntries(store)).map((entry) => ({ ...entry.item, isLive: false }));
    const liveItems = (await listItems(store)).map((item) => ({ ...item, isLive: true }));
    return Promise.all(
        [...liveItems, ...deletedItems].map(async (item) => ({ ...item, text: await readText(simulation, item) })),
    );
}

function findLockedIds(versions) {
    return new Set(versions.filter((version) => version.isLive && version.locked).map((version) => version.id));
}

/** The texts that are no longer live or in Recently deleted, except those of notes that are now locked. */
function findLostTexts(previousVersions, versions) {
    const lockedIds = findLockedIds(versions);
    const texts = new Set(versions.map((version) => version.text));
    return previousVersions.filter(({ id, text }) => !texts.has(text) && !lockedIds.has(id)).map(({ text }) => text);
}

/** The texts in `storedBytes` that only ever belonged to notes that are now locked. Restore can copy a text. */
function findExposedTexts(versionHistory, versions, storedBytes) {
    const lockedIds = findLockedIds(versions);
    const allowedTexts = new Set(versionHistory.filter(({ id }) => !lockedIds.has(id)).map(({ text }) => text));
    const texts = new Set(versionHistory.map(({ text }) => text));
    return [...texts].filter((text) => !allowedTexts.has(text) && storedBytes.includes(text));
}

let directory, simulation, snapshotsByDevice;

/** Asserts the rules that hold after every action, on every device. */
async function checkDevices(actionName) {
    for (const [device, snapshots] of snapshotsByDevice) {
        const versions = await readVersions(simulation, device);
        const lostTexts = actionName === "edit" ? [] : findLostTexts(snapshots.at(-1), versions);
        snapshots.push(versions);
        const exposedTexts = findExposedTexts(snapshots.flat(), versions, await readStoredBytes(device));
        expect({ actionName, lostTexts, exposedTexts }).toEqual({ actionName, lostTexts: [], exposedTexts: [] });
    }
}

beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "tagleaf-simulation-"));
});

afterEach(async () => {
    await Promise.all(simulation.devices.map((device) => device.store.close()));
    rmSync(directory, { recursive: true });
});

test.each(SEEDS)("three devices converge, lose no text and expose no locked text, with seed %i", async (seed) => {
    simulation = await openSimulation(directory, seed);
    const { random, clock, devices } = simulation;
    snapshotsByDevice = new Map(devices.map((device) => [device, [[]]]));

    for (let step = 0; step < STEP_COUNT; step++) {
        const actionName = pickValue(random, ACTION_NAMES);
        clock.advance(pickValue(random, [0, 1, 1000, 60_000]));
        await ACTIONS[actionName](simulation, pickValue(random, devices));
        await checkDevices(actionName);
    }
    const [first, second, third] = devices.map((device) => device.store);
    for (const peer of [second, third, second]) {
        await syncStores(first, peer);
        await checkDevices("sync");
    }

    const items = await readAllItems(first);
    expect(items).not.toEqual([]);
    expect([await readAllItems(second), await readAllItems(third)]).toEqual([items, items]);
    const { sender, receiver } = await syncStores(second, third);
    expect([sender.summary.sentCount, receiver.summary.sentCount]).toEqual([0, 0]);
});
