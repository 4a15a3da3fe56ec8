import { useEffect, useState, useSyncExternalStore, type PropsWithChildren, type ReactNode } from "react";
import { AppState } from "react-native";

import { createLockSession, type LockSession, type LockState } from "@/lock/lock-session";

import { createRequiredContext } from "./required-context";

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

    useEffect(() => {
        // iOS is only "inactive" during password autofill, which must not end the unlock that it serves.
        const subscription = AppState.addEventListener("change", (status) => {
            if (status === "background") {
                session.clear();
            }
        });
        return () => subscription.remove();
    }, [session]);

    return <LockContext value={session}>{children}</LockContext>;
}
