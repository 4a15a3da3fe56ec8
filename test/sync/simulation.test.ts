import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { pickValue } from "../../dev/seeded-items";
import { listItems } from "../support/store";
import {
    readAllConflicts,
    readAllDeletedEntries,
    readAllItems,
    readEarlierVersions,
    syncStores,
} from "../support/sync";
import { ACTIONS, openSimulation, readStoredBytes, readText } from "./simulated-devices";

const SEEDS = Array.from({ length: Number(process.env.SEED_COUNT ?? 4) }, (_, index) => index + 1);
const STEP_COUNT = 150;
const STEP_DURATIONS_MS = [0, 1, 1000, 60_000];
const ACTION_NAMES = [...Object.keys(ACTIONS), "edit", "edit", "toggleLock", "sync", "sync"];
const LOCAL_ACTION_NAMES = ACTION_NAMES.filter((name) => name !== "sync" && name !== "interruptedSync");

let directory, simulation;

beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "tagleaf-simulation-"));
});

afterEach(async () => {
    await Promise.all(simulation.devices.map((device) => device.store.close()));
    rmSync(directory, { recursive: true });
});

/** Runs random actions on random devices, and `checkStep` after each. */
async function runSimulation(seed, checkStep = async () => undefined) {
    simulation = await openSimulation(directory, seed);
    const { random, clock, devices } = simulation;
    for (let step = 0; step < STEP_COUNT; step++) {
        const actionName = pickValue(random, ACTION_NAMES);
        clock.advance(pickValue(random, STEP_DURATIONS_MS));
        await ACTIONS[actionName](simulation, pickValue(random, devices));
        await checkStep(step, actionName);
    }
}

/** A deleted text whose note came back from an older copy is an earlier version, which need not last. */
async function discardReplacedDeletions() {
    for (const { store } of simulation.devices) {
        for (const { id } of await listItems(store)) {
            for (const { item } of await readEarlierVersions(store, id)) {
                const text = await readText(simulation, item);
                if (simulation.deletedTexts.has(text)) {
                    simulation.discardedTexts.add(text);
                }
            }
        }
    }
}

/** Returns the typed texts that no user discarded, and that are not live, deleted or in conflict on any device. */
async function findLostTexts() {
    const keptTexts = new Set(simulation.discardedTexts);
    for (const { store } of simulation.devices) {
        const entries = [...(await readAllDeletedEntries(store)), ...(await readAllConflicts(store))];
        for (const item of [...(await listItems(store)), ...entries.map((entry) => entry.item)]) {
            keptTexts.add(await readText(simulation, item));
        }
    }
    return [...simulation.typedTexts.keys()].filter((text) => !keptTexts.has(text));
}

/** Returns the texts of locked items that are readable in the files of `device`, other than in a conflict. */
async function findExposedTexts(device) {
    const lockedIds = (await readAllItems(device.store)).filter((item) => item.locked).map((item) => item.id);
    const conflictTexts = (await readAllConflicts(device.store)).map((conflict) => conflict.item.text);
    const storedBytes = await readStoredBytes(device);
    return [...simulation.typedTexts]
        .filter(([text, id]) => lockedIds.includes(id) && !conflictTexts.includes(text) && storedBytes.includes(text))
        .map(([text]) => text);
}

describe.each(SEEDS)("three devices with skewed clocks, seed %i", (seed) => {
    test("converge", async () => {
        await runSimulation(seed);
        const [first, second, third] = simulation.devices.map((device) => device.store);
        for (const peer of [second, third, second]) {
            await syncStores(first, peer);
        }

        const items = await readAllItems(first);
        expect(items).not.toEqual([]);
        expect([await readAllItems(second), await readAllItems(third)]).toEqual([items, items]);
    });

    test("lose no typed text", () =>
        runSimulation(seed, async (step, actionName) => {
            await discardReplacedDeletions();
            expect({ step, actionName, lostTexts: await findLostTexts() }).toEqual({ step, actionName, lostTexts: [] });
        }));

    test("expose no text of a locked note, outside a conflict", () =>
        runSimulation(seed, async (step, actionName) => {
            for (const device of simulation.devices) {
                expect({ step, actionName, texts: await findExposedTexts(device) }).toEqual({
                    step,
                    actionName,
                    texts: [],
                });
            }
        }));

    test("have no conflict when each change follows a sync with the device that made the last", async () => {
        simulation = await openSimulation(directory, seed);
        const { random, clock, devices } = simulation;
        let activeDevice = devices[0];
        for (let step = 0; step < STEP_COUNT; step++) {
            const nextDevice = random() < 0.3 ? pickValue(random, devices) : activeDevice;
            if (nextDevice !== activeDevice) {
                await syncStores(activeDevice.store, nextDevice.store);
                activeDevice = nextDevice;
            }
            clock.advance(pickValue(random, STEP_DURATIONS_MS));
            await ACTIONS[pickValue(random, LOCAL_ACTION_NAMES)](simulation, activeDevice);
            // Restoring an older, locked copy does not follow the deleted text, which it would erase.
            const conflicts = await readAllConflicts(activeDevice.store);
            const unexpectedConflicts = conflicts.filter(({ item }) => !simulation.deletedTexts.has(item.text));
            expect({ step, unexpectedConflicts }).toEqual({ step, unexpectedConflicts: [] });
        }
    });
});
