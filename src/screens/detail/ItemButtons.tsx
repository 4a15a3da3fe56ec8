import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import type { ItemActions } from "@/actions/use-item-actions";
import { Button } from "@/components/controls/Button";
import type { Item } from "@/models/item";

/** The screen width, at the default text size, that three labeled buttons need. */
const MIN_LABELED_WIDTH = 350;

interface ItemButtonsProps {
    item: Item;
    isLink: boolean;
    actions: ItemActions;
}

/** The bar under an item. Its main button is Open for a link, and Copy for any other kind. */
export function ItemButtons({ item, isLink, actions }: ItemButtonsProps): ReactNode {
    const { width, fontScale } = useWindowDimensions();
    const isNarrow = width / fontScale < MIN_LABELED_WIDTH;
    const mainProps = { className: "grow-8" };
    const secondaryProps = { className: "grow", variant: "secondary", isIconOnly: isLink || isNarrow } as const;
    return (
        <>
            {isLink && (
                <Button
                    label="Open"
                    icon={isNarrow ? undefined : "open-outline"}
                    {...mainProps}
                    onPress={() => actions.openItemLink(item)}
                />
            )}
            <Button
                label="Copy"
                icon="copy-outline"
                {...(isLink ? secondaryProps : mainProps)}
                onPress={() => actions.copyItem(item)}
            />
            <Button label="Share" icon="share-outline" {...secondaryProps} onPress={() => actions.shareItem(item)} />
            <Button label="Edit" icon="create-outline" {...secondaryProps} onPress={() => actions.editItem(item)} />
        </>
    );
}
