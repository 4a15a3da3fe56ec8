import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";

import { useServices } from "@/context/services-context";
import { useSelection, type Selection } from "@/hooks/use-selection";

/** A selection that also ends with Android's back button, and on leaving the screen, since another may change the list. */
export function useScreenSelection(listKey: string): Selection {
    const { haptics } = useServices();
    const navigation = useNavigation();
    const selection = useSelection(listKey);
    const { stop } = selection;
    const isSelecting = selection.ids !== null;

    useEffect(() => navigation.addListener("blur", stop), [navigation, stop]);

    useFocusEffect(
        useCallback(() => {
            if (!isSelecting || Platform.OS !== "android") {
                return undefined;
            }
            const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
                stop();
                return true;
            });
            return () => subscription.remove();
        }, [isSelecting, stop]),
    );

    return {
        ...selection,
        start(ids) {
            Keyboard.dismiss();
            selection.start(ids);
        },
        toggle(id) {
            haptics.playSelection();
            selection.toggle(id);
        },
    };
}
