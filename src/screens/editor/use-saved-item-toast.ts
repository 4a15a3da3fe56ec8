import { useIsItemListed } from "@/context/current-list-context";
import { useShowToast } from "@/context/toast-context";
import type { EditorSource } from "@/hooks/use-editor-source";
import type { Item } from "@/models/item";
import { useStackNavigation } from "@/routing/routes";

/** Returns a function that says where a saved item went, when the screen under the editor does not show it. */
export function useSavedItemToast({ conflictId }: EditorSource): (item: Item) => Promise<void> {
    const navigation = useStackNavigation();
    const showToast = useShowToast();
    const isItemListed = useIsItemListed();

    async function isItemShown(item: Item): Promise<boolean> {
        const previousRoute = navigation.getState().routes.at(-2);
        if (previousRoute?.name === "Tabs") {
            return isItemListed(item);
        }
        const { params } = previousRoute ?? {};
        return conflictId !== null || (params !== undefined && "itemId" in params && params.itemId === item.id);
    }

    return async (item) => {
        if (!(await isItemShown(item))) {
            const openItem = (): void => navigation.navigate("Detail", { itemId: item.id });
            showToast({ message: "Note saved", action: { label: "Open", onPress: openItem } });
        }
    };
}
