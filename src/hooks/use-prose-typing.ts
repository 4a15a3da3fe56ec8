import { useStore } from "@/context/store-context";
import { writeSetting } from "@/storage/settings";

import { useRunAction } from "./use-run-action";
import { useSetting } from "./use-setting";

/** Returns the remembered switch that lets the keyboard correct and capitalize an item's text. */
export function useProseTyping(): [boolean, (isOn: boolean) => void] {
    const store = useStore();
    const runAction = useRunAction();
    const isOn = useSetting("isProseTypingOn") === true;

    function changeSetting(shouldBeOn: boolean): void {
        runAction(() => store.write((transaction) => writeSetting(transaction, "isProseTypingOn", shouldBeOn || null)));
    }

    return [isOn, changeSetting];
}
