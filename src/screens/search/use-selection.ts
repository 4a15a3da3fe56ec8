import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";

import { useServices } from "@/context/services-context";

export interface Selection {
    /** Null outside selection mode. */
    ids: ReadonlySet<string> | null;
    start(ids: readonly string[]): void;
    toggle(id: string): void;
    stop(): void;
}

/** Holds the selected results. Android's back button leaves selection mode. */
export function useSelection(): Selection {
    const { haptics } = useServices();
    const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
    const isSelecting = ids !== null;

    useFocusEffect(
        useCallback(() => {
            if (!isSelecting || Platform.OS !== "android") {
                return undefined;
            }
            const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
                setIds(null);
                return true;
            });
            return () => subscription.remove();
        }, [isSelecting]),
    );

    return {
        ids,
        start(initialIds) {
            Keyboard.dismiss();
            setIds(new Set(initialIds));
        },
        toggle(id) {
            const nextIds = new Set(ids);
            if (!nextIds.delete(id)) {
                nextIds.add(id);
            }
            haptics.playSelection();
            setIds(nextIds);
        },
        stop: () => setIds(null),
    };
}
