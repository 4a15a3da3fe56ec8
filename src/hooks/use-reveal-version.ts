import { useLockSession } from "@/context/lock-context";
import { useStore } from "@/context/store-context";
import { createFixedKeyDeriver, decryptCipher } from "@/lock/cipher";
import type { Item } from "@/models/item";

import { useLockPrompts } from "./use-lock-prompts";

/** Returns the text of `version`, or null when the user cancels. `sibling` is another version of the same item. */
export type RevealVersion = (version: Item, sibling: Item | null) => Promise<string | null>;

/** Returns a function that reveals a version. It asks for no password when the key of a revealed sibling opens it. */
export function useRevealVersion(): RevealVersion {
    const { crypto } = useStore();
    const session = useLockSession();
    const { requestText } = useLockPrompts();

    return async (version, sibling) => {
        const { epoch, revealedCiphers } = session.getState();
        const key = revealedCiphers.get(sibling?.cipher ?? "")?.key;
        if (key !== undefined && version.cipher !== null) {
            const opened = await decryptCipher(crypto, createFixedKeyDeriver(key.bytes), version.cipher);
            if (opened !== null) {
                session.addSecrets(epoch, { revealed: { ...opened, cipher: version.cipher } });
            }
        }
        return requestText(version);
    };
}
