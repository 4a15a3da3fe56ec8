import { useLockSession, usePromptController } from "@/context/lock-context";
import { useStore } from "@/context/store-context";
import { encryptText, type LockKey } from "@/lock/cipher";
import { getVisibleText } from "@/lock/lock-session";
import { readVerifier } from "@/lock/password";
import type { KeyPurpose } from "@/lock/prompt-controller";
import type { Item } from "@/models/item";

/** Each function opens a prompt only when it has to. Null or false means that the user canceled. */
export interface LockPrompts {
    /** Returns the text of any version of an item: live, deleted, earlier or in conflict. */
    requestText(item: Pick<Item, "title" | "text" | "cipher">): Promise<string | null>;
    /** Returns this device's key. It asks for a first password when none is set. */
    requestKey(purpose: KeyPurpose): Promise<LockKey | null>;
    /** Asks for a first password when none is set. */
    ensurePassword(): Promise<boolean>;
    /**
     * Encrypts the new `text` of a revealed item under the key that opened it, with no prompt, and reveals the new
     * cipher. Returns null when `item` is not revealed.
     */
    encryptRevealedText(item: Pick<Item, "cipher">, text: string): Promise<string | null>;
}

/** Returns the functions that take an action through Unlock and then let it continue. */
export function useLockPrompts(): LockPrompts {
    const { openPrompt } = usePromptController();
    const session = useLockSession();
    const store = useStore();

    async function requestFirstKey(): Promise<LockKey | null> {
        const result = await openPrompt({ type: "password", mode: "set" });
        return result.status === "password-set" ? result.key : null;
    }

    return {
        async requestText(item) {
            const visibleText = getVisibleText(session.getState(), item);
            if (visibleText !== null || item.cipher === null) {
                return visibleText;
            }
            const result = await openPrompt({
                type: "unlock",
                purpose: "item",
                cipher: item.cipher,
                title: item.title,
            });
            return result.status === "unlocked" ? result.text : null;
        },
        async requestKey(purpose) {
            const verifier = await readVerifier(store);
            if (verifier === null) {
                return requestFirstKey();
            }
            const { deviceKey } = session.getState();
            // Whoever holds an unlocked device must not be able to enroll their own finger with the key in memory.
            if (deviceKey !== null && purpose !== "biometrics") {
                return deviceKey;
            }
            const result = await openPrompt({ type: "unlock", purpose, cipher: verifier, title: "" });
            return "key" in result ? result.key : null;
        },
        async encryptRevealedText(item, text) {
            const { epoch, revealedCiphers } = session.getState();
            const key = revealedCiphers.get(item.cipher ?? "")?.key;
            if (key === undefined) {
                return null;
            }
            const cipher = await encryptText(store.crypto, key, text);
            session.addSecrets(epoch, { revealed: { cipher, text, key } });
            return cipher;
        },
        async ensurePassword() {
            return (await readVerifier(store)) !== null || (await requestFirstKey()) !== null;
        },
    };
}
