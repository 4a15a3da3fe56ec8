import type { ReactNode } from "react";
import { View } from "react-native";

import type { RowActions } from "@/actions/use-row-actions";
import { useDateFormatter } from "@/context/today-context";
import type { Item } from "@/models/item";

import { Touchable } from "../controls/Touchable";
import { ItemPreview } from "./ItemPreview";
import { buildRowContent, describeRow, type RowOptions } from "@/models/row-content";
import { SwipeToCopy } from "./SwipeToCopy";

const ACCESSIBILITY_ACTIONS = [
    { name: "copy", label: "Copy" },
    { name: "longpress", label: "More actions" },
];

interface ItemRowProps extends RowOptions {
    item: Item;
    actions: RowActions;
    trailing?: ReactNode;
}

/** An item in a list. A tap opens it, a swipe copies it, and a long press shows its menu. */
export function ItemRow({
    item,
    actions,
    trailing,
    caption,
    highlightedTerms,
    hidesDueMonth,
}: ItemRowProps): ReactNode {
    const dates = useDateFormatter();
    const content = buildRowContent(item, { caption, highlightedTerms, hidesDueMonth });
    return (
        <View className="px-4 pb-2">
            <SwipeToCopy onCopy={() => actions.copyItem(item)}>
                <View className="flex-row items-center rounded-lg bg-card">
                    <Touchable
                        testID="item-row"
                        aria-label={describeRow(content, dates)}
                        accessibilityActions={ACCESSIBILITY_ACTIONS}
                        onAccessibilityAction={({ nativeEvent }) =>
                            nativeEvent.actionName === "copy" ? actions.copyItem(item) : actions.showItemMenu(item)
                        }
                        onPress={() => actions.openItem(item)}
                        onLongPress={() => actions.showItemMenu(item)}
                        className="flex-1 flex-row px-3.5 py-3"
                    >
                        <ItemPreview content={content} />
                    </Touchable>
                    {trailing ? <View className="pr-1.5">{trailing}</View> : null}
                </View>
            </SwipeToCopy>
        </View>
    );
}
