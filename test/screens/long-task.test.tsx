import { act, renderHook } from "@testing-library/react-native";

import { ProgressProvider, useProgressState, useRunLongTask } from "@/context/progress-context";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a task that reports half of its work after 300 ms, and ends after 400 ms. */
function startLongTask() {
    const { result } = renderHook(() => ({ runLongTask: useRunLongTask(), ...useProgressState() }), {
        wrapper: ProgressProvider,
    });
    const onSettled = jest.fn();
    void result.current
        .runLongTask("Reading…", (onProgress) => {
            setTimeout(() => onProgress(1, 2, "Saving…"), 300);
            return new Promise((resolve) => setTimeout(resolve, 400));
        })
        .then(onSettled);
    return { result, onSettled };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test("a long task shows the label of its phase", async () => {
    const { result } = startLongTask();

    await advanceTime(300);

    expect(result.current.progress).toMatchObject({ label: "Saving…", completedCount: 1, totalCount: 2 });
});

test("the overlay is gone before the caller can open a sheet", async () => {
    const { result, onSettled } = startLongTask();

    await advanceTime(400);
    expect(result.current.progress).toBeNull();
    expect(onSettled).not.toHaveBeenCalled();

    await advanceTime(150);
    expect(onSettled).toHaveBeenCalled();
});
