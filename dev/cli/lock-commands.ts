import { encryptText } from "@/lock/cipher";
import { changePassword, readVerifier, setPassword, verifyPassword } from "@/lock/password";
import { unlockCipher } from "@/lock/unlock";
import { editItem, requireItem } from "@/storage/item-actions";

import type { Command } from "./command";

export const LOCK_COMMANDS: Record<string, Command> = {
    async lock({ store, getArgument, getOption, findOption }) {
        const item = await store.read((reader) => requireItem(reader, getArgument(0, "ID")));
        const getKey = (await readVerifier(store)) === null ? setPassword : verifyPassword;
        const key = await getKey(store, getOption("password"));
        const cipher = item.cipher ?? (await encryptText(store.crypto, key, item.text));
        return editItem(store, item.id, { title: findOption("title") ?? item.title, cipher });
    },
    async unlock({ store, getArgument, getOption }) {
        const item = await store.read((reader) => requireItem(reader, getArgument(0, "ID")));
        const { text } = item.cipher === null ? item : await unlockCipher(store, item.cipher, getOption("password"));
        return { text };
    },
    async "change-password"({ store, getOption }) {
        const { reencryptedCount } = await changePassword(store, getOption("password"), getOption("new-password"));
        return { itemCount: reencryptedCount };
    },
};
