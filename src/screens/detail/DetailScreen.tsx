import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { ItemUnavailable } from "@/components/item/ItemUnavailable";
import { Screen } from "@/components/ui/Screen";
import { useLockState } from "@/context/lock-context";
import { useActionMenu } from "@/actions/use-action-menu";
import { useItem } from "@/hooks/use-item";
import { useItemActions } from "@/actions/use-item-actions";
import { useScreenProtection } from "@/actions/use-screen-protection";
import { getVisibleText } from "@/lock/lock-session";
import type { Item } from "@/models/item";
import type { StackScreenProps } from "@/routing/routes";

import { ItemFacts } from "./ItemFacts";
import { ItemText } from "./ItemText";

function ItemDetail({ item, onDeleted }: { item: Item; onDeleted(): void }): ReactNode {
    const text = getVisibleText(useLockState(), item);
    const actions = useItemActions();
    const showMenu = useActionMenu();
    useScreenProtection(item.locked && text !== null);

    function showOverflowMenu(): void {
        showMenu({
            actions: [
                { label: item.locked ? "Remove lock" : "Lock note", onSelect: () => actions.toggleLock(item) },
                { label: "Delete", isDestructive: true, onSelect: () => actions.deleteItems([item.id], onDeleted) },
            ],
        });
    }

    return (
        <Screen
            title="Note"
            trailing={
                <IconButton
                    icon="ellipsis-horizontal"
                    label="More actions"
                    color="accent"
                    size={24}
                    onPress={showOverflowMenu}
                />
            }
            footer={
                <>
                    <Button
                        label="Copy"
                        icon="copy-outline"
                        className="grow-8"
                        onPress={() => actions.copyItem(item)}
                    />
                    <Button
                        label="Share"
                        icon="share-outline"
                        variant="secondary"
                        className="grow"
                        onPress={() => actions.shareItem(item)}
                    />
                    <Button
                        label="Edit"
                        icon="create-outline"
                        variant="secondary"
                        className="grow"
                        onPress={() => actions.editItem(item)}
                    />
                </>
            }
        >
            <ItemText
                text={text}
                isLocked={item.locked}
                onReveal={() => actions.revealItem(item)}
                footer={<ItemFacts item={item} onMarkDone={(isDone) => actions.markDone(item, isDone)} />}
            />
        </Screen>
    );
}

/** One item, with its actions. */
export function DetailScreen({ navigation, route }: StackScreenProps<"Detail">): ReactNode {
    const query = useItem(route.params.itemId);
    if (!query.data) {
        return <ItemUnavailable title="Note" query={query} />;
    }
    return <ItemDetail item={query.data} onDeleted={() => navigation.goBack()} />;
}
