import { useSyncExternalStore } from "react";

import { useCoreServices } from "@/context/services-context";

const POLL_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
    const timer = setInterval(onTick, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
}

/** Returns the time left until `deadline`, in ms rounded up to whole seconds. It is 0 for a past or null deadline. */
export function useRemainingTime(deadline: number | null): number {
    const { clock } = useCoreServices();
    return useSyncExternalStore(subscribeToTicks, () =>
        deadline === null ? 0 : Math.max(0, Math.ceil((deadline - clock.getNow()) / 1000) * 1000),
    );
}
