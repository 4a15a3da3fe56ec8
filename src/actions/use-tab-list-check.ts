import { useNavigation, useRoute } from "@react-navigation/native";

import { useListedItemCheck, type ListedItemCheck } from "@/context/current-list-context";

/** Registers `check` as the current list's while this screen is the selected tab, beneath a modal too. */
export function useTabListCheck(check: ListedItemCheck): void {
    const navigation = useNavigation();
    const route = useRoute();
    useListedItemCheck((item) => {
        const tabs = navigation.getState();
        return tabs?.routes[tabs.index]?.key === route.key && check(item);
    });
}
