import type { ReactNode } from "react";

import { buildDeleteAction, buildPinAction } from "@/actions/item-menu-actions";
import { useActionMenu, type MenuAction } from "@/actions/use-action-menu";
import { useItemActions } from "@/actions/use-item-actions";
import { useScreenProtection } from "@/actions/use-screen-protection";
import { IconButton } from "@/components/controls/IconButton";
import { ItemUnavailable } from "@/components/item/ItemUnavailable";
import { NoteBody, type BlockActions } from "@/components/note/NoteBody";
import { Screen } from "@/components/ui/Screen";
import { useLockState } from "@/context/lock-context";
import { useItem } from "@/hooks/use-item";
import { getVisibleText } from "@/lock/lock-session";
import type { Item } from "@/models/item";
import { summarizeItem } from "@/models/item-summary";
import { useStackNavigation, type StackScreenProps } from "@/routing/routes";

import { ItemButtons } from "./ItemButtons";
import { ItemFacts } from "./ItemFacts";
import { ItemHeading } from "./ItemHeading";

function ItemDetail({ item }: { item: Item }): ReactNode {
    const navigation = useStackNavigation();
    const text = getVisibleText(useLockState(), item);
    const actions = useItemActions();
    const showMenu = useActionMenu();
    useScreenProtection(item.locked && text !== null);

    const summary = summarizeItem(item);
    const pinAction = buildPinAction(item, actions);
    const blockActions: BlockActions = {
        toggleCheckbox: (block) => actions.toggleCheckbox(item, block),
        copyBlock: (block) => actions.copyBlock(block, item.locked),
        showLargeType: ({ lineIndex }) => navigation.navigate("LargeType", { itemId: item.id, lineIndex }),
    };

    function showOverflowMenu(): void {
        const lockAction: MenuAction = {
            label: item.locked ? "Remove lock" : "Lock note",
            icon: item.locked ? "lock-open-outline" : "lock-closed-outline",
            onSelect: () => actions.toggleLock(item),
        };
        showMenu({ actions: [pinAction, lockAction, buildDeleteAction(item, actions, () => navigation.goBack())] });
    }

    return (
        <Screen
            trailing={
                <>
                    <IconButton
                        icon={pinAction.icon}
                        label={pinAction.label}
                        color="accent"
                        onPress={pinAction.onSelect}
                    />
                    <IconButton
                        icon="ellipsis-horizontal"
                        label="More actions"
                        color="accent"
                        size={24}
                        onPress={showOverflowMenu}
                    />
                </>
            }
            footer={<ItemButtons item={item} isLink={summary.kind === "link"} actions={actions} />}
        >
            <NoteBody
                text={text ?? ""}
                isLocked={item.locked}
                actions={blockActions}
                header={
                    <ItemHeading summary={summary} isMasked={text === null} onReveal={() => actions.revealItem(item)} />
                }
                footer={<ItemFacts item={item} text={text} actions={actions} />}
            />
        </Screen>
    );
}

/** One item, with its actions. */
export function DetailScreen({ route }: StackScreenProps<"Detail">): ReactNode {
    const query = useItem(route.params.itemId);
    return query.data ? <ItemDetail item={query.data} /> : <ItemUnavailable query={query} />;
}
