import { useState, useSyncExternalStore, type PropsWithChildren, type ReactNode } from "react";

import { createLockSession, type LockSession, type LockState } from "@/lock/lock-session";

import { createRequiredContext } from "./required-context";
import { useVisibilityEffect } from "./use-visibility-effect";

const [LockContext, useLockSession] = createRequiredContext<LockSession>("LockContext");

export { useLockSession };

/** Returns the session's state, and renders again when it changes. */
export function useLockState(): LockState {
    const session = useLockSession();
    return useSyncExternalStore(session.subscribe, session.getState);
}

/** Provides the lock session, and clears it when the app goes to the background. */
export function LockProvider({ children }: PropsWithChildren): ReactNode {
    const [session] = useState(createLockSession);

    useVisibilityEffect("background", session.clear);

    return <LockContext value={session}>{children}</LockContext>;
}
