import { useState } from "react";

import { useLockSession, useLockState } from "@/context/lock-context";
import { useLockPrompts } from "@/hooks/use-lock-prompts";
import { useScreenProtection } from "@/actions/use-screen-protection";
import type { Item } from "@/models/item";

export interface DraftMask {
    isMasked: boolean;
    /** Asks for the password while the draft is masked. Resolves to whether the draft is visible afterward. */
    requestAccess(): Promise<boolean>;
}

/** Masks a secret draft when the app goes to the background. `requestAccess` must precede turning the lock on. */
export function useDraftMask(item: Item | null, isLockOn: boolean): DraftMask {
    const session = useLockSession();
    const { epoch } = useLockState();
    const { requestKey, requestText } = useLockPrompts();
    const [accessEpoch, setAccessEpoch] = useState(epoch);
    const isSecret = isLockOn || item?.locked === true;
    const isMasked = isSecret && epoch !== accessEpoch;
    useScreenProtection(isSecret);

    async function requestAccess(): Promise<boolean> {
        if (isMasked && (await (item?.locked ? requestText(item) : requestKey("save"))) === null) {
            return false;
        }
        setAccessEpoch(session.getState().epoch);
        return true;
    }

    return { isMasked, requestAccess };
}
