import { mapInBatches, processInBatches } from "@/models/batches";

async function listBatches(values, batchSize, getWeight) {
    const batches = [];
    await processInBatches(values, batchSize, (batch, index) => void batches.push([index, ...batch]), getWeight);
    return batches;
}

test("passes consecutive slices with their start index", async () => {
    expect((await listBatches(["a", "b", "c"], 2)).map(String)).toEqual(["0,a,b", "2,c"]);
});

test("ends a batch when its weight reaches the batch size", async () => {
    expect((await listBatches([9, 1, 2, 1], 3, (value) => value)).map(String)).toEqual(["0,9", "1,1,2", "3,1"]);
});

test("lets a timer run once the time slice is used up", async () => {
    let time = performance.now();
    const spy = jest.spyOn(performance, "now").mockImplementation(() => (time += 50));
    let hasTimerRun = false;
    setTimeout(() => (hasTimerRun = true), 0);
    expect(await mapInBatches([1, 2], 1, () => hasTimerRun)).toEqual([false, true]);
    spy.mockRestore();
});
