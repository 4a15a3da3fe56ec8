import { useLockSession } from "@/context/lock-context";
import { useStore } from "@/context/store-context";
import type { LockKey } from "@/lock/cipher";
import { getVisibleText } from "@/lock/lock-session";
import { readVerifier } from "@/lock/password";
import type { Item } from "@/models/item";
import { useStackNavigation } from "@/routing/routes";

/** Each function opens a password screen only when it has to. Null or false means that the user canceled. */
export interface LockPrompts {
    requestText(item: Item): Promise<string | null>;
    requestKey(purpose: "save" | "draft"): Promise<LockKey | null>;
    /** Asks for a first password when none is set. */
    ensurePassword(): Promise<boolean>;
}

/** Returns the functions that take an action through Unlock and then let it continue. */
export function useLockPrompts(): LockPrompts {
    const navigation = useStackNavigation();
    const session = useLockSession();
    const store = useStore();

    /** The password screens put their result in the session, so no secret passes through navigation state. */
    function waitForReturn(): Promise<void> {
        return new Promise((resolve) => {
            const unsubscribe = navigation.addListener("focus", () => {
                unsubscribe();
                resolve();
            });
        });
    }

    async function ensurePassword(): Promise<boolean> {
        if ((await readVerifier(store)) === null) {
            navigation.navigate("Password", { mode: "set" });
            await waitForReturn();
        }
        return (await readVerifier(store)) !== null;
    }

    return {
        ensurePassword,
        async requestText(item) {
            if (getVisibleText(session.getState(), item) === null) {
                navigation.navigate("Unlock", { purpose: "item", itemId: item.id });
                await waitForReturn();
            }
            return getVisibleText(session.getState(), item);
        },
        async requestKey(purpose) {
            if ((await ensurePassword()) && session.getState().deviceKey === null) {
                navigation.navigate("Unlock", { purpose });
                await waitForReturn();
            }
            return session.getState().deviceKey;
        },
    };
}
