import { useState, useSyncExternalStore, type PropsWithChildren, type ReactNode } from "react";

import { createLockSession, type LockSession, type LockState } from "@/lock/lock-session";
import { createPromptController, type LockPrompt, type PromptController } from "@/lock/prompt-controller";

import { createRequiredContext } from "./required-context";
import { useVisibilityEffect } from "./use-visibility-effect";

const [LockContext, useLockSession] = createRequiredContext<LockSession>("LockContext");
const [PromptContext, usePromptController] = createRequiredContext<PromptController>("PromptContext");

export { useLockSession, usePromptController };

/** Returns the session's state, and renders again when it changes. */
export function useLockState(): LockState {
    const session = useLockSession();
    return useSyncExternalStore(session.subscribe, session.getState);
}

/** Returns the prompt that the interface has to show, or null. */
export function useOpenPrompt(): LockPrompt | null {
    const controller = usePromptController();
    return useSyncExternalStore(controller.subscribe, controller.getPrompt);
}

/** Provides the lock session and the prompts. The session is cleared when the app goes to the background. */
export function LockProvider({ children }: PropsWithChildren): ReactNode {
    const [session] = useState(createLockSession);
    const [controller] = useState(createPromptController);

    useVisibilityEffect("background", session.clear);

    return (
        <LockContext value={session}>
            <PromptContext value={controller}>{children}</PromptContext>
        </LockContext>
    );
}
