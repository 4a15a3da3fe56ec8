import { useRef, useState } from "react";

import { createKeyDeriver, decryptCipher } from "@/lock/cipher";
import { UserError } from "@/models/user-error";

import { webEncryption } from "../web-encryption";
import { useDocumentEvent } from "./use-document-event";

export interface RevealedTexts {
    getText(cipher: string): string | null;
    /** Returns null when the tab was hidden meanwhile. Throws `UserError` for a wrong password. */
    revealText(cipher: string, password: string): Promise<string | null>;
    concealText(cipher: string): void;
}

/** Holds the text of the notes that were unlocked, until the tab is hidden. No key or password is kept. */
export function useRevealedTexts(): RevealedTexts {
    const [texts, setTexts] = useState<Record<string, string | null>>({});
    const hideCountRef = useRef(0);

    useDocumentEvent("visibilitychange", () => {
        if (document.visibilityState === "hidden") {
            hideCountRef.current += 1;
            setTexts({});
        }
    });

    return {
        getText: (cipher) => texts[cipher] ?? null,
        async revealText(cipher, password) {
            const hideCount = hideCountRef.current;
            const decrypted = await decryptCipher(webEncryption, createKeyDeriver(webEncryption, password), cipher);
            if (decrypted === null) {
                throw new UserError("wrong-password", "Wrong password");
            }
            if (hideCountRef.current !== hideCount) {
                return null;
            }
            setTexts((current) => ({ ...current, [cipher]: decrypted.text }));
            return decrypted.text;
        },
        concealText: (cipher) => setTexts((current) => ({ ...current, [cipher]: null })),
    };
}
