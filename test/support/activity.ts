/** A result takes one timer turn to reach TanStack Query's observers, and React one more to render it. */
const IDLE_TURN_COUNT = 2;

const pendingCalls = new Set();
let callCount = 0;

/** Returns a copy of `service` whose asynchronous methods in `methodNames` delay `waitForIdle`. */
export function trackCalls(service, methodNames) {
    const trackedService = { ...service };
    for (const name of methodNames) {
        trackedService[name] = async (...values) => {
            const call = service[name](...values);
            callCount += 1;
            pendingCalls.add(call);
            try {
                return await call;
            } finally {
                pendingCalls.delete(call);
            }
        };
    }
    return trackedService;
}

/** Resolves once no tracked call is pending and none has begun for `IDLE_TURN_COUNT` turns of the event loop. */
export async function waitForIdle() {
    let idleTurnCount = 0;
    while (idleTurnCount < IDLE_TURN_COUNT) {
        const previousCallCount = callCount;
        await Promise.allSettled(pendingCalls);
        await new Promise((resolve) => setTimeout(resolve, 0));
        idleTurnCount = callCount === previousCallCount ? idleTurnCount + 1 : 0;
    }
}
